import { setStringAsync } from 'expo-clipboard';

import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { PaperSizeRow } from '../../components/settings/PaperSizeRow';
import { GigpackGroup } from '../../components/sharing/GigpackGroup';
import { PdfRow } from '../../components/sharing/PdfRow';
import { useExport } from '../../components/sharing/useExport';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { describePdfView } from '../../lib/export/describePdfView';
import { formatSetlistText } from '../../lib/setlists/formatSetlistText';
import { exportGigset, exportSetlistText } from '../../services/export/setlistExports';

/** Every way to send a setlist: to another Gigstave, as a PDF, on paper or as text. */
export function SetlistExportSheet({ setlist, onClose }) {
  const { runAction, showMessage } = useFeedback();
  const { settings } = useSettings();
  const exporter = useExport(onClose);
  const disabled = exporter.isBusy;

  function getPdfRowProps(kind) {
    return {
      disabled,
      onShare: () => exporter.sharePdf({ kind, setlist }),
      onPrint: () => exporter.printPdf({ kind, setlist }),
    };
  }

  function copyText() {
    onClose();
    runAction(async () => {
      await setStringAsync(formatSetlistText(setlist));
      showMessage({ text: 'Copied. Paste it into your band chat.' });
    }, 'The list could not be copied. Try the text file.');
  }

  return (
    <>
      <BottomSheet title="Export setlist" footer={exporter.footer} onClose={onClose}>
        <GigpackGroup
          label="Setlist with scores"
          scoreIds={setlist.items.flatMap((item) => item.scoreId ?? [])}
          disabled={disabled}
          onShare={(options) => exporter.shareGigpack({ setlist, ...options })}
        >
          <ListRow
            icon="list-outline"
            label="Setlist only"
            detail="Order, keys and notes, as a .gigset file"
            hasChevron
            disabled={disabled}
            onPress={() => exporter.shareFile((storage) => exportGigset(storage, setlist))}
          />
        </GigpackGroup>
        <RowGroup isRaised title="PDF and print">
          <PdfRow
            icon="musical-notes-outline"
            label="All the music"
            detail={describePdfView(settings)}
            printLabel="Print all the music"
            {...getPdfRowProps('setlist')}
          />
          <PdfRow
            icon="reader-outline"
            label="List for the floor"
            detail="Titles and keys in large type"
            printLabel="Print the list for the floor"
            {...getPdfRowProps('floorList')}
          />
          <PaperSizeRow icon="resize-outline" />
        </RowGroup>
        <RowGroup isRaised title="Text">
          <ListRow
            icon="chatbubble-outline"
            label="Copy as text"
            detail="To paste into a chat"
            hasChevron
            disabled={disabled}
            onPress={copyText}
          />
          <ListRow
            icon="document-text-outline"
            label="Text file"
            detail="The same list as a .txt file"
            hasChevron
            disabled={disabled}
            onPress={() => exporter.shareFile((storage) => exportSetlistText(storage, setlist))}
          />
        </RowGroup>
      </BottomSheet>
      {exporter.captureElement}
    </>
  );
}
