import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccidentalControl } from '../../components/keys/AccidentalControl';
import { TransposeControl } from '../../components/keys/TransposeControl';
import { SPACE } from '../../constants/theme';

function TransposeToolsView({ sourceKey, semitones, accidentalPref, isInHeader, onChange }) {
  return (
    <View style={[styles.row, isInHeader && styles.headerRow]}>
      <TransposeControl
        sourceKey={sourceKey}
        semitones={semitones}
        accidentalPref={accidentalPref}
        onChange={(value) => onChange('transposeSemitones', value)}
        style={isInHeader ? styles.headerTransposeControl : styles.transposeControl}
      />
      <AccidentalControl
        value={accidentalPref}
        onChange={(value) => onChange('accidentalPref', value)}
        style={styles.accidentalControl}
      />
    </View>
  );
}

/** The transposition and its spelling. `onChange` receives a field of the draft and its value. */
export const TransposeTools = memo(TransposeToolsView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  headerRow: { flexWrap: 'nowrap', marginHorizontal: SPACE.sm },
  transposeControl: { flexGrow: 2, width: 170 },
  accidentalControl: { flexGrow: 1 },
  headerTransposeControl: { minWidth: 180 },
});
