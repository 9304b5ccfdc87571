import { Text } from 'react-native';

import { TEXT_STYLES } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

// Beyond this, system text sizes leave no room for the music.
export const MAX_FONT_SCALE = 1.6;

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** Text in one of `TEXT_STYLES`. `color` names a colour token. */
export function ThemedText({
  variant = 'body',
  color = 'primaryTextColor',
  isTabular = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
