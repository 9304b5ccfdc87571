import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createPickedPdf } from '../../../../testing/createPickedPdf';
import { pressEnabledButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';
import { scoreTable } from '../../../storage/tables';

async function openBook() {
  const app = await renderApp();
  app.adapters.documentPicker.pickFiles.mockResolvedValue([await createPickedPdf('Book.pdf', 12)]);
  await pressEnabledButton('Import');
  await pressEnabledButton('Choose files');
  await pressEnabledButton('Split into songs');
  return app;
}

async function loadIndex({ adapters }, text) {
  adapters.documentPicker.pickFiles.mockResolvedValue([createPickedFile('index.csv', text)]);
  await pressEnabledButton('Load index');
}

async function enterSong(title, lastPage) {
  await pressEnabledButton('Song starts here');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Last page'), lastPage);
}

test('moves to the page after a song that is added by hand', async () => {
  await openBook();
  await enterSong('Avalon', '2');
  await pressEnabledButton('Add song');
  expect(await screen.findByText('3 / 12')).toBeOnTheScreen();
});

test('refuses a last page outside the book', async () => {
  await openBook();
  await enterSong('Avalon', '13');
  expect(screen.getByText('Pages go from 1 to 12.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add song' })).toBeDisabled();
});

test('previews the selected song at its offset page', async () => {
  await loadIndex(await openBook(), 'Avalon,3\nIndiana,5');
  await pressEnabledButton('Increase page offset');
  expect(await screen.findByText('4 / 12')).toBeOnTheScreen();
});

test('says what an index needs when the file is not one', async () => {
  await loadIndex(await openBook(), 'Avalon\nIndiana');
  expect(await screen.findByText(/needs a title and a page/)).toBeOnTheScreen();
});

test('replaces the book with the songs that lie inside it', async () => {
  const app = await openBook();
  await loadIndex(app, 'Avalon,3,4\nIndiana,50,50');
  await pressEnabledButton('Add 1 song');
  fireEvent.press(await screen.findByRole('switch'));
  await pressEnabledButton('Add to library');
  await screen.findByText('Added 1 song from “Book”');
  expect(await scoreTable.selectRows(app.storage.database)).toMatchObject([{ title: 'Avalon' }]);
});

test('stops offering the split on the import card once it is done', async () => {
  await loadIndex(await openBook(), 'Avalon,3,4');
  await pressEnabledButton('Add 1 song');
  await pressEnabledButton('Add to library');
  const card = await screen.findByTestId('import-result');
  await waitFor(() => expect(card).toHaveTextContent(/split into 1 song/));
  expect(screen.queryByRole('button', { name: 'Split into songs' })).toBeNull();
});
