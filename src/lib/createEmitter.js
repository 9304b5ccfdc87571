/**
 * Returns a list of listeners. `subscribe` returns the function that unsubscribes, and `emit` calls
 * each listener with `value`.
 *
 * @example const emitter = createEmitter(); emitter.subscribe(console.log); emitter.emit('saved');
 */
export function createEmitter() {
  const listeners = new Set();
  return {
    emit(value) {
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
