import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { FONTS, RADIUS, SIZE } from '../../constants/theme';
import { useColors, useStyles } from '../../contexts/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/ThemedText';
import { useTextScale } from '../theme/useTextScale';

const LABEL = 'Search titles, composers, notes';
// A narrower field would cut the label off.
const FULL_PLACEHOLDER_MIN_WIDTH = 280;

export function SearchField({ style, ...props }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const textScale = useTextScale();
  const [isNarrow, setIsNarrow] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={style}
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < FULL_PLACEHOLDER_MIN_WIDTH * textScale)
      }
    >
      <Searchbar
        aria-label={LABEL}
        role="searchbox"
        placeholder={isNarrow ? 'Search' : LABEL}
        placeholderTextColor={colors.tertiaryTextColor}
        icon="search-outline"
        iconColor={colors.tertiaryTextColor}
        clearIcon="close-circle"
        clearAccessibilityLabel="Clear search"
        // Paper otherwise keeps an invisible clear button in an empty field.
        right={props.value ? undefined : () => null}
        autoCapitalize="none"
        autoCorrect={false}
        // The next search replaces the last one without a tap on Clear. It is off while focused,
        // because Android also selects at the next layout, which would take the first letter typed.
        selectTextOnFocus={Boolean(props.value) && !isFocused}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.field}
        inputStyle={styles.input}
        {...props}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      height: SIZE.touchTarget,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
    },
    input: {
      color: colors.primaryTextColor,
      fontFamily: FONTS.regular,
      fontSize: 15,
      letterSpacing: 0,
      marginLeft: -6,
      minHeight: 0,
      paddingVertical: 0,
    },
  });
