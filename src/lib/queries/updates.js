/** Besides target types, `session.updates` carries these two types, with a null `id`. */
export const BELL_UPDATE_TYPE = 'notification';
export const FULL_UPDATE_TYPE = 'all';

const BATCH_DELAY_MS = 200;

/**
 * Calls `handleUpdates` with the updates of each burst. The next call waits for the previous
 * one's promise, so a steady stream cannot keep restarting a slow refetch.
 * Returns the function that unsubscribes.
 */
export function subscribeToUpdateBatches(session, handleUpdates, delayMs = BATCH_DELAY_MS) {
  const pendingUpdates = [];
  let timeoutId = null;

  async function flushUpdates() {
    await Promise.allSettled([handleUpdates(pendingUpdates.splice(0))]);
    timeoutId = pendingUpdates.length > 0 ? setTimeout(flushUpdates, delayMs) : null;
  }

  const unsubscribe = session.updates.subscribe((update) => {
    pendingUpdates.push(update);
    timeoutId ??= setTimeout(flushUpdates, delayMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
    pendingUpdates.length = 0;
  };
}
