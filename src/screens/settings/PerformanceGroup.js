import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TurnZonesRow } from '../../components/TurnZonesRow';
import { useSettings } from '../../contexts/SettingsContext';
import { PedalTestSheet } from './PedalTestSheet';

export function PerformanceGroup() {
  const { settings, updateSettings } = useSettings();
  const [isTestingPedal, setIsTestingPedal] = useState(false);

  return (
    <>
      <RowGroup title="On stage">
        <TurnZonesRow />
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
