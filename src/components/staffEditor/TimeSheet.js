import { StyleSheet, View } from 'react-native';

import { TIME_SIGNATURES } from '../../constants/timeSignatures';
import { setPickup, setTimeSignature } from '../../lib/manuscripts/editMeter';
import { sumNoteTicks } from '../../lib/manuscripts/rhythm';
import { getMeterTicks, getValueTicks } from '../../lib/notation/notationModel';
import { formatCount } from '../../lib/text/formatValues';
import { NumberStepper } from '../controls/NumberStepper';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { BottomSheet } from '../sheets/BottomSheet';
import { ThemedText } from '../theme/ThemedText';
import { KEY_PADDING, PaletteKey } from './PaletteKey';

const EIGHTH_TICKS = getValueTicks(8);

function describePickup(eighthCount, timeSig) {
  if (eighthCount === 0) return 'None';
  const isInQuarters = eighthCount % 2 === 0 && !timeSig.endsWith('/8');
  return isInQuarters
    ? formatCount(eighthCount / 2, 'quarter')
    : formatCount(eighthCount, 'eighth');
}

/** Sets the time signature and the length of the pickup bar. */
export function TimeSheet({ editor, onClose }) {
  const { manuscript, commit } = editor;
  const { timeSig, pickupTicks } = manuscript;
  const pickupNoteTicks = pickupTicks > 0 ? sumNoteTicks(manuscript.measures[0].notes) : 0;

  // A pickup cannot shrink below its notes. The next step down makes it a full bar.
  function changePickup(eighthCount) {
    const ticks = eighthCount * EIGHTH_TICKS;
    commit(setPickup(manuscript, ticks < pickupNoteTicks ? 0 : ticks));
  }

  return (
    <BottomSheet title="Time and pickup" onClose={onClose}>
      <View style={styles.grid}>
        {TIME_SIGNATURES.map((option) => (
          <View key={option} style={styles.cell}>
            <PaletteKey
              label={option}
              text={option}
              isActive={option === timeSig}
              onPress={() => commit(setTimeSignature(manuscript, option))}
            />
          </View>
        ))}
      </View>
      <ThemedText variant="detail" color="secondaryTextColor">
        Your notes keep their lengths and flow into the new bars.
      </ThemedText>
      <RowGroup isRaised>
        <ListRow label="Pickup bar">
          <NumberStepper
            label="pickup"
            value={pickupTicks / EIGHTH_TICKS}
            valueText={describePickup(pickupTicks / EIGHTH_TICKS, timeSig)}
            min={0}
            max={getMeterTicks(timeSig) / EIGHTH_TICKS - 1}
            onChange={changePickup}
            style={styles.stepper}
          />
        </ListRow>
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_PADDING },
  cell: { flexDirection: 'row', width: '20%' },
  stepper: { minWidth: 180 },
});
