import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { PressableArea } from './PressableArea';

/** A square button with an icon. `variant` is 'plain', 'raised' or 'primary'. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccentColor' : 'accentColor',
  size = SIZE.touchTarget,
  iconSize = 24,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </PressableArea>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
    raised: {
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
    },
    primary: { backgroundColor: colors.accentBackground },
  });
