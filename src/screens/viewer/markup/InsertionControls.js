import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { NumberStepper } from '../../../components/controls/NumberStepper';
import { MAX_INSERTION_HEIGHT, MAX_INSERTION_STAVE_COUNT } from '../../../constants/limits';
import { SPACE } from '../../../constants/theme';
import {
  getMinInsertionHeight,
  INSERTION_HEIGHT_STEP,
  resizeInsertion,
  setStaveCount,
} from '../../../lib/annotations/insertions';
import { formatCount } from '../../../lib/text/formatValues';

/** The height, the staves and the notes of the selected insertion. */
export function InsertionControls({ markup }) {
  const insertion = markup.selectedInsertion;
  const isStave = insertion.kind === 'stave';

  function updateInsertion(applyValue, value) {
    markup.updateInsertion(insertion.id, (current, marks) => applyValue(current, value, marks));
  }

  return (
    <View style={styles.controls}>
      {isStave && (
        <NumberStepper
          label="staves"
          value={insertion.staveCount}
          valueText={formatCount(insertion.staveCount, 'stave')}
          min={1}
          max={MAX_INSERTION_STAVE_COUNT}
          onChange={(staveCount) => updateInsertion(setStaveCount, staveCount)}
          focusable={false}
          style={styles.stepper}
        />
      )}
      <NumberStepper
        label="height"
        value={insertion.height}
        valueText={`${insertion.height} tall`}
        min={getMinInsertionHeight(insertion, markup.marks)}
        max={MAX_INSERTION_HEIGHT}
        step={INSERTION_HEIGHT_STEP}
        onChange={(height) => updateInsertion(resizeInsertion, height)}
        focusable={false}
        style={styles.stepper}
      />
      {isStave && (
        <ActionButton
          icon="musical-notes-outline"
          label={insertion.measures ? 'Edit notes' : 'Write notes'}
          onPress={markup.startWritingNotes}
          style={styles.button}
          focusable={false}
        />
      )}
      <ActionButton
        icon="pencil"
        label="Draw"
        onPress={markup.endTask}
        style={styles.button}
        focusable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs + 2 },
  stepper: { flexGrow: 1, flexBasis: 150 },
  button: { flexGrow: 1 },
});
