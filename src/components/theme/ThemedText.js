import { Children } from 'react';
import { Text } from 'react-native';

import { FONTS, TEXT_STYLES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

// Beyond this, system text sizes leave no room for the music.
export const MAX_FONT_SCALE = 1.6;

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };
const ACCIDENTAL_STYLE = { fontFamily: FONTS.accidental };
const ACCIDENTAL_PATTERN = /([♭♯])/;

// The text fonts lack ♭ and ♯. The characters stay in the text, so screen readers still read them.
function applyAccidentalFont(children) {
  if (Array.isArray(children)) return Children.map(children, applyAccidentalFont);
  if (typeof children !== 'string' || !ACCIDENTAL_PATTERN.test(children)) return children;
  return children.split(ACCIDENTAL_PATTERN).map((part, partIndex) =>
    ACCIDENTAL_PATTERN.test(part) ? (
      <Text key={partIndex} style={ACCIDENTAL_STYLE}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** Text in one of `TEXT_STYLES`. `color` names a colour token. */
export function ThemedText({
  variant = 'body',
  color = 'primaryTextColor',
  isTabular = false,
  style,
  children,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isTabular && TABULAR_STYLE, style]}
      {...textProps}
    >
      {applyAccidentalFont(children)}
    </Text>
  );
}
