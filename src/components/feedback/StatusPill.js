import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

// In a crowded row only longer labels are cut, so that a short one is not reduced to a letter.
const MAX_UNCUT_LABEL_LENGTH = 8;

/** A short tinted label. `color` names a colour token. */
export const StatusPill = memo(function StatusPill({ label, icon, color = 'secondaryTextColor' }) {
  const colors = useColors();
  const flexShrink = label.length > MAX_UNCUT_LABEL_LENGTH ? 1 : 0;
  return (
    <View style={[styles.pill, { flexShrink, backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <ThemedText variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.round,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
