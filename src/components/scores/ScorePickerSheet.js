import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCORE_TYPES } from '../../constants/scoreTypes';
import { SPACE } from '../../constants/theme';
import { useScoreSearch } from '../../hooks/useScoreSearch';
import { formatCount } from '../../lib/text/formatValues';
import { ActionButton } from '../controls/ActionButton';
import { CheckMark } from '../controls/CheckMark';
import { PressableArea } from '../controls/PressableArea';
import { SearchField } from '../controls/SearchField';
import { EmptyListMessage } from '../feedback/EmptyListMessage';
import { QueryContent } from '../feedback/QueryContent';
import { BottomSheet } from '../sheets/BottomSheet';
import { ScoreSummary } from './ScoreSummary';

function NoScoresMessage({ hasQuery, type }) {
  return hasQuery ? (
    <EmptyListMessage icon="search-outline" title="No matches" message="Try fewer words." />
  ) : (
    <EmptyListMessage
      icon="musical-notes-outline"
      title={type ? `No ${SCORE_TYPES[type].label} in your library` : 'Your library is empty'}
      message={type ? 'Import it first.' : 'Type or import some music in the Library tab first.'}
    />
  );
}

function ScorePicker({ type, isMultiple, initialQuery, onPick }) {
  const [query, setQuery] = useState(initialQuery);
  const [selectedScores, setSelectedScores] = useState([]);
  const search = useScoreSearch({ query, type });

  function renderScore({ item: score }) {
    const otherScores = selectedScores.filter(({ id }) => id !== score.id);
    const isChecked = otherScores.length < selectedScores.length;
    const toggleScore = () => setSelectedScores(isChecked ? otherScores : [...otherScores, score]);
    return (
      <PressableArea
        role={isMultiple ? 'checkbox' : 'button'}
        aria-checked={isMultiple ? isChecked : undefined}
        onPress={isMultiple ? toggleScore : () => onPick([score])}
        style={styles.row}
      >
        <ScoreSummary score={score} />
        {isMultiple && <CheckMark isChecked={isChecked} />}
      </PressableArea>
    );
  }

  const selectedCount = selectedScores.length;
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} autoFocus={!isMultiple} />
      <View style={styles.results}>
        <QueryContent query={search}>
          {({ scores }) =>
            scores.length === 0 ? (
              <NoScoresMessage hasQuery={query !== ''} type={type} />
            ) : (
              <FlashList
                data={scores}
                renderItem={renderScore}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
              />
            )
          }
        </QueryContent>
      </View>
      {isMultiple && (
        <ActionButton
          variant="primary"
          isLarge
          label={selectedCount ? `Add ${formatCount(selectedCount, 'song')}` : 'Choose songs'}
          disabled={selectedCount === 0}
          onPress={() => onPick(selectedScores)}
          style={styles.addButton}
        />
      )}
    </>
  );
}

/**
 * Searches the library, or only its scores of `type`. It closes and calls `onPick` with score
 * summaries in the order chosen.
 */
export function ScorePickerSheet({
  title,
  type,
  isMultiple = false,
  initialQuery = '',
  onPick,
  onClose,
}) {
  function pickScores(scores) {
    onClose();
    onPick(scores);
  }

  return (
    <BottomSheet title={title} isTall onClose={onClose}>
      <ScorePicker
        type={type}
        isMultiple={isMultiple}
        initialQuery={initialQuery}
        onPick={pickScores}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  addButton: { marginBottom: SPACE.md },
});
