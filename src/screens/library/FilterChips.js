import { memo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '../../components/controls/FilterChip';
import { CATEGORY_KINDS } from '../../constants/categoryKinds';
import { SCORE_TYPES } from '../../constants/scoreTypes';
import { SPACE } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { formatKey } from '../../lib/chords/keys';
import { FilterSheet } from './FilterSheet';

// A menu's `name` is its field in the library's `filter`.
const MENUS = [
  ...CATEGORY_KINDS.map(({ kind, label }) => ({ name: kind, label })),
  { name: 'type', label: 'Type' },
  { name: 'key', label: 'Key' },
];

function getValueLabel(name, value, categories) {
  if (!value) return undefined;
  if (name === 'type') return SCORE_TYPES[value].label;
  if (name === 'key') return formatKey(value);
  return categories.find((category) => category.id === value)?.name;
}

export const FilterChips = memo(function FilterChips({
  categories,
  scoresById,
  filter,
  onFilterChange,
}) {
  const isWide = useIsWideLayout();
  const [openMenu, setOpenMenu] = useState(null);
  const valueLabels = MENUS.map(({ name }) => getValueLabel(name, filter[name], categories));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.chips, isWide && styles.wideChips]}
    >
      <FilterChip
        label="All"
        isSelected={!valueLabels.some(Boolean)}
        onPress={() => onFilterChange({})}
      />
      {MENUS.map((menu, menuIndex) => (
        <FilterChip
          key={menu.name}
          hasMenu
          label={valueLabels[menuIndex] ?? menu.label}
          isSelected={Boolean(valueLabels[menuIndex])}
          onPress={() => setOpenMenu(menu)}
        />
      ))}
      {openMenu && (
        <FilterSheet
          menu={openMenu}
          categories={categories}
          scoresById={scoresById}
          value={filter[openMenu.name]}
          onChange={(value) => onFilterChange({ ...filter, [openMenu.name]: value })}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  wideChips: { paddingLeft: SPACE.lg },
});
