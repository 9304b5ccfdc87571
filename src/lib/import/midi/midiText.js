import { decodeText } from '../../text/decodeText';
import { normalizeTitle } from '../draftFields';
import { ImportError } from '../ImportError';
import { getProgramName } from './generalMidi';
import { readSyllables } from './midiLyrics';

const MAX_PART_NAME_LENGTH = 40;
const DEFAULT_NAME_PATTERN =
  /^(untitled|unnamed|(new |master |tempo |control |conductor )?track ?\d*|conductor|tempo|soft karaoke|words|lyrics)$/i;

/** midi-file gives each byte as one character. Returns null for bytes that are not UTF-8. */
function decodeEventText(byteText) {
  try {
    return decodeText(Uint8Array.from(byteText, (character) => character.charCodeAt(0)));
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}

function decodeEvents(events) {
  return events.map((event) => ({
    ...event,
    text: decodeEventText(event.text)?.replace(/\0/g, '') ?? null,
  }));
}

/**
 * Reads a file's words: `{ title, composer, trackNames, syllables, warnings }`. MIDI declares no
 * encoding, so names and lyrics that are not UTF-8 are left out, with a warning.
 */
export function readMidiText({ meta, sources }) {
  const names = decodeEvents(meta.trackName);
  const isKaraoke = meta.text.some(({ text }) => /^@[KLT]/.test(text));
  const karaokeEvents = isKaraoke ? decodeEvents(meta.text) : [];
  const headers = karaokeEvents.filter(({ text }) => text?.startsWith('@T'));
  // Other tracks carry remarks at their start, so the last text event is on the words track.
  const wordsTrackIndex = karaokeEvents.at(-1)?.trackIndex;
  const lyricEvents =
    meta.lyrics.length > 0
      ? decodeEvents(meta.lyrics)
      : karaokeEvents.filter(
          ({ text, trackIndex }) => trackIndex === wordsTrackIndex && !text?.startsWith('@'),
        );

  const trackNames = new Map();
  for (const { trackIndex, text } of names) {
    const name = normalizeTitle(text ?? '');
    if (!name || DEFAULT_NAME_PATTERN.test(name)) continue;
    // A second name is that of the movement.
    const earlierName = trackNames.get(trackIndex);
    const isNew = earlierName && !earlierName.includes(name);
    trackNames.set(
      trackIndex,
      isNew ? normalizeTitle(`${earlierName}: ${name}`) : (earlierName ?? name),
    );
  }
  const hasNotes = (trackIndex) => sources.some((source) => source.trackIndex === trackIndex);
  const hasLostName = names.some(({ text, trackIndex }) => text === null && hasNotes(trackIndex));
  const hasLostLyrics = lyricEvents.some(({ text }) => text === null);
  const [headerTitle, composer = ''] = headers.map(({ text }) => normalizeTitle(text.slice(2)));
  return {
    // The name of a first track without notes is the name of the piece.
    title: headerTitle || (hasNotes(0) ? '' : (trackNames.get(0) ?? '')),
    composer,
    trackNames,
    syllables: hasLostLyrics ? [] : readSyllables(lyricEvents),
    warnings: [
      ...(hasLostName ? ['Some track names could not be read and were left out.'] : []),
      ...(hasLostLyrics ? ['The lyrics could not be read and were left out.'] : []),
    ],
  };
}

/** Returns a distinct name for each source: that of its track, or else of its instrument. */
export function listPartNames(sources, trackNames) {
  const names = sources.map(({ trackIndex, isDrums, programNumber }) => {
    const isWholeTrack = sources.filter((source) => source.trackIndex === trackIndex).length === 1;
    const trackName = isWholeTrack && trackNames.get(trackIndex)?.slice(0, MAX_PART_NAME_LENGTH);
    return trackName || (isDrums ? 'Drums' : getProgramName(programNumber));
  });
  return names.map((name, index) => {
    if (names.indexOf(name) === names.lastIndexOf(name)) return name;
    const ordinal = names.slice(0, index + 1).filter((other) => other === name).length;
    return /\d$/.test(name) ? `${name} (${ordinal})` : `${name} ${ordinal}`;
  });
}
