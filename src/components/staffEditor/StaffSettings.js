import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { formatKey, getKeyFromFifths, getTonic } from '../../lib/chords/keys';
import { PickerField } from '../LabeledField';

/** The clef, key and time buttons. `style` places their row. */
export function StaffSettings({ manuscript, onOpenSheet, style }) {
  const { clef, keyFifths, isMinor, timeSig, pickupTicks } = manuscript;
  const tonic = formatKey(getTonic(getKeyFromFifths(keyFifths, isMinor)));
  return (
    <View style={[styles.row, style]}>
      <PickerField
        label="Clef"
        value={clef === 'bass' ? 'Bass' : 'Treble'}
        onPress={() => onOpenSheet('clef')}
        style={styles.clef}
      />
      <PickerField
        label="Key"
        value={`${tonic} ${isMinor ? 'minor' : 'major'}`}
        onPress={() => onOpenSheet('key')}
        style={styles.field}
      />
      <PickerField
        label="Time"
        value={pickupTicks > 0 ? `${timeSig}, pickup` : timeSig}
        onPress={() => onOpenSheet('time')}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  clef: { flex: 3 },
  field: { flex: 4 },
});
