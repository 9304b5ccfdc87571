import { createEmitter } from '../../lib/createEmitter';

/** Returns an observable state object. `update` merges changes and notifies the subscribers. */
export function createStore(initialState) {
  const { emit, subscribe } = createEmitter();
  let state = initialState;

  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      emit(state);
    },
    subscribe,
  };
}
