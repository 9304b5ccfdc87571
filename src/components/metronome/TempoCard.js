import { StyleSheet, View } from 'react-native';

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { getTempoMarking } from '../../lib/audio/tempo';
import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';
import { ToolCard } from '../ToolCard';
import { ValueSlider } from '../ValueSlider';
import { BeatBlocks } from './BeatBlocks';
import { useMetronomeOption } from './useMetronomeOptions';

const BLOCK_HEIGHT = 64;
const TEMPO_FONT_SIZE = 84;

/** The visible beat and the tempo with its controls. `scale` enlarges both for a tablet. */
export function TempoCard({ scale = 1 }) {
  const tempo = useMetronomeOption('tempoBpm');
  const fontSize = TEMPO_FONT_SIZE * scale;

  const renderStepButton = (step, icon, label) => (
    <IconButton
      variant="raised"
      icon={icon}
      label={label}
      size={SIZE.stageControl}
      disabled={tempo.value + step < MIN_TEMPO_BPM || tempo.value + step > MAX_TEMPO_BPM}
      onPress={() => tempo.save(tempo.value + step)}
      style={styles.stepButton}
    />
  );

  return (
    <ToolCard>
      <BeatBlocks height={BLOCK_HEIGHT * scale} />
      <View>
        <View style={styles.tempoRow}>
          {renderStepButton(-1, 'remove', 'Decrease tempo')}
          <ThemedText
            variant="pageTitle"
            isTabular
            maxFontSizeMultiplier={1}
            aria-label={`${tempo.value} BPM`}
            style={[styles.tempo, { fontSize, lineHeight: 1.15 * fontSize }]}
          >
            {tempo.value}
          </ThemedText>
          {renderStepButton(1, 'add', 'Increase tempo')}
        </View>
        <ThemedText variant="sectionLabel" color="tertiaryTextColor" style={styles.marking}>
          BPM · {getTempoMarking(tempo.value)}
        </ThemedText>
      </View>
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
  tempoRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tempo: { letterSpacing: -3 },
  stepButton: { borderRadius: RADIUS.round },
  marking: { textAlign: 'center' },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  slider: { flex: 1 },
});
