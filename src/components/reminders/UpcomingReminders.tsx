export function UpcomingReminders() {
  return null;
}
