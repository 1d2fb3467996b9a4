// SCAFFOLD: not implemented yet.
export function SettingsScreen(): null {
  return null;
}
