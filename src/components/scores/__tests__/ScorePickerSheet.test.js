import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../testing/pressButton';
import { renderApp } from '../../../../testing/renderApp';

test('leads to Import when the library is empty', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Setlists' }));
  await pressButton('New setlist');
  fireEvent.changeText(await screen.findByLabelText('Setlist name'), 'Brunch');
  await pressButton('Create');
  await pressButton('Add songs');
  await pressButton('Import');
  expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
});
