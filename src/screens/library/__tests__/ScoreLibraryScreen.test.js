import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestStorage } from '../../../../testing/createTestStorage';
import { pressButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';
import { getScore } from '../../../storage/scores';

const LIBRARY = {
  categories: [{ name: 'Jazz', kind: 'genre' }],
  scores: [
    { id: 'avalon', title: 'Avalon', key: 'F', categoryNames: ['Jazz'] },
    { title: 'Shenandoah', key: 'D' },
  ],
};

async function openDetails() {
  const rendered = await renderApp({ library: LIBRARY });
  fireEvent(await screen.findByText('Avalon'), 'longPress');
  await pressButton(/Details and notes/);
  await screen.findByLabelText('Tempo');
  return rendered;
}

async function expectOnlyRow(title) {
  await waitFor(() => expect(screen.getByTestId('score-row')).toHaveTextContent(new RegExp(title)));
}

test('filters by genre', async () => {
  await renderApp({ library: LIBRARY });
  await pressButton('Genre');
  fireEvent.press(await screen.findByRole('radio', { name: /Jazz/ }));
  await expectOnlyRow('Avalon');
});

test('filters by sounding key', async () => {
  await renderApp({ library: LIBRARY });
  await pressButton('Key');
  fireEvent.press(await screen.findByRole('radio', { name: 'D' }));
  await expectOnlyRow('Shenandoah');
});

test('offers to show all scores when nothing matches', async () => {
  await renderApp({ library: LIBRARY });
  fireEvent.changeText(await screen.findByPlaceholderText(/Search/), 'zzz');
  await pressButton('Show all scores');
  expect(await screen.findByText('Avalon')).toBeOnTheScreen();
});

test('names the range of an invalid tempo', async () => {
  await openDetails();
  fireEvent.changeText(screen.getByLabelText('Tempo'), '900');
  expect(screen.getByText('Tempo can be 20 to 300.')).toBeOnTheScreen();
});

test('saves the details', async () => {
  const { storage } = await openDetails();
  fireEvent.changeText(screen.getByLabelText('Length'), '3:40');
  await pressButton('Save');
  await waitFor(async () =>
    expect((await getScore(storage.database, 'avalon')).durationSeconds).toBe(220),
  );
});

test('asks before typed details are discarded', async () => {
  await openDetails();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'capo 3');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps typed details on screen when the disk is full', async () => {
  const { storage } = await openDetails();
  jest
    .spyOn(storage.connection, 'runAsync')
    .mockRejectedValue(new Error('database or disk is full'));
  fireEvent.changeText(screen.getByLabelText('Notes'), 'capo 3');
  await pressButton('Save');
  await screen.findByText(/Not enough space to save/);
  expect(screen.getByDisplayValue('capo 3')).toBeOnTheScreen();
});

test('offers Settings when the scores cannot be read', async () => {
  const storage = await createTestStorage(LIBRARY);
  await storage.connection.execAsync('ALTER TABLE Score RENAME TO UnreadableScore');

  await renderApp({ storage });

  await screen.findByText('This could not be loaded');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
