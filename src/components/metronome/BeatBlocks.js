import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { PressableArea } from '../controls/PressableArea';
import { ThemedText } from '../theme/ThemedText';
import { useActiveBeatIndex } from './useActiveBeatIndex';
import { useMetronomeOption, useMetronomeValue } from './useMetronomeOptions';

const MAX_WIDE_GAP_BEAT_COUNT = 7;
const MIN_NUMBER_FONT_SIZE = 14;

function BeatBlock({ beatIndex, activeBeatIndex, fontSize }) {
  const styles = useStyles(createStyles);
  const activeStyle = useAnimatedStyle(() => ({
    opacity: activeBeatIndex.get() === beatIndex ? 1 : 0,
  }));
  const renderNumber = (color) => (
    <ThemedText
      variant="rowTitle"
      color={color}
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: 1.2 * fontSize }}
    >
      {beatIndex + 1}
    </ThemedText>
  );

  return (
    <View aria-hidden style={[styles.face, styles.block]}>
      {renderNumber('tertiaryTextColor')}
      <Animated.View style={[styles.face, styles.light, activeStyle]}>
        {renderNumber('screenBackground')}
      </Animated.View>
    </View>
  );
}

/** The large visible beat. Beat 1 is taller while it has the accent, and a tap switches that. */
export function BeatBlocks({ height }) {
  const styles = useStyles(createStyles);
  const activeBeatIndex = useActiveBeatIndex();
  const beatCount = useMetronomeValue('beatsPerMeasure');
  const accent = useMetronomeOption('hasAccent');
  const gap = beatCount > MAX_WIDE_GAP_BEAT_COUNT ? SPACE.xs : SPACE.sm;

  return (
    <PressableArea
      aria-label={accent.value ? 'Remove the accent' : 'Accent the first beat'}
      onPress={() => accent.save(!accent.value)}
      style={[styles.row, { height, gap }]}
    >
      {Array.from({ length: beatCount }, (_, beatIndex) => (
        <View
          key={beatIndex}
          style={[styles.slot, beatIndex === 0 && accent.value && styles.accentedSlot]}
        >
          <BeatBlock
            beatIndex={beatIndex}
            activeBeatIndex={activeBeatIndex}
            fontSize={Math.max(MIN_NUMBER_FONT_SIZE, height / 4)}
          />
        </View>
      ))}
    </PressableArea>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    slot: { flex: 1, height: '72%' },
    accentedSlot: { height: '100%' },
    face: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
    block: {
      flex: 1,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
    },
    light: { position: 'absolute', inset: -SIZE.hairline, backgroundColor: colors.accentColor },
  });
