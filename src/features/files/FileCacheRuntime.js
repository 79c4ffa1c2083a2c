export function FileCacheRuntime() {
  return null;
}
