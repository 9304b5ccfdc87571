import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { useImportStep } from '../../hooks/useImportStep';
import { describeImportError } from '../../lib/import/ImportError';
import { formatCount } from '../../lib/text/formatValues';
import { readBookIndex, splitBook } from '../../services/import/splitBook';

const NOT_AN_INDEX_TEXT = 'No songs found in file. An index needs a title and a page on each row.';

/** Loads an index into `split`, saves the songs, and asks before leaving discards them. */
export function useSplitActions(book, split) {
  const { documentPicker } = useAdapters();
  const { requestConfirmation, runAction, showMessage } = useFeedback();
  const navigation = useNavigation();
  const storage = useStorage();
  const { finishImportStep } = useImportStep();
  const [isSaved, setIsSaved] = useState(false);
  const { validSongs } = split;

  usePreventRemove(validSongs.length > 0 && !isSaved, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave without splitting?',
      message: `${formatCount(validSongs.length, 'song')} will not be added.`,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function pickIndex() {
    const [pickedFile] = await documentPicker.pickFiles();
    if (!pickedFile) return;
    try {
      const bookIndex = await readBookIndex(storage.files, pickedFile);
      if (bookIndex) split.applyIndex(bookIndex);
      else showMessage({ text: NOT_AN_INDEX_TEXT, isError: true });
    } catch (error) {
      showMessage({ text: describeImportError(error, pickedFile.name), isError: true });
    }
  }

  function saveSongs(keepsBook) {
    return runAction(async () => {
      await splitBook(storage, book.id, { songs: validSongs, keepsBook });
      const songCountText = formatCount(validSongs.length, 'song');
      showMessage({ text: `Added ${songCountText} from “${book.title}”` });
      finishImportStep(`“${book.title}” is split into ${songCountText}`);
      setIsSaved(true);
    });
  }

  return { loadIndex: () => runAction(pickIndex, 'That file could not be opened.'), saveSongs };
}
