import { useState } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useStorage } from '../../contexts/StorageContext';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { formatCount } from '../../lib/text/formatValues';
import { ProgressFooter } from '../feedback/ProgressFooter';
import { ExportErrorNotice } from './ExportErrorNotice';
import { useTypesetter } from './useTypesetter';

function describeMissingSongs(titles) {
  const subject = titles.length === 1 ? titles[0] : formatCount(titles.length, 'song');
  return `The PDF has only a title page for ${subject}, whose music could not be read.`;
}

/**
 * Runs the exports of a sheet, and calls `onClose` once a file is ready. After a failure or Cancel
 * the sheet stays open. Render `footer` in the sheet and `captureElement` beside it.
 *
 * `sharePdf` and `printPdf` take the options of `exportPdf`, less `settings` and `typesetter`.
 */
export function useExport(onClose) {
  const storage = useStorage();
  const { sharing } = useAdapters();
  const { settings } = useSettings();
  const { runAction, showMessage } = useFeedback();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const { typesetter, captureElement } = useTypesetter();
  const [exportError, setExportError] = useState(null);

  async function runExport(writeFile, sendFile) {
    setExportError(null);
    let file;
    try {
      file = await runTask(async (reportProgress) => {
        const writtenFile = await writeFile(reportProgress);
        // This rejects when the user cancelled during the last step.
        await reportProgress(1);
        return writtenFile;
      });
    } catch (error) {
      setExportError(error);
    }
    if (!file) return;
    onClose();
    const isSent = await runAction(
      () => sendFile(file),
      'The file could not be sent. Please try again.',
    );
    if (isSent && file.missingTitles?.length > 0) {
      showMessage({ text: describeMissingSongs(file.missingTitles) });
    }
  }

  // The writers are large, so they load on first use and not at start-up.
  const createPdfTask = (options) => async (reportProgress) => {
    const { exportPdf } = await import('../../services/export/pdfExport');
    return exportPdf(storage, { ...options, settings, typesetter }, reportProgress);
  };
  const createGigpackTask = (options) => async (reportProgress) => {
    const { exportGigpack } = await import('../../services/gigpack/exportGigpack');
    return exportGigpack(storage, options, reportProgress);
  };

  const isBusy = fraction !== null;
  return {
    isBusy,
    captureElement,
    footer: isBusy ? (
      <ProgressFooter label="Preparing the file" fraction={fraction} onCancel={cancelTask} />
    ) : (
      exportError && <ExportErrorNotice error={exportError} />
    ),
    shareFile: (writeFile) => runExport(() => writeFile(storage), sharing.shareFile),
    shareGigpack: (options) => runExport(createGigpackTask(options), sharing.shareFile),
    sharePdf: (options) => runExport(createPdfTask(options), sharing.shareFile),
    printPdf: (options) => runExport(createPdfTask(options), sharing.printPdf),
  };
}
