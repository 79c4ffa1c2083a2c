export function createFakeSocketConnector() {
  return {};
}
