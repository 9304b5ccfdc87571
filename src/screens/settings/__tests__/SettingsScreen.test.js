import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../../../testing/createMemoryFiles';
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
