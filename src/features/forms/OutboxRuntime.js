export function OutboxRuntime() {
  return null;
}
