// SCAFFOLD: not implemented yet.
export function RemindersSwitchRow(): null {
  return null;
}
