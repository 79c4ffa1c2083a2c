import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'foyer';

/** Neither method rejects: on Android the library does when the activity has been destroyed. */
export function createScreenWakeLock() {
  return {
    acquireLock: () => Promise.allSettled([activateKeepAwakeAsync(LOCK_TAG)]),
    releaseLock: () => Promise.allSettled([deactivateKeepAwake(LOCK_TAG)]),
  };
}
