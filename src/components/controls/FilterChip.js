import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { RADIUS, SIZE, SPACE, TEXT_STYLES } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { MAX_FONT_SCALE } from '../theme/ThemedText';

/** A rounded toggle. `hasMenu` adds the chevron of a chip that opens a list of options. */
export function FilterChip({ label, icon, isSelected = false, hasMenu = false, ...chipProps }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAccentColor' : 'secondaryTextColor';
  return (
    <View>
      <Chip
        accessibilityLabel={label}
        selected={isSelected}
        showSelectedCheck={false}
        icon={icon && (() => <Icon name={icon} size={16} color={color} />)}
        hitSlop={SPACE.xs}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.chip, isSelected && styles.selectedChip]}
        textStyle={[styles.label, isSelected && styles.selectedLabel, hasMenu && styles.menuLabel]}
        {...chipProps}
      >
        {label}
      </Chip>
      {hasMenu && (
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={15} color={color} />
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.round,
      borderWidth: SIZE.hairline,
    },
    selectedChip: {
      backgroundColor: colors.accentBackground,
      borderColor: colors.accentBackground,
    },
    label: {
      ...TEXT_STYLES.label,
      color: colors.secondaryTextColor,
      fontSize: 14,
      letterSpacing: 0,
      marginLeft: 14,
      marginRight: 14,
      marginVertical: SPACE.sm,
    },
    selectedLabel: { color: colors.onAccentColor },
    menuLabel: { marginRight: SPACE.xl },
    chevron: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: 11,
      justifyContent: 'center',
      pointerEvents: 'none',
    },
  });
