import { selectionAsync } from 'expo-haptics';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { OPACITY, RADIUS, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { clamp } from '../../lib/numbers';
import { INDEX_LETTERS } from '../../lib/scores/sortKeys';

export const INDEX_WIDTH = 28;
const MIN_LETTER_HEIGHT = 13;
const LAST_LETTER_INDEX = INDEX_LETTERS.length - 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const IndexLetters = memo(function IndexLetters({ offsetByLetter, letterStep }) {
  const styles = useStyles(createStyles);
  return INDEX_LETTERS.filter((_, letterIndex) => letterIndex % letterStep === 0).map((letter) => (
    <ThemedText
      key={letter}
      aria-disabled={!(letter in offsetByLetter)}
      variant="caption"
      color="secondaryTextColor"
      allowFontScaling={false}
      style={[styles.letter, !(letter in offsetByLetter) && styles.unusedLetter]}
    >
      {letter}
    </ThemedText>
  ));
});

/** The A–Z strip. A tap or a drag jumps to a letter, or to the nearest one that has scores. */
export const AlphabetIndex = memo(function AlphabetIndex({ offsetByLetter, onJump }) {
  const styles = useStyles(createStyles);
  const [height, setHeight] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const hasScores = (letter) => letter in offsetByLetter;

  function jumpToLetter(requestedIndex) {
    const letterIndex = clamp(requestedIndex, 0, LAST_LETTER_INDEX);
    if (isTouched && letterIndex === activeIndex) return;
    const letter =
      INDEX_LETTERS.slice(letterIndex).find(hasScores) ?? INDEX_LETTERS.findLast(hasScores);
    setActiveIndex(letterIndex);
    onJump(offsetByLetter[letter]);
    selectionAsync();
  }

  function handleTouch({ nativeEvent }) {
    jumpToLetter(Math.floor((nativeEvent.locationY / height) * INDEX_LETTERS.length));
    setIsTouched(true);
  }

  // A short strip, as on a phone in landscape, prints only every second or third letter.
  const letterStep = Math.ceil((MIN_LETTER_HEIGHT * INDEX_LETTERS.length) / (height || Infinity));

  return (
    <View
      accessible
      role="slider"
      aria-label="Jump to letter"
      aria-valuemin={0}
      aria-valuemax={LAST_LETTER_INDEX}
      aria-valuenow={activeIndex}
      aria-valuetext={INDEX_LETTERS[activeIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        jumpToLetter(activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => setIsTouched(false)}
      onResponderTerminate={() => setIsTouched(false)}
      style={styles.strip}
    >
      <IndexLetters offsetByLetter={offsetByLetter} letterStep={letterStep || 1} />
      {isTouched && (
        <View style={[styles.bubble, { top: `${(activeIndex / INDEX_LETTERS.length) * 100}%` }]}>
          <ThemedText variant="pageTitle" color="onAccentColor" allowFontScaling={false}>
            {INDEX_LETTERS[activeIndex]}
          </ThemedText>
        </View>
      )}
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    strip: {
      position: 'absolute',
      top: SPACE.sm,
      bottom: SPACE.sm,
      right: 0,
      width: INDEX_WIDTH,
      alignItems: 'center',
      justifyContent: 'space-around',
      // Keeps locationY relative to the strip.
      pointerEvents: 'box-only',
      userSelect: 'none',
    },
    letter: { fontSize: 11, lineHeight: MIN_LETTER_HEIGHT },
    unusedLetter: { opacity: OPACITY.disabled },
    bubble: {
      position: 'absolute',
      right: INDEX_WIDTH + SPACE.md,
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: -SPACE.md,
      backgroundColor: colors.accentBackground,
      borderRadius: RADIUS.round,
    },
  });
