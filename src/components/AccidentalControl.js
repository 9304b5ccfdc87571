import { Text } from 'react-native';

import { SegmentedControl } from './SegmentedControl';

// The signs are much smaller than letters of the same size.
const SIGN_STYLE = { fontSize: 21, lineHeight: 26 };

const OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'sharp', label: <Text style={SIGN_STYLE}>♯</Text>, accessibilityLabel: 'Sharps' },
  { value: 'flat', label: <Text style={SIGN_STYLE}>♭</Text>, accessibilityLabel: 'Flats' },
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
