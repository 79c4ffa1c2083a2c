export function createMediaPicker() {
  return {};
}
