import * as v from 'valibot';

import { MAX_SETLIST_NAME_LENGTH } from '../../constants/limits';
import { decodeText } from '../text/decodeText';
import { getTitleFromFileName } from '../text/fileNames';
import { parseTempoBpm, normalizeTitle } from './draftFields';
import { ImportError } from './ImportError';
import { readTextChart } from './textChart/readTextChart';
import { extractZipEntry } from './zipEntries';

const KEY_WARNING = 'Key changes and capos set in SongbookPro were left out.';

const SongSchema = v.looseObject({
  name: v.nullish(v.string(), ''),
  author: v.nullish(v.string(), ''),
  content: v.nullish(v.string(), ''),
});
const SetSchema = v.object({
  details: v.looseObject({ name: v.nullish(v.string(), '') }),
  contents: v.array(v.looseObject({ Order: v.number() })),
});
const LibrarySchema = v.object({
  songs: v.array(SongSchema),
  sets: v.optional(v.array(SetSchema), []),
});

function readLibrary(bytes, entryName) {
  const text = decodeText(extractZipEntry(bytes, entryName));
  try {
    // A version line precedes the JSON.
    return v.parse(LibrarySchema, JSON.parse(text.slice(text.indexOf('{'))));
  } catch (cause) {
    throw new ImportError('damaged', `${entryName} is not a SongbookPro library`, { cause });
  }
}

// A song that is a PDF in SongbookPro has no text. It stays a placeholder in its sets.
function createChartDraft({ name, author, content, TempoInt }) {
  try {
    const drafts = readTextChart({
      fileName: name,
      // The directive makes the content ChordPro, even when it has none of its own.
      text: `{new_song}\n${content}`,
    });
    const [draft] = drafts;
    // A medley holds several titles, and is still one song of its set.
    const source = drafts.map((part) => part.source).join('\n\n');
    const tempoBpm = parseTempoBpm(String(TempoInt)) ?? draft.tempoBpm;
    return {
      ...draft,
      source,
      title: normalizeTitle(name) || draft.title,
      composer: normalizeTitle(author) || draft.composer,
      tempoBpm,
    };
  } catch (error) {
    if (error.code !== 'noSongs') throw error;
    return null;
  }
}

/**
 * Reads a SongbookPro export, a ZIP whose entry `entryName` holds ChordPro songs and their sets.
 * The result has the shape of `readIreal`'s. Throws an `ImportError`.
 *
 * @example readSongbookPro({ fileName: 'Sunday.sbp', bytes }, 'dataFile.txt').setlists[0].name
 */
export function readSongbookPro({ fileName, bytes }, entryName) {
  const library = readLibrary(bytes, entryName);
  const songs = library.songs.filter((song) => !song.Deleted);
  const sets = library.sets.filter((set) => !set.details.Deleted);
  const scores = [];
  const itemsBySongId = new Map();
  for (const song of songs) {
    const draft = createChartDraft(song);
    const scoreIndex = draft ? scores.push(draft) - 1 : undefined;
    itemsBySongId.set(song.Id, {
      kind: 'song',
      title: normalizeTitle(song.name) || 'Untitled',
      scoreIndex,
    });
  }
  if (scores.length === 0) throw new ImportError('noSongs', 'library has no song with text');

  const setlists = sets.map(({ details, contents }) => ({
    name: (normalizeTitle(details.name) || getTitleFromFileName(fileName)).slice(
      0,
      MAX_SETLIST_NAME_LENGTH,
    ),
    items: contents
      .filter((entry) => !entry.Deleted && itemsBySongId.has(entry.SongId))
      .sort((first, second) => first.Order - second.Order)
      .map((entry) => itemsBySongId.get(entry.SongId)),
  }));
  const hasKeyChange = [...songs, ...sets.flatMap(({ contents }) => contents)].some(
    (entry) => entry.KeyShift || entry.keyOfset || entry.Capo,
  );
  return { scores, setlists, warnings: hasKeyChange ? [KEY_WARNING] : [] };
}
