import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useSetlistGroups } from '../../hooks/useSetlists';
import { formatCount } from '../../lib/text/formatValues';
import { addSetlistItems, createSetlist, removeSetlistItems } from '../../services/setlists';
import { ActionButton } from '../controls/ActionButton';
import { PressableArea } from '../controls/PressableArea';
import { QueryContent } from '../feedback/QueryContent';
import { BottomSheet } from '../sheets/BottomSheet';
import { Icon } from '../theme/Icon';
import { SetlistNameSheet } from './SetlistNameSheet';
import { SetlistSummary } from './SetlistSummary';

// A longer list gets a tall sheet and is virtualised.
const MAX_SHORT_LIST_LENGTH = 8;

/** Appends scores to a setlist that the user picks or creates, and then calls `onAdded`. */
export function AddToSetlistSheet({ scoreIds, onAdded, onClose }) {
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
      onAdded?.();
    });
  }

  async function addToNewSetlist(name) {
    await createSetlist(database, { name, items });
    showMessage({ text: describeResult(name) });
    onAdded?.();
  }

  function renderSetlist(setlist) {
    return (
      <PressableArea key={setlist.id} onPress={() => addToSetlist(setlist)} style={styles.row}>
        <SetlistSummary setlist={setlist} />
        <Icon name="add-circle-outline" size={24} color="accentColor" />
      </PressableArea>
    );
  }

  if (isNaming || setlists?.length === 0) {
    return <SetlistNameSheet onSubmit={addToNewSetlist} onClose={onClose} />;
  }
  if (!setlists && !query.error) return null;
  const isTall = setlists?.length > MAX_SHORT_LIST_LENGTH;
  return (
    <BottomSheet
      title="Add to setlist"
      isTall={isTall}
      footer={
        <ActionButton isLarge icon="add" label="New setlist" onPress={() => setIsNaming(true)} />
      }
      onClose={onClose}
    >
      <QueryContent query={query}>
        {() =>
          isTall ? (
            <FlatList data={setlists} renderItem={({ item }) => renderSetlist(item)} />
          ) : (
            <View>{setlists.map(renderSetlist)}</View>
          )
        }
      </QueryContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
