import { SCORE_TYPES } from '../../constants/scoreTypes';
import { describeImportError } from '../../lib/import/ImportError';
import { isSongItem } from '../../lib/setlists/parseSetlistText';
import { getTitleFromFileName } from '../../lib/text/fileNames';
import { formatCount } from '../../lib/text/formatValues';
import { isBook } from './findBookWithIndex';

const NO_BREAK_SPACE = '\u00a0';

const STATUSES = {
  waiting: { label: 'Waiting', icon: 'time-outline', color: 'secondaryTextColor' },
  running: { label: 'Reading', icon: 'sync-outline', color: 'accentColor' },
  added: { label: 'Added', icon: 'checkmark', color: 'successColor' },
  duplicate: { label: 'Duplicate', icon: 'copy-outline', color: 'warningColor' },
  needsAction: { color: 'accentColor' },
  photo: { color: 'secondaryTextColor' },
  failed: { label: 'Not added', icon: 'close', color: 'errorColor' },
  cancelled: { label: 'Cancelled', icon: 'remove', color: 'secondaryTextColor' },
};

const SUMMARY_TEXTS = {
  added: 'added',
  duplicate: 'already here',
  needsAction: 'waiting for you',
  failed: 'not added',
  cancelled: 'cancelled',
};

function describeScore({ type, title, pageCount }, fileName) {
  const hasPageCount = type === 'pdf' || type === 'image';
  const isTitleNew = title !== getTitleFromFileName(fileName);
  return [
    isTitleNew && title,
    SCORE_TYPES[type].label,
    hasPageCount && formatCount(pageCount, 'page'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeCounts({ addedScores, duplicates, setlists }, fileName) {
  if (addedScores.length + duplicates.length === 1) {
    return addedScores[0]
      ? describeScore(addedScores[0], fileName)
      : `Already in your library as “${duplicates[0].title}”`;
  }
  return [
    addedScores.length > 0 && `${formatCount(addedScores.length, 'song')} added`,
    duplicates.length > 0 && `${formatCount(duplicates.length, 'song')} already in your library`,
    ...setlists.map(({ name }) => `Setlist “${name}”`),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeScores(result, fileName) {
  const { addedScores, duplicates, setlists } = result;
  const scores = [...addedScores, ...duplicates];
  const onlyScore = scores.length === 1 ? scores[0] : null;
  const hasAdded = addedScores.length > 0 || setlists.some(({ isNew }) => isNew);
  return {
    icon: SCORE_TYPES[scores[0].type].icon,
    status: hasAdded ? STATUSES.added : STATUSES.duplicate,
    detail: describeCounts(result, fileName),
    scoreId: onlyScore?.id,
    actions: [
      setlists.length > 0 && { name: 'openSetlist', label: 'Open setlist' },
      onlyScore &&
        isBook(onlyScore) &&
        hasAdded && { name: 'splitBook', label: 'Split into songs' },
      duplicates.length > 0 && {
        name: 'addCopies',
        label: duplicates.length === 1 ? 'Add a copy' : 'Add copies',
      },
    ].filter(Boolean),
  };
}

function describeSetlists({ setlistDrafts, addedScores }) {
  const songs = setlistDrafts.flatMap(({ items }) => items).filter(isSongItem);
  return [
    setlistDrafts.length === 1 ? 'Setlist' : formatCount(setlistDrafts.length, 'setlist'),
    formatCount(songs.length, 'song'),
    addedScores.length > 0 && `${formatCount(addedScores.length, 'score')} added`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function createNextStep(icon, detail, ...actions) {
  return { icon, detail, status: STATUSES.needsAction, actions };
}

function describeResult(result, fileName) {
  if (result.unsavedTitle) {
    const action = { name: 'addChart', label: 'Add chart' };
    return createNextStep('chart', `${result.unsavedTitle} · Not saved yet`, action);
  }
  switch (result.kind) {
    case 'image':
      return {
        icon: 'image-outline',
        status: STATUSES.photo,
        detail: 'Photo, sent to Pages',
        actions: [],
      };
    case 'audio':
      return createNextStep('headset-outline', 'Which score is this backing track for?', {
        name: 'chooseAudioScore',
        label: 'Choose score',
      });
    case 'archive':
      return createNextStep('archive-outline', 'Gigstave pack', {
        name: 'openArchive',
        label: 'Open pack',
      });
    case 'bookIndex':
      return createNextStep(
        'book-outline',
        `Fake-book index · ${formatCount(result.bookIndex.entries.length, 'song')}`,
        { name: 'chooseBook', label: 'Use as index' },
        { name: 'readAsSetlist', label: 'It’s a setlist' },
      );
    default:
      return result.setlistDrafts.length > 0
        ? createNextStep('list-outline', describeSetlists(result), {
            name: 'matchSetlists',
            label: 'Match songs',
          })
        : describeScores(result, fileName);
  }
}

/**
 * Returns what the row of an import queue entry shows: `{ icon, status, detail, actions, scoreId? }`.
 * An action's `name` is a key of `useEntryActions`.
 */
export function describeEntry({ status, pickedFile, result, error, stepSummary }) {
  if (stepSummary) {
    return {
      icon: 'checkmark-done-outline',
      status: STATUSES.added,
      detail: stepSummary,
      actions: [],
    };
  }
  if (status === 'done') return describeResult(result, pickedFile.name);
  const canRetry = status === 'cancelled' || (status === 'failed' && error.code === 'storageFull');
  return {
    icon: status === 'failed' ? 'alert-circle-outline' : 'document-outline',
    status: STATUSES[status],
    detail: status === 'failed' ? describeImportError(error, pickedFile.name) : '',
    actions: canRetry ? [{ name: 'retry', label: 'Try again' }] : [],
  };
}

/** Returns a line that counts the files by outcome, such as "12 added · 1 not added". */
export function summarizeEntries(entries) {
  const statuses = entries.map((entry) => describeEntry(entry).status);
  return Object.entries(SUMMARY_TEXTS)
    .map(([name, text]) => [statuses.filter((status) => status === STATUSES[name]).length, text])
    .filter(([count]) => count > 0)
    .map(([count, text]) => `${count} ${text}`.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

/** Returns whether an entry is a text chart that waits for the user to confirm it. */
export function isUnsavedChart({ status, result }) {
  return status === 'done' && Boolean(result.unsavedTitle);
}

/** Returns 'chart' or 'setlist' while the user can still switch an entry's kind, otherwise null. */
export function getSwitchableKind({ status, options, result, stepSummary }) {
  if (stepSummary) return null;
  if (status === 'failed') return options.textKind ?? null;
  return status === 'done' && result.isSwitchable ? result.kind : null;
}
