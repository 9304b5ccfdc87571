import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { createFakeCamera, createPhoto } from '../../../../testing/fakeImportAdapters';
import {
  expectFilesToMatchRows,
  injectWriteFailures,
} from '../../../../testing/injectWriteFailures';
import { MAX_CAPTURE_PAGE_COUNT } from '../../../constants/limits';
import { listCapturePages } from '../../../storage/capturePages';
import { getScore } from '../../../storage/scores';
import { openStorage } from '../../openStorage';
import {
  addCapturePage,
  saveCapturedScore,
  swapCapturePages,
  updateCapturePage,
} from '../capturePages';

let camera;
beforeEach(() => {
  camera = createFakeCamera();
});

async function createDraft(pageCount) {
  const storage = await createTestStorage();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await addCapturePage({ storage, camera }, createPhoto());
  }
  return storage;
}

const listPageIds = async ({ database }) => (await listCapturePages(database)).map(({ id }) => id);

test('keeps the draft and its photos when the storage is reopened', async () => {
  const storage = await createDraft(2);
  const reopened = await openStorage({ ...storage, openDatabase: () => storage.connection });
  const pages = await listCapturePages(reopened.database);
  expect(pages.map(({ relativePath }) => relativePath)).toEqual(storage.files.listPaths());
  expect(pages).toHaveLength(2);
});

test('puts a retaken page at the position of the old one and deletes the old photo', async () => {
  const storage = await createDraft(2);
  const [firstId, secondId] = await listPageIds(storage);
  const newId = await addCapturePage({ storage, camera }, createPhoto(), firstId);
  expect(await listPageIds(storage)).toEqual([newId, secondId]);
  expect(storage.files.listPaths()).toHaveLength(2);
});

test('swaps two pages', async () => {
  const storage = await createDraft(2);
  const [first, second] = await listCapturePages(storage.database);
  await swapCapturePages(storage.database, first, second);
  expect(await listPageIds(storage)).toEqual([second.id, first.id]);
});

test('refuses a photo that does not decode', async () => {
  const storage = await createTestStorage();
  camera.editImage.mockRejectedValue(new Error('Could not load the image'));
  const photo = createPickedFile('Torn.jpg', [0xff, 0xd8, 0xff]);
  await expect(addCapturePage({ storage, camera }, photo)).rejects.toMatchObject({
    code: 'damaged',
  });
});

test('refuses a page beyond the limit', async () => {
  const storage = await createDraft(MAX_CAPTURE_PAGE_COUNT);
  await expect(addCapturePage({ storage, camera }, createPhoto())).rejects.toMatchObject({
    code: 'tooManyPages',
  });
});

test('replaces the draft with one image score', async () => {
  const storage = await createDraft(3);
  const { id } = await saveCapturedScore({ storage, camera }, 'Avalon', jest.fn());
  const score = await getScore(storage.database, id);
  expect(score).toMatchObject({ type: 'image', title: 'Avalon', pageCount: 3 });
  expect(storage.files.listPaths()).toEqual([score.relativePath]);
  expect(await listPageIds(storage)).toEqual([]);
});

test('applies the rotation and the crop of each page when saving', async () => {
  const storage = await createDraft(1);
  const edit = { rotationDegrees: 90, cropBox: { left: 0.1, top: 0, right: 1, bottom: 0.5 } };
  await updateCapturePage(storage.database, (await listPageIds(storage))[0], edit);
  await saveCapturedScore({ storage, camera }, 'Avalon', jest.fn());
  expect(camera.editImage).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining(edit),
  );
});

test('leaves the draft as it was when any write of a new page fails', async () => {
  const outcomes = await injectWriteFailures(
    () => createDraft(1),
    (storage) => addCapturePage({ storage, camera }, createPhoto()),
  );
  expect(outcomes.length).toBeGreaterThan(3);
  for (const { stateBefore, stateAfter } of outcomes) expect(stateAfter).toEqual(stateBefore);
});

test('keeps either the draft or the score when any write of a save fails', async () => {
  const outcomes = await injectWriteFailures(
    () => createDraft(2),
    (storage) => saveCapturedScore({ storage, camera }, 'Avalon', jest.fn()),
  );
  expect(outcomes.length).toBeGreaterThan(3);
  for (const { error, stateAfter } of outcomes) {
    expectFilesToMatchRows(stateAfter);
    expect([stateAfter.CapturePage.length, stateAfter.Score.length]).toEqual(
      error ? [2, 0] : [0, 1],
    );
  }
});
