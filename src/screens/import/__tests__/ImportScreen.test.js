import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { App } from '../../../../App';
import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createPickedPdf } from '../../../../testing/createPickedPdf';
import { createTestStorage } from '../../../../testing/createTestStorage';
import {
  createFakeCamera,
  createFakeIncomingFiles,
  createPhoto,
} from '../../../../testing/fakeImportAdapters';
import { backUpStorage } from '../../../../testing/gigpacks';
import { pressEnabledButton } from '../../../../testing/pressButton';
import { createFakeAdapters, renderApp } from '../../../../testing/renderApp';
import { scoreTable } from '../../../storage/tables';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function openImport(options) {
  const app = await renderApp(options);
  await pressEnabledButton('Import');
  return app;
}

async function importFiles(pickedFiles, prepareApp) {
  const app = await openImport();
  prepareApp?.(app);
  app.adapters.documentPicker.pickFiles.mockResolvedValue(pickedFiles);
  await pressEnabledButton('Choose files');
  return app;
}

async function listTitles({ storage }) {
  return (await scoreTable.selectRows(storage.database)).map(({ title }) => title);
}

test('shows the message for a damaged file and imports the next one', async () => {
  const app = await importFiles([
    createPickedFile('Torn.pdf', '%PDF-1.7'),
    await createPickedPdf('Avalon.pdf', 2),
  ]);
  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getByText('Could not read Torn.pdf: unsupported or damaged')).toBeOnTheScreen();
  expect(await listTitles(app)).toEqual(['Avalon']);
});

test('adds a duplicate only on request', async () => {
  const app = await importFiles([
    await createPickedPdf('Avalon.pdf', 2),
    await createPickedPdf('Scan.pdf', 2),
  ]);
  await screen.findByText('Already in your library as “Avalon”');
  expect(await listTitles(app)).toEqual(['Avalon']);
  await pressEnabledButton('Add a copy');
  await screen.findByText('2 added');
});

test('offers another try when the disk is full', async () => {
  await importFiles([await createPickedPdf('Avalon.pdf', 2)], ({ storage }) =>
    jest.spyOn(storage.files, 'getFreeBytes').mockResolvedValueOnce(0),
  );
  await screen.findByText('Not enough space to import');
  await pressEnabledButton('Try again');
  expect(await screen.findByText('Added')).toBeOnTheScreen();
});

