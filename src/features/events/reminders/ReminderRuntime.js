export function ReminderRuntime() {
  return null;
}
