import { StyleSheet, View } from 'react-native';

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { getTempoMarking } from '../../lib/audio/tempo';
import { LargeStepper } from '../controls/LargeStepper';
import { ValueSlider } from '../controls/ValueSlider';
import { ToolCard } from '../layout/ToolCard';
import { ThemedText } from '../theme/ThemedText';
import { BeatBlocks } from './BeatBlocks';
import { useMetronomeOption } from './useMetronomeOptions';

const BLOCK_HEIGHT = 64;

/** The visible beat and the tempo with its controls. `scale` enlarges both for a tablet. */
export function TempoCard({ scale = 1 }) {
  const tempo = useMetronomeOption('tempoBpm');

  return (
    <ToolCard>
      <BeatBlocks height={BLOCK_HEIGHT * scale} />
      <LargeStepper
        label="tempo"
        value={tempo.value}
        caption={`BPM · ${getTempoMarking(tempo.value)}`}
        min={MIN_TEMPO_BPM}
        max={MAX_TEMPO_BPM}
        scale={scale}
        onChange={tempo.save}
      />
      <View style={styles.sliderRow}>
        <ThemedText variant="detail" color="tertiaryTextColor">
          {MIN_TEMPO_BPM}
        </ThemedText>
        <ValueSlider
          label="Tempo"
          value={tempo.value}
          min={MIN_TEMPO_BPM}
          max={MAX_TEMPO_BPM}
          step={1}
          onValueChange={tempo.preview}
          onSlidingComplete={tempo.save}
          style={styles.slider}
        />
        <ThemedText variant="detail" color="tertiaryTextColor">
          {MAX_TEMPO_BPM}
        </ThemedText>
      </View>
    </ToolCard>
  );
}

const styles = StyleSheet.create({
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  slider: { flex: 1 },
});
