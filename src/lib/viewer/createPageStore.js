import { createEmitter } from '../createEmitter';
import { composePage } from '../pages/composePage';
import { yieldToEventLoop } from '../eventLoop';

// Laid-out songs stay in memory for a return to them, up to this count.
const MAX_SOURCE_COUNT = 8;

/** Returns the key of one page of a song. */
export function getPageKey(song, pageIndex) {
  return `${song.key}:${pageIndex}`;
}

// A layout that fails ends its song at the failed page, so that a turn leads to the next song.
function getPageCount({ pages, failedPageIndex }) {
  return pages.getPageCount() ?? (failedPageIndex === undefined ? null : failedPageIndex + 1);
}

/** Returns whether two entries of one page differ only in annotations that are on other pages. */
function isDrawnAlike(first, second) {
  const firstPlacements = first?.composedPage?.placedAnnotations;
  const secondPlacements = second.composedPage?.placedAnnotations;
  return (
    Boolean(firstPlacements && secondPlacements) &&
    first.song.layoutKey === second.song.layoutKey &&
    first.song.marks.insertions === second.song.marks.insertions &&
    firstPlacements.length === secondPlacements.length &&
    firstPlacements.every((placement, index) => placement === secondPlacements[index])
  );
}

/**
 * Returns a store that lays out and composes the pages that the viewer keeps rendered.
 * `createSource(score, viewOptions)` returns a page source, as `createPageSource` does.
 *
 * A song is `{ key, layoutKey, score, marks, viewOptions }`; `layoutKey` changes when its pages do.
 * `setRequests` takes `{ song, pageIndex, isVisible }` objects, the most urgent first. Visible
 * pages load at once, and the others one at a time in later tasks.
 *
 * `getSnapshot()` returns `{ entries, pageCounts }`, maps by page key and by song key. An entry
 * holds `composedPage` or `error`. It stays until its replacement is ready, so a transposition or
 * a new stroke never blanks the page.
 */
export function createPageStore(createSource) {
  const { emit, subscribe } = createEmitter();
  const sources = new Map();
  let snapshot = { entries: new Map(), pageCounts: new Map() };
  let requests = [];
  let isLoadingInBackground = false;

  function getSource({ key, layoutKey, score, viewOptions }) {
    const cached = sources.get(key);
    const source =
      cached?.layoutKey === layoutKey
        ? cached
        : { layoutKey, pages: createSource(score, viewOptions), countedPageCount: 0 };
    // A Map iterates in insertion order, so the first key is the least recently used.
    sources.delete(key);
    sources.set(key, source);
    if (sources.size > MAX_SOURCE_COUNT) {
      sources.delete([...sources.keys()][0]);
    }
    return source;
  }

  function isSameVersion(first, second) {
    return first?.layoutKey === second.layoutKey && first.marks === second.marks;
  }

  function isLoaded({ song, pageIndex }) {
    return isSameVersion(snapshot.entries.get(getPageKey(song, pageIndex))?.song, song);
  }

  function publishEntries(song, source, newEntries) {
    const requestedKeys = requests.map((request) => getPageKey(request.song, request.pageIndex));
    const entries = [...snapshot.entries, ...newEntries].filter(([key]) =>
      requestedKeys.includes(key),
    );
    const pageCounts = new Map(snapshot.pageCounts).set(song.key, getPageCount(source));
    snapshot = { entries: new Map(entries), pageCounts };
    emit();
  }

  async function createEntry(source, { song, pageIndex, isVisible }) {
    try {
      const page = await source.pages.getPage(pageIndex, { isBackground: !isVisible });
      const { score, marks, viewOptions } = song;
      const options = { score, marks, viewOptions, pageIndex };
      return { song, composedPage: page && (await composePage(page, options)) };
    } catch (error) {
      source.failedPageIndex = Math.min(pageIndex, source.failedPageIndex ?? pageIndex);
      return { song, error };
    }
  }

  async function loadPage(request) {
    const { song, pageIndex } = request;
    const source = getSource(song);
    const entry = await createEntry(source, request);
    const isStillRequested = requests.some(
      (other) =>
        other.song.key === song.key &&
        other.pageIndex === pageIndex &&
        isSameVersion(other.song, song),
    );
    if (!isStillRequested || isLoaded(request)) return;
    const key = getPageKey(song, pageIndex);
    const oldEntry = snapshot.entries.get(key);
    if (!request.isVisible && isDrawnAlike(oldEntry, entry)) {
      // Otherwise each stroke would render the viewer again for every hidden page of its song.
      oldEntry.song = song;
    } else {
      publishEntries(song, source, [[key, entry]]);
    }
  }

  // The scrubber and a backward turn need the page count, which only the last page reveals.
  function findUncountedSong() {
    return requests.find(({ song }) => snapshot.pageCounts.get(song.key) === null)?.song;
  }

  async function countNextPage(song) {
    const source = getSource(song);
    await createEntry(source, { song, pageIndex: source.countedPageCount });
    source.countedPageCount += 1;
    if (sources.get(song.key) === source && getPageCount(source) !== null) {
      publishEntries(song, source, []);
    }
  }

  function findBackgroundTask() {
    const request = requests.find((candidate) => !isLoaded(candidate));
    if (request) {
      return () => loadPage(request);
    }
    const song = findUncountedSong();
    return song && (() => countNextPage(song));
  }

  async function loadInBackground() {
    isLoadingInBackground = true;
    while (findBackgroundTask()) {
      await yieldToEventLoop();
      await findBackgroundTask()?.();
    }
    isLoadingInBackground = false;
  }

  function setRequests(nextRequests) {
    requests = nextRequests;
    requests.filter((request) => request.isVisible && !isLoaded(request)).forEach(loadPage);
    if (!isLoadingInBackground) {
      loadInBackground();
    }
  }

  return {
    getSnapshot: () => snapshot,
    subscribe,

    setRequests,

    /** Lays out again each song that has a failed page. */
    retryFailedPages() {
      const entries = new Map(snapshot.entries);
      for (const [key, { song, error }] of snapshot.entries) {
        if (error) {
          entries.delete(key);
          sources.delete(song.key);
        }
      }
      snapshot = { ...snapshot, entries };
      setRequests(requests);
    },
  };
}
