import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings } from '../../contexts/SettingsContext';
import { PedalTestSheet } from './PedalTestSheet';

const TURN_ZONE_OPTIONS = [
  { value: 'thirds', label: 'Thirds' },
  { value: 'halves', label: 'Halves' },
];

export function PerformanceGroup() {
  const { settings, updateSettings } = useSettings();
  const [isTestingPedal, setIsTestingPedal] = useState(false);
  const controlsArea = settings.turnZones === 'thirds' ? 'middle' : 'title';

  return (
    <>
      <RowGroup title="On stage">
        <ListRow label="Page-turn zones" detail={`Tap the ${controlsArea} for controls`}>
          <SegmentedControl
            label="Page-turn zones"
            options={TURN_ZONE_OPTIONS}
            value={settings.turnZones}
            onChange={(turnZones) => updateSettings({ turnZones })}
          />
        </ListRow>
        <SwitchRow
          label="Stylus only"
          detail="Fingers and palms leave no marks"
          value={settings.isStylusOnly}
          onChange={(isStylusOnly) => updateSettings({ isStylusOnly })}
        />
        <ListRow label="Test a pedal" hasChevron onPress={() => setIsTestingPedal(true)} />
      </RowGroup>
      {isTestingPedal && <PedalTestSheet onClose={() => setIsTestingPedal(false)} />}
    </>
  );
}
