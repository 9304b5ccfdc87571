import { act, screen } from '@testing-library/react-native';

import { createPickedPdf } from '../../../testing/createPickedPdf';
import { pressButton } from '../../../testing/pressButton';
import { performSet, waitForPage } from '../../../testing/renderViewer';

async function openFileDuringSet() {
  const viewer = await performSet({
    scores: [{ title: 'Sonata', pageCount: 3 }],
    pdf: { mustSettleBeforeUnmount: true },
  });
  await waitForPage('Sonata, page 1');
  const pickedFile = await createPickedPdf('Avalon.pdf', 1);
  await act(async () => viewer.adapters.incomingFiles.openFile(pickedFile));
  await screen.findByText('Your file will be imported when you leave.');
  return viewer;
}

describe('a file from another app during a set', () => {
  test('leaves the pedal turning pages', async () => {
    const { pressKey } = await openFileDuringSet();
    await pressKey('PageDown');
    await waitForPage('Sonata, page 2');
  });

  test.each(['Back', 'Import now'])('is imported after "%s"', async (buttonName) => {
    await openFileDuringSet();
    await pressButton(buttonName);
    expect(await screen.findByText('PDF · 1 page')).toBeOnTheScreen();
  });

  test('hides the viewer and keeps it mounted while its PDF views settle', async () => {
    await openFileDuringSet();
    await pressButton('Import now');
    expect(screen.getByTestId('viewer')).toHaveStyle({ opacity: 0.01 });
  });
});
