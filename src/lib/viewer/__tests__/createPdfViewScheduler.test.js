import fc from 'fast-check';

import {
  createPdfViewScheduler,
  isPainted,
  LOAD_TIMEOUT_MS,
  MAX_VIEW_COUNT,
  PAINT_DELAY_MS,
  RAPID_TURN_MS,
  SETTLE_DELAY_MS,
} from '../createPdfViewScheduler';

let scheduler;

const listKeys = () => scheduler.getViews().map((view) => view.key);

function requestKeys(...keys) {
  scheduler.setRequests(keys.map((key, index) => ({ key, isVisible: index === 0 })));
}

function loadEveryView() {
  const findLoadingView = () => scheduler.getViews().find((view) => view.status === 'loading');
  while (findLoadingView()) {
    scheduler.reportLoad(findLoadingView().key);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  scheduler = createPdfViewScheduler();
});

afterEach(() => jest.useRealTimers());

test('mounts only the most urgent view at first', () => {
  requestKeys('current', 'next');
  expect(listKeys()).toEqual(['current']);
});

test('mounts the next view when the one before has loaded', () => {
  requestKeys('current', 'next', 'previous');
  scheduler.reportLoad('current');
  expect(listKeys()).toEqual(['current', 'next']);
});

test('counts a view as painted 300 ms after it loads', () => {
  requestKeys('current');
  scheduler.reportLoad('current');
  jest.advanceTimersByTime(PAINT_DELAY_MS - 1);
  expect(isPainted(scheduler.getViews()[0])).toBe(false);
  jest.advanceTimersByTime(1);
  expect(isPainted(scheduler.getViews()[0])).toBe(true);
});

test('keeps an unrequested view until 1500 ms after it loads', () => {
  requestKeys('current');
  scheduler.reportLoad('current');
  requestKeys();
  jest.advanceTimersByTime(SETTLE_DELAY_MS - 1);
  expect(listKeys()).toEqual(['current']);
  jest.advanceTimersByTime(1);
  expect(listKeys()).toEqual([]);
});

test('unmounts a failed view without a delay', () => {
  requestKeys('current');
  scheduler.reportError('current');
  requestKeys();
  expect(listKeys()).toEqual([]);
});

test('fails a view that reports nothing for 10 s, and goes on to the next', () => {
  requestKeys('current', 'next');
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  expect(scheduler.getViews().map((view) => view.status)).toEqual(['failed', 'loading']);
});

test('shows a view that loads after its timeout', () => {
  requestKeys('current');
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  scheduler.reportLoad('current');
  jest.advanceTimersByTime(PAINT_DELAY_MS);
  expect(isPainted(scheduler.getViews()[0])).toBe(true);
});

test('mounts a failed view again on a retry', () => {
  requestKeys('current');
  scheduler.reportError('current');
  scheduler.retryFailedViews();
  expect(scheduler.getViews()).toMatchObject([{ key: 'current', status: 'loading' }]);
});

test('mounts only the final target of rapid turns', () => {
  requestKeys('page-0');
  loadEveryView();
  requestKeys('page-1');
  loadEveryView();
  for (const key of ['page-2', 'page-3', 'page-4']) {
    jest.advanceTimersByTime(RAPID_TURN_MS / 2);
    requestKeys(key);
  }
  jest.advanceTimersByTime(RAPID_TURN_MS);
  expect(listKeys()).toEqual(['page-0', 'page-1', 'page-4']);
});

test('keeps the order of the views when their urgency changes', () => {
  requestKeys('first', 'second');
  loadEveryView();
  requestKeys('second', 'first');
  expect(listKeys()).toEqual(['first', 'second']);
});

test('mounts nothing while it is paused', () => {
  scheduler.setPaused(true);
  requestKeys('current');
  expect(listKeys()).toEqual([]);
});

test('replaces a retired view with a new mount once it has settled', () => {
  requestKeys('current');
  scheduler.reportLoad('current');
  const [{ id }] = scheduler.getViews();
  scheduler.retireViews();
  jest.advanceTimersByTime(SETTLE_DELAY_MS);
  expect(scheduler.getViews()).toMatchObject([{ id: id + 1, key: 'current', status: 'loading' }]);
});

test('waits for the requested view of a page and not for the view that it replaces', async () => {
  requestKeys('page-1 small');
  scheduler.reportLoad('page-1 small');
  jest.advanceTimersByTime(PAINT_DELAY_MS);
  requestKeys('page-1 large');
  scheduler.reportLoad('page-1 large');
  const settledView = scheduler.waitForSettledView(({ key }) => key.startsWith('page-1'));
  await jest.advanceTimersByTimeAsync(SETTLE_DELAY_MS);
  expect(await settledView).toMatchObject({ key: 'page-1 large' });
});

test('drops the least urgent requests at the limit', () => {
  const keys = Array.from({ length: MAX_VIEW_COUNT + 3 }, (_, index) => `page-${index}`);
  requestKeys(...keys);
  loadEveryView();
  expect(listKeys()).toEqual(keys.slice(0, MAX_VIEW_COUNT));
});

describe('for any sequence of turns and load times', () => {
  const stepsArbitrary = fc.array(
    fc.record({ pageIndex: fc.nat(499), delayMs: fc.nat(900), isLoaded: fc.boolean() }),
    { minLength: 1, maxLength: 60, size: 'max' },
  );

  function assertAfterEachChange(check) {
    const property = fc.property(stepsArbitrary, (steps) => {
      scheduler = createPdfViewScheduler();
      let previousViews = [];
      const unsubscribe = scheduler.subscribe(() => {
        check(scheduler.getViews(), previousViews);
        previousViews = scheduler.getViews();
      });
      for (const { pageIndex, delayMs, isLoaded } of steps) {
        requestKeys(pageIndex, pageIndex + 1, pageIndex + 2, pageIndex - 1);
        if (isLoaded) {
          loadEveryView();
        }
        jest.advanceTimersByTime(delayMs);
      }
      unsubscribe();
      scheduler.reset();
    });
    fc.assert(property, { seed: 20270110, numRuns: 40 });
  }

  test('the number of views is bounded', () => {
    assertAfterEachChange((views) => expect(views.length).toBeLessThanOrEqual(MAX_VIEW_COUNT));
  });

  test('one view loads at a time', () => {
    assertAfterEachChange((views) =>
      expect(views.filter((view) => view.status === 'loading').length).toBeLessThanOrEqual(1),
    );
  });

  test('only a settled or failed view unmounts', () => {
    assertAfterEachChange((views, previousViews) => {
      const unmountedViews = previousViews.filter(({ key }) => !views.some((v) => v.key === key));
      unmountedViews.forEach((view) => expect(['settled', 'failed']).toContain(view.status));
    });
  });
});
