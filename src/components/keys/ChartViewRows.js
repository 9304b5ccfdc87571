import { MAX_CAPO_FRET } from '../../constants/limits';
import { useSettings } from '../../contexts/SettingsContext';
import { INSTRUMENTS } from '../../lib/chords/instruments';
import { formatKey, transposeKey } from '../../lib/chords/keys';
import { NumberStepper } from '../controls/NumberStepper';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SwitchRow } from '../controls/SwitchRow';
import { ListRow } from '../layout/ListRow';

const MIN_TEXT_PERCENT = 80;
const MAX_TEXT_PERCENT = 200;
const TEXT_PERCENT_STEP = 10;

/** The row that sets a capo, and names the shapes that then sound in `soundingKey`. */
export function CapoRow({ capoFret, soundingKey, onChange }) {
  const shapeKey = soundingKey && capoFret > 0 && transposeKey(soundingKey, -capoFret);
  return (
    <ListRow
      label="Capo"
      detail={shapeKey && `${formatKey(shapeKey)} shapes, sounding in ${formatKey(soundingKey)}`}
    >
      <NumberStepper
        label="capo"
        value={capoFret}
        valueText={capoFret || 'None'}
        min={0}
        max={MAX_CAPO_FRET}
        onChange={onChange}
      />
    </ListRow>
  );
}

/** The row for the setting that transposes every page for the user's instrument. */
export function InstrumentRow() {
  const { settings, updateSettings } = useSettings();
  const { description } = INSTRUMENTS.find(({ value }) => value === settings.instrument);
  return (
    <ListRow label="Instrument" detail={description}>
      <SegmentedControl
        label="Instrument"
        options={INSTRUMENTS}
        value={settings.instrument}
        onChange={(instrument) => updateSettings({ instrument })}
      />
    </ListRow>
  );
}

/** The row for the setting that shows chords as Nashville numbers. */
export function NashvilleRow() {
  const { settings, updateSettings } = useSettings();
  return (
    <SwitchRow
      label="Nashville numbers"
      detail="1, 4 and 5 in place of chord names"
      value={settings.showsNashvilleNumbers}
      onChange={(showsNashvilleNumbers) => updateSettings({ showsNashvilleNumbers })}
    />
  );
}

/** The row for the setting that scales the chords and lyrics of charts. */
export function TextSizeRow() {
  const { settings, updateSettings } = useSettings();
  const percent = Math.round(settings.textScale * 100);
  return (
    <ListRow label="Text size">
      <NumberStepper
        label="text size"
        value={percent}
        valueText={`${percent}%`}
        min={MIN_TEXT_PERCENT}
        max={MAX_TEXT_PERCENT}
        step={TEXT_PERCENT_STEP}
        onChange={(nextPercent) => updateSettings({ textScale: nextPercent / 100 })}
      />
    </ListRow>
  );
}
