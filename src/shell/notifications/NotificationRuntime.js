export function NotificationRuntime() {
  return null;
}
