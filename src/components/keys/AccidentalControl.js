import { SegmentedControl } from '../controls/SegmentedControl';

const OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'sharp', label: '♯', accessibilityLabel: 'Sharps' },
  { value: 'flat', label: '♭', accessibilityLabel: 'Flats' },
];

/** Chooses an `accidentalPref`: how transposed chords are spelled. */
export function AccidentalControl({ value, onChange, style }) {
  return (
    <SegmentedControl
      label="Sharps or flats"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      style={style}
    />
  );
}
