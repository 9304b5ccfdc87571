import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme';
import { useFeedback } from '../contexts/FeedbackContext';
import { useDatabase } from '../contexts/StorageContext';
import { useSetlistGroups } from '../hooks/useSetlists';
import { formatCount } from '../lib/text/formatValues';
import { addSetlistItems, createSetlist, removeSetlistItems } from '../services/setlists';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { EmptyListMessage } from './EmptyListMessage';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { QueryContent } from './QueryContent';
import { SetlistNameSheet } from './SetlistNameSheet';
import { SetlistSummary } from './SetlistSummary';

/** Appends scores to a setlist that the user picks or creates. */
export function AddToSetlistSheet({ scoreIds, onClose }) {
  const database = useDatabase();
  const { showMessage, runAction } = useFeedback();
  const query = useSetlistGroups();
  const [isNaming, setIsNaming] = useState(false);
  const setlists = query.data && Object.values(query.data).flat();
  const items = scoreIds.map((scoreId) => ({ scoreId }));
  const describeResult = (name) => `Added ${formatCount(items.length, 'song')} to ${name}`;

  function addToSetlist({ id, name }) {
    onClose();
    runAction(async () => {
      const itemIds = await addSetlistItems(database, id, items);
      showMessage({
        text: describeResult(name),
        actionLabel: 'Undo',
        onAction: () => runAction(() => removeSetlistItems(database, itemIds)),
      });
    });
  }

  async function addToNewSetlist(name) {
    await createSetlist(database, { name, items });
    showMessage({ text: describeResult(name) });
  }

  function renderSetlist({ item: setlist }) {
    return (
      <PressableArea onPress={() => addToSetlist(setlist)} style={styles.row}>
        <SetlistSummary setlist={setlist} />
        <Icon name="add-circle-outline" size={24} color="accentColor" />
      </PressableArea>
    );
  }

  if (isNaming) {
    return <SetlistNameSheet onSubmit={addToNewSetlist} onClose={onClose} />;
  }
  return (
    <BottomSheet
      title="Add to setlist"
      isTall
      footer={
        <ActionButton isLarge icon="add" label="New setlist" onPress={() => setIsNaming(true)} />
      }
      onClose={onClose}
    >
      <QueryContent query={query}>
        {() =>
          setlists.length === 0 ? (
            <EmptyListMessage
              icon="list-outline"
              title="No setlists yet"
              message="Start one with the button below."
            />
          ) : (
            <FlatList data={setlists} renderItem={renderSetlist} />
          )
        }
      </QueryContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
