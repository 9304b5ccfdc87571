import { memo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PressableArea } from '../../components/controls/PressableArea';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { FONTS, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useEdgeToEdgeStyle } from '../../hooks/useEdgeToEdgeStyle';
import { getKeyPages } from './chordKeys';

const TONE_COLORS = { mark: 'noteColor', rhythm: 'accentColor' };
const MAX_SHORT_LABEL_LENGTH = 2;
const KEY_GAP = SPACE.xs;

function ChordKey({ name, onPress, children }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea aria-label={name} hitSlop={KEY_GAP / 2} onPress={onPress} style={styles.key}>
      {children}
    </PressableArea>
  );
}

function ChordKeyBarView({ isOneRow, onPressKey }) {
  const styles = useStyles(createStyles);
  const [pageIndex, setPageIndex] = useState(0);
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pages = getKeyPages(isOneRow, width - insets.left - insets.right - KEY_GAP);
  const rows = pages[pageIndex % pages.length];

  // The bar's background extends over the screen's bottom padding, under the home indicator.
  const bottomInsetStyle = { marginBottom: -insets.bottom, paddingBottom: insets.bottom };

  // A root or a barline nearly always comes next, and those are on the first page.
  function pressKey(key) {
    onPressKey(key);
    setPageIndex(0);
  }

  return (
    <View
      role="toolbar"
      aria-label="Chord keys"
      style={[styles.bar, edgeToEdgeStyle, bottomInsetStyle]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rows}
      >
        {rows.map((keys, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {keys.map((key) => (
              <ChordKey key={key.name} name={key.name} onPress={() => pressKey(key)}>
                <ThemedText
                  color={TONE_COLORS[key.tone]}
                  maxFontSizeMultiplier={1.1}
                  numberOfLines={1}
                  style={[
                    styles.label,
                    key.label.length > MAX_SHORT_LABEL_LENGTH && styles.longLabel,
                  ]}
                >
                  {key.label}
                </ThemedText>
              </ChordKey>
            ))}
            {rowIndex === rows.length - 1 && (
              <ChordKey name="More keys" onPress={() => setPageIndex(pageIndex + 1)}>
                <Icon name="ellipsis-horizontal" color="accentColor" />
              </ChordKey>
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

/** The keys above the keyboard, in one row or two. "More keys" steps through their pages. */
export const ChordKeyBar = memo(ChordKeyBarView);

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.cardBackground,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
    },
    rows: { flexGrow: 1, flexDirection: 'column', gap: KEY_GAP, padding: KEY_GAP },
    row: { flexDirection: 'row', gap: KEY_GAP },
    key: {
      // With its hit slop, a key is a full touch target.
      width: SIZE.touchTarget - KEY_GAP,
      flexGrow: 1,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control - 2,
      borderWidth: SIZE.hairline,
    },
    label: { fontFamily: FONTS.chord, fontSize: 22, lineHeight: 28 },
    longLabel: { fontSize: 15, letterSpacing: -0.2 },
  });
