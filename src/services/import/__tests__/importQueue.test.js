import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { createFakeCamera, createPhoto } from '../../../../testing/fakeImportAdapters';
import { listCapturePages } from '../../../storage/capturePages';
import { createImportQueue } from '../importQueue';

const createChart = (title) => createPickedFile(`${title}.cho`, '[G]la');
const listStatuses = (entries) => entries.map(({ status }) => status);

let storage;
let queue;
beforeEach(async () => {
  storage = await createTestStorage();
  queue = createImportQueue({ storage, camera: createFakeCamera() });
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
