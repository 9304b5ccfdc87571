import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { useTextScale } from '../theme/useTextScale';

// At the standard text size. With less, a label would break inside a word.
const MIN_LABEL_WIDTH = 84;

/**
 * A row of a `RowGroup`. `detail` sits under the label and `value` at the right. `children` is a
 * control at the right, which drops under the label when the two do not fit.
 */
export function ListRow({
  icon,
  label,
  detail,
  value,
  hasChevron = false,
  isDestructive = false,
  onPress,
  children,
  ...pressableProps
}) {
  const minWidth = MIN_LABEL_WIDTH * useTextScale();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'errorColor' : 'accentColor'} />}
      <View style={[styles.texts, (!onPress || Boolean(value)) && { minWidth }]}>
        <ThemedText variant="label" color={isDestructive ? 'errorColor' : 'primaryTextColor'}>
          {label}
        </ThemedText>
        {Boolean(detail) && (
          <ThemedText variant="detail" color="secondaryTextColor">
            {detail}
          </ThemedText>
        )}
      </View>
      {Boolean(value) && (
        <ThemedText
          variant="detail"
          color="secondaryTextColor"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </ThemedText>
      )}
      {children}
      {hasChevron && <Icon name="chevron-forward" size={18} color="tertiaryTextColor" />}
    </>
  );

  if (!onPress) return <View style={[styles.row, styles.wrappingRow]}>{content}</View>;
  return (
    <PressableArea onPress={onPress} style={styles.row} {...pressableProps}>
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.sm + SPACE.xs,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    rowGap: SPACE.sm,
  },
  texts: { flex: 1 },
  value: { flexShrink: 1, maxWidth: '45%' },
});