test('saves lyrics as a chart after the switch from setlist', async () => {
  const app = await importFiles([
    createPickedFile('Grace.txt', 'Amazing grace\nhow sweet\nthe sound'),
  ]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Chart' }));
  await pressEnabledButton('Add chart');
  await screen.findByText('Added');
  expect(await listTitles(app)).toEqual(['Grace']);
});

test('asks before leaving a chart that is not saved', async () => {
  await importFiles([createPickedFile('Avalon.txt', '| C7 | F |')]);
  await screen.findByRole('button', { name: 'Add chart' });
  await pressEnabledButton('Back');
  expect(await screen.findByText('Leave 1 file out?')).toBeOnTheScreen();
});

test('opens Setlist Match for a setlist file', async () => {
  const gigset = { format: 'setlist', version: 1, name: 'Friday', items: [{ title: 'Avalon' }] };
  await importFiles([createPickedFile('Friday.gigset', JSON.stringify(gigset))]);
  expect(await screen.findByRole('button', { name: 'Save setlist' })).toBeOnTheScreen();
});

test('returns to the other files after one setlist is saved', async () => {
  await importFiles([
    createPickedFile('Friday.txt', 'Avalon\nIndiana'),
    createPickedFile('Take 1', 'ID3\x03'),
  ]);
  await pressEnabledButton('Match songs');
  await pressEnabledButton('Save setlist');
  expect(await screen.findByText('1 added · 1 waiting for you')).toBeOnTheScreen();
});

test('stops offering a pack once it is added', async () => {
  const uri = await backUpStorage(await createTestStorage({ scores: [{ title: 'Avalon' }] }));
  await importFiles([{ uri, name: 'Backup.gigpack' }]);
  await pressEnabledButton('Restore');
  await screen.findByText('Added 1 score');
  await pressEnabledButton('Back');
  await screen.findByTestId('import-result');
  expect(screen.queryByRole('button', { name: 'Open pack' })).toBeNull();
});

test('opens a backup that has lost its extension for review', async () => {
  const uri = await backUpStorage(await createTestStorage({ scores: [{ title: 'Avalon' }] }));
  await importFiles([{ uri, name: 'attachment' }]);
  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('asks which score an audio file belongs to', async () => {
  await importFiles([createPickedFile('Take 1', 'ID3\x03')]);
  expect(await screen.findByText('Which score is this track for?')).toBeOnTheScreen();
});

test('offers Cancel while a backing track is copied', async () => {
  const { adapters, storage } = await openImport({ library: { scores: [{ title: 'Avalon' }] } });
  adapters.documentPicker.pickFiles.mockResolvedValue([createPickedFile('Take 1', 'ID3\x03')]);
  await pressEnabledButton('Choose files');
  jest.spyOn(storage.files, 'getFreeBytes').mockReturnValue(new Promise(() => {}));
  await pressEnabledButton(/Avalon/);
  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('opens the page editor for photos that are picked as files', async () => {
  await importFiles([createPhoto(), createPhoto()]);
  expect(await screen.findByRole('button', { name: 'Save 2 pages' })).toBeOnTheScreen();
});

test('imports an iReal Pro link from the clipboard', async () => {
  getStringAsync.mockResolvedValue('irealbook://Tune=Vale Nora=Waltz=G=n=|G |D7 Z');
  await openImport();
  await pressEnabledButton('iReal link');
  await pressEnabledButton('Paste and import');
  expect(await screen.findByText('Tune · Chord chart')).toBeOnTheScreen();
});

test('says so when the clipboard has no link', async () => {
  getStringAsync.mockResolvedValue('');
  await openImport();
  await pressEnabledButton('iReal link');
  await pressEnabledButton('Paste and import');
  expect(await screen.findByText(/has no iReal Pro link/)).toBeOnTheScreen();
});

test('opens the system settings when the camera is denied', async () => {
  const camera = { ...createFakeCamera(), requestPermission: async () => false };
  await openImport({ adapters: { camera } });
  await pressEnabledButton('Camera');
  await pressEnabledButton('Open settings');
  expect(camera.openSettings).toHaveBeenCalled();
});

describe('a file from another app', () => {
  test('is imported on a warm start', async () => {
    const { adapters } = await renderApp();
    const pickedFile = await createPickedPdf('Avalon.pdf', 1);
    await act(async () => adapters.incomingFiles.openFile(pickedFile));
    expect(await screen.findByText('PDF · 1 page')).toBeOnTheScreen();
  });

  test('is imported on a cold start', async () => {
    const incomingFiles = createFakeIncomingFiles(await createPickedPdf('Avalon.pdf', 1));
    render(<App adapters={{ ...createFakeAdapters(await createTestStorage()), incomingFiles }} />);
    expect(await screen.findByText('PDF · 1 page')).toBeOnTheScreen();
  });
});

describe('a fake-book index', () => {
  const createIndexFile = () => createPickedFile('index.csv', 'Avalon,1,2\nDinah,3,4\nIndiana,5,6');

  test('opens the book that was imported with it', async () => {
    await importFiles([await createPickedPdf('Gig Book.pdf', 12), createIndexFile()]);
    expect(await screen.findByRole('button', { name: 'Add 3 songs' })).toBeOnTheScreen();
  });

  test('opens its book when other music was imported too', async () => {
    const book = await createPickedPdf('Gig Book.pdf', 12);
    await importFiles([createPickedFile('Grace.cho', '[G]la'), book, createIndexFile()]);
    expect(await screen.findByRole('button', { name: 'Add 3 songs' })).toBeOnTheScreen();
  });

  test('stops offering to split its book once the songs are added', async () => {
    await importFiles([await createPickedPdf('Gig Book.pdf', 12), createIndexFile()]);
    await pressEnabledButton('Add 3 songs');
    await pressEnabledButton('Add to library');
    await screen.findByText('2 added');
    expect(screen.queryByRole('button', { name: 'Split into songs' })).toBeNull();
  });

  test('asks for its book when two were imported with it', async () => {
    const books = [await createPickedPdf('One.pdf', 12), await createPickedPdf('Two.pdf', 13)];
    await importFiles([...books, createIndexFile()]);
    await pressEnabledButton('Use as index');
    expect(await screen.findByText('Which book is this index for?')).toBeOnTheScreen();
  });

  test('offers no chart as its book', async () => {
    const app = await openImport({ library: { scores: [{ title: 'Whispering' }] } });
    app.adapters.documentPicker.pickFiles.mockResolvedValue([createIndexFile()]);
    await pressEnabledButton('Choose files');
    await pressEnabledButton('Use as index');
    expect(await screen.findByText('No PDF in your library')).toBeOnTheScreen();
  });
});
