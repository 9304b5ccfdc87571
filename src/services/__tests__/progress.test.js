import { createProgressReporter } from '../progress';

test('passes on only the first fraction of each percent', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter({ onProgress });
  for (const fraction of [0, 0.004, 0.011, 0.019, 1]) await reportProgress(fraction);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.011, 1]);
});
