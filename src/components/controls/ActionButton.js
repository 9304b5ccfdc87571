import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { FONTS, OPACITY, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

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

/**
 * A labelled button. `variant` is 'primary', 'secondary', 'danger' or 'text'. It is not Paper's
 * `Button`, which does not pass `focusable` to its touchable: the viewer's pedal depends on that.
 */
export function ActionButton({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'secondary',
  isLarge = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const tokens = VARIANTS[variant];
  const colorStyle = {
    backgroundColor: colors[tokens.background] ?? 'transparent',
    borderColor: colors[tokens.border] ?? 'transparent',
  };

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      borderless
      disabled={disabled}
      style={[
        styles.frame,
        colorStyle,
        isLarge && styles.large,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <View style={[styles.content, variant === 'text' && styles.textContent]}>
        {icon && <Icon name={icon} size={20} color={tokens.icon} />}
        <ThemedText variant="label" color={tokens.label} numberOfLines={2} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.hairline,
  },
  large: { minHeight: 52 },
  disabled: { opacity: OPACITY.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm + SPACE.xs,
  },
  textContent: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1, fontFamily: FONTS.bold, textAlign: 'center' },
});
