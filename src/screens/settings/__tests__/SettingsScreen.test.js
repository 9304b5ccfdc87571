import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { backUpStorage } from '../../../../testing/gigpacks';
import { renderApp } from '../../../../testing/renderApp';
import { loadSettings } from '../../../services/settings';

async function openSettings() {
  const rendered = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await screen.findByText(/ used$/);
  return rendered;
}

test('stores a changed setting', async () => {
  await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Halves' }));
  await waitFor(async () => expect((await loadSettings()).turnZones).toBe('halves'));
});

test('shows the date of a saved backup', async () => {
  await openSettings();
  fireEvent.press(screen.getByText('Back up to a file'));
  expect(await screen.findByText(/^Last backup/)).toBeOnTheScreen();
});

test('records no backup when the user picks no directory', async () => {
  const { adapters } = await openSettings();
  adapters.sharing.saveFile.mockResolvedValue(false);
  fireEvent.press(screen.getByText('Back up to a file'));
  await waitFor(() => expect(adapters.sharing.saveFile).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText('Backing up')).toBeNull());
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('says when there is no space for a backup', async () => {
  const { storage } = await openSettings();
  storage.cacheFiles.getFreeBytes = async () => 0;
  fireEvent.press(screen.getByText('Back up to a file'));
  expect(await screen.findByText(/Not enough space for a backup/)).toBeOnTheScreen();
});

test('names a restore file that is not a backup', async () => {
  const { adapters } = await openSettings();
  adapters.documentPicker.pickFiles.mockResolvedValue([createPickedFile('notes.txt', 'text')]);
  fireEvent.press(screen.getByText('Restore from a file'));
  expect(
    await screen.findByText('Could not read notes.txt: unsupported or damaged'),
  ).toBeOnTheScreen();
});

test('deletes the temporary backup when it cannot be saved', async () => {
  const { adapters, storage } = await openSettings();
  adapters.sharing.saveFile.mockRejectedValue(new Error('directory is read-only'));
  fireEvent.press(screen.getByText('Back up to a file'));
  await screen.findByText(/The backup could not be saved/);
  expect(storage.cacheFiles.listPaths()).toEqual([]);
});

async function openBackup(storage, settings) {
  const uri = await backUpStorage(storage, settings);
  const { adapters } = await openSettings();
  adapters.documentPicker.pickFiles.mockResolvedValue([{ uri, name: 'Backup.gigpack' }]);
  fireEvent.press(screen.getByText('Restore from a file'));
  return screen.findByRole('button', { name: 'Restore' });
}

test('removes the Restore button as soon as it is pressed', async () => {
  fireEvent.press(await openBackup(await createTestStorage({ scores: [{ title: 'Avalon' }] })));
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  await screen.findByText('Added 1 score');
});

test('gives the metronome the restored tempo', async () => {
  fireEvent.press(await openBackup(await createTestStorage(), { metronomeTempoBpm: 66 }));
  fireEvent.press(await screen.findByRole('button', { name: 'Go to the library' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Tools' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Metronome' }));
  expect(await screen.findByText('66')).toBeOnTheScreen();
});
