export function ReminderSettingsScreen(): null {
  return null;
}
