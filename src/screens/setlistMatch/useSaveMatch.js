import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useReloadSetlist } from '../../hooks/useSetlists';
import { addSetlistItems, createSetlist, replaceSetlistItems } from '../../services/setlists';

/**
 * Returns a function that stores `{ name, eventDate, items, mode }` in the setlist `targetId`, or in
 * a new one. It resolves to the setlist's id, or shows the failure and resolves to null.
 */
export function useSaveMatch(targetId) {
  const database = useDatabase();
  const reloadSetlist = useReloadSetlist();
  const { runAction, showMessage } = useFeedback();

  async function replaceItems(items) {
    const oldItems = await replaceSetlistItems(database, targetId, items);
    showMessage({
      text: 'Replaced all the songs',
      actionLabel: 'Undo',
      onAction: () => runAction(() => replaceSetlistItems(database, targetId, oldItems)),
    });
  }

  return async function saveMatch({ mode, ...draft }) {
    let setlistId = targetId;
    const isSaved = await runAction(async () => {
      if (!targetId) setlistId = (await createSetlist(database, draft)).id;
      else if (mode === 'replace') await replaceItems(draft.items);
      else await addSetlistItems(database, targetId, draft.items);
    });
    if (!isSaved) return null;
    await reloadSetlist(setlistId);
    return setlistId;
  };
}
