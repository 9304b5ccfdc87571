import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { pressButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';
import { getSetlist } from '../../../storage/setlists';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const LIBRARY = {
  scores: [
    { id: 'avalon', title: 'Avalon' },
    { id: 'dinah', title: 'Dinah' },
    { id: 'sheik', title: 'The Sheik of Araby' },
    { id: 'beale', title: 'Beale Street Blues' },
    { id: 'tin-roof', title: 'Tin Roof Blues' },
    { id: 'home-quill', title: 'Home', composer: 'Ada Quill' },
    { id: 'home-vale', title: 'Home', composer: 'Nora Vale' },
  ],
  setlists: [{ id: 'friday', name: 'Friday', items: ['Avalon'] }],
};

let database;

async function openPasteField(clipboardText) {
  getStringAsync.mockResolvedValue(clipboardText);
  ({ database } = (await renderApp({ library: LIBRARY })).storage);
  fireEvent.press(screen.getByRole('tab', { name: 'Setlists' }));
  await pressButton(/Friday/);
  await pressButton('Paste');
  await screen.findByDisplayValue(clipboardText);
}

async function matchList(clipboardText) {
  await openPasteField(clipboardText);
  await pressButton('Find the songs');
  await screen.findByRole('button', { name: 'Save setlist' });
}

function waitForStoredItems(expectedItems) {
  return waitFor(async () =>
    expect((await getSetlist(database, 'friday')).items).toMatchObject(expectedItems),
  );
}

async function expectAppendedItems(expectedItems) {
  await pressButton('Save setlist');
  await waitForStoredItems([{ scoreId: 'avalon' }, ...expectedItems]);
  await screen.findByRole('button', { name: 'Perform' });
}

test('appends a song with its key, capo and singer', async () => {
  await matchList('dinah (Ab, capo 1) - Tom');
  await expectAppendedItems([
    { scoreId: 'dinah', performanceKey: 'Ab', capoFret: 1, performanceNote: 'Tom' },
  ]);
});

test('restores the replaced songs on Undo', async () => {
  await matchList('Dinah');
  fireEvent.press(screen.getByRole('radio', { name: 'Replace all' }));
  await pressButton('Save setlist');
  await waitForStoredItems([{ scoreId: 'dinah' }]);
  await pressButton('Undo');
  await waitForStoredItems([{ scoreId: 'avalon' }]);
});

test('confirms an uncertain match', async () => {
  await matchList('Donah');
  await pressButton('Confirm');
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('keeps an uncertain line as a placeholder with its own title', async () => {
  await matchList('1. Donah');
  await pressButton(/Donah/);
  await pressButton(/Keep as placeholder/);
  await expectAppendedItems([{ title: 'Donah', scoreId: null }]);
});

test('keeps the singer out of the title of a line that becomes a placeholder', async () => {
  await matchList('Donah - Tom');
  await pressButton(/Donah/);
  await pressButton(/Keep as placeholder/);
  await expectAppendedItems([{ title: 'Donah', performanceNote: 'Tom' }]);
});

test('takes the suggestion for part of a title in one tap', async () => {
  await matchList('Araby Cm');
  await pressButton('Use The Sheik of Araby');
  await expectAppendedItems([{ scoreId: 'sheik', performanceKey: 'Cm' }]);
});

test('asks which of two titles that contain the line is meant', async () => {
  await matchList('Blues');
  await pressButton('2 titles contain this. Which one?');
  await pressButton(/Beale Street Blues/);
  await expectAppendedItems([{ scoreId: 'beale' }]);
});

test('keeps the singer when an unmatched line is given a score', async () => {
  await matchList('The slow one - Tom');
  await pressButton(/The slow one/);
  await pressButton(/Choose score/);
  await pressButton(/Dinah/);
  await expectAppendedItems([{ scoreId: 'dinah', performanceNote: 'Tom' }]);
});

test('shows only the doubtful lines of a long list on request', async () => {
  await matchList(`${'Avalon\n'.repeat(6)}Donah`);
  fireEvent.press(screen.getByRole('radio', { name: 'Doubtful (1)' }));
  expect(screen.getAllByTestId('match-row')).toHaveLength(1);
});

test('leaves a line out', async () => {
  await matchList('See you at seven\nDinah');
  await pressButton(/See you at seven/);
  await pressButton(/Leave out/);
  await expectAppendedItems([{ scoreId: 'dinah' }]);
});

test('asks which of two scores with one title is meant', async () => {
  await matchList('Home');
  await pressButton('2 scores fit. Which one?');
  await pressButton(/Nora Vale/);
  await expectAppendedItems([{ scoreId: 'home-vale' }]);
});

test('returns from the review to the pasted text', async () => {
  await matchList('Dinah');
  await pressButton('Back');
  expect(await screen.findByDisplayValue('Dinah')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await openPasteField('');
  fireEvent.changeText(screen.getByLabelText('Song list'), 'Dinah');
  await pressButton('Back');
  expect(await screen.findByText('Discard this list?')).toBeOnTheScreen();
});

test('asks before discarding the typed name of a new setlist', async () => {
  getStringAsync.mockResolvedValue('Dinah');
  await renderApp({ library: LIBRARY });
  fireEvent.press(screen.getByRole('tab', { name: 'Setlists' }));
  await pressButton('Paste a list');
  await screen.findByDisplayValue('Dinah');
  await pressButton('Find the songs');
  fireEvent.changeText(await screen.findByLabelText('Setlist name'), 'Saturday');
  await pressButton('Back');
  expect(await screen.findByText('Discard your choices?')).toBeOnTheScreen();
});

test('says so when the clipboard gives no text', async () => {
  await openPasteField('');
  await pressButton('Paste');
  expect(await screen.findByText(/Nothing was pasted/)).toBeOnTheScreen();
});

test('says so when the text has no songs', async () => {
  await openPasteField('Set 1\n---');
  await pressButton('Find the songs');
  expect(await screen.findByText(/No songs found/)).toBeOnTheScreen();
});
