import { StyleSheet, View } from 'react-native';

import { deleteMeasure, insertMeasure } from '../../lib/manuscripts/editMeasures';
import { isPickupMeasure } from '../../lib/manuscripts/manuscriptModel';
import { describeMeasure } from '../../lib/manuscripts/selection';
import { NumberStepper } from '../controls/NumberStepper';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { BottomSheet } from '../sheets/BottomSheet';
import { listBarlineKeys } from './paletteGroups';
import { KEY_PADDING, PaletteKey } from './PaletteKey';

/** Chooses a bar, sets its barline, and inserts or deletes bars. */
export function MeasureSheet({ editor, onClose }) {
  const { manuscript, selection } = editor;
  const { measureIndex } = selection;

  function applyEdit(editMeasure, index) {
    editor.commit(editMeasure(manuscript, index), { measureIndex: index, noteIndex: null });
    onClose();
  }

  return (
    <BottomSheet title="Edit bar" onClose={onClose}>
      <NumberStepper
        label="bar number"
        value={measureIndex}
        valueText={describeMeasure(manuscript, measureIndex)}
        min={0}
        max={manuscript.measures.length - 1}
        onChange={editor.selectMeasure}
      />
      <View style={styles.barlines}>
        {listBarlineKeys(editor).map((keyProps) => (
          <PaletteKey key={keyProps.label} {...keyProps} />
        ))}
      </View>
      <RowGroup isRaised>
        {!isPickupMeasure(manuscript, measureIndex) && (
          <ListRow
            icon="arrow-back"
            label="Insert a bar before"
            onPress={() => applyEdit(insertMeasure, measureIndex)}
          />
        )}
        <ListRow
          icon="arrow-forward"
          label="Insert a bar after"
          onPress={() => applyEdit(insertMeasure, measureIndex + 1)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label="Delete this bar"
          onPress={() => applyEdit(deleteMeasure, measureIndex)}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  barlines: { flexDirection: 'row', margin: -KEY_PADDING },
});
