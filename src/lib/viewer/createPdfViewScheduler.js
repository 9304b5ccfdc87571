import { createEmitter } from '../createEmitter';

/**
 * Decides when native PDF views mount and unmount.
 *
 * On Android, react-native-pdf closes its document without waiting for the render thread, which
 * crashes the process. So a view unmounts only after it has settled, and views load one at a time.
 * The library has no painted event either, so a view counts as painted a fixed time after it loads.
 */

export const PAINT_DELAY_MS = 300;
export const SETTLE_DELAY_MS = 1500;
export const LOAD_TIMEOUT_MS = 10_000;
export const RAPID_TURN_MS = 200;
export const MAX_VIEW_COUNT = 10;

const isSettled = (view) => view.status === 'settled' || view.status === 'failed';

/** Returns whether a view shows its page, so that its cover can go. */
export function isPainted(view) {
  return (view?.status === 'painted' || view?.status === 'settled') && !view.isRetired;
}

/**
 * Returns a scheduler. `setRequests` takes `{ key, isVisible }` objects, the most urgent first.
 * `getViews` returns `{ id, key, request, status }` for each view to render, in mount order, which
 * keeps the order of siblings constant. `id` is new for each mount, and `request` is the one that
 * the view mounted with. `status` goes from 'loading' through 'loaded' and 'painted' to 'settled',
 * or to 'failed'.
 *
 * @example
 * const scheduler = createPdfViewScheduler();
 * scheduler.setRequests([{ key: 'page-1', isVisible: true }]);
 * scheduler.getViews()[0].status; // 'loading'
 */
export function createPdfViewScheduler() {
  const { emit, subscribe } = createEmitter();
  const timers = new Map();
  let requests = [];
  let views = [];
  let mountCount = 0;
  let isPaused = false;
  let isTurningRapidly = false;
  let rapidTurnTimer = null;

  function setViews(nextViews) {
    views = nextViews;
    emit();
  }

  function scheduleStatus(key, status, delayMs) {
    timers.set(
      key,
      setTimeout(() => setStatus(key, status), delayMs),
    );
  }

  function setStatus(key, status) {
    clearTimeout(timers.get(key));
    timers.delete(key);
    if (status === 'loaded') {
      scheduleStatus(key, 'painted', PAINT_DELAY_MS);
    } else if (status === 'painted') {
      scheduleStatus(key, 'settled', SETTLE_DELAY_MS - PAINT_DELAY_MS);
    }
    setViews(views.map((view) => (view.key === key ? { ...view, status } : view)));
    reconcileViews();
  }

  function reconcileViews() {
    // A visible page with many insertions needs all of its views, whatever the limit.
    const visibleCount = requests.filter((request) => request.isVisible).length;
    const maxViewCount = Math.max(MAX_VIEW_COUNT, visibleCount);
    const grantedRequests = requests.slice(0, maxViewCount);
    const isGranted = (view) =>
      !view.isRetired && grantedRequests.some(({ key }) => key === view.key);
    const nextViews = views.filter((view) => isGranted(view) || !isSettled(view));
    const hasUnmounted = nextViews.length < views.length;

    const request = grantedRequests.find(({ key }) => !nextViews.some((view) => view.key === key));
    const canMount =
      !isPaused &&
      !isTurningRapidly &&
      nextViews.length < maxViewCount &&
      nextViews.every((view) => view.status !== 'loading');
    if (request && canMount) {
      scheduleStatus(request.key, 'failed', LOAD_TIMEOUT_MS);
      mountCount += 1;
      setViews([...nextViews, { id: mountCount, key: request.key, request, status: 'loading' }]);
    } else if (hasUnmounted) {
      setViews(nextViews);
    }
  }

  function trackTurn() {
    isTurningRapidly = rapidTurnTimer !== null;
    clearTimeout(rapidTurnTimer);
    rapidTurnTimer = setTimeout(() => {
      rapidTurnTimer = null;
      isTurningRapidly = false;
      reconcileViews();
    }, RAPID_TURN_MS);
  }

  const findView = (key) => views.find((view) => view.key === key);

  function waitUntil(predicate) {
    return new Promise((resolve) => {
      const unsubscribe = subscribe(resolveIfMet);
      function resolveIfMet() {
        if (!predicate()) return;
        unsubscribe();
        resolve();
      }
      resolveIfMet();
    });
  }

  return {
    getViews: () => views,
    subscribe,

    setRequests(nextRequests) {
      const hasTurned = requests.length > 0 && nextRequests[0]?.key !== requests[0].key;
      requests = nextRequests;
      if (hasTurned) {
        trackTurn();
      }
      reconcileViews();
    },

    /** A view that loads after its timeout recovers, as when the app was in the background. */
    reportLoad(key) {
      if (['loading', 'failed'].includes(findView(key)?.status)) {
        setStatus(key, 'loaded');
      }
    },

    reportError(key) {
      if (findView(key)) {
        setStatus(key, 'failed');
      }
    },

    isSettled: () => views.every(isSettled),

    /** While paused, no view mounts, so the mounted ones can all settle. */
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      reconcileViews();
    },

    /** Replaces every view. Android shows page 1 in a view that was detached from its window. */
    retireViews() {
      setViews(views.map((view) => ({ ...view, isRetired: true })));
      reconcileViews();
    },

    waitUntilSettled: () => waitUntil(() => views.every(isSettled)),

    /** Resolves to the settled view whose request `matches`, or to null if it fails or is dropped. */
    async waitForSettledView(matches) {
      const findMatch = () => {
        const view = findView(requests.find(matches)?.key);
        return view && !view.isRetired && isSettled(view) ? view : null;
      };
      await waitUntil(() => findMatch() || !requests.some(matches));
      return findMatch()?.status === 'settled' ? findMatch() : null;
    },

    /** Drops the failed views, so that those still requested mount again. */
    retryFailedViews() {
      setViews(views.filter((view) => view.status !== 'failed'));
      reconcileViews();
    },

    /** Forgets every view and stops the timers. The owner calls it when it unmounts. */
    reset() {
      [...timers.values(), rapidTurnTimer].forEach((timer) => clearTimeout(timer));
      timers.clear();
      rapidTurnTimer = null;
      isTurningRapidly = false;
      requests = [];
      setViews([]);
    },
  };
}
