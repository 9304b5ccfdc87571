import { sumValues } from '../numbers';
import { getSoundingKey } from '../scores/scoreKeys';

/**
 * Returns the concert key that an item is played in: its own, or else its score's. Null without one.
 *
 * @example getItemKey({ performanceKey: null, score: { key: 'E', transposeSemitones: 2 } }) // 'F#'
 */
export function getItemKey({ performanceKey, score }) {
  return performanceKey ?? (score ? getSoundingKey(score) : null);
}

/**
 * Counts the songs among `items` and adds their lengths. `isDurationComplete` is false when a song
 * has no length.
 *
 * @example summarizeSongs(items) // { songCount: 6, durationSeconds: 1260, isDurationComplete: true }
 */
export function summarizeSongs(items) {
  const songs = items.filter(({ kind }) => kind === 'song');
  const durations = songs.map(({ score }) => score?.durationSeconds).filter(Boolean);
  return {
    songCount: songs.length,
    durationSeconds: sumValues(durations),
    isDurationComplete: durations.length === songs.length,
  };
}

/**
 * Formats a summary's running time, with "+" when it is a lower bound. Null when no length is known.
 *
 * @example formatRunningTime({ durationSeconds: 4500, isDurationComplete: false }) // '1 h 15+ min'
 */
export function formatRunningTime({ durationSeconds, isDurationComplete }) {
  if (durationSeconds === 0) return null;
  const minuteCount = Math.max(1, Math.round(durationSeconds / 60));
  const hours = minuteCount >= 60 ? `${Math.floor(minuteCount / 60)} h ` : '';
  return `${hours}${minuteCount % 60}${isDurationComplete ? '' : '+'} min`;
}

/**
 * Gives each item its context. A heading gets the `summary` of the songs up to the next heading. A
 * song gets its `songNumber`, counted through the whole list, and whether it opens or closes a set.
 *
 * @example listSetlistRows([heading, song])[1] // { item: song, songNumber: 1, isFirstInSet: true, … }
 */
export function listSetlistRows(items) {
  let songNumber = 0;
  return items.map((item, index) => {
    if (item.kind === 'heading') {
      let endIndex = index + 1;
      while (items[endIndex]?.kind === 'song') endIndex += 1;
      return { item, summary: summarizeSongs(items.slice(index, endIndex)) };
    }
    songNumber += 1;
    return {
      item,
      songNumber,
      isFirstInSet: items[index - 1]?.kind !== 'song',
      isLastInSet: items[index + 1]?.kind !== 'song',
    };
  });
}
