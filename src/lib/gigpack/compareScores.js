import { foldText } from '../text/foldText';

/** Added to the title of an archive's score that is kept beside a different one of the library. */
export const KEPT_COPY_SUFFIX = ' (imported)';

const DETAIL_FIELDS = [
  'composer',
  'notes',
  'styleLabel',
  'key',
  'tempoBpm',
  'timeSig',
  'durationSeconds',
  'pageOrder',
  'cropBoxes',
];

function getContentKey(score) {
  if (score.type === 'chart') return score.source;
  if (score.type === 'manuscript') return JSON.stringify(score.manuscript);
  return `${score.contentHash} ${score.firstPageIndex} ${score.pageCount}`;
}

/**
 * Returns the keys under which two scores may be the same song: the title with the composer, and
 * the file with the page range. With `isPartOfBook` only the first applies, because one page of a
 * book can hold two songs.
 *
 * @example listLookupKeys({ type: 'chart', title: 'Avalon', composer: '' }) // ['chart avalon\n']
 */
export function listLookupKeys(score) {
  const title = score.title.replace(KEPT_COPY_SUFFIX, '');
  const nameKey = `${score.type} ${foldText(title)}\n${foldText(score.composer)}`;
  return score.contentHash && !score.isPartOfBook ? [nameKey, getContentKey(score)] : [nameKey];
}

/**
 * Tells whether two scores show the same music. A song that left a fake book as its own pages has
 * another file, so for files the id decides too.
 *
 * @example hasSameContent({ type: 'chart', source: '| C |' }, { type: 'chart', source: '| C |' }) // true
 */
export function hasSameContent(first, second) {
  const isSameFileScore =
    Boolean(first.contentHash) && first.id === second.id && first.pageCount === second.pageCount;
  return isSameFileScore || getContentKey(first) === getContentKey(second);
}

/**
 * Returns the details that `record` has and that `score` leaves empty.
 *
 * @example getMissingDetails({ notes: '', key: 'F' }, { notes: 'Slow', key: 'G' }) // { notes: 'Slow' }
 */
export function getMissingDetails(score, record) {
  const missingFields = DETAIL_FIELDS.filter((field) => record[field] && !score[field]);
  return Object.fromEntries(missingFields.map((field) => [field, record[field]]));
}
