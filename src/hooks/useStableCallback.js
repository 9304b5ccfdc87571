import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/** Returns a function of constant identity that calls the latest `callback`. Not for rendering. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}

/** Returns an object of constant identity with a stable twin of each function in `callbacks`. */
export function useStableCallbacks(callbacks) {
  const callByName = useStableCallback((name, parameters) => callbacks[name](...parameters));
  const [stableCallbacks] = useState(() =>
    Object.fromEntries(
      Object.keys(callbacks).map((name) => [name, (...parameters) => callByName(name, parameters)]),
    ),
  );
  return stableCallbacks;
}
