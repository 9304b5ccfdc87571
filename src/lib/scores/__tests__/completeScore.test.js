import { completeScore } from '../completeScore';
import { getSoundingKey } from '../scoreKeys';

test('gives E shapes with capo 2 the sounding key F#', () => {
  const score = completeScore({ type: 'pdf', key: 'E', capoFret: 2, transposeSemitones: 2 });
  expect(getSoundingKey(score)).toBe('F#');
});

test('names a score with a blank title "Untitled"', () => {
  expect(completeScore({ type: 'pdf', title: '  ' }).title).toBe('Untitled');
});
