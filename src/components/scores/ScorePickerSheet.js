import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SCORE_TYPES } from '../../constants/scoreTypes';
import { SPACE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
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

function EmptyLibraryMessage({ onClose }) {
  const navigation = useNavigation();

  function openImport() {
    onClose();
    navigation.navigate(ROUTES.import);
  }

  return (
    <EmptyListMessage
      icon="musical-notes-outline"
      title="Your library is empty"
      message="Import some music, or type a chart in the Library tab."
    >
      <ActionButton
        variant="primary"
        isLarge
        icon="download-outline"
        label="Import"
        onPress={openImport}
      />
    </EmptyListMessage>
  );
}

function ScorePicker({ type, isMultiple, initialQuery, onPick, onClose }) {
  // In landscape, the keyboard leaves no height for a button under the results.
  const isShort = useIsShortLayout();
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

  if (search.data?.scores.length === 0 && search.data.filter.query === '') {
    if (!type) return <EmptyLibraryMessage onClose={onClose} />;
    const { icon, label } = SCORE_TYPES[type];
    return (
      <EmptyListMessage
        icon={icon}
        title={`No ${label} in your library`}
        message="Import it first."
      />
    );
  }

  const selectedCount = selectedScores.length;
  const addButton = isMultiple && (
    <ActionButton
      variant="primary"
      isLarge={!isShort}
      label={selectedCount ? `Add ${formatCount(selectedCount, 'song')}` : 'Choose songs'}
      disabled={selectedCount === 0}
      onPress={() => onPick(selectedScores)}
      style={!isShort && styles.addButton}
    />
  );

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          autoFocus={!isMultiple}
          style={styles.fill}
        />
        {isShort && addButton}
      </View>
      <View style={styles.fill}>
        <QueryContent query={search}>
          {({ scores }) =>
            scores.length === 0 ? (
              <EmptyListMessage
                icon="search-outline"
                title="No matches"
                message="Try fewer words."
              />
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
      {!isShort && addButton}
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
        onClose={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  addButton: { marginBottom: SPACE.md },
});
