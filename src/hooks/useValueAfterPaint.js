import { startTransition, useEffect, useRef, useState } from 'react';

/**
 * Returns `value` as it was, until the frame that shows its change has been drawn. Unlike
 * `useDeferredValue`, the work that depends on it cannot get into that frame and delay it.
 * `value` must keep its identity while it is unchanged.
 */
export function useValueAfterPaint(value) {
  const [paintedValue, setPaintedValue] = useState(value);
  const latestValueRef = useRef(value);
  const cancelUpdateRef = useRef(null);

  useEffect(() => {
    if (latestValueRef.current === value) return;
    latestValueRef.current = value;
    if (cancelUpdateRef.current) return;

    // A timeout that is set from an animation frame runs after that frame.
    const frameId = requestAnimationFrame(() => {
      const timeoutId = setTimeout(() => {
        cancelUpdateRef.current = null;
        startTransition(() => setPaintedValue(latestValueRef.current));
      });
      cancelUpdateRef.current = () => clearTimeout(timeoutId);
    });
    cancelUpdateRef.current = () => cancelAnimationFrame(frameId);
  }, [value]);

  useEffect(() => () => cancelUpdateRef.current?.(), []);

  return paintedValue;
}
