import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { LabeledField } from '../../components/controls/LabeledField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { parseTempoText } from '../../lib/scores/parseDetails';

function DetailsForm({ draft, onChange, onClose }) {
  const { title, composer, styleLabel, tempoBpm } = draft;
  const [texts, setTexts] = useState({ title, composer, styleLabel });
  const [tempoText, setTempoText] = useState(String(tempoBpm ?? ''));
  const [isTempoChecked, setIsTempoChecked] = useState(false);
  const tempoError = parseTempoText(tempoText).error;

  const getFieldProps = (field) => ({
    value: texts[field],
    maxLength: MAX_TITLE_LENGTH,
    autoCapitalize: 'words',
    returnKeyType: 'done',
    onChangeText: (text) => {
      setTexts({ ...texts, [field]: text });
      onChange({ [field]: text });
    },
  });

  function changeTempo(text) {
    const { value, error } = parseTempoText(text);
    setTempoText(text);
    setIsTempoChecked(false);
    if (!error) onChange({ tempoBpm: value });
  }

  return (
    <>
      <LabeledField
        label="Title"
        placeholder="Untitled"
        autoFocus={!title}
        {...getFieldProps('title')}
      />
      <LabeledField label="Composer" {...getFieldProps('composer')} />
      <View style={styles.row}>
        <LabeledField
          label="Feel"
          placeholder="Ballad"
          style={styles.field}
          {...getFieldProps('styleLabel')}
        />
        <LabeledField
          label="Tempo"
          placeholder="BPM"
          inputMode="numeric"
          maxLength={3}
          value={tempoText}
          error={isTempoChecked && tempoError}
          onChangeText={changeTempo}
          onBlur={() => setIsTempoChecked(true)}
          style={styles.field}
        />
      </View>
      <ActionButton
        variant="primary"
        isLarge
        label="Back to the music"
        onPress={tempoError ? () => setIsTempoChecked(true) : onClose}
      />
    </>
  );
}

/** Edits the title, composer, style and tempo. Each keystroke goes to `onChange` at once. */
export function ManuscriptDetailsSheet(props) {
  return (
    <BottomSheet title="Title and composer" onClose={props.onClose}>
      <DetailsForm {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  field: { flex: 1 },
});
