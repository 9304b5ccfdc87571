import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS, RADIUS, SIZE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatKey } from '../../lib/chords/keys';
import { ThemedText } from '../theme/ThemedText';

/** A key such as 'Bb' or 'F#m' in a tinted box, or a dashed box when `musicKey` is null. */
export const KeyBadge = memo(function KeyBadge({ musicKey }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badge, !musicKey && styles.emptyBadge]}>
      <ThemedText
        color={musicKey ? 'accentColor' : 'tertiaryTextColor'}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {musicKey ? formatKey(musicKey) : '–'}
      </ThemedText>
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      minWidth: SIZE.touchTarget,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentTint,
      borderRadius: RADIUS.badge,
      paddingHorizontal: 6,
    },
    emptyBadge: {
      backgroundColor: 'transparent',
      borderColor: colors.trackColor,
      borderStyle: 'dashed',
      borderWidth: SIZE.hairline,
    },
    text: { fontFamily: FONTS.chord, fontSize: 19, lineHeight: 24 },
  });
