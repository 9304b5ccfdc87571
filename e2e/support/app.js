import { PDFDocument } from '@cantoo/pdf-lib';

function waitForLaunch(page) {
  // A dialog at launch hides the tabs from roles, so this matches the element itself.
  return page.locator('[role="tab"][aria-label="Library"]').waitFor();
}

/** Opens a fresh install. `library` is the argument of `seedLibrary`. */
export async function launchApp(page, { library, settings } = {}) {
  await page.addInitScript(
    (initialState) => {
      window.previewLibrary = initialState.library;
      if (initialState.settings && !localStorage.getItem('settings')) {
        localStorage.setItem('settings', JSON.stringify(initialState.settings));
      }
    },
    { library, settings },
  );
  await page.goto('');
  await waitForLaunch(page);
}

export async function restartApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the library row of the score with `title`. */
export function getScoreRow(page, title) {
  return page.getByTestId('score-row').filter({ has: page.getByText(title, { exact: true }) });
}

/** Presses a row of the score's long-press sheet. */
export async function pressScoreAction(page, title, actionLabel) {
  await pressButton(page, `More for ${title}`);
  await page.getByRole('dialog').getByText(actionLabel, { exact: true }).click();
}

/** Answers the file picker that `openPicker()` opens. A file is `{ name, buffer }`. */
export async function chooseFiles(page, openPicker, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files.map((file) => ({ mimeType: 'application/octet-stream', ...file })));
}

/** Returns the file that `startShare()` sends to the share sheet, as `{ name, buffer }`. */
export async function receiveSharedFile(page, startShare) {
  const [download] = await Promise.all([page.waitForEvent('download'), startShare()]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), buffer: Buffer.concat(chunks) };
}

/** Returns an A4 PDF with six empty staves on each page, as `{ name, buffer }`. */
export async function createPdfFile(name, pageCount) {
  const pdfDocument = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pdfPage = pdfDocument.addPage([595, 842]);
    pdfPage.drawText(`${name}, page ${pageIndex + 1}`, { x: 60, y: 770, size: 20 });
    for (let lineIndex = 0; lineIndex < 30; lineIndex += 1) {
      const y = 700 - Math.floor(lineIndex / 5) * 110 - (lineIndex % 5) * 8;
      pdfPage.drawLine({ start: { x: 60, y }, end: { x: 535, y }, thickness: 1 });
    }
  }
  return { name, buffer: Buffer.from(await pdfDocument.save()) };
}
