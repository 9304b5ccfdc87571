import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressEnabledButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';
import { listCapturePages } from '../../../storage/capturePages';

async function captureTwoPages() {
  const { adapters, storage } = await renderApp();
  await pressEnabledButton('Import');
  await pressEnabledButton('Camera');
  await pressEnabledButton('Take another page');
  await screen.findByRole('radio', { name: 'Page 2', checked: true });
  return { adapters, storage, listPages: () => listCapturePages(storage.database) };
}

test('stores a rotation at once', async () => {
  const { listPages } = await captureTwoPages();
  await pressEnabledButton('Rotate');
  await waitFor(async () => expect((await listPages())[1].rotationDegrees).toBe(90));
});

test('crops from a screen reader', async () => {
  const { listPages } = await captureTwoPages();
  fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await waitFor(async () => expect((await listPages())[1].cropBox).toMatchObject({ left: 0.02 }));
});

test('keeps a page selected when it moves', async () => {
  await captureTwoPages();
  await pressEnabledButton('Earlier');
  expect(await screen.findByRole('radio', { name: 'Page 1', checked: true })).toBeOnTheScreen();
});

test('keeps the old page when a retake is cancelled', async () => {
  const { adapters, listPages } = await captureTwoPages();
  const pagesBefore = await listPages();
  adapters.camera.takePhotos.mockResolvedValue([]);
  await pressEnabledButton('Retake');
  await waitFor(() => expect(adapters.camera.takePhotos).toHaveBeenCalledTimes(3));
  expect(await listPages()).toEqual(pagesBefore);
});

test('deletes every photo after Discard is confirmed', async () => {
  const { storage } = await captureTwoPages();
  await pressEnabledButton('Discard');
  await pressEnabledButton('Discard pages');
  await waitFor(() => expect(storage.files.listPaths()).toEqual([]));
});

async function saveToFullDisk() {
  const { storage } = await captureTwoPages();
  jest.spyOn(storage.files, 'getFreeBytes').mockResolvedValue(0);
  await pressEnabledButton('Save 2 pages');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Avalon');
  await pressEnabledButton('Save score');
  await screen.findByText('Not enough space to import');
}

test('keeps the pages when the disk is too full to save them', async () => {
  await saveToFullDisk();
  expect(await screen.findByRole('button', { name: 'Save 2 pages' })).toBeOnTheScreen();
});

test('keeps the typed title after a failed save', async () => {
  await saveToFullDisk();
  await pressEnabledButton('Save 2 pages');
  expect(await screen.findByDisplayValue('Avalon')).toBeOnTheScreen();
});
