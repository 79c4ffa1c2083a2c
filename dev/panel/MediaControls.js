export function MediaControls() {
  return null;
}
