import { StyleSheet } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScoreSummary } from '../../components/scores/ScoreSummary';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SPACE } from '../../constants/theme';
import { confirmRow, unlinkRow } from '../../lib/setlists/matchReview';

function listOfferedScores({ scoreId, tiedScoreIds, suggestedScores }, scores) {
  if (suggestedScores.length > 0) return suggestedScores;
  const offeredIds = tiedScoreIds.length > 0 ? tiedScoreIds : [scoreId];
  return scores.filter(({ id }) => offeredIds.includes(id));
}

/** What can become of one line. `scores` is the library. */
export function MatchOptionsSheet({ row, scores, onChange, onPickScore, onClose }) {
  const offeredScores = listOfferedScores(row, scores);
  const isPlaceholder = row.kind === 'song' && !row.scoreId && !row.isDropped;

  function applyChange(changedRow) {
    onClose();
    onChange(changedRow);
  }

  return (
    <BottomSheet title={row.sourceText.replaceAll('\t', ' · ')} onClose={onClose}>
      {offeredScores.length > 0 && (
        <RowGroup isRaised title={offeredScores.length > 1 ? 'Which one?' : 'Best match'}>
          {offeredScores.map((score) => (
            <PressableArea
              key={score.id}
              onPress={() => applyChange(confirmRow(row, score))}
              style={styles.score}
            >
              <ScoreSummary score={score} />
            </PressableArea>
          ))}
        </RowGroup>
      )}
      <RowGroup isRaised>
        <ListRow
          icon="swap-horizontal"
          label={row.scoreId ? 'Choose another score' : 'Choose score'}
          onPress={() => onPickScore(row)}
        />
        {!isPlaceholder && (
          <ListRow
            icon="help-circle-outline"
            label="Keep as placeholder"
            detail={row.placeholderTitle}
            onPress={() => applyChange(unlinkRow(row, 'song'))}
          />
        )}
        {row.kind === 'song' && (
          <ListRow
            icon="text-outline"
            label="Use as a heading"
            onPress={() => applyChange(unlinkRow(row, 'heading'))}
          />
        )}
        <ListRow
          icon={row.isDropped ? 'arrow-undo-outline' : 'remove-circle-outline'}
          label={row.isDropped ? 'Put back' : 'Leave out'}
          isDestructive={!row.isDropped}
          onPress={() => applyChange({ ...row, isDropped: !row.isDropped })}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', padding: SPACE.sm + SPACE.xs },
});
