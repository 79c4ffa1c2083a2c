import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'foyer';

/** On Android, both methods reject when the activity has been destroyed. */
export function createScreenWakeLock() {
  return {
    acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
    releaseLock: () => deactivateKeepAwake(LOCK_TAG),
  };
}
