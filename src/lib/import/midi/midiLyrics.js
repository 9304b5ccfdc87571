import { getValueTicks } from '../../notation/notationModel';
import { getProgramName } from './generalMidi';

const MAX_SYLLABLE_LENGTH = 40;
// In karaoke text, \ starts a paragraph and / starts a line.
const WORD_START_PATTERN = /^[\s\\/]/;
const WORD_END_PATTERN = /[\s\\/,.;:!?]$/;
const LYRIC_TOLERANCE_TICKS = getValueTicks(16);

/** Returns the syllables `{ tick, trackIndex, text, hasHyphen }` of decoded lyric events. */
export function readSyllables(events) {
  const usesSpaces = events.some(({ text }) => /^ | $/.test(text));
  return events
    .map(({ tick, trackIndex, text }, index) => {
      const nextText = events[index + 1]?.text ?? ' ';
      const endsWord = WORD_END_PATTERN.test(text) || WORD_START_PATTERN.test(nextText);
      return {
        tick,
        trackIndex,
        text: text.replace(/^[\s\\/-]+|[\s\\/-]+$/g, '').slice(0, MAX_SYLLABLE_LENGTH),
        hasHyphen: /.-\s*$/.test(text) || (usesSpaces && !endsWord),
      };
    })
    .filter(({ text }) => text !== '');
}

/** Returns the source of a track's syllables: its own, or the one with their rhythm. */
function findLyricSource(sources, syllables) {
  const ownSources = sources.filter(({ trackIndex }) => trackIndex === syllables[0].trackIndex);
  if (ownSources.length === 1) return ownSources[0];
  const getSlotIndex = (tick) => Math.round(tick / LYRIC_TOLERANCE_TICKS);
  const syllableSlots = new Set(syllables.map(({ tick }) => getSlotIndex(tick)));
  const scores = sources.map(({ notes, isDrums, programNumber }) => {
    if (isDrums || getProgramName(programNumber) === 'Bass') return 0;
    const slots = [...new Set(notes.map(({ start }) => getSlotIndex(start)))];
    const matchCount = slots.filter((slot) => syllableSlots.has(slot)).length;
    return matchCount / (slots.length + syllableSlots.size);
  });
  return sources[scores.indexOf(Math.max(...scores))];
}

/** Returns a Map from each source that has lyrics to its syllables. */
export function assignSyllables(sources, syllables) {
  const syllablesByTrack = new Map();
  for (const syllable of syllables) {
    if (!syllablesByTrack.has(syllable.trackIndex)) syllablesByTrack.set(syllable.trackIndex, []);
    syllablesByTrack.get(syllable.trackIndex).push(syllable);
  }
  return new Map(
    [...syllablesByTrack.values()]
      .slice(0, sources.length)
      .map((trackSyllables) => [findLyricSource(sources, trackSyllables), trackSyllables]),
  );
}

/** Returns a Map from each sung chord to its lyric. A syllable takes the nearest onset. */
export function attachSyllables(chords, syllables) {
  const lyrics = new Map();
  let chordIndex = 0;
  for (const { tick, text, hasHyphen } of chords.length > 0 ? syllables : []) {
    const getDistance = (index) => Math.abs((chords[index]?.start ?? Infinity) - tick);
    while (getDistance(chordIndex + 1) <= getDistance(chordIndex)) chordIndex += 1;
    const earlier = lyrics.get(chords[chordIndex]);
    const prefix = earlier ? earlier.text + (earlier.hasHyphen ? '' : ' ') : '';
    lyrics.set(chords[chordIndex], {
      verseIndex: 0,
      text: (prefix + text).slice(0, MAX_SYLLABLE_LENGTH),
      ...(hasHyphen && { hasHyphen }),
    });
  }
  return lyrics;
}
