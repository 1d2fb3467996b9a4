import { useCallback, useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { useListProps } from '../../../components/layout/useListProps';
import { Text } from '../../../components/Text';
import { CATEGORY_LABELS } from '../../../model/packing';
import type { BagLoad } from '../../../planning/packing/bagWeights';
import { arrangeGroup, setItemsPacked } from '../../../planning/packing/itemEdits';
import type { PackingEntry } from '../../../planning/packing/packingList';
import { useUnits, useUpdateTrip } from '../../../store/hooks';
import { SIZES } from '../../../theme/tokens';
import { buildRows, resolveDrop, type PackingRow } from '../listRows';
import { GroupHeader } from './GroupHeader';
import { ItemRow } from './ItemRow';

const DRAG_THRESHOLD = 6;

interface ItemListProps {
  tripId: string;
  load: BagLoad;
  collapsedKeys: string[];
  header: ReactElement;
  footer: ReactElement;
  /** Both callbacks must keep their identity, or every tick re-renders every row. */
  onToggleGroup: (groupKey: string) => void;
  onEdit: (entry: PackingEntry) => void;
}

function getRowKey({ key }: PackingRow): string {
  return key;
}

function EmptyBag(): ReactElement {
  return (
    <Text tone="muted" className="py-6 text-center">
      Nothing in this bag yet. Add an item with the + button.
    </Text>
  );
}

/** One bag's items. It mounts only the rows near the screen, however long the list is. */
export function ItemList({
  tripId,
  load,
  collapsedKeys,
  header,
  footer,
  onToggleGroup,
  onEdit,
}: ItemListProps): ReactElement {
  const updateTrip = useUpdateTrip(tripId);
  const units = useUnits();
  const listProps = useListProps({ clearance: SIZES.tabClearance });
  const rows = useMemo(() => buildRows(load, collapsedKeys), [load, collapsedKeys]);
  // Vertical only, which leaves sideways swipes to the weather chart and the back gesture.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    [],
  );

  const handlePackedChange = useCallback(
    (entry: PackingEntry, isPacked: boolean) =>
      updateTrip((trip) => setItemsPacked(trip, [entry], isPacked)),
    [updateTrip],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: PackingRow }) =>
      row.kind === 'entry' ? (
        <ItemRow
          entry={row.entry}
          isLast={row.isLast}
          units={units}
          onPackedChange={handlePackedChange}
          onEdit={onEdit}
        />
      ) : (
        <GroupHeader
          groupKey={row.key}
          title={CATEGORY_LABELS[row.category]}
          progress={`${row.packedCount}/${row.totalCount}`}
          isExpanded={row.isExpanded}
          onToggle={onToggleGroup}
        />
      ),
    [units, handlePackedChange, onEdit, onToggleGroup],
  );

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const group = resolveDrop(rows, load.entries, from, to);
    if (group) updateTrip((trip) => arrangeGroup(trip, group.category, group.entries));
  }

  return (
    <ReorderableList
      {...listProps}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onReorder={handleReorder}
      panGesture={panGesture}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyBag}
      // A list does not virtualize its footer, and this one draws the sockets of every country.
      ListFooterComponent={<AfterFirstFrame>{footer}</AfterFirstFrame>}
      initialNumToRender={5}
      windowSize={3}
    />
  );
}
