import { parseSettings } from '../settings';

test('replaces only the invalid settings with their defaults', () => {
  expect(parseSettings({ a4Hz: 9000, accent: 'rose' })).toMatchObject({
    a4Hz: 440,
    accent: 'rose',
  });
});
