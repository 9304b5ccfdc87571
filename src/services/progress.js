import { createYielder } from '../lib/eventLoop';

/**
 * Returns an async `reportProgress(fraction)` for long work. It calls `onProgress` for each new
 * whole percent, lets the UI draw, and rejects with an 'AbortError' once `signal` is aborted.
 */
export function createProgressReporter({ signal, onProgress } = {}) {
  const yieldWhenDue = createYielder();
  let lastPercent = null;
  return async function reportProgress(fraction) {
    const percent = Math.floor(fraction * 100);
    if (percent !== lastPercent) onProgress?.(fraction);
    lastPercent = percent;
    await yieldWhenDue();
    if (signal?.aborted)
      throw Object.assign(new Error('signal is aborted'), { name: 'AbortError' });
  };
}

/** Returns a reporter whose 0 to 1 covers `start` to `end` of `reportProgress`. */
export function scaleProgress(reportProgress, start, end) {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
