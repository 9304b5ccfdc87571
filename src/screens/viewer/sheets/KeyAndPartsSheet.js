import { StyleSheet } from 'react-native';

import { CheckMark } from '../../../components/controls/CheckMark';
import {
  CapoRow,
  InstrumentRow,
  NashvilleRow,
  TextSizeRow,
} from '../../../components/keys/ChartViewRows';
import { TransposeControl } from '../../../components/keys/TransposeControl';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { getSourceKey } from '../../../lib/scores/scoreKeys';
import { getSongKey, togglePart } from '../../../lib/viewer/songs';
import { useIsNarrowWindow } from '../useViewerFrame';

function PartRows({ song, onChange }) {
  const { parts } = song.score;
  const { visiblePartIds } = song.viewOptions;
  return (
    <RowGroup isRaised title={song.score.type === 'midi' ? 'Tracks to show' : 'Parts to show'}>
      {parts.map(({ id, name }, index) => {
        const isChecked = visiblePartIds?.includes(id) ?? true;
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isChecked}
            label={name || `Part ${index + 1}`}
            onPress={() => onChange({ visiblePartIds: togglePart(parts, visiblePartIds, id) })}
          >
            <CheckMark isChecked={isChecked} />
          </ListRow>
        );
      })}
    </RowGroup>
  );
}

/** The view options of a chart or of notation. `onChange` takes the changes of this song. */
export function KeyAndPartsSheet({ song, onChange, onClose }) {
  const { score, item, viewOptions } = song;
  const { transposeSemitones, accidentalPref, capoFret } = viewOptions;
  const isNarrow = useIsNarrowWindow();
  const hasParts = score.parts?.length > 1;

  return (
    <BottomSheet title={hasParts ? 'Key and parts' : 'Key and size'} onClose={onClose}>
      <RowGroup
        isRaised
        title={item && getSourceKey(score) ? 'This song, in this set only' : 'This song'}
      >
        <ListRow label="Transpose">
          <TransposeControl
            sourceKey={getSourceKey(score)}
            semitones={transposeSemitones}
            accidentalPref={accidentalPref}
            onChange={(semitones) => onChange({ transposeSemitones: semitones })}
            style={isNarrow ? styles.fullWidthControl : styles.control}
          />
        </ListRow>
        <CapoRow
          capoFret={capoFret}
          soundingKey={getSongKey(song)}
          onChange={(fret) => onChange({ capoFret: fret })}
        />
      </RowGroup>
      {hasParts && <PartRows song={song} onChange={onChange} />}
      <RowGroup isRaised title="Every song">
        <InstrumentRow />
        {score.type === 'chart' && <NashvilleRow />}
        <TextSizeRow />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 196 },
  fullWidthControl: { width: '100%' },
});
