export function createPushGateway() {
  return {};
}
