/**
 * An `entry` is one song of what the viewer plays: `{ key, scoreId, title, setName, item }`. `item`
 * is its setlist item, or null outside a set.
 */
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../constants/pageColors';
import { resolveViewOptions } from '../chords/instruments';
import {
  formatKey,
  getSemitonesBetweenKeys,
  getTonic,
  resolveCalledKey,
  transposeKey,
} from '../chords/keys';
import { hasPdfPages } from '../pages/pdfPages';
import { getSoundingKey, getSourceKey } from '../scores/scoreKeys';
import { getItemKey } from '../setlists/setlistItems';

const SEMITONES_PER_OCTAVE = 12;
const ACCIDENTAL_PREFS = { '#': 'sharp', b: 'flat' };

// A small correction of the viewport does not change the page height.
const PAGE_HEIGHT_STEP = 100;

const ITEM_FIELDS = ['transposeSemitones', 'capoFret', 'performanceKey'];

// The fields of a score that its pages depend on. Imported notation never changes.
const LAYOUT_FIELDS = [
  'title',
  'composer',
  'styleLabel',
  'key',
  'inferredKey',
  'tempoBpm',
  'timeSig',
  'source',
  'manuscript',
  'relativePath',
  'firstPageIndex',
  'pageCount',
  'pageOrder',
  'cropBoxes',
];

/**
 * Returns the entry of a score that is played outside a set.
 *
 * @example createScoreEntry({ id: 'a' }).scoreId // 'a'
 */
export function createScoreEntry({ id, title = '' }) {
  return { key: id, scoreId: id, title, setName: null, item: null };
}

/**
 * Returns an entry for each song of a setlist, named for the heading above it.
 *
 * @example listSetEntries([{ kind: 'heading', title: 'Set 1' }, song])[0].setName // 'Set 1'
 */
export function listSetEntries(items) {
  let setName = null;
  return items.flatMap((item) => {
    const { title } = item;
    if (item.kind === 'heading') {
      setName = title;
      return [];
    }
    return { key: item.id, scoreId: item.scoreId, title, setName, item };
  });
}

/**
 * Returns the `pageHeight` at which a chart fills `viewport`, when that is taller than the standard.
 *
 * @example getChartPageHeight({ width: 390, height: 707 }) // 1800
 */
export function getChartPageHeight({ width, height }) {
  const stepCount = Math.floor((PAGE_WIDTH * height) / width / PAGE_HEIGHT_STEP);
  return Math.max(PAGE_HEIGHT, stepCount * PAGE_HEIGHT_STEP);
}

function getItemViewOptions(score, { performanceKey, capoFret }) {
  const scoreKey = getSoundingKey(score);
  if (!performanceKey || !scoreKey) {
    return { capoFret };
  }
  const targetKey = resolveCalledKey(scoreKey, performanceKey);
  // Counting from the sounding key keeps the octave of the score's own transposition.
  const semitones =
    (score.transposeSemitones + getSemitonesBetweenKeys(scoreKey, targetKey)) %
    SEMITONES_PER_OCTAVE;
  const tonic = getTonic(targetKey);
  const isSpelledAlike =
    getTonic(transposeKey(getSourceKey(score), semitones, score.accidentalPref)) === tonic;
  const accidentalPref = isSpelledAlike ? undefined : ACCIDENTAL_PREFS[tonic[1]];
  return { capoFret, transposeSemitones: semitones, accidentalPref };
}

function createPlayableFields(score, item, settings, chartPageHeight) {
  const { instrument, showsNashvilleNumbers, textScale } = settings;
  const viewOptions = resolveViewOptions(score, {
    instrument,
    showsNashvilleNumbers,
    textScale,
    // Only a chart depends on the viewport, so a rotation lays out no other score again.
    pageHeight: score.type === 'chart' ? chartPageHeight : PAGE_HEIGHT,
    ...(item && getItemViewOptions(score, item)),
  });
  const layoutKey = JSON.stringify([LAYOUT_FIELDS.map((field) => score[field]), viewOptions]);
  return { status: 'ready', viewOptions, layoutKey };
}

