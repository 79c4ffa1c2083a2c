export function createScreenWakeLock() {
  return {};
}
