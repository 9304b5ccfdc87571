import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { deleteSetlist, duplicateSetlist } from '../../services/setlists';

/** The actions on a whole setlist. `onSelectSetlist(id)` shows another one, or none. */
export function SetlistMenuSheet({ setlist, onOpenSheet, onSelectSetlist, onClose }) {
  const database = useDatabase();
  const { requestConfirmation, runAction } = useFeedback();

  function showCopy() {
    onClose();
    runAction(async () => onSelectSetlist((await duplicateSetlist(database, setlist.id)).id));
  }

  async function confirmDeletion() {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: `Delete ${setlist.name}?`,
      message: 'Its order, keys and notes are deleted. The songs stay in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteSetlist(database, setlist.id)))) {
      onSelectSetlist(undefined);
    }
  }

  return (
    <BottomSheet title={setlist.name} onClose={onClose}>
      <RowGroup isRaised>
        <ListRow
          icon="text-outline"
          label="Add a heading"
          detail="Set 2, Break, Encore"
          onPress={() => onOpenSheet('addHeading')}
        />
        <ListRow
          icon="help-circle-outline"
          label="Add a placeholder"
          detail="A song that is not in your library"
          onPress={() => onOpenSheet('addPlaceholder')}
        />
      </RowGroup>
      <RowGroup isRaised>
        <ListRow icon="pencil-outline" label="Rename" onPress={() => onOpenSheet('rename')} />
        <ListRow
          icon="calendar-outline"
          label="Change the date"
          onPress={() => onOpenSheet('date')}
        />
        <ListRow icon="copy-outline" label="Duplicate" onPress={showCopy} />
        <ListRow icon="trash-outline" label="Delete" isDestructive onPress={confirmDeletion} />
      </RowGroup>
    </BottomSheet>
  );
}