function getUnloadedStatus(entry, data, error) {
  if (!entry.scoreId || data === null) {
    return 'placeholder';
  }
  return error ? 'failed' : 'loading';
}

/**
 * Returns the song of an entry: the entry with its `score`, `marks` and `status`, which is 'ready',
 * 'loading', 'failed', 'placeholder' or 'missingFile'. A ready song also has its `viewOptions`, and
 * a `layoutKey` that changes exactly when its pages do. `data` is the result of `loadSongData`, and
 * the changes are those that the viewer shows ahead of the database.
 *
 * @example createSong(entryInBb, { data: { score: scoreInC }, settings }).viewOptions.transposeSemitones // -2
 */
export function createSong(
  entry,
  { data, error, itemChanges, scoreChanges, editedMarks, settings, chartPageHeight },
) {
  const item = entry.item && { ...entry.item, ...itemChanges };
  if (!data) {
    return { ...entry, item, score: null, status: getUnloadedStatus(entry, data, error) };
  }
  const score = scoreChanges ? { ...data.score, ...scoreChanges } : data.score;
  const song = { ...entry, item, score, title: score.title, marks: editedMarks ?? data.marks };
  return data.isFileMissing
    ? { ...song, status: 'missingFile' }
    : { ...song, ...createPlayableFields(score, item, settings, chartPageHeight) };
}

/** Returns the concert key of a song, or null. `score` is null while it loads. */
export function getSongKey({ item, score }) {
  return getItemKey({ performanceKey: item?.performanceKey, score: score ?? item?.score });
}

function describeFixedKey(score, performanceKey) {
  const writtenKey = getSourceKey(score);
  if (
    !performanceKey ||
    (writtenKey && resolveCalledKey(writtenKey, performanceKey) === writtenKey)
  ) {
    return null;
  }
  const instruction = `Play in ${formatKey(performanceKey)}`;
  return writtenKey ? `${instruction} (written in ${formatKey(writtenKey)})` : instruction;
}

/**
 * Returns what the player must know and the page does not say, or ''.
 *
 * @example describeSong({ score: pdfInC, item: { performanceKey: 'Bb' } }) // 'Play in B♭ (written in C)'
 */
export function describeSong({ score, item }) {
  const capoFret = item?.capoFret ?? score?.capoFret;
  return [
    score && hasPdfPages(score) && describeFixedKey(score, item?.performanceKey),
    capoFret > 0 && `Capo ${capoFret}`,
    item?.performanceNote,
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Assigns a change to the setlist item or to the score. In a set, the key and the capo belong to
 * the item. An item stores a key and not semitones, so a song without a key keeps those on its score.
 *
 * @example splitSongChanges({ score: scoreInC, item }, { transposeSemitones: 2 })
 * // { itemChanges: { performanceKey: 'D' } }
 */
export function splitSongChanges({ score, item }, changes) {
  if (!item || !ITEM_FIELDS.some((field) => field in changes)) {
    return { scoreChanges: changes };
  }
  if (!('transposeSemitones' in changes)) {
    return { itemChanges: changes };
  }
  const sourceKey = getSourceKey(score);
  if (!sourceKey) {
    return { scoreChanges: changes };
  }
  const performanceKey = transposeKey(sourceKey, changes.transposeSemitones, score.accidentalPref);
  return { itemChanges: { performanceKey } };
}

/** Returns whether a song's pages can be shown in another key. */
export function isTransposable(song) {
  return song.status === 'ready' && !hasPdfPages(song.score);
}

/**
 * Returns `visiblePartIds` with one part switched, or null for every part. Hiding the only shown
 * part shows them all again.
 *
 * @example togglePart([{ id: 'P1' }, { id: 'P2' }], null, 'P1') // ['P2']
 */
export function togglePart(parts, visiblePartIds, partId) {
  const isVisible = (id) => visiblePartIds?.includes(id) ?? true;
  const partIds = parts.map(({ id }) => id).filter((id) => isVisible(id) !== (id === partId));
  return partIds.length === 0 || partIds.length === parts.length ? null : partIds;
}
