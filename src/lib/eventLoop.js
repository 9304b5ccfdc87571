const MAX_BLOCKING_MS = 12;

/** Resolves in a later task, so that input and rendering can run first. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns an async function that yields to the event loop when it has not done so for a frame.
 *
 * @example const yieldWhenDue = createYielder(); for (const step of steps) await yieldWhenDue();
 */
export function createYielder() {
  let lastYieldMs = Date.now();
  return async function yieldWhenDue() {
    if (Date.now() - lastYieldMs < MAX_BLOCKING_MS) return;
    await yieldToEventLoop();
    lastYieldMs = Date.now();
  };
}
