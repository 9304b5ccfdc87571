import { useEffect } from 'react';

/** Returns a `keyEvents` adapter whose `pressKey` reaches the mounted listeners. */
export function createFakeKeyEvents() {
  const handlers = new Set();

  function KeyListener({ onKey }) {
    useEffect(() => {
      handlers.add(onKey);
      return () => handlers.delete(onKey);
    }, [onKey]);
    return null;
  }

  return {
    KeyListener,
    getListenerCount: () => handlers.size,
    pressKey: (key, { isRepeat = false } = {}) =>
      handlers.forEach((onKey) => onKey({ key, isRepeat })),
  };
}
