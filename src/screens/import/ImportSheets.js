import { ScorePickerSheet } from '../../components/scores/ScorePickerSheet';
import { PasteLinkSheet } from './PasteLinkSheet';

/** Shows the Import screen's open `sheet`, which is `{ name, entry? }` or null. */
export function ImportSheets({ sheet, actions, onAttachTrack, onClose }) {
  switch (sheet?.name) {
    case 'link':
      return <PasteLinkSheet onSubmit={(file) => actions.importFiles([file])} onClose={onClose} />;
    case 'audioScore':
      return (
        <ScorePickerSheet
          title="Which score is this track for?"
          onPick={([score]) => onAttachTrack(sheet.entry, score)}
          onClose={onClose}
        />
      );
    case 'book':
      return (
        <ScorePickerSheet
          title="Which book is this index for?"
          type="pdf"
          onPick={([score]) => actions.applyIndex(sheet.entry, score.id)}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
