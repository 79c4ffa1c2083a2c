export function createBackgroundTasks() {
  return {};
}
