import { useSettings } from '../../contexts/SettingsContext';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ListRow } from '../layout/ListRow';

const LABEL = 'Page-turn zones';
const OPTIONS = [
  { value: 'thirds', label: 'Thirds' },
  { value: 'halves', label: 'Halves' },
];

/** The row for the setting that divides the page into tap zones. */
export function TurnZonesRow({ icon }) {
  const { settings, updateSettings } = useSettings();
  const controlsArea = settings.turnZones === 'thirds' ? 'middle' : 'title';
  return (
    <ListRow icon={icon} label={LABEL} detail={`Tap the ${controlsArea} for controls`}>
      <SegmentedControl
        label={LABEL}
        options={OPTIONS}
        value={settings.turnZones}
        onChange={(turnZones) => updateSettings({ turnZones })}
      />
    </ListRow>
  );
}
