// SCAFFOLD: not implemented yet.
export function TodayScreen(): null {
  return null;
}
