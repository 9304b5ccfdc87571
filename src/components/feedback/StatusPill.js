import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

/** A short tinted label. `color` names a colour token. */
export function StatusPill({ label, icon, color = 'secondaryTextColor' }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <ThemedText variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.round,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
