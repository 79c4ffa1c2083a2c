export function createFileUploader() {
  return {};
}
