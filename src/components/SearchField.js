import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { FONTS, RADIUS, SIZE } from '../constants/theme';
import { useColors, useStyles } from '../contexts/ThemeContext';
import { MAX_FONT_SCALE } from './ThemedText';

export function SearchField({ placeholder = 'Search titles, composers, notes', style, ...props }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <Searchbar
      aria-label={placeholder}
      role="searchbox"
      placeholder={placeholder}
      placeholderTextColor={colors.tertiaryTextColor}
      icon="search-outline"
      iconColor={colors.tertiaryTextColor}
      clearIcon="close-circle"
      clearAccessibilityLabel="Clear search"
      // Paper otherwise keeps an invisible clear button in an empty field.
      right={props.value ? undefined : () => null}
      autoCapitalize="none"
      autoCorrect={false}
      // The next search replaces the last one without a tap on Clear.
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.field, style]}
      inputStyle={styles.input}
      {...props}
    />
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
