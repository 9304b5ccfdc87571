import {
  createMarkContext,
  insertAt,
  PDF_PAGE,
  PDF_SCORE,
} from '../../../../../testing/markFixtures';
import { EMPTY_MARKS } from '../../../../lib/annotations/marks';
import { composePage } from '../../../../lib/pages/composePage';
import { createMarkActions } from '../createMarkActions';

test('adds no stroke to an insertion that is drawn but no longer exists', async () => {
  const stalePage = await composePage(PDF_PAGE, { score: PDF_SCORE, marks: await insertAt(400) });
  const edit = jest.fn((createChange) => createChange(EMPTY_MARKS, createMarkContext()));
  const stroke = { tool: 'pen', color: 'red', width: 3, points: [[100, 450, 0.5]] };
  createMarkActions(edit).addStroke(stalePage, stroke);
  expect(edit).toHaveReturnedWith(null);
});
