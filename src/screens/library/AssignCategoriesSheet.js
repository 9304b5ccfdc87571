import { useState } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { CheckMark } from '../../components/controls/CheckMark';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { CategoryNameSheet } from '../../components/scores/CategoryNameSheet';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { CATEGORY_KINDS } from '../../constants/categoryKinds';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { assignCategory, unassignCategory } from '../../services/categories';
import { listCategories, listCategoryLinks } from '../../storage/categories';

async function loadAssignments(database, scoreIds) {
  const links = await listCategoryLinks(database, scoreIds);
  return (await listCategories(database)).map((category) => {
    const linkCount = links.filter((link) => link.categoryId === category.id).length;
    const isPartlyAssigned = linkCount > 0 && linkCount < scoreIds.length;
    return { ...category, isChecked: isPartlyAssigned ? 'mixed' : linkCount > 0 };
  });
}

/** Assigns categories to one or more scores. Each tap is saved at once. */
export function AssignCategoriesSheet({ scoreIds, onClose }) {
  const database = useDatabase();
  const { runAction } = useFeedback();
  const [newCategoryKind, setNewCategoryKind] = useState(null);
  const query = useDatabaseQuery(['categoryAssignments', scoreIds], (reader) =>
    loadAssignments(reader, scoreIds),
  );

  function toggleCategory({ id, isChecked }) {
    const changeAssignment = isChecked === true ? unassignCategory : assignCategory;
    return runAction(() => changeAssignment(database, id, scoreIds));
  }

  function renderGroup(categoryKind, categories) {
    return (
      <RowGroup key={categoryKind.kind} title={categoryKind.label} isRaised>
        {categories
          .filter((category) => category.kind === categoryKind.kind)
          .map((category) => (
            <ListRow
              key={category.id}
              role="checkbox"
              aria-checked={category.isChecked}
              icon={categoryKind.icon}
              label={category.name}
              onPress={() => toggleCategory(category)}
            >
              <CheckMark isChecked={category.isChecked} />
            </ListRow>
          ))}
        <ListRow
          icon="add"
          label={`New ${categoryKind.noun}`}
          onPress={() => setNewCategoryKind(categoryKind)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <BottomSheet
        title="Categories"
        footer={<ActionButton variant="primary" isLarge label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <QueryContent query={query}>
          {(categories) => CATEGORY_KINDS.map((kind) => renderGroup(kind, categories))}
        </QueryContent>
      </BottomSheet>
      {newCategoryKind && (
        <CategoryNameSheet
          categoryKind={newCategoryKind}
          scoreIds={scoreIds}
          onClose={() => setNewCategoryKind(null)}
        />
      )}
    </>
  );
}
