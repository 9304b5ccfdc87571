import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../components/controls/ActionButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { ROUTES } from '../../constants/routes';
import { SCORE_TYPES } from '../../constants/scoreTypes';
import { useCountedCategories } from '../../hooks/useCategories';
import { formatKey } from '../../lib/chords/keys';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { formatCount } from '../../lib/text/formatValues';

const ANY_OPTION = { value: undefined, label: 'Any' };
const TYPE_OPTIONS = Object.entries(SCORE_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

function listKeyOptions(scoresById) {
  const keys = new Set([...scoresById.values()].map(getSoundingKey).filter(Boolean));
  return [...keys].sort().map((key) => ({ value: key, label: formatKey(key) }));
}

function CategoryFilterSheet({ kind, categories, onClose, ...sheetProps }) {
  const navigation = useNavigation();
  const { data: shownCategories = categories } = useCountedCategories();
  const options = shownCategories
    .filter((category) => category.kind === kind)
    .map(({ id, name, scoreCount }) => ({
      value: id,
      label: name,
      detail: scoreCount === undefined ? 'Counting…' : formatCount(scoreCount, 'score'),
    }));

  function openCategories() {
    onClose();
    navigation.navigate(ROUTES.categories);
  }

  return (
    <OptionSheet
      options={[ANY_OPTION, ...options]}
      footer={<ActionButton label="Edit categories" onPress={openCategories} />}
      onClose={onClose}
      {...sheetProps}
    />
  );
}

/** The options of one filter chip. `menu.name` is 'type', 'key' or a category kind. */
export function FilterSheet({ menu: { name, label }, categories, scoresById, ...sheetProps }) {
  if (name === 'type' || name === 'key') {
    const options = name === 'type' ? TYPE_OPTIONS : listKeyOptions(scoresById);
    return <OptionSheet title={label} options={[ANY_OPTION, ...options]} {...sheetProps} />;
  }
  return <CategoryFilterSheet title={label} kind={name} categories={categories} {...sheetProps} />;
}
