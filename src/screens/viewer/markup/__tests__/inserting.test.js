import { screen } from '@testing-library/react-native';

import { createGreyImage, listStaffBoxes } from '../../../../../testing/greyImages';
import {
  dragPointer,
  pressControl,
  renderMarkup,
  tapPointer,
} from '../../../../../testing/renderMarkup';

// The gap between these staves is 321 units down the page.
const capturedImage = createGreyImage([...listStaffBoxes(100), ...listStaffBoxes(200)]);

async function startInsertion(options = { capturedImage }) {
  const { readMarks } = await renderMarkup(options);
  await pressControl('Insert stave');
  const readInsertion = async () => (await readMarks()).insertions[0];
  const readSplitY = async () => Math.round((await readInsertion()).yOffset * 1600);
  return { readMarks, readInsertion, readSplitY };
}

async function insertStave() {
  const readers = await startInsertion();
  await tapPointer([500, 350]);
  await screen.findByLabelText('Delete stave');
  return readers;
}

test('snaps a tap to the nearest gap between systems', async () => {
  const { readSplitY } = await insertStave();
  expect(await readSplitY()).toBe(321);
});

test('splits where it was tapped when the page cannot be captured', async () => {
  const { readSplitY } = await startInsertion({ capturedImage: null });
  await tapPointer([500, 350]);
  await screen.findByLabelText('Delete stave');
  expect(await readSplitY()).toBe(350);
});

test('splits where a drag ends', async () => {
  const { readSplitY } = await startInsertion();
  await dragPointer([
    [500, 320],
    [500, 360],
  ]);
  expect(await readSplitY()).toBe(360);
});

test('inserts nothing after Cancel', async () => {
  const { readMarks } = await startInsertion();
  await pressControl('Cancel');
  await tapPointer([500, 350]);
  expect((await readMarks()).insertions).toEqual([]);
});

test('resizes by the distance that its bottom grip is dragged', async () => {
  const { readInsertion } = await insertStave();
  await dragPointer(
    [
      [500, 480],
      [500, 580],
    ],
    { testId: 'insertion-resize' },
  );
  expect((await readInsertion()).height).toBe(260);
});

test('moves its split line with its top grip', async () => {
  const { readSplitY } = await insertStave();
  await dragPointer(
    [
      [30, 321],
      [30, 250],
    ],
    { testId: 'insertion-move' },
  );
  expect(await readSplitY()).toBe(250);
});

test('grows with an added stave', async () => {
  const { readInsertion } = await insertStave();
  await pressControl('Increase staves');
  expect(await readInsertion()).toMatchObject({ staveCount: 2, height: 285 });
});

describe('deleting an insertion that is written on', () => {
  async function requestDeletion() {
    const { readMarks } = await insertStave();
    await tapPointer([500, 400]);
    await pressControl('Adjust stave');
    await pressControl('Delete stave');
    return { readMarks, marksBefore: await readMarks() };
  }

  test('deletes its annotations', async () => {
    const { readMarks } = await requestDeletion();
    await pressControl('Delete');
    expect(await readMarks()).toMatchObject({ insertions: [], annotations: [] });
  });

  test('changes nothing when the question is cancelled', async () => {
    const { readMarks } = await requestDeletion();
    await pressControl('Cancel');
    expect((await readMarks()).annotations).toHaveLength(1);
  });

  test('is undone with its annotations', async () => {
    const { readMarks, marksBefore } = await requestDeletion();
    await pressControl('Delete');
    await pressControl('Undo');
    expect(await readMarks()).toEqual(marksBefore);
  });
});
