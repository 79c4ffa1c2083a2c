export function createScreenWakeLock() {
  let isHeld = false;
  return {
    isHeld: () => isHeld,
    async acquireLock() {
      isHeld = true;
    },
    async releaseLock() {
      isHeld = false;
    },
  };
}
