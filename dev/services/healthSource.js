export function createHealthSource() {
  return {};
}
