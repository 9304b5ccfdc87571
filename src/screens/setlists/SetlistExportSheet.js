import { setStringAsync } from 'expo-clipboard';

import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { formatSetlistText } from '../../lib/setlists/formatSetlistText';
import { exportGigset, exportSetlistText } from '../../services/setlistExports';

export function SetlistExportSheet({ setlist, onClose }) {
  const storage = useStorage();
  const { sharing } = useAdapters();
  const { runAction, showMessage } = useFeedback();

  function shareExport(writeExport) {
    onClose();
    runAction(
      async () => sharing.shareFile(await writeExport(storage, setlist)),
      'The setlist could not be exported. Check the free space and try again.',
    );
  }

  function copyText() {
    onClose();
    runAction(async () => {
      await setStringAsync(formatSetlistText(setlist));
      showMessage({ text: 'Copied. Paste it into your band chat.' });
    }, 'The list could not be copied. Try the text file.');
  }

  return (
    <BottomSheet title="Export setlist" onClose={onClose}>
      <RowGroup isRaised title="For Gigstave">
        <ListRow
          icon="list-outline"
          label="Setlist only"
          detail="Order, keys and notes, as a .gigset file"
          hasChevron
          onPress={() => shareExport(exportGigset)}
        />
      </RowGroup>
      <RowGroup isRaised title="For anyone">
        <ListRow
          icon="chatbubble-outline"
          label="Copy as text"
          detail="To paste into a chat"
          hasChevron
          onPress={copyText}
        />
        <ListRow
          icon="document-text-outline"
          label="Text file"
          detail="The same list as a .txt file"
          hasChevron
          onPress={() => shareExport(exportSetlistText)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
