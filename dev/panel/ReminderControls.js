export function ReminderControls() {
  return null;
}
