import { MAX_SETLIST_NAME_LENGTH } from '../../../constants/limits';
import { parseKey } from '../../chords/keys';
import { getTitleFromFileName } from '../../text/fileNames';
import { formatCount } from '../../text/formatValues';
import { parseTempoBpm, restoreLeadingArticle, normalizeTitle } from '../draftFields';
import { ImportError } from '../ImportError';
import { convertIrealMusic } from './convertIrealMusic';
import { readIrealLinks } from './readIrealLinks';
import { unscrambleMusic } from './unscrambleMusic';

const MAX_SONG_COUNT = 10_000;
// A real song is one page. Longer music counts as damaged.
const MAX_MUSIC_LENGTH = 20_000;
const SONGS_PER_PROGRESS_REPORT = 50;
const MAX_NAMED_TITLE_COUNT = 5;

// iReal stores a name in sorting order: "Silver Horace".
function restoreNameOrder(composer) {
  return composer.trim().replace(/^([^\s,&/]+) ([^\s,&/\d(]+)$/, '$2 $1');
}

function createChartDraft({ title, composer = '', style = '', key = '', tempo = '', music }) {
  return {
    type: 'chart',
    title: restoreLeadingArticle(normalizeTitle(title)) || 'Untitled',
    composer: restoreNameOrder(composer),
    styleLabel: style.trim(),
    key: parseKey(key.replace('-', 'm')),
    tempoBpm: parseTempoBpm(tempo),
    ...convertIrealMusic(music.length <= MAX_MUSIC_LENGTH ? unscrambleMusic(music) : ''),
  };
}

function describeSkippedSongs(titles) {
  const namedTitles = titles.slice(0, MAX_NAMED_TITLE_COUNT).join(', ');
  const ellipsis = titles.length > MAX_NAMED_TITLE_COUNT ? '…' : '';
  return `Left out ${formatCount(titles.length, 'song')} with no readable bars: ${namedTitles}${ellipsis}`;
}

/**
 * Reads the iReal Pro links in `text` as chart drafts, with a setlist for each playlist. A setlist
 * item's `scoreIndex` is its chart's index in `scores`. `onProgress(fraction)` is awaited.
 *
 * @example await readIreal({ fileName: 'a.txt', text: 'irealbook://Tune=Vale=Waltz=C=n=|C |G7 Z' })
 */
export async function readIreal({ fileName, text, onProgress }) {
  const playlists = readIrealLinks(text);
  const songCount = playlists.reduce((count, { songs }) => count + songs.length, 0);
  if (songCount > MAX_SONG_COUNT) {
    throw new ImportError(
      'tooLarge',
      `songCount must be at most ${MAX_SONG_COUNT}, received ${songCount}`,
    );
  }
  const scores = [];
  const setlists = [];
  const skippedTitles = [];

  for (const { name, songs } of playlists) {
    const items = [];
    for (const song of songs) {
      const draft = createChartDraft(song);
      const { title, composer } = draft;
      if (draft.source) {
        items.push({ kind: 'song', title, composer, scoreIndex: scores.length });
        scores.push(draft);
      } else {
        items.push({ kind: 'song', title, composer });
        skippedTitles.push(title);
      }
      const readCount = scores.length + skippedTitles.length;
      if (readCount % SONGS_PER_PROGRESS_REPORT === 0) await onProgress?.(readCount / songCount);
    }
    if (items.length > 1) {
      const setlistName = name.trim() || getTitleFromFileName(fileName);
      setlists.push({ name: setlistName.slice(0, MAX_SETLIST_NAME_LENGTH), items });
    }
  }

  if (scores.length === 0) throw new ImportError('damaged', 'no iReal link holds a readable song');
  const warnings = skippedTitles.length > 0 ? [describeSkippedSongs(skippedTitles)] : [];
  return { scores, setlists, warnings };
}
