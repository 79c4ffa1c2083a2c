export function createFakeMediaPicker() {
  return {};
}
