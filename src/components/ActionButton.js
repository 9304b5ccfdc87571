import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { FONTS, OPACITY, RADIUS, SIZE, SPACE } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './ThemedText';

// Colour tokens for each variant.
const VARIANTS = {
  primary: { background: 'accentBackground', label: 'onAccentColor', icon: 'onAccentColor' },
  secondary: {
    background: 'raisedBackground',
    border: 'dividerColor',
    label: 'primaryTextColor',
    icon: 'accentColor',
  },
  danger: {
    background: 'raisedBackground',
    border: 'dividerColor',
    label: 'errorColor',
    icon: 'errorColor',
  },
  text: { label: 'accentColor', icon: 'accentColor' },
};

/** A labelled button. `variant` is 'primary', 'secondary', 'danger' or 'text'. */
export function ActionButton({
  label,
  icon,
  variant = 'secondary',
  isLarge = false,
  disabled = false,
  style,
  ...buttonProps
}) {
  const colors = useColors();
  const tokens = VARIANTS[variant];
  const frameStyle = {
    backgroundColor: colors[tokens.background] ?? 'transparent',
    borderColor: colors[tokens.border] ?? 'transparent',
  };

  return (
    <Button
      mode="contained"
      accessibilityLabel={label}
      disabled={disabled}
      textColor={colors[tokens.label]}
      icon={icon && (() => <Icon name={icon} size={20} color={tokens.icon} />)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.frame, frameStyle, disabled && styles.disabled, style]}
      contentStyle={[styles.content, isLarge && styles.largeContent]}
      labelStyle={[
        styles.label,
        { color: colors[tokens.label] },
        variant === 'text' && styles.textLabel,
        icon && styles.labelAfterIcon,
      ]}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, borderWidth: SIZE.hairline, minWidth: SIZE.touchTarget },
  content: { minHeight: SIZE.touchTarget - 2 * SIZE.hairline },
  largeContent: { minHeight: 50 },
  disabled: { opacity: OPACITY.disabled },
  label: {
    flexShrink: 1,
    fontFamily: FONTS.bold,
    fontSize: 15,
    letterSpacing: 0,
    marginHorizontal: SPACE.md,
  },
  textLabel: { marginHorizontal: SPACE.sm },
  // Paper pulls the label 16 points over its icon.
  labelAfterIcon: { marginLeft: SPACE.lg },
});
