import { useState } from 'react';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import {
  addSetlistItems,
  removeSetlistItems,
  reorderSetlistItems,
  updateSetlistItem,
} from '../../services/setlists';

/** Returns a setlist's `items` and the functions that change them. A failed change is shown. */
export function useSetlistItems(setlist) {
  const database = useDatabase();
  const { showMessage, runAction } = useFeedback();
  // The draggable list needs the new order in the render that ends a drag, before it is stored.
  const [pendingMove, setPendingMove] = useState(null);
  const items = pendingMove?.storedItems === setlist.items ? pendingMove.items : setlist.items;

  async function moveItem(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const movedItems = items.filter((item, index) => index !== fromIndex);
    movedItems.splice(toIndex, 0, items[fromIndex]);
    setPendingMove({ storedItems: setlist.items, items: movedItems });
    const itemIds = movedItems.map(({ id }) => id);
    if (!(await runAction(() => reorderSetlistItems(database, itemIds)))) setPendingMove(null);
  }

  function addItems(drafts, position) {
    return runAction(() => addSetlistItems(database, setlist.id, drafts, position));
  }

  function updateItem(item, changes) {
    return runAction(() => updateSetlistItem(database, item.id, changes));
  }

  async function removeItem(item) {
    if (!(await runAction(() => removeSetlistItems(database, [item.id])))) return;
    showMessage({
      text: `Removed ${item.title}`,
      actionLabel: 'Undo',
      onAction: () => addItems([item], item.position),
    });
  }

  return { items, addItems, moveItem, removeItem, updateItem };
}
