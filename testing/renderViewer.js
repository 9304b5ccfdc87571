import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../App';
import { seedLibrary } from '../dev/demo/seedLibrary';
import { writeAllBytes } from '../src/services/files/fileBytes';
import { saveResumePosition } from '../src/services/viewer/resumePosition';
import { setlistItemTable, storedFileTable } from '../src/storage/tables';
import { createTestStorage } from './createTestStorage';
import { pressButton } from './pressButton';
import { createFakeAdapters } from './renderApp';

async function storePdfFile({ database, files }, { title, pageCount }) {
  const pageSizes = Array(pageCount).fill({ width: 595, height: 842 });
  const file = { id: title, relativePath: `files/${title}.pdf`, byteCount: 1, contentHash: title };
  await writeAllBytes(files, file.relativePath, Uint8Array.of(0));
  await database.runTransaction((transaction) =>
    storedFileTable.insertRows(transaction, [{ ...file, pageSizes }]),
  );
}

/**
 * Returns storage with `scores` and a setlist of `items`, by default every score. A score with a
 * `pageCount` is a PDF, whose file is `files/<title>.pdf`.
 */
export async function createSetStorage({ scores, items = scores.map(({ title }) => title) }) {
  const storage = await createTestStorage();
  for (const score of scores.filter(({ pageCount }) => pageCount))
    await storePdfFile(storage, score);
  await seedLibrary(storage.database, {
    scores: scores.map((score) =>
      score.pageCount ? { type: 'pdf', fileId: score.title, ...score } : score,
    ),
    setlists: [{ name: 'Friday', items }],
  });
  return storage;
}

/** Opens the viewer's controls and presses one of them. */
export async function pressControl(name) {
  if (!screen.queryByTestId('viewer-controls')) await pressButton('Show controls');
  await pressButton(name);
}

/** Returns the accessible name of each shown page: "<title>, page <n>", then a chart's bars. */
export function listShownPages() {
  return screen
    .queryAllByTestId('visible-page')
    .filter((page) => !page.props['aria-busy'])
    .map((page) => within(page).getByRole('img').props['aria-label']);
}

export function waitForPage(text) {
  return waitFor(() => expect(listShownPages()).toEqual([expect.stringContaining(text)]));
}

/**
 * Renders the app and performs the setlist of `storage`, or of `createSetStorage(options)`. `pdf`
 * holds fields of the fake PDF adapter, and `onCommit` is called in each React commit.
 *
 * It enters through the offer to resume at launch, so the tests depend on no other screen.
 */
export async function performSet({
  storage: givenStorage,
  start = {},
  pdf,
  onCommit = () => {},
  ...options
}) {
  const storage = givenStorage ?? (await createSetStorage(options));
  const { songIndex = 0, pageIndex = 0 } = start;
  const item = await setlistItemTable.selectRow(storage.database, 'position = ?', [songIndex]);
  await saveResumePosition({ setlistId: item.setlistId, itemId: item.id, pageIndex });
  const adapters = createFakeAdapters(storage);
  Object.assign(adapters.pdf, pdf);
  render(
    <Profiler id="app" onRender={onCommit}>
      <App adapters={adapters} />
    </Profiler>,
  );
  await pressButton('Resume');
  await screen.findByTestId('viewer-header');

  const pressKey = (key, keyOptions) =>
    act(async () => adapters.keyEvents.pressKey(key, keyOptions));
  return { storage, adapters, pressKey };
}
