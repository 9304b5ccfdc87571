import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { LabeledField } from '../../components/controls/LabeledField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { useTempoField } from '../../hooks/useTempoField';

function DetailsForm({ draft, onChange, onClose }) {
  // The draft reaches a sheet one commit late, so the fields show their own copy.
  const [details, setDetails] = useState(draft);

  function changeField(field, value) {
    setDetails({ ...details, [field]: value });
    onChange({ [field]: value });
  }

  const tempo = useTempoField(details.tempoBpm, (value) => changeField('tempoBpm', value));
  const getFieldProps = (field) => ({
    value: details[field],
    maxLength: MAX_TITLE_LENGTH,
    autoCapitalize: 'words',
    returnKeyType: 'done',
    onChangeText: (text) => changeField(field, text),
  });

  return (
    <>
      <LabeledField
        label="Title"
        placeholder="Untitled"
        autoFocus={!draft.title}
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
        <LabeledField style={styles.field} {...tempo.fieldProps} />
      </View>
      <ActionButton
        variant="primary"
        isLarge
        label="Back to the music"
        onPress={() => tempo.finishEdit() && onClose()}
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
