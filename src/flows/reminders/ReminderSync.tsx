// SCAFFOLD: not implemented yet.
export function ReminderSync(): null {
  return null;
}
