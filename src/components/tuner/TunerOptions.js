import { MAX_A4_HZ, MIN_A4_HZ } from '../../constants/limits';
import { useSettings } from '../../contexts/SettingsContext';
import { INSTRUMENTS } from '../../lib/chords/instruments';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Stepper } from '../Stepper';
import { useReferenceTone } from './useReferenceTone';

/** The A4 reference, the switch of the reference tone, and a transposing instrument's key. */
export function TunerOptions() {
  const { settings, updateSettings } = useSettings();
  const tone = useReferenceTone();
  const instrument = INSTRUMENTS.find(({ value }) => value === settings.instrument);

  function changeReference(a4Hz) {
    updateSettings({ a4Hz });
    if (tone.isPlaying) tone.play({ a4Hz });
  }

  return (
    <RowGroup>
      <ListRow label="A4 reference" detail={`${MIN_A4_HZ}–${MAX_A4_HZ} Hz`}>
        <Stepper
          label="A4 reference"
          value={settings.a4Hz}
          valueText={`${settings.a4Hz} Hz`}
          min={MIN_A4_HZ}
          max={MAX_A4_HZ}
          onChange={changeReference}
        />
      </ListRow>
      <ListRow label="Reference tone" detail={`${tone.noteName} · ${tone.frequencyText}`}>
        <IconButton
          variant={tone.isPlaying ? 'primary' : 'raised'}
          icon={tone.isPlaying ? 'stop' : 'play'}
          iconSize={20}
          label={tone.isPlaying ? 'Stop reference tone' : 'Play reference tone'}
          onPress={() => (tone.isPlaying ? tone.stop() : tone.play())}
        />
      </ListRow>
      {instrument.offset !== 0 && (
        <ListRow label="Note names" value={`${instrument.label} instrument`} />
      )}
    </RowGroup>
  );
}
