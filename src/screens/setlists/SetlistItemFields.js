import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyPickerSheet } from '../../components/KeyPickerSheet';
import { LabeledField, PickerField } from '../../components/LabeledField';
import { Stepper } from '../../components/Stepper';
import {
  MAX_CAPO_FRET,
  MAX_PERFORMANCE_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { formatKey, isMinorKey } from '../../lib/chords/keys';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { getItemKey } from '../../lib/setlists/setlistItems';

function KeyAndCapoFields({ item, onChange }) {
  const [isPickingKey, setIsPickingKey] = useState(false);
  const itemKey = getItemKey(item);
  const libraryKey = item.score && getSoundingKey(item.score);
  const libraryCapoFret = item.score?.capoFret ?? 0;
  const capoFret = item.capoFret ?? libraryCapoFret;

  return (
    <>
      <View style={styles.fieldRow}>
        <PickerField
          label="Key for this gig"
          value={itemKey && formatKey(itemKey)}
          onPress={() => setIsPickingKey(true)}
          style={styles.field}
        />
        <Stepper
          label="capo"
          value={capoFret}
          valueText={capoFret ? `Capo ${capoFret}` : 'No capo'}
          min={0}
          max={MAX_CAPO_FRET}
          onChange={(fret) => onChange({ capoFret: fret === libraryCapoFret ? null : fret })}
          style={styles.field}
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

/** The fields of one item. `onChange` gets a new key or capo, and `onChangeText` each keystroke. */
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
  field: { flexGrow: 1, flexBasis: 160 },
});
