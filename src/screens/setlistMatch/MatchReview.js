import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { LabeledField } from '../../components/controls/LabeledField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ScorePickerSheet } from '../../components/scores/ScorePickerSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { MAX_SETLIST_NAME_LENGTH } from '../../constants/limits';
import { SIZE, SPACE } from '../../constants/theme';
import { formatEventDate, createEventDate } from '../../lib/setlists/eventDates';
import {
  confirmRow,
  countReviewRows,
  createReviewRows,
  listItemDrafts,
} from '../../lib/setlists/matchReview';
import { matchSetlistItems } from '../../lib/setlists/matchSetlistItems';
import { MatchLayout } from './MatchLayout';
import { MatchOptionsSheet } from './MatchOptionsSheet';
import { MatchRow } from './MatchRow';
import { MatchSummary } from './MatchSummary';

const SAVE_MODES = [
  { value: 'append', label: 'Add to the end' },
  { value: 'replace', label: 'Replace all' },
];
// A filter that would hide fewer rows saves no scrolling.
const MIN_FILTERED_ROW_COUNT = 6;

function getInitialName({ name }) {
  const today = new Date();
  const fallbackName = `Setlist ${formatEventDate(createEventDate(today), today)}`;
  return name.slice(0, MAX_SETLIST_NAME_LENGTH) || fallbackName;
}

function TargetFields({ setlist, mode, onChangeMode }) {
  return (
    <>
      <ThemedText variant="heading" numberOfLines={2}>
        {setlist.name}
      </ThemedText>
      {setlist.items.length > 0 && (
        <SegmentedControl
          label="Where the songs go"
          options={SAVE_MODES}
          value={mode}
          onChange={onChangeMode}
        />
      )}
    </>
  );
}

/**
 * Matches `draft` to `scores` once, and lets the user settle each line. With a `targetSetlist` the
 * songs go there, and otherwise into a new one. `onSave({ name, items, mode })` returns a promise.
 */
export function MatchReview({
  title,
  draft,
  scores,
  targetSetlist,
  onEdit,
  onSave,
  onSkip,
  onBack,
}) {
  const [rows, setRows] = useState(() => createReviewRows(matchSetlistItems(draft.items, scores)));
  const [name, setName] = useState(() => getInitialName(draft));
  const [mode, setMode] = useState('append');
  const [filter, setFilter] = useState('all');
  const [sheet, setSheet] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const counts = countReviewRows(rows);
  const doubtfulRows = rows.filter(({ wasDoubtful }) => wasDoubtful);
  const hasFilter =
    doubtfulRows.length > 0 && rows.length - doubtfulRows.length >= MIN_FILTERED_ROW_COUNT;
  const shownRows = filter === 'doubtful' ? doubtfulRows : rows;
  const nameError = name.trim() === '' ? 'Give the setlist a name.' : null;

  const changeRow = useCallback(
    (changedRow) => {
      onEdit();
      setRows((oldRows) => oldRows.map((row) => (row.id === changedRow.id ? changedRow : row)));
    },
    [onEdit],
  );
  const openOptions = useCallback((row) => setSheet({ name: 'options', row }), []);
  const openScorePicker = useCallback((row) => setSheet({ name: 'scorePicker', row }), []);

  function changeName(newName) {
    onEdit();
    setName(newName);
  }

  async function saveRows() {
    setIsSaving(true);
    await onSave({ name: name.trim(), items: listItemDrafts(rows), mode });
    setIsSaving(false);
  }

  const header = (
    <View style={styles.header}>
      {targetSetlist ? (
        <TargetFields setlist={targetSetlist} mode={mode} onChangeMode={setMode} />
      ) : (
        <LabeledField
          label="Setlist name"
          value={name}
          error={nameError}
          maxLength={MAX_SETLIST_NAME_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={changeName}
        />
      )}
      <MatchSummary counts={counts} />
      {hasFilter && (
        <SegmentedControl
          label="Lines to show"
          options={[
            { value: 'all', label: 'All lines' },
            { value: 'doubtful', label: `Doubtful (${doubtfulRows.length})` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  return (
    <MatchLayout
      title={title}
      mainAction={{
        label: 'Save setlist',
        disabled: isSaving || Boolean(nameError) || counts.songCount === 0,
        onPress: saveRows,
      }}
      secondaryButtons={
        onSkip && <ActionButton variant="text" label="Skip this setlist" onPress={onSkip} />
      }
      onBack={onBack}
    >
      <FlatList
        data={shownRows}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: row, index }) => (
          <MatchRow
            row={row}
            isFirst={index === 0}
            isLast={index === shownRows.length - 1}
            onChange={changeRow}
            onOpenOptions={openOptions}
            onPickScore={openScorePicker}
          />
        )}
        ListHeaderComponent={header}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {sheet?.name === 'options' && (
        <MatchOptionsSheet
          row={sheet.row}
          scores={scores}
          onChange={changeRow}
          onPickScore={openScorePicker}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'scorePicker' && (
        <ScorePickerSheet
          title={`Score for ${sheet.row.placeholderTitle}`}
          onPick={([score]) => changeRow(confirmRow(sheet.row, score))}
          onClose={() => setSheet(null)}
        />
      )}
    </MatchLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: SIZE.formWidth, padding: SPACE.md },
  header: { gap: SPACE.md, marginBottom: SPACE.md },
});
