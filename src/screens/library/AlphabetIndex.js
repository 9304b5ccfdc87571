import { selectionAsync } from 'expo-haptics';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { OPACITY, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { clamp } from '../../lib/numbers';
import { INDEX_LETTERS } from '../../lib/scores/sortKeys';

const MIN_LETTER_HEIGHT = 13;
const LAST_LETTER_INDEX = INDEX_LETTERS.length - 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const IndexLetter = memo(function IndexLetter({ letter, isUnused }) {
  const styles = useStyles(createStyles);
  return (
    <ThemedText
      aria-disabled={isUnused}
      variant="caption"
      color="secondaryTextColor"
      allowFontScaling={false}
      style={[styles.letter, isUnused && styles.unusedLetter]}
    >
      {letter}
    </ThemedText>
  );
});

/**
 * The A–Z strip. A tap or a drag jumps to a letter, or to the nearest one that has scores. While
 * `isHidden` it stays mounted, so that starting or clearing a search does not mount its letters.
 */
export function AlphabetIndex({ sections, isHidden, onJump }) {
  const styles = useStyles(createStyles);
  const [height, setHeight] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const usedLetters = sections.map((section) => section.letter);

  function jumpToLetter(requestedIndex) {
    const letterIndex = clamp(requestedIndex, 0, LAST_LETTER_INDEX);
    if (isTouched && letterIndex === activeIndex) return;
    const section =
      sections.find(({ letter }) => INDEX_LETTERS.indexOf(letter) >= letterIndex) ??
      sections.at(-1);
    setActiveIndex(letterIndex);
    onJump(section.offset);
    selectionAsync();
  }

  function handleTouch({ nativeEvent }) {
    jumpToLetter(Math.floor((nativeEvent.locationY / height) * INDEX_LETTERS.length));
    setIsTouched(true);
  }

  // A short strip, as on a phone in landscape, prints only every second or third letter.
  const letterStep = height ? Math.ceil((MIN_LETTER_HEIGHT * INDEX_LETTERS.length) / height) : 1;
  const shownLetters = INDEX_LETTERS.filter((_, letterIndex) => letterIndex % letterStep === 0);

  return (
    <View
      accessible
      // On iOS, role="slider" gives no adjustable trait.
      accessibilityRole="adjustable"
      aria-hidden={isHidden}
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
      style={[styles.strip, isHidden && styles.hiddenStrip]}
    >
      {shownLetters.map((letter) => (
        <IndexLetter
          key={letter}
          letter={letter}
          isUnused={!isHidden && !usedLetters.includes(letter)}
        />
      ))}
      {isTouched && (
        <View style={[styles.bubble, { top: `${(activeIndex / INDEX_LETTERS.length) * 100}%` }]}>
          <ThemedText variant="pageTitle" color="onAccentColor" allowFontScaling={false}>
            {INDEX_LETTERS[activeIndex]}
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
