export function createFakeFileUploader() {
  return {};
}
