import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readPdfContent } from '../../../../testing/pdfContent';
import { pressEnabledButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';

async function openShareSheet(title) {
  const app = await renderApp({ library: { scores: [{ title }] } });
  fireEvent.press(await screen.findByRole('button', { name: `More for ${title}` }));
  fireEvent.press(await screen.findByText('Share'));
  await screen.findByText(`Share ${title}`);
  return app;
}

test('shares a PDF whose title needs a system font', async () => {
  const { adapters } = await openShareSheet('さくら');
  await pressEnabledButton(/Share as PDF/);
  const expectedFile = expect.objectContaining({
    fileName: 'さくら.pdf',
    mimeType: 'application/pdf',
  });
  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
});

test.each([
  ['A4', 841.89],
  ['Letter', 792],
])('prints on %s once that paper is chosen', async (paperName, expectedHeight) => {
  const { adapters, storage } = await openShareSheet('Avalon');
  fireEvent.press(screen.getByRole('radio', { name: paperName }));
  await pressEnabledButton(/Print/);
  await waitFor(() => expect(adapters.sharing.printPdf).toHaveBeenCalled());
  const { pdfDocument } = await readPdfContent(storage.cacheFiles.getBytes('exports/Avalon.pdf'));
  expect(pdfDocument.getPage(0).getHeight()).toBe(expectedHeight);
});

test('says when there is no space for the file, and stays open', async () => {
  const { storage } = await openShareSheet('Avalon');
  jest.spyOn(storage.cacheFiles, 'openWriter').mockRejectedValue(new Error('ENOSPC'));
  await pressEnabledButton(/Share as PDF/);
  await screen.findByText(/Not enough space for the file/);
  expect(screen.getByText('Share Avalon')).toBeTruthy();
});
