import { createId } from '../../src/storage/createId';
import { insertScores } from '../../src/storage/scores';
import {
  categoryTable,
  scoreCategoryTable,
  setlistItemTable,
  setlistTable,
} from '../../src/storage/tables';

function createItemRow(item, position, setlistId, scores) {
  const { title, kind = 'song', ...fields } = typeof item === 'string' ? { title: item } : item;
  const score = kind === 'song' ? scores.find((candidate) => candidate.title === title) : null;
  return {
    ...fields,
    id: createId(),
    setlistId,
    position,
    kind,
    scoreId: score?.id,
    placeholderTitle: score ? null : title,
  };
}

/**
 * Stores a library in one transaction. A score is a draft, a chart by default, with optional
 * `categoryNames`. A setlist item is a title or `{ title, kind?, performanceKey?, … }`.
 */
export function seedLibrary(database, { scores: drafts = [], categories = [], setlists = [] }) {
  return database.runTransaction(async (transaction) => {
    const scores = await insertScores(
      transaction,
      drafts.map((draft) => (draft.type ? draft : { type: 'chart', source: '| C |', ...draft })),
    );

    const categoryRows = categories.map((category) => ({ id: createId(), ...category }));
    await categoryTable.insertRows(transaction, categoryRows);
    await scoreCategoryTable.insertRows(
      transaction,
      scores.flatMap((score) =>
        categoryRows
          .filter((category) => score.categoryNames?.includes(category.name))
          .map((category) => ({ scoreId: score.id, categoryId: category.id })),
      ),
    );

    for (const { items, ...fields } of setlists) {
      const setlist = { id: createId(), createdAt: Date.now(), ...fields };
      await setlistTable.insertRows(transaction, [setlist]);
      await setlistItemTable.insertRows(
        transaction,
        items.map((item, position) => createItemRow(item, position, setlist.id, scores)),
      );
    }
  });
}
