/** Lists the entries that pass the first predicate, then the second, and so on, without repeats. */
export function collectRankedMatches<Entry>(
  entries: readonly Entry[],
  predicates: ((entry: Entry) => boolean)[],
  limit: number = Infinity,
): Entry[] {
  const matches = new Set<Entry>();
  for (const predicate of predicates) {
    for (const entry of entries.filter(predicate)) {
      matches.add(entry);
      if (matches.size >= limit) return [...matches];
    }
  }
  return [...matches];
}
