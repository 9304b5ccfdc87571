import { parseDurationText, parseTempoText } from '../parseDetails';

test.each(['19', '301', 'fast'])('rejects the tempo %s', (text) => {
  expect(parseTempoText(text)).toEqual({ error: 'Tempo can be 20 to 300.' });
});

test.each([
  ['3:40', 220],
  ['3.40', 220],
  ['4', 240],
  ['', null],
])('reads the length "%s" as %s seconds', (text, value) => {
  expect(parseDurationText(text)).toEqual({ value });
});
