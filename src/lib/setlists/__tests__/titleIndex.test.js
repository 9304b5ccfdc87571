import fc from 'fast-check';

import { getEditDistance } from '../getEditDistance';
import { createTitleIndex, findSimilarEntry } from '../titleIndex';

function getFullDistance(first, second) {
  let row = Array.from({ length: second.length + 1 }, (_, column) => column);
  [...first].forEach((character, rowIndex) => {
    const nextRow = [rowIndex + 1];
    [...second].forEach((otherCharacter, column) => {
      const cost = character === otherCharacter ? 0 : 1;
      nextRow.push(Math.min(row[column] + cost, row[column + 1] + 1, nextRow[column] + 1));
    });
    row = nextRow;
  });
  return row[second.length];
}

const word = fc.string({ unit: fc.constantFrom(...'ooooolmx'), minLength: 1, maxLength: 16 });

test('the banded distance equals the full one up to maxDistance', () => {
  fc.assert(
    fc.property(word, word, fc.nat(6), (first, second, maxDistance) => {
      const distance = getFullDistance(first, second);
      const expectedDistance = distance <= maxDistance ? distance : Infinity;
      return getEditDistance(first, second, maxDistance) === expectedDistance;
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('the index finds the similarity that a full scan finds', () => {
  fc.assert(
    fc.property(word, fc.array(word, { minLength: 40, maxLength: 60 }), (text, titles) => {
      const similarities = titles.map(
        (title) => 1 - getFullDistance(text, title) / Math.max(text.length, title.length),
      );
      const bestSimilarity = Math.max(...similarities);
      const result = findSimilarEntry(createTitleIndex(titles.map((title) => ({ title }))), text);
      expect(result?.similarity).toBe(bestSimilarity >= 0.8 ? bestSimilarity : undefined);
    }),
    { seed: 1, numRuns: 500 },
  );
});
