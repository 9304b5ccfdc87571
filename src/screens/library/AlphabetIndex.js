import { selectionAsync } from 'expo-haptics';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { OPACITY, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { clamp } from '../../lib/numbers';
import { INDEX_LETTERS } from '../../lib/scores/sortKeys';

const MIN_LETTER_HEIGHT = 13;
const CURRENT_LETTER_SIZE = 19;
const LAST_LETTER_INDEX = INDEX_LETTERS.length - 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns 1 when every letter fits `height`, else a step that leaves room for the current one. */
function getLetterStep(height) {
  if (height === 0 || height >= MIN_LETTER_HEIGHT * INDEX_LETTERS.length) return 1;
  return Math.ceil((CURRENT_LETTER_SIZE * INDEX_LETTERS.length) / height);
}

const IndexLetter = memo(function IndexLetter({ letter, isUnused, isCurrent }) {
  const styles = useStyles(createStyles);
  return (
    <ThemedText
      aria-disabled={isUnused}
      variant="caption"
      color={isCurrent ? 'onAccentColor' : 'secondaryTextColor'}
      allowFontScaling={false}
      style={[styles.letter, isUnused && styles.unusedLetter, isCurrent && styles.currentLetter]}
    >
      {letter}
    </ThemedText>
  );
});

/**
 * The A–Z strip. A tap or a drag jumps to a letter, or to the nearest one that has scores. While
 * `isHidden` it stays mounted, so that starting or clearing a search does not mount its letters.
 */
export function AlphabetIndex({ sections, currentLetter, isHidden, onJump }) {
  const styles = useStyles(createStyles);
  const [height, setHeight] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(null);
  const usedLetters = sections.map((section) => section.letter);

  function handleTouch({ nativeEvent }) {
    const positionIndex = Math.floor((nativeEvent.locationY / height) * INDEX_LETTERS.length);
    const letterIndex = clamp(positionIndex, 0, LAST_LETTER_INDEX);
    if (letterIndex === touchedIndex) return;
    const section = sections.find(({ letter }) => INDEX_LETTERS.indexOf(letter) >= letterIndex);
    setTouchedIndex(letterIndex);
    onJump((section ?? sections.at(-1)).offset);
    selectionAsync();
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const section = sections[usedLetters.indexOf(currentLetter) + step];
    if (section) onJump(section.offset);
  }

  // A short strip, as on a phone in landscape, prints only every `letterStep`th letter,
  // and the current letter in place of the one before it.
  const letterStep = getLetterStep(height);
  const shownLetters = INDEX_LETTERS.filter((_, letterIndex) => letterIndex % letterStep === 0);
  const currentIndex = Math.max(INDEX_LETTERS.indexOf(currentLetter), 0);
  if (currentLetter) shownLetters[Math.floor(currentIndex / letterStep)] = currentLetter;

  return (
    <View
      accessible
      // On iOS, role="slider" gives no adjustable trait.
      accessibilityRole="adjustable"
      aria-hidden={isHidden}
      aria-label="Jump to letter"
      aria-valuemin={0}
      aria-valuemax={LAST_LETTER_INDEX}
      aria-valuenow={currentIndex}
      aria-valuetext={currentLetter ?? undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => setTouchedIndex(null)}
      onResponderTerminate={() => setTouchedIndex(null)}
      style={[styles.strip, isHidden && styles.hiddenStrip]}
    >
      {shownLetters.map((letter) => (
        <IndexLetter
          key={letter}
          letter={letter}
          isCurrent={letter === currentLetter}
          isUnused={!isHidden && !usedLetters.includes(letter)}
        />
      ))}
      {touchedIndex !== null && (
        <View style={[styles.bubble, { top: `${(touchedIndex / INDEX_LETTERS.length) * 100}%` }]}>
          <ThemedText variant="pageTitle" color="onAccentColor" allowFontScaling={false}>
            {INDEX_LETTERS[touchedIndex]}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    strip: {
      position: 'absolute',
      top: SPACE.sm,
      bottom: SPACE.sm,
      right: 0,
      width: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'space-around',
      // Keeps locationY relative to the strip.
      pointerEvents: 'box-only',
      userSelect: 'none',
    },
    hiddenStrip: { opacity: 0, pointerEvents: 'none' },
    letter: { fontSize: 11, lineHeight: MIN_LETTER_HEIGHT },
    unusedLetter: { opacity: OPACITY.disabled },
    currentLetter: {
      width: CURRENT_LETTER_SIZE,
      lineHeight: CURRENT_LETTER_SIZE,
      marginVertical: (MIN_LETTER_HEIGHT - CURRENT_LETTER_SIZE) / 2,
      backgroundColor: colors.accentBackground,
      borderRadius: RADIUS.round,
      overflow: 'hidden',
      textAlign: 'center',
    },
    bubble: {
      position: 'absolute',
      right: SIZE.touchTarget + SPACE.md,
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: -SPACE.md,
      backgroundColor: colors.accentBackground,
      borderRadius: RADIUS.round,
    },
  });
