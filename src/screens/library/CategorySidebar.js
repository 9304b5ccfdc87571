import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/controls/ActionButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { CATEGORY_KINDS } from '../../constants/categoryKinds';
import { ROUTES } from '../../constants/routes';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useCountedCategories } from '../../hooks/useCategories';

function SidebarRow({ icon, label, count, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const detailColor = isSelected ? 'accentColor' : 'tertiaryTextColor';
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon name={icon} size={20} color={detailColor} />
      <ThemedText
        variant="label"
        color={isSelected ? 'accentColor' : 'primaryTextColor'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
      <ThemedText variant="detail" color={detailColor} isTabular>
        {count?.toLocaleString('en')}
      </ThemedText>
    </PressableArea>
  );
}

export const CategorySidebar = memo(function CategorySidebar({
  categories,
  filter,
  scoreCount,
  onFilterChange,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  // The counts wait until the library has loaded.
  const { data: shownCategories = categories } = useCountedCategories({
    enabled: scoreCount !== null,
  });
  const isSelected = (category) => filter[category.kind] === category.id;

  function renderGroup({ kind, label, icon }) {
    const groupCategories = shownCategories.filter((category) => category.kind === kind);
    if (groupCategories.length === 0) return null;
    return (
      <View key={kind}>
        <ThemedText variant="sectionLabel" color="tertiaryTextColor" style={styles.note}>
          {label}
        </ThemedText>
        {groupCategories.map((category) => (
          <SidebarRow
            key={category.id}
            icon={icon}
            label={category.name}
            count={category.scoreCount}
            isSelected={isSelected(category)}
            onPress={() => onFilterChange({ [kind]: category.id })}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.sidebar, { paddingTop: insets.top + SPACE.sm }]}>
      <View style={styles.header}>
        <ScreenHeader title="Library">
          <ActionButton
            variant="text"
            label="Edit"
            accessibilityLabel="Edit categories"
            onPress={() => navigation.navigate(ROUTES.categories)}
          />
        </ScreenHeader>
      </View>
      <ScrollView contentContainerStyle={styles.list}>
        <SidebarRow
          icon="albums-outline"
          label="All scores"
          count={scoreCount}
          isSelected={!categories.some(isSelected)}
          onPress={() => onFilterChange({})}
        />
        {CATEGORY_KINDS.map(renderGroup)}
        {categories.length === 0 && (
          <ThemedText variant="detail" color="tertiaryTextColor" style={styles.note}>
            Tap Edit to add genres, styles and your own categories.
          </ThemedText>
        )}
      </ScrollView>
    </View>
  );
});

const ROW_PADDING = SPACE.sm + SPACE.xs;

const createStyles = (colors) =>
  StyleSheet.create({
    sidebar: {
      width: SIZE.sidebarWidth,
      backgroundColor: colors.cardBackground,
      borderRightColor: colors.dividerColor,
      borderRightWidth: SIZE.hairline,
    },
    header: { paddingHorizontal: SPACE.sm },
    list: {
      padding: ROW_PADDING,
      paddingBottom: SIZE.floatingControlClearance,
      paddingTop: SPACE.xs,
    },
    note: { marginBottom: SPACE.sm, marginHorizontal: ROW_PADDING, marginTop: SPACE.lg },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: ROW_PADDING,
      minHeight: SIZE.touchTarget,
      borderRadius: RADIUS.control,
      paddingHorizontal: ROW_PADDING,
    },
    selectedRow: { backgroundColor: colors.accentTint },
    label: { flex: 1 },
  });
