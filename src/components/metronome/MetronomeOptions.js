import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { MAX_BEATS_PER_MEASURE } from '../../lib/audio/tempo';
import { NumberStepper } from '../controls/NumberStepper';
import { SwitchRow } from '../controls/SwitchRow';
import { VolumeSlider } from '../controls/VolumeSlider';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { useMetronomeOption } from './useMetronomeOptions';

export function MetronomeOptions() {
  const beatCount = useMetronomeOption('beatsPerMeasure');
  const accent = useMetronomeOption('hasAccent');
  const silence = useMetronomeOption('isSilent');
  const volume = useMetronomeOption('volume');

  return (
    <RowGroup>
      <ListRow label="Beats per bar">
        <NumberStepper
          label="beats per bar"
          value={beatCount.value}
          min={1}
          max={MAX_BEATS_PER_MEASURE}
          onChange={beatCount.save}
        />
      </ListRow>
      <SwitchRow label="Accent beat 1" value={accent.value} onChange={accent.save} />
      <SwitchRow label="Silent, light only" value={silence.value} onChange={silence.save} />
      <VolumeSlider
        label="Metronome volume"
        value={volume.value}
        disabled={silence.value}
        onValueChange={volume.preview}
        onSlidingComplete={volume.save}
        style={styles.volume}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  volume: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
