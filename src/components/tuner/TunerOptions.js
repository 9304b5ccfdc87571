import { useSettings } from '../../contexts/SettingsContext';
import { INSTRUMENTS } from '../../lib/chords/instruments';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { TunerReferenceRow } from './TunerReferenceRow';
import { useReferenceTone } from './useReferenceTone';

/** The A4 reference, and a transposing instrument's key. */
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
      <TunerReferenceRow label="A4 reference" a4Hz={settings.a4Hz} onChange={changeReference} />
      {instrument.offset !== 0 && (
        <ListRow label="Note names" value={`${instrument.label} instrument`} />
      )}
    </RowGroup>
  );
}
