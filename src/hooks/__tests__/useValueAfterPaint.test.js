import { renderHook, waitFor } from '@testing-library/react-native';

import { useValueAfterPaint } from '../useValueAfterPaint';

function renderValues(initialValue, ...laterValues) {
  const { result, rerender } = renderHook(useValueAfterPaint, { initialProps: initialValue });
  laterValues.forEach((value) => rerender(value));
  return result;
}

test('keeps the previous value in the render of a change', () => {
  expect(renderValues('first', 'second').current).toBe('first');
});

test('takes the latest value after the frame', async () => {
  const result = renderValues('first', 'second', 'third');
  await waitFor(() => expect(result.current).toBe('third'));
});
