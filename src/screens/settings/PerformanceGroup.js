import { useState } from 'react';

import { SwitchRow } from '../../components/controls/SwitchRow';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { TurnZonesRow } from '../../components/settings/TurnZonesRow';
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
