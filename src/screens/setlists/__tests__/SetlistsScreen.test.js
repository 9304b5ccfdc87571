import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';
import { getSetlist } from '../../../storage/setlists';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LIBRARY = {
  scores: [
    { title: 'Avalon', key: 'F', durationSeconds: 200 },
    { title: 'Dinah', key: 'G', durationSeconds: 160 },
    { id: 'whispering', title: 'Whispering' },
  ],
  setlists: [
    {
      id: 'friday',
      name: 'Friday',
      eventDate: '2025-01-17',
      items: ['Avalon', 'Dinah', 'New Tune'],
    },
  ],
};

async function openSetlist() {
  const rendered = await renderApp({ library: LIBRARY });
  fireEvent.press(screen.getByRole('tab', { name: 'Setlists' }));
  await pressButton(/Friday/);
  await screen.findByRole('button', { name: 'Perform' });
  return rendered;
}

function waitForTitles(expectedTitles) {
  return waitFor(() => {
    const titles = screen.getAllByTestId('setlist-item-title').map(({ props }) => props.children);
    expect(titles).toEqual(expectedTitles);
  });
}

function waitForStoredItem({ storage }, index, fields) {
  return waitFor(async () =>
    expect((await getSetlist(storage.database, 'friday')).items[index]).toMatchObject(fields),
  );
}

test('moves a song down without a drag', async () => {
  await openSetlist();
  await pressButton('Edit Avalon');
  await pressButton('Move down');
  await pressButton('Close');
  await waitForTitles(['Dinah', 'Avalon', 'New Tune']);
});

test('returns to the stored order when a move is not saved', async () => {
  const { storage } = await openSetlist();
  jest
    .spyOn(storage.connection, 'runAsync')
    .mockRejectedValue(new Error('database or disk is full'));
  await pressButton('Edit Avalon');
  await pressButton('Move down');
  await pressButton('Close');
  await screen.findByText(/space/);
  await waitForTitles(['Avalon', 'Dinah', 'New Tune']);
});

test('puts a removed song back at its position on Undo', async () => {
  await openSetlist();
  await pressButton('Edit Dinah');
  await pressButton(/Remove from setlist/);
  await waitForTitles(['Avalon', 'New Tune']);
  await pressButton('Undo');
  await waitForTitles(['Avalon', 'Dinah', 'New Tune']);
});

test('saves a note when its sheet closes at once', async () => {
  const rendered = await openSetlist();
  await pressButton('Edit Avalon');
  fireEvent.changeText(await screen.findByLabelText('Note for this gig'), 'Maya sings');
  await pressButton('Close');
  await waitForStoredItem(rendered, 0, { performanceNote: 'Maya sings' });
});

test('links a placeholder to a score', async () => {
  const rendered = await openSetlist();
  await pressButton('Edit New Tune');
  await pressButton(/Choose score/);
  await pressButton(/Whispering/);
  await waitForStoredItem(rendered, 2, { scoreId: 'whispering', title: 'Whispering' });
});

test('shows the count and running time of the songs under a new heading', async () => {
  await openSetlist();
  await pressButton('Edit Dinah');
  await pressButton(/Add a heading above/);
  await pressButton('Add');
  expect(await screen.findByText('2 songs · 3+ min')).toBeOnTheScreen();
});

test('renames a setlist', async () => {
  await openSetlist();
  await pressButton('More for this setlist');
  await pressButton(/Rename/);
  fireEvent.changeText(await screen.findByLabelText('Setlist name'), 'Saturday');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Saturday' })).toBeOnTheScreen();
});

test('moves the gig to a day of the next month', async () => {
  await openSetlist();
  await pressButton(/^Date/);
  await pressButton('Next month');
  fireEvent.press(screen.getByRole('radio', { name: 'Sat 8 Feb 2025' }));
  expect(await screen.findByRole('button', { name: 'Date: Sat 8 Feb 2025' })).toBeOnTheScreen();
});

test('deletes a setlist after a confirmation', async () => {
  await openSetlist();
  await pressButton('More for this setlist');
  await pressButton(/Delete/);
  await screen.findByText('Delete Friday?');
  await pressButton('Delete');
  expect(await screen.findByText('No setlists yet')).toBeOnTheScreen();
});

test('copies the list as text', async () => {
  await openSetlist();
  await pressButton('Export');
  await pressButton(/Copy as text/);
  await screen.findByText(/Copied/);
  expect(setStringAsync).toHaveBeenCalledWith(
    'Friday\nFri 17 Jan 2025\n\n1. Avalon (F)\n2. Dinah (G)\n3. New Tune',
  );
});

test('appends a score from the library', async () => {
  const rendered = await renderApp({ library: LIBRARY });
  await pressButton('More for Whispering');
  await pressButton(/Add to setlist/);
  await pressButton(/Friday/);
  await screen.findByText('Added 1 song to Friday');
  await waitForStoredItem(rendered, 3, { scoreId: 'whispering' });
});

test('counts capo taps that come before the previous one is stored', async () => {
  const rendered = await openSetlist();
  await pressButton('Edit Avalon');
  const increaseButton = await screen.findByRole('button', { name: 'Increase capo' });
  for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(increaseButton);
  await waitForStoredItem(rendered, 0, { capoFret: 3 });
});

test('asks only for a name when a selection is added to the first setlist', async () => {
  await renderApp({ library: { scores: LIBRARY.scores } });
  await pressButton('More for Avalon');
  await pressButton(/^Select/);
  await pressButton('Add to setlist');
  fireEvent.changeText(await screen.findByLabelText('Setlist name'), 'Sunday');
  await pressButton('Create');
  await screen.findByText('Added 1 song to Sunday');
  expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
});
