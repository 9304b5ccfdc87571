import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { FilterChip } from '../../components/controls/FilterChip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { CATEGORY_KINDS } from '../../constants/categoryKinds';
import { ROUTES } from '../../constants/routes';
import { SCORE_TYPES } from '../../constants/scoreTypes';
import { SPACE } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { formatKey } from '../../lib/chords/keys';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { formatCount } from '../../lib/text/formatValues';

const TYPE_OPTIONS = Object.entries(SCORE_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

function listCategoryOptions(categories, kind) {
  return categories
    .filter((category) => category.kind === kind)
    .map(({ id, name, scoreCount }) => ({
      value: id,
      label: name,
      detail: formatCount(scoreCount, 'score'),
    }));
}

function listKeyOptions(scoresById) {
  const keys = new Set([...scoresById.values()].map(getSoundingKey).filter(Boolean));
  return [...keys].sort().map((key) => ({ value: key, label: formatKey(key) }));
}

// Options are listed on demand, because the keys come from a pass over the whole library.
function listMenus(categories, scoresById) {
  return [
    ...CATEGORY_KINDS.map(({ kind, label }) => ({
      name: kind,
      label,
      isCategory: true,
      listOptions: () => listCategoryOptions(categories, kind),
    })),
    { name: 'type', label: 'Type', listOptions: () => TYPE_OPTIONS },
    { name: 'key', label: 'Key', listOptions: () => listKeyOptions(scoresById) },
  ];
}

export const FilterChips = memo(function FilterChips({
  categories,
  scoresById,
  filter,
  onFilterChange,
}) {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [openMenu, setOpenMenu] = useState(null);
  const menus = useMemo(() => listMenus(categories, scoresById), [categories, scoresById]);

  const selectedOptions = menus.map(
    ({ name, listOptions }) =>
      filter[name] && listOptions().find((option) => option.value === filter[name]),
  );

  function openCategories() {
    setOpenMenu(null);
    navigation.navigate(ROUTES.categories);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.chips, isWide && styles.wideChips]}
    >
      <FilterChip
        label="All"
        isSelected={!selectedOptions.some(Boolean)}
        onPress={() => onFilterChange({})}
      />
      {menus.map((menu, menuIndex) => (
        <FilterChip
          key={menu.name}
          hasMenu
          label={selectedOptions[menuIndex]?.label ?? menu.label}
          isSelected={Boolean(selectedOptions[menuIndex])}
          onPress={() => setOpenMenu(menu)}
        />
      ))}
      {openMenu && (
        <OptionSheet
          title={openMenu.label}
          options={[{ value: undefined, label: 'Any' }, ...openMenu.listOptions()]}
          value={filter[openMenu.name]}
          footer={
            openMenu.isCategory && <ActionButton label="Edit categories" onPress={openCategories} />
          }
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
