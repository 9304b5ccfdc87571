import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { ListRow } from '../../components/layout/ListRow';
import { ScorePickerSheet } from '../../components/scores/ScorePickerSheet';
import { SPACE } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { formatCount } from '../../lib/text/formatValues';
import { assignCategory, deleteCategory } from '../../services/categories';

export function CategoryRow({ category, icon, onRename }) {
  const database = useDatabase();
  const { requestConfirmation, runAction } = useFeedback();
  const [isPickingScores, setIsPickingScores] = useState(false);

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${category.name}”?`,
      message: 'Its scores stay in your library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => deleteCategory(database, category.id));
  }

  function addScores(scores) {
    const scoreIds = scores.map((score) => score.id);
    return runAction(() => assignCategory(database, category.id, scoreIds));
  }

  return (
    <ListRow icon={icon} label={category.name} detail={formatCount(category.scoreCount, 'score')}>
      <View style={styles.buttons}>
        <IconButton
          icon="add-circle-outline"
          iconSize={22}
          label={`Add scores to ${category.name}`}
          onPress={() => setIsPickingScores(true)}
        />
        <IconButton
          icon="create-outline"
          iconSize={22}
          label={`Rename ${category.name}`}
          onPress={onRename}
        />
        <IconButton
          icon="trash-outline"
          iconSize={22}
          color="errorColor"
          label={`Delete ${category.name}`}
          onPress={confirmDelete}
        />
      </View>
      {isPickingScores && (
        <ScorePickerSheet
          title={`Add to ${category.name}`}
          isMultiple
          onPick={addScores}
          onClose={() => setIsPickingScores(false)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -SPACE.sm },
});
