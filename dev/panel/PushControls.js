export function PushControls() {
  return null;
}
