import {
  CapoRow,
  InstrumentRow,
  NashvilleRow,
  TextSizeRow,
} from '../../components/keys/ChartViewRows';
import { RowGroup } from '../../components/layout/RowGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';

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
