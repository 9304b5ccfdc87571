import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ROUTES } from '../../constants/routes';
import { SPACE } from '../../constants/theme';
import { useAutosave } from '../../hooks/useAutosave';
import { listSetlistRows } from '../../lib/setlists/setlistItems';
import { SetlistItemFields } from './SetlistItemFields';

/** Edits, moves or removes one song or heading. `editor` comes from `useSetlistItems`. */
export function SetlistItemSheet({ item, editor, onOpenSheet, onClose }) {
  const navigation = useNavigation();
  const index = editor.items.indexOf(item);
  const { songNumber } = listSetlistRows(editor.items)[index];
  const isSong = item.kind === 'song';
  const [textChanges, setTextChanges] = useState({});

  useAutosave(textChanges, async (changes) => {
    // `updateItem` shows its failure, also after the sheet has closed. Throwing keeps the text unsaved.
    if (!(await editor.updateItem(item, changes))) throw new Error(`item ${item.id} was not saved`);
  });

  function createChart() {
    onClose();
    navigation.navigate(ROUTES.chartEditor, {
      title: textChanges.title ?? item.title,
      setlistItemId: item.id,
    });
  }

  function removeItem() {
    onClose();
    editor.removeItem({ ...item, ...textChanges });
  }

  return (
    <BottomSheet title={isSong ? `${songNumber}. ${item.title}` : item.title} onClose={onClose}>
      <SetlistItemFields
        item={item}
        onChange={(changes) => editor.updateItem(item, changes)}
        onChangeText={(changes) => setTextChanges((oldChanges) => ({ ...oldChanges, ...changes }))}
      />
      <View style={styles.moveButtons}>
        <ActionButton
          icon="arrow-up"
          label="Move up"
          disabled={index === 0}
          onPress={() => editor.moveItem(index, index - 1)}
          style={styles.moveButton}
        />
        <ActionButton
          icon="arrow-down"
          label="Move down"
          disabled={index === editor.items.length - 1}
          onPress={() => editor.moveItem(index, index + 1)}
          style={styles.moveButton}
        />
      </View>
      <RowGroup isRaised>
        {isSong && (
          <ListRow
            icon="link-outline"
            label={item.score ? 'Use another score' : 'Choose score'}
            onPress={() => onOpenSheet('chooseScore', item)}
          />
        )}
        {isSong && !item.score && (
          <ListRow icon="chart" label="New chord chart" onPress={createChart} />
        )}
        {isSong && (
          <ListRow
            icon="text-outline"
            label="Add a heading above"
            onPress={() => onOpenSheet('addHeading', item)}
          />
        )}
        <ListRow
          icon="remove-circle-outline"
          label="Remove from setlist"
          isDestructive
          onPress={removeItem}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  moveButton: { flexGrow: 1, minWidth: 140 },
});
