import { AccidentalControl } from '../../components/keys/AccidentalControl';
import { InstrumentRow, NashvilleRow } from '../../components/keys/ChartViewRows';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { TunerReferenceRow } from '../../components/tuner/TunerReferenceRow';
import { useSettings } from '../../contexts/SettingsContext';

export function MusicGroup() {
  const { settings, updateSettings } = useSettings();
  return (
    <RowGroup title="Music">
      <ListRow label="Notation" detail="For new charts">
        <AccidentalControl
          value={settings.accidentalPref}
          onChange={(accidentalPref) => updateSettings({ accidentalPref })}
        />
      </ListRow>
      <InstrumentRow />
      <NashvilleRow />
      <TunerReferenceRow
        label="Tuner reference"
        a4Hz={settings.a4Hz}
        onChange={(a4Hz) => updateSettings({ a4Hz })}
      />
    </RowGroup>
  );
}
