import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledField, PickerField } from '../../components/controls/LabeledField';
import { KeyPickerSheet } from '../../components/keys/KeyPickerSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SPACE } from '../../constants/theme';
import { TIME_SIGNATURE_OPTIONS } from '../../constants/timeSignatures';
import { useTempoField } from '../../hooks/useTempoField';
import { formatKey, transposeKey } from '../../lib/chords/keys';

function ChartDetailsFieldsView({
  soundingKey,
  isWide,
  onChange,
  onType,
  onSubmitTitle,
  ...details
}) {
  const [openPicker, setOpenPicker] = useState(null);
  const tempo = useTempoField(details.tempoBpm, (value) => onType('tempoBpm', value));
  const closePicker = () => setOpenPicker(null);
  const bindText = (field) => ({
    value: details[field],
    onChangeText: (text) => onType(field, text),
    autoCapitalize: 'words',
    maxLength: MAX_TITLE_LENGTH,
  });

  const textCellStyle = isWide ? styles.wideCell : styles.cell;
  const composerField = (
    <LabeledField label="Composer" style={textCellStyle} {...bindText('composer')} />
  );
  const feelField = (
    <LabeledField
      label="Feel"
      placeholder="Ballad"
      style={textCellStyle}
      {...bindText('styleLabel')}
    />
  );

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <LabeledField
          label="Title"
          placeholder="Untitled"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmitTitle}
          style={styles.cell}
          {...bindText('title')}
        />
        {isWide && composerField}
      </View>
      {!isWide && (
        <View style={styles.row}>
          {composerField}
          {feelField}
        </View>
      )}
      <View style={styles.row}>
        <PickerField
          label="Key"
          value={soundingKey && formatKey(soundingKey)}
          placeholder="Auto"
          onPress={() => setOpenPicker('key')}
          style={styles.cell}
        />
        <LabeledField style={styles.cell} {...tempo.fieldProps} />
        <PickerField
          label="Time"
          value={details.timeSig}
          onPress={() => setOpenPicker('timeSig')}
          style={styles.cell}
        />
        {isWide && feelField}
      </View>
      {openPicker === 'key' && (
        <KeyPickerSheet
          message="This names the key and leaves the chords as they are. To move them, use Transpose."
          clearLabel="Work it out from the chords"
          value={soundingKey}
          onChange={(key) => onChange('key', key && transposeKey(key, -details.transposeSemitones))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'timeSig' && (
        <OptionSheet
          title="Time signature"
          options={TIME_SIGNATURE_OPTIONS}
          value={details.timeSig}
          onChange={(timeSig) => onChange('timeSig', timeSig)}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

/**
 * The chart's header fields. The key shown and picked is the sounding one. Each field is its own
 * prop, so typing in the source does not render them again.
 */
export const ChartDetailsFields = memo(ChartDetailsFieldsView);

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  cell: { flex: 1 },
  wideCell: { width: '36%' },
});
