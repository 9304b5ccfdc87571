import { diffArrays } from 'diff';

// A shorter run, such as one bar of C, matches elsewhere by coincidence.
const MIN_MOVED_RUN_LENGTH = 2;

/** Groups a diff into hunks of removed and added indexes, and fills `indexMap` for equal texts. */
function listHunks(oldTexts, newTexts, indexMap) {
  const hunks = [];
  let hunk = null;
  let oldIndex = 0;
  let newIndex = 0;
  for (const { added, removed, count } of diffArrays(oldTexts, newTexts)) {
    if (!added && !removed) {
      hunk = null;
    } else if (!hunk) {
      hunk = { oldIndexes: [], newIndexes: [], precedingIndex: Math.max(0, newIndex - 1) };
      hunks.push(hunk);
    }
    for (let offset = 0; offset < count; offset++) {
      if (added) hunk.newIndexes.push(newIndex++);
      else if (removed) hunk.oldIndexes.push(oldIndex++);
      else indexMap[oldIndex++] = newIndex++;
    }
  }
  return hunks;
}

/** Maps each removed run that reappears among the added texts, and takes it out of `freeIndexes`. */
function mapMovedRuns({ oldTexts, newTexts, indexMap, freeIndexes }) {
  const getRunLength = (oldIndex, newIndex) => {
    let length = 0;
    while (
      indexMap[oldIndex + length] === null &&
      freeIndexes.has(newIndex + length) &&
      oldTexts[oldIndex + length] === newTexts[newIndex + length]
    ) {
      length++;
    }
    return length;
  };

  for (let oldIndex = 0; oldIndex < oldTexts.length; oldIndex++) {
    if (indexMap[oldIndex] !== null) continue;
    let longestRun = { length: 0 };
    for (const newIndex of freeIndexes) {
      const length = getRunLength(oldIndex, newIndex);
      if (length > longestRun.length) longestRun = { newIndex, length };
    }
    if (longestRun.length < MIN_MOVED_RUN_LENGTH) continue;
    for (let offset = 0; offset < longestRun.length; offset++) {
      indexMap[oldIndex + offset] = longestRun.newIndex + offset;
      freeIndexes.delete(longestRun.newIndex + offset);
    }
  }
}

/**
 * Returns, for each measure or lyric line of an old revision, its index in the new one. A moved
 * passage is followed, an edited text maps to its replacement, and a deleted one maps to the text
 * before it.
 *
 * @example mapAnchorIndexes(['C', 'F', 'G'], ['Am', 'C', 'G']) // [1, 1, 2]
 */
export function mapAnchorIndexes(oldTexts, newTexts) {
  const indexMap = oldTexts.map(() => null);
  const hunks = listHunks(oldTexts, newTexts, indexMap);
  const freeIndexes = new Set(hunks.flatMap((hunk) => hunk.newIndexes));
  mapMovedRuns({ oldTexts, newTexts, indexMap, freeIndexes });

  for (const { oldIndexes, newIndexes, precedingIndex } of hunks) {
    const replacementIndexes = newIndexes.filter((index) => freeIndexes.has(index));
    const fallbackIndex = replacementIndexes.at(-1) ?? precedingIndex;
    oldIndexes
      .filter((index) => indexMap[index] === null)
      .forEach((oldIndex, position) => {
        indexMap[oldIndex] = replacementIndexes[position] ?? fallbackIndex;
      });
  }
  return indexMap;
}
