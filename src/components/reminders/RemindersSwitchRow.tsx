export function RemindersSwitchRow() {
  return null;
}
