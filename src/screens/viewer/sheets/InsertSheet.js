import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { BottomSheet } from '../../../components/sheets/BottomSheet';

/** Offers the kinds of insertion. `onSelect` gets 'space' or 'stave'. */
export function InsertSheet({ onSelect, onClose }) {
  return (
    <BottomSheet title="Insert" onClose={onClose}>
      <RowGroup isRaised>
        <ListRow
          icon="insert-space"
          label="Insert space"
          aria-label="Insert space"
          detail="Room to write in"
          onPress={() => onSelect('space')}
        />
        <ListRow
          icon="insert-stave"
          label="Insert stave"
          aria-label="Insert stave"
          detail="Blank staves for notes"
          onPress={() => onSelect('stave')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
