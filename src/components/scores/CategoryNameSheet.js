import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { useDatabase } from '../../contexts/StorageContext';
import { useCategories } from '../../hooks/useCategories';
import { foldText } from '../../lib/text/foldText';
import { createCategory, renameCategory } from '../../services/categories';
import { TextPromptSheet } from '../sheets/TextPromptSheet';

/** Renames `category`, or without one creates a category of `categoryKind` for `scoreIds`. */
export function CategoryNameSheet({ categoryKind, category, scoreIds, onClose }) {
  const database = useDatabase();
  const { data: categories = [] } = useCategories();
  const { kind, noun, example } = categoryKind;

  function validateName(name) {
    const isTaken = categories.some(
      (other) =>
        other.kind === kind && other.id !== category?.id && foldText(other.name) === foldText(name),
    );
    return isTaken ? `You already have a ${noun} with this name.` : null;
  }

  function saveName(name) {
    return category
      ? renameCategory(database, category.id, name)
      : createCategory(database, { name, kind, scoreIds });
  }

  return (
    <TextPromptSheet
      title={`${category ? 'Rename' : 'New'} ${noun}`}
      label="Name"
      placeholder={`For example, ${example}`}
      initialValue={category?.name}
      maxLength={MAX_CATEGORY_NAME_LENGTH}
      validate={validateName}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
