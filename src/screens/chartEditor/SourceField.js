import { memo, useMemo, useRef } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';

import { MAX_FONT_SCALE } from '../../components/ThemedText';
import { FONTS, SPACE } from '../../constants/theme';
import { useColors, useStyles } from '../../contexts/ThemeContext';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { locateOffset } from '../../lib/charts/editSource';
import { highlightLine } from '../../lib/charts/highlightLine';
import { expandTabs } from '../../lib/charts/parseLyrics';
import { measureText } from '../../lib/glyphs/measureText';

const PLACEHOLDER = '| C | Am | F | G7 |';
const PADDING = SPACE.sm;
const LINE_SPACING = 1.9;
// Room to the right of the longest line, so that a keystroke never wraps it before the next render.
const SPARE_COLUMN_COUNT = 8;

function SourceLine({ text, textStyle }) {
  const styles = useStyles(createStyles);
  return (
    <Text
      allowFontScaling={false}

      style={[textStyle, styles.plain, { height: textStyle.lineHeight }]}
    >
      {highlightLine(text).map((span, index) =>
        span.role === 'plain' ? (
          span.text
        ) : (
          <Text key={index} style={styles[span.role]}>
            {span.text}
          </Text>
        ),
      )}
    </Text>
  );
}

const MemoizedSourceLine = memo(SourceLine);

/**
 * The source text, with line numbers and colours. The input's own text is invisible and lies over
 * a coloured copy. Lines never wrap, which keeps the two aligned and chords over their lyrics.
 */
export function SourceField({ source, caret, fontSize: baseFontSize, inputProps }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const fontSize = Math.round(
    baseFontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE),
  );
  const lineHeight = Math.round(fontSize * LINE_SPACING);
  const textStyle = useMemo(
    () => ({ ...SOURCE_FONT, fontSize, lineHeight }),
    [fontSize, lineHeight],
  );

  const measureLine = (line) => measureText(expandTabs(line), 'mono', fontSize);
  const lines = source.split('\n');
  const spareWidth = measureLine(' ') * SPARE_COLUMN_COUNT;
  const minWidth =
    lines.reduce((width, line) => Math.max(width, measureLine(line)), 0) + spareWidth;

  const position = caret === null ? null : locateOffset(source, caret);
  const caretX = position && measureLine(position.textBefore);
  const caretY = position && position.lineIndex * lineHeight;
  const verticalRef = useRef(null);
  const horizontalRef = useRef(null);
  const verticalScroll = useScrollIntoView(
    'y',
    caretY,
    caretY + lineHeight + 2 * PADDING,
    (y) => verticalRef.current.scrollTo({ y, animated: false }),
    caret,
  );
  const horizontalScroll = useScrollIntoView(
    'x',
    position && caretX - spareWidth,
    caretX + spareWidth / 2,
    (x) => horizontalRef.current.scrollTo({ x, animated: false }),
  );

  return (
    <ScrollView {...verticalScroll} ref={verticalRef} contentContainerStyle={styles.content}>
      {position && (
        <View style={[styles.currentLine, { top: PADDING + caretY, height: lineHeight }]} />
      )}
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[textStyle, styles.lineNumbers, { fontSize: fontSize - 3 }]}
      >
        {lines.map((_, index) => index + 1).join('\n')}
      </Text>
      <ScrollView
        {...horizontalScroll}
        ref={horizontalRef}
        horizontal
        contentContainerStyle={styles.lines}
      >
        <View style={[styles.lines, { minWidth }]}>
          <View aria-hidden>
            {lines.map((text, index) => (
              <MemoizedSourceLine key={index} text={text} textStyle={textStyle} />
            ))}
          </View>
          <TextInput
            aria-label="Chords and lyrics"
            value={source}
            placeholder={PLACEHOLDER}
            multiline
            scrollEnabled={false}
            allowFontScaling={false}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            disableFullscreenUI
            keyboardAppearance={colors.isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.tertiaryTextColor}
            cursorColor={colors.accentColor}
            selectionHandleColor={colors.accentColor}
            // Android paints the selection in exactly this colour, over the visible text.
            selectionColor={
              Platform.OS === 'android' ? `${colors.accentColor}55` : colors.accentColor
            }
            style={[textStyle, styles.input]}
            {...inputProps}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

/** The font of chart source. Its ligatures are off, as they would join "||" or "--" into one sign. */
export const SOURCE_FONT = {
  fontFamily: FONTS.mono,
  fontVariant: ['no-common-ligatures', 'no-contextual'],
  includeFontPadding: false,
};

const createStyles = (colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, flexDirection: 'row', paddingVertical: PADDING },
    currentLine: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.accentTint },
    lineNumbers: {
      minWidth: 32,
      paddingHorizontal: SPACE.sm,
      color: colors.tertiaryTextColor,
      textAlign: 'right',
    },
    lines: { flexGrow: 1 },
    input: {
      ...StyleSheet.absoluteFill,
      // Android reads a fully transparent black as no colour, and would draw the text.
      color: '#FFFFFF00',
      caretColor: colors.accentColor,
      outlineStyle: 'solid',
      outlineWidth: 0,
      overflow: 'hidden',
      padding: 0,
      paddingTop: 0,
      textAlignVertical: 'top',
    },
    plain: { color: colors.primaryTextColor },
    barline: { color: colors.tertiaryTextColor },
    mark: { color: colors.noteColor },
    unknown: { color: colors.errorColor },
  });
