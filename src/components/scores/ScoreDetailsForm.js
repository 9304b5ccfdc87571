import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { TIME_SIGNATURE_OPTIONS } from '../../constants/timeSignatures';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { formatKey } from '../../lib/chords/keys';
import { parseDurationText, parseTempoText } from '../../lib/scores/parseDetails';
import { formatDuration } from '../../lib/text/formatValues';
import { updateScore } from '../../services/scores';
import { ActionButton } from '../controls/ActionButton';
import { LabeledField, PickerField } from '../controls/LabeledField';
import { KeyPickerSheet } from '../keys/KeyPickerSheet';
import { OptionSheet } from '../sheets/OptionSheet';
import { useTextScale } from '../theme/useTextScale';

const MIN_CELL_WIDTH = 130;
// Notation has its key and time signature in the music itself.
const TYPES_WITH_TYPED_KEY = ['chart', 'pdf', 'image'];

function createFormValues({ title, composer, styleLabel, notes, key, timeSig, ...score }) {
  return {
    title,
    composer,
    styleLabel,
    notes,
    key,
    timeSig,
    tempoText: String(score.tempoBpm ?? ''),
    durationText: score.durationSeconds ? formatDuration(score.durationSeconds) : '',
  };
}

export function ScoreDetailsForm({ score, onEdit, onSaved }) {
  const database = useDatabase();
  const { runAction } = useFeedback();
  const [values, setValues] = useState(() => createFormValues(score));
  const [openPicker, setOpenPicker] = useState(null);

  // With large text, a pair of fields wraps to two lines.
  const cellStyle = { flexGrow: 1, flexBasis: MIN_CELL_WIDTH * useTextScale() };
  const { tempoText, durationText, ...fields } = values;
  const tempo = parseTempoText(tempoText);
  const duration = parseDurationText(durationText);
  const titleError = values.title.trim() === '' ? 'Give it a title.' : null;

  function setField(name, value) {
    onEdit();
    setValues((previousValues) => ({ ...previousValues, [name]: value }));
  }

  function bindField(name) {
    return { value: values[name], onChangeText: (text) => setField(name, text) };
  }

  function bindPicker(name) {
    return {
      value: values[name],
      onChange: (value) => setField(name, value),
      onClose: () => setOpenPicker(null),
    };
  }

  async function saveDetails() {
    const changes = { ...fields, tempoBpm: tempo.value, durationSeconds: duration.value };
    if (await runAction(() => updateScore(database, score.id, changes))) onSaved();
  }

  return (
    <>
      <LabeledField
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        error={titleError}
        {...bindField('title')}
      />
      <View style={styles.row}>
        <LabeledField label="Composer" style={cellStyle} {...bindField('composer')} />
        <LabeledField label="Feel" style={cellStyle} {...bindField('styleLabel')} />
      </View>
      {TYPES_WITH_TYPED_KEY.includes(score.type) && (
        <View style={styles.row}>
          <PickerField
            label="Written key"
            value={values.key && formatKey(values.key)}
            placeholder={score.inferredKey ? `${formatKey(score.inferredKey)} (auto)` : 'None'}
            onPress={() => setOpenPicker('key')}
            style={cellStyle}
          />
          <PickerField
            label="Time"
            value={values.timeSig}
            onPress={() => setOpenPicker('timeSig')}
            style={cellStyle}
          />
        </View>
      )}
      <View style={styles.row}>
        <LabeledField
          label="Tempo"
          placeholder="BPM"
          inputMode="numeric"
          error={tempo.error}
          style={cellStyle}
          {...bindField('tempoText')}
        />
        <LabeledField
          label="Length"
          placeholder="min:sec"
          keyboardType="numbers-and-punctuation"
          error={duration.error}
          style={cellStyle}
          {...bindField('durationText')}
        />
      </View>
      <LabeledField
        label="Notes"
        placeholder="Who sings, how it ends, anything to search for"
        multiline
        {...bindField('notes')}
      />
      <ActionButton
        variant="primary"
        isLarge
        label="Save"
        disabled={Boolean(titleError || tempo.error || duration.error)}
        onPress={saveDetails}
      />
      {openPicker === 'key' && <KeyPickerSheet {...bindPicker('key')} />}
      {openPicker === 'timeSig' && (
        <OptionSheet
          title="Time signature"
          options={TIME_SIGNATURE_OPTIONS}
          {...bindPicker('timeSig')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm + SPACE.xs },
});
