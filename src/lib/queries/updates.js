import { createEmitter } from '../data/createEmitter';

/** Besides target types, an update can have these two types, with a null `id`. */
export const BELL_UPDATE_TYPE = 'notification';
export const FULL_UPDATE_TYPE = 'all';
/** The member may no longer see the item with `id`, or any item if `id` is null. */
export const WITHDRAWAL_UPDATE_TYPE = 'withdrawal';

/** How long the requests of all apps are spread for, when all of them hear the same thing. */
export const BROADCAST_SPREAD_MS = 3000;
export const RECONNECTION_SPREAD_MS = 30_000;
/** After a reconnection, the check of the cache follows the refetches, over a longer time. */
export const CACHE_CHECK_SPREAD_MS = 60_000;

const BATCH_DELAY_MS = 200;

/**
 * @typedef {object} Update A report that server data has changed.
 * @property {string} tenantId
 * @property {string} type
 * @property {string | null} id
 * @property {boolean} [isPersonal] The member was notified, or their own RSVP has changed.
 * @property {number} [version] The target's version after the change, if it has versions.
 */

/** Carries updates from the socket and pushes to whatever refetches. */
export function createUpdateStream({ crashReporter }) {
  const emitter = createEmitter();
  // One fraction for all delays keeps the updates of a burst together, and in order.
  const delayFraction = Math.random();
  const acknowledgedVersions = new Map();
  const lastWriteById = new Map();

  /** The frame about a write can arrive before its response, which acknowledges that frame. */
  function emitAfterWrite(update) {
    const lastWrite = lastWriteById.get(update.id);
    const emitUpdate = () => emitter.emit(update);
    if (lastWrite) lastWrite.then(emitUpdate, emitUpdate);
    else emitUpdate();
  }

  function isAcknowledged({ id, version }) {
    return version !== undefined && version <= acknowledgedVersions.get(id);
  }

  /**
   * Calls `handleUpdates` with the updates of each burst. The next call waits for the previous
   * one's promise, so a steady stream cannot keep restarting a slow refetch.
   * Returns the function that unsubscribes.
   *
   * @param {(updates: Update[]) => unknown} handleUpdates
   */
  function subscribeToBatches(handleUpdates, delayMs = BATCH_DELAY_MS) {
    const pendingUpdates = [];
    let timeoutId = null;

    async function flushUpdates() {
      try {
        await handleUpdates(pendingUpdates.splice(0).filter((update) => !isAcknowledged(update)));
      } catch (error) {
        crashReporter.recordError(error);
      }
      timeoutId = pendingUpdates.length > 0 ? setTimeout(flushUpdates, delayMs) : null;
    }

    const unsubscribe = emitter.subscribe((update) => {
      pendingUpdates.push(update);
      timeoutId ??= setTimeout(flushUpdates, delayMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      pendingUpdates.length = 0;
    };
  }

  return {
    /** @type {(update: Update) => void} */
    emit: emitAfterWrite,
    /** Delays each `emit` about `id` until `request` has settled. Returns `request`. */
    trackWrite(id, request) {
      lastWriteById.set(id, request);
      return request;
    },
    /**
     * Emits `update` after this app's random part of `spreadMs`.
     *
     * @param {Update} update
     */
    emitWithJitter(update, spreadMs = BROADCAST_SPREAD_MS) {
      setTimeout(() => emitter.emit(update), delayFraction * spreadMs);
    },
    /** Drops the updates of `id` up to `version`, because a response has already applied them. */
    acknowledgeVersion(id, version) {
      acknowledgedVersions.set(id, version);
    },
    subscribeToBatches,
  };
}
