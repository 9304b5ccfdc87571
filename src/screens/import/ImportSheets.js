import { useNavigation } from '@react-navigation/native';

import { ScorePickerSheet } from '../../components/ScorePickerSheet';
import { ROUTES } from '../../constants/routes';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAttachBackingTrack } from '../../hooks/useAttachBackingTrack';
import { hasPdfPages } from '../../lib/pages/pdfPages';
import { PasteLinkSheet } from './PasteLinkSheet';

/** Shows the Import screen's open `sheet`, which is `{ name, entry? }` or null. */
export function ImportSheets({ sheet, queue, onImportFiles, onClose }) {
  const { showMessage } = useFeedback();
  const navigation = useNavigation();
  const attachBackingTrack = useAttachBackingTrack();

  async function attachAudio([score]) {
    const { id, pickedFile, result } = sheet.entry;
    if (await attachBackingTrack(score, pickedFile)) {
      queue.updateEntry(id, { result: { ...result, attachedTitle: score.title } });
    }
  }

  function openBook([score]) {
    const { bookIndex } = sheet.entry.result;
    if (hasPdfPages(score)) navigation.navigate(ROUTES.splitBook, { scoreId: score.id, bookIndex });
    else showMessage({ text: `“${score.title}” is not a PDF. Import the book, then choose it.` });
  }

  switch (sheet?.name) {
    case 'link':
      return <PasteLinkSheet onSubmit={(file) => onImportFiles([file])} onClose={onClose} />;
    case 'audioScore':
      return (
        <ScorePickerSheet
          title="Which score is this track for?"
          onPick={attachAudio}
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
