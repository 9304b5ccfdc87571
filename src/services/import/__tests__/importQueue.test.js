import { waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { createFakeCamera, createPhoto } from '../../../../testing/fakeImportAdapters';
import { createSongXml } from '../../../../testing/musicXmlFixtures';
import { parseSettings } from '../../../lib/settings';
import { listCapturePages } from '../../../storage/capturePages';
import { cachedPageTable } from '../../../storage/tables';
import { createImportQueue } from '../importQueue';

const createChart = (title) => createPickedFile(`${title}.cho`, '[G]la');
const listStatuses = (entries) => entries.map(({ status }) => status);

let storage;
let queue;
beforeEach(async () => {
  storage = await createTestStorage();
  queue = createImportQueue({
    storage,
    camera: createFakeCamera(),
    settings: parseSettings({ instrument: 'Eb' }),
  });
});

test('continues after a file that fails', async () => {
  const entries = await queue.addFiles([createPickedFile('Empty.pdf', ''), createChart('Avalon')]);
  expect(listStatuses(entries)).toEqual(['failed', 'done']);
});

test('keeps finished files and cancels the rest', async () => {
  queue.subscribe(
    () =>
      queue.getEntries()[1].status === 'running' &&
      queue.getEntries()[2].status === 'waiting' &&
      queue.cancel(),
  );
  const entries = await queue.addFiles(['One', 'Two', 'Three'].map(createChart));
  expect(listStatuses(entries)).toEqual(['done', 'cancelled', 'cancelled']);
});

test('imports a cancelled file when it is run again', async () => {
  queue.addFiles([createChart('Avalon')]);
  queue.cancel();
  expect((await queue.rerunEntry(0)).status).toBe('done');
});

test('adds a photo to the camera draft', async () => {
  await queue.addFiles([createPhoto()]);
  expect(await listCapturePages(storage.database)).toHaveLength(1);
});

test('stores the first page of imported notation for the instrument in the settings', async () => {
  await queue.addFiles([createPickedFile('Song.musicxml', createSongXml(4))]);
  await waitFor(async () =>
    expect(await cachedPageTable.selectRows(storage.database)).toMatchObject([
      { cacheKey: expect.stringContaining('"instrument":"Eb"') },
    ]),
  );
});

test('deletes the temporary copy of a file as soon as it is stored', async () => {
  const pickedFile = createChart('Avalon');
  await queue.addFiles([pickedFile]);
  await expect(storage.files.openUri(pickedFile.uri)).rejects.toThrow('does not exist');
});

test('deletes the copy of a file that still waits for the user when it is disposed', async () => {
  const pickedFile = createPickedFile('Avalon.txt', '| C7 | F |');
  await queue.addFiles([pickedFile]);
  await queue.dispose();
  await expect(storage.files.openUri(pickedFile.uri)).rejects.toThrow('does not exist');
});
