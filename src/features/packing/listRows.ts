import { groupBy } from '../../model/collections';
import { memoizeByIdentity } from '../../model/memoize';
import type { PackingCategory, PackingItem } from '../../model/packing';
import { countPacked, type BagLoad } from '../../planning/packing/bagWeights';
import type { PackingEntry } from '../../planning/packing/packingList';

interface HeaderRow {
  kind: 'header';
  key: string;
  category: PackingCategory;
  packedCount: number;
  totalCount: number;
  isExpanded: boolean;
}

interface EntryRow {
  kind: 'entry';
  key: string;
  category: PackingCategory;
  entry: PackingEntry;
  isLast: boolean;
}

/** Headers and items share one flat list, so that a single virtualized list shows every group. */
export type PackingRow = HeaderRow | EntryRow;

interface GroupArrangement {
  category: PackingCategory;
  entries: PackingEntry[];
}

export function getGroupKey({ bag, category }: Pick<PackingItem, 'bag' | 'category'>): string {
  return `group:${bag}:${category}`;
}

/** An unchanged entry keeps its row's identity, which lets the list skip its cell. */
const getEntryRows = memoizeByIdentity(
  (entry: PackingEntry): Record<'inner' | 'last', EntryRow> => {
    const row = { kind: 'entry', key: entry.id, category: entry.category, entry } as const;
    return { inner: { ...row, isLast: false }, last: { ...row, isLast: true } };
  },
);

export function buildRows(
  { bag, entries }: BagLoad,
  collapsedKeys: readonly string[],
): PackingRow[] {
  return [...groupBy(entries, ({ category }) => category)].flatMap(
    ([category, group]): PackingRow[] => {
      const key = getGroupKey({ bag, category });
      const isExpanded = !collapsedKeys.includes(key);
      const entryRows = (isExpanded ? group : []).map(
        (entry, index) => getEntryRows(entry)[index === group.length - 1 ? 'last' : 'inner'],
      );
      const counts = { packedCount: countPacked(group), totalCount: group.length };
      return [{ kind: 'header', key, category, isExpanded, ...counts }, ...entryRows];
    },
  );
}

export function listFinishedGroupKeys(entries: readonly PackingEntry[]): string[] {
  return [...groupBy(entries, getGroupKey)]
    .filter(([, group]) => group.every(({ packed }) => packed))
    .map(([key]) => key);
}

/** The group that results from dropping the row at `fromIndex` at `toIndex`. */
export function resolveDrop(
  rows: readonly PackingRow[],
  entries: readonly PackingEntry[],
  fromIndex: number,
  toIndex: number,
): GroupArrangement | undefined {
  const draggedRow = rows[fromIndex];
  // A drop above the first header goes to the top of the first group.
  const rowAbove = rows.filter((row) => row !== draggedRow)[Math.max(0, toIndex - 1)];
  if (draggedRow?.kind !== 'entry' || !rowAbove) return undefined;
  const { category } = rowAbove;
  const group = entries.filter(
    (entry) => entry.category === category && entry.id !== draggedRow.key,
  );
  group.splice(group.findIndex(({ id }) => id === rowAbove.key) + 1, 0, draggedRow.entry);
  return { category, entries: group };
}
