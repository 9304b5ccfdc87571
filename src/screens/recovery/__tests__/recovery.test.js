import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../../../App';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { createFakeAdapters } from '../../../../testing/renderApp';

let storage;
let adapters;
beforeEach(async () => {
  storage = await createTestStorage({ scores: [{ title: 'Avalon' }] });
  adapters = createFakeAdapters(storage);
});

afterEach(() => jest.restoreAllMocks());

test('says that the library is from a newer version', async () => {
  await storage.connection.execAsync('PRAGMA user_version = 999');
  render(<App adapters={adapters} />);
  expect(await screen.findByText(/saved by a newer Gigstave/)).toBeOnTheScreen();
});

test('opens the whole library when a failed start is tried again', async () => {
  jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App adapters={adapters} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Avalon')).toBeOnTheScreen();
});

test('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await storage.connection.execAsync("UPDATE Score SET type = 'unknown'");
  render(<App adapters={adapters} />);
  const recoveryButton = await screen.findByRole('button', { name: 'Back to the library' });
  await storage.connection.execAsync("UPDATE Score SET type = 'chart'");
  fireEvent.press(recoveryButton);
  expect(await screen.findByText('Avalon')).toBeOnTheScreen();
});
