import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';

const BADGE_SIZE = 88;

/** The icon in a ring above the title of an empty or error state. */
export function IconBadge({ icon, isError, style }) {
  const colors = useColors();
  const color = isError ? colors.warningColor : colors.accentColor;
  const tint = getTint(color);
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: tint }, style]}>
      <Icon name={icon} size={36} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The tinted border lies over the tinted background, and so is a darker circle around it.
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: SPACE.xs,
  },
});
