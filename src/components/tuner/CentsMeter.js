import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';

import { FONTS, RADIUS } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useColors } from '../../contexts/ThemeContext';
import { findNearestNote, IN_TUNE_CENTS } from '../../lib/audio/notes';
import { INTONATION_COLORS, useIntonation } from './useTunerReading';

// The scale is drawn in a box of these units, around a centre below the box.
const VIEW_WIDTH = 340;
const VIEW_HEIGHT = 146;
const CENTER_Y = 226;
const DEGREES_PER_CENT = 0.92;
const TICK_RADIUS = 182;
const LABEL_RADIUS = 211;
const NEEDLE_RADIUS = 200;
const NEEDLE_LENGTH = 78;

const MAJOR_CENTS = [-50, -25, 0, 25, 50];
const MINOR_CENTS = Array.from({ length: 41 }, (_, index) => 2.5 * index - 50).filter(
  (cents) => !MAJOR_CENTS.includes(cents),
);

// Slightly longer than the interval between readings, so that the needle moves without a pause.
const NEEDLE_TIMING = { duration: 90, easing: Easing.linear };

function getPoint(cents, radius) {
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return [VIEW_WIDTH / 2 + radius * Math.sin(radians), CENTER_Y - radius * Math.cos(radians)];
}

function createTickPath(centsValues, length) {
  const [innerRadius, outerRadius] = [TICK_RADIUS - length / 2, TICK_RADIUS + length / 2];
  return centsValues
    .map((cents) => `M${getPoint(cents, innerRadius)}L${getPoint(cents, outerRadius)}`)
    .join('');
}

const MAJOR_TICK_PATH = createTickPath(MAJOR_CENTS, 26);
const MINOR_TICK_PATH = createTickPath(MINOR_CENTS, 13);
const IN_TUNE_PATH = `M${getPoint(-IN_TUNE_CENTS - 0.5, TICK_RADIUS)}A${TICK_RADIUS} ${TICK_RADIUS} 0 0 1 ${getPoint(IN_TUNE_CENTS + 0.5, TICK_RADIUS)}`;

/** @example formatCents(-3.2) // '−3' */
export function formatCents(cents) {
  const wholeCents = Math.round(cents);
  return wholeCents === 0 ? '0' : `${wholeCents < 0 ? '−' : '+'}${Math.abs(wholeCents)}`;
}

function MeterScale() {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <Path
        d={IN_TUNE_PATH}
        fill="none"
        stroke={colors.successColor}
        strokeOpacity={0.25}
        strokeWidth={34}
      />
      <Path d={MINOR_TICK_PATH} stroke={colors.trackColor} strokeWidth={2} strokeLinecap="round" />
      <Path
        d={MAJOR_TICK_PATH}
        stroke={colors.secondaryTextColor}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {MAJOR_CENTS.map((cents) => {
        const [x, y] = getPoint(cents, LABEL_RADIUS);
        return (
          <Text
            key={cents}
            x={x}
            y={y + 4}
            fill={colors.tertiaryTextColor}
            fontFamily={FONTS.bold}
            fontSize={12}
            textAnchor="middle"
          >
            {formatCents(cents)}
          </Text>
        );
      })}
    </Svg>
  );
}

/** The needle follows the tuner's store through a shared value, and renders only for its colour. */
function MeterNeedle({ unit }) {
  const colors = useColors();
  const { store } = usePlayback().tuner;
  const { a4Hz } = useSettings().settings;
  const backgroundColor = colors[INTONATION_COLORS[useIntonation()] ?? 'trackColor'];
  const needleCents = useSharedValue(0);

  useEffect(
    () =>
      store.subscribe(({ frequencyHz }) => {
        const cents = frequencyHz === null ? 0 : findNearestNote(frequencyHz, a4Hz).cents;
        needleCents.set(withTiming(cents, NEEDLE_TIMING));
      }),
    [store, a4Hz, needleCents],
  );

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${needleCents.get() * DEGREES_PER_CENT}deg` }],
  }));
  // The arm spans the circle's diameter, so it rotates about the centre of the scale.
  const armStyle = { top: (CENTER_Y - NEEDLE_RADIUS) * unit, height: 2 * NEEDLE_RADIUS * unit };

  return (
    <Animated.View style={[styles.arm, armStyle, rotationStyle]}>
      <View
        style={[styles.round, { backgroundColor, width: 4 * unit, height: NEEDLE_LENGTH * unit }]}
      />
      <View
        style={[
          styles.round,
          { backgroundColor, width: 13 * unit, height: 13 * unit, marginTop: -8 * unit },
        ]}
      />
    </Animated.View>
  );
}

/** The scale from −50 to +50 cents, at most `scale` times its phone size. */
export function CentsMeter({ scale }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.meter, { maxWidth: VIEW_WIDTH * scale }]}
    >
      <MeterScale />
      <MeterNeedle unit={width / VIEW_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    overflow: 'hidden',
  },
  arm: { position: 'absolute', alignItems: 'center' },
  round: { borderRadius: RADIUS.round },
});
