import { BottomSheet } from '../../components/BottomSheet';
import { CapoRow, InstrumentRow, NashvilleRow, TextSizeRow } from '../../components/ChartViewRows';
import { RowGroup } from '../../components/RowGroup';

/** The options that change what the page shows, and never the sounding key or the source. */
export function ChartViewSheet({ capoFret, soundingKey, onChangeCapo, onClose }) {
  return (
    <BottomSheet title="Capo and instrument" onClose={onClose}>
      <RowGroup title="This chart" isRaised>
        <CapoRow capoFret={capoFret} soundingKey={soundingKey} onChange={onChangeCapo} />
      </RowGroup>
      <RowGroup title="Every chart" isRaised>
        <InstrumentRow />
        <NashvilleRow />
        <TextSizeRow />
      </RowGroup>
    </BottomSheet>
  );
}
