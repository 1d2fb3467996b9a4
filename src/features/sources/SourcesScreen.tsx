// SCAFFOLD: not implemented yet.
export function SourcesScreen(): null {
  return null;
}
