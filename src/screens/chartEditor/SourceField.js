import { StyleSheet, TextInput } from 'react-native';

import { MAX_FONT_SCALE } from '../../components/theme/ThemedText';
import { FONTS, SPACE } from '../../constants/theme';
import { useColors, useStyles } from '../../contexts/ThemeContext';

const PLACEHOLDER = '| C | Am | F | G7 |';
const LINE_SPACING = 1.6;

/** The font of chart source. Its ligatures are off, as they would join "||" or "--" into one sign. */
export const SOURCE_FONT = {
  fontFamily: FONTS.mono,
  fontVariant: ['no-common-ligatures', 'no-contextual'],
  includeFontPadding: false,
};

/** The source text. The platform draws, wraps and scrolls it, so the caret is always in step. */
export function SourceField({ source, fontSize, ...inputProps }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <TextInput
      aria-label="Chords and lyrics"
      value={source}
      placeholder={PLACEHOLDER}
      multiline
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      disableFullscreenUI
      keyboardAppearance={colors.isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.tertiaryTextColor}
      selectionColor={colors.accentColor}
      style={[styles.input, { fontSize, lineHeight: Math.round(fontSize * LINE_SPACING) }]}
      {...inputProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      ...SOURCE_FONT,
      flex: 1,
      padding: SPACE.sm + SPACE.xs,
      color: colors.primaryTextColor,
      textAlignVertical: 'top',
      // The card around the field shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
