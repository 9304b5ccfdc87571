import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledField, PickerField } from '../../components/controls/LabeledField';
import { NumberStepper } from '../../components/controls/NumberStepper';
import { KeyPickerSheet } from '../../components/keys/KeyPickerSheet';
import { useTextScale } from '../../components/theme/useTextScale';
import {
  MAX_CAPO_FRET,
  MAX_PERFORMANCE_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { formatKey, isMinorKey, transposeKey } from '../../lib/chords/keys';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { getItemKey } from '../../lib/setlists/setlistItems';

const MIN_FIELD_WIDTH = 160;

function describeCapo(capoFret, soundingKey) {
  if (capoFret === 0) return 'No capo';
  if (!soundingKey) return `Capo ${capoFret}`;
  return `Capo ${capoFret}\n${formatKey(transposeKey(soundingKey, -capoFret))} shapes`;
}

function KeyAndCapoFields({ item, onChange }) {
  const colors = useColors();
  const [isPickingKey, setIsPickingKey] = useState(false);
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * useTextScale() }];
  const itemKey = getItemKey(item);
  const libraryKey = item.score && getSoundingKey(item.score);
  const libraryCapoFret = item.score?.capoFret ?? 0;
  const storedCapoFret = item.capoFret ?? libraryCapoFret;
  // A second tap can come before the first is stored, and must count from the first.
  const [editedCapoFret, setEditedCapoFret] = useState(null);
  const capoFret = editedCapoFret ?? storedCapoFret;

  async function changeCapoFret(fret) {
    setEditedCapoFret(fret);
    const isSaved = await onChange({ capoFret: fret === libraryCapoFret ? null : fret });
    if (!isSaved) setEditedCapoFret(null);
  }

  return (
    <>
      <View style={styles.fieldRow}>
        <PickerField
          label="Key for this gig"
          value={itemKey && formatKey(itemKey)}
          onPress={() => setIsPickingKey(true)}
          style={fieldStyle}
        />
        <NumberStepper
          label="capo"
          value={capoFret}
          valueText={describeCapo(capoFret, itemKey)}
          min={0}
          max={MAX_CAPO_FRET}
          onChange={changeCapoFret}
          style={[fieldStyle, { backgroundColor: colors.raisedBackground }]}
        />
      </View>
      {isPickingKey && (
        <KeyPickerSheet
          title="Key for this gig"
          message="Only this setlist changes. The song keeps its key in your library."
          clearLabel={libraryKey ? `Use the library’s key, ${formatKey(libraryKey)}` : undefined}
          mode={libraryKey && (isMinorKey(libraryKey) ? 'minor' : 'major')}
          value={itemKey}
          onChange={(performanceKey) => onChange({ performanceKey })}
          onClose={() => setIsPickingKey(false)}
        />
      )}
    </>
  );
}

/**
 * The fields of one item. `onChange` gets a new key or capo and resolves to whether it was saved.
 * `onChangeText` gets each keystroke.
 */
export function SetlistItemFields({ item, onChange, onChangeText }) {
  const [title, setTitle] = useState(item.title);
  const [note, setNote] = useState(item.performanceNote ?? '');

  function changeTitle(text) {
    setTitle(text);
    if (text.trim() !== '') onChangeText({ title: text.trim() });
  }

  function changeNote(text) {
    setNote(text);
    onChangeText({ performanceNote: text.trim() || null });
  }

  return (
    <>
      {!item.score && (
        <LabeledField
          label={item.kind === 'heading' ? 'Heading' : 'Title'}
          value={title}
          maxLength={MAX_TITLE_LENGTH}
          error={title.trim() ? null : 'Type a title.'}
          onChangeText={changeTitle}
        />
      )}
      {item.kind === 'song' && (
        <>
          <KeyAndCapoFields item={item} onChange={onChange} />
          <LabeledField
            label="Note for this gig"
            placeholder="Who sings, how it starts"
            value={note}
            maxLength={MAX_PERFORMANCE_NOTE_LENGTH}
            onChangeText={changeNote}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
