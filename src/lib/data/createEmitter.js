export function createEmitter() {
  const listeners = new Set();
  return {
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    /** Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
