/** Returns an observable state object. `update` merges changes and notifies the subscribers. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
