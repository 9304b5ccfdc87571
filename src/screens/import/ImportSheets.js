import { ScorePickerSheet } from '../../components/ScorePickerSheet';
import { useFeedback } from '../../contexts/FeedbackContext';
import { hasPdfPages } from '../../lib/pages/pdfPages';
import { PasteLinkSheet } from './PasteLinkSheet';

/** Shows the Import screen's open `sheet`, which is `{ name, entry? }` or null. */
export function ImportSheets({ sheet, actions, onAttachTrack, onClose }) {
  const { showMessage } = useFeedback();

  function openBook([score]) {
    if (hasPdfPages(score)) actions.applyIndex(sheet.entry, score.id);
    else showMessage({ text: `“${score.title}” is not a PDF. Import the book, then choose it.` });
  }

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
          onPick={openBook}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
