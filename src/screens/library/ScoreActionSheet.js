import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackingTrackSheet } from '../../components/backingTrack/BackingTrackSheet';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScoreDetailsSheet } from '../../components/scores/ScoreDetailsSheet';
import { ScoreSummary } from '../../components/scores/ScoreSummary';
import { AddToSetlistSheet } from '../../components/setlists/AddToSetlistSheet';
import { ShareScoreSheet } from '../../components/sharing/ShareScoreSheet';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { EDITOR_ROUTES, ROUTES } from '../../constants/routes';
import { SCORE_TYPES } from '../../constants/scoreTypes';
import { SPACE } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { listCategoryNames } from '../../lib/scores/listCategoryNames';
import { duplicateScore } from '../../services/duplicateScore';
import { AssignCategoriesSheet } from './AssignCategoriesSheet';
import { useDeleteScores } from './useDeleteScores';

/** The long-press menu of a score, and the sheets that it leads to. */
export function ScoreActionSheet({ score, categories, onSelect, onClose }) {
  const navigation = useNavigation();
  const database = useDatabase();
  const { runAction, showMessage } = useFeedback();
  const confirmAndDeleteScores = useDeleteScores();
  const isShort = useIsShortLayout();
  const [nextSheet, setNextSheet] = useState(null);
  const scoreId = score.id;

  if (nextSheet === 'details') return <ScoreDetailsSheet scoreId={scoreId} onClose={onClose} />;
  if (nextSheet === 'track') return <BackingTrackSheet scoreId={scoreId} onClose={onClose} />;
  if (nextSheet === 'share') return <ShareScoreSheet scoreId={scoreId} onClose={onClose} />;
  if (nextSheet === 'setlist') return <AddToSetlistSheet scoreIds={[scoreId]} onClose={onClose} />;
  if (nextSheet === 'categories') {
    return <AssignCategoriesSheet scoreIds={[scoreId]} onClose={onClose} />;
  }

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName, { scoreId });
  }

  function editScore() {
    if (EDITOR_ROUTES[score.type]) openRoute(EDITOR_ROUTES[score.type]);
    else setNextSheet('details');
  }

  function startSelection() {
    onClose();
    onSelect(scoreId);
  }

  function copyScore() {
    onClose();
    return runAction(async () => {
      const copy = await duplicateScore(database, scoreId);
      showMessage({ text: `Added “${copy.title}”` });
    });
  }

  function deleteScore() {
    onClose();
    return confirmAndDeleteScores([scoreId], `“${score.title}”`);
  }

  const details = [score.tempoBpm ? `${score.tempoBpm} BPM` : SCORE_TYPES[score.type].label];
  const canSplit = ['pdf', 'image'].includes(score.type) && score.pageCount > 1;

  return (
    <BottomSheet
      title={score.title}
      header={<ScoreSummary score={score} details={details} />}
      onClose={onClose}
    >
      <View style={[styles.groups, isShort && styles.columns]}>
        <RowGroup isRaised style={isShort && styles.column}>
          <ListRow icon="create-outline" label="Edit" onPress={editScore} />
          <ListRow
            icon="list-outline"
            label="Add to setlist"
            onPress={() => setNextSheet('setlist')}
          />
          <ListRow
            icon="pricetag-outline"
            label="Categories"
            value={listCategoryNames(score, categories).join(', ')}
            onPress={() => setNextSheet('categories')}
          />
          <ListRow
            icon="headset-outline"
            label="Backing track"
            value={score.hasBackingTrack ? 'Attached' : ''}
            onPress={() => setNextSheet('track')}
          />
          <ListRow
            icon="information-circle-outline"
            label="Details and notes"
            onPress={() => setNextSheet('details')}
          />
          {canSplit && (
            <ListRow
              icon="cut-outline"
              label="Split into songs"
              onPress={() => openRoute(ROUTES.splitBook)}
            />
          )}
        </RowGroup>
        <View style={[styles.groups, isShort && styles.column]}>
          <RowGroup isRaised>
            <ListRow icon="checkmark-circle-outline" label="Select" onPress={startSelection} />
            <ListRow icon="copy-outline" label="Duplicate" onPress={copyScore} />
            <ListRow icon="share-outline" label="Share" onPress={() => setNextSheet('share')} />
          </RowGroup>
          <RowGroup isRaised>
            <ListRow icon="trash-outline" label="Delete" isDestructive onPress={deleteScore} />
          </RowGroup>
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
