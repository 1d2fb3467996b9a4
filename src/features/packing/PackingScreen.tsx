import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { showToast } from '../../components/feedback/feedbackStore';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { toggleItem } from '../../model/collections';
import { CATEGORY_LABELS, updatePacking, type Bag } from '../../model/packing';
import { SECTION_TITLES } from '../../model/section';
import { hasCheckedBags } from '../../model/trip';
import { getBagLoads } from '../../planning/packing/bagWeights';
import { addItem, type ItemDetails } from '../../planning/packing/itemEdits';
import { classifyEntries, type PackingEntry } from '../../planning/packing/packingList';
import { getPackingPlan } from '../../planning/packing/packingPlan';
import type { TripScreenProps } from '../../routes';
import { createId } from '../../services/ids';
import { useUpdateTrip } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { BagSheet } from './components/BagSheet';
import { EditItemSheet } from './components/EditItemSheet';
import { ItemList } from './components/ItemList';
import { ItemSheet } from './components/ItemSheet';
import { ListOptionsSheet } from './components/ListOptionsSheet';
import { PackingFooter } from './components/PackingFooter';
import { PackingHeader } from './components/PackingHeader';
import { getGroupKey, listFinishedGroupKeys } from './listRows';

type OpenSheet =
  { kind: 'newItem' | 'options' } | { kind: 'item'; itemId: string } | { kind: 'bag'; bag: Bag };

export function PackingScreen({ trip }: TripScreenProps): ReactElement {
  const context = usePlanContext();
  const updateTrip = useUpdateTrip(trip.id);
  const entries = classifyEntries(trip, context);
  const [selectedBag, setSelectedBag] = useState<Bag>('carry');
  const [collapsedKeys, setCollapsedKeys] = useState(() => listFinishedGroupKeys(entries.listed));
  const [sheet, setSheet] = useState<OpenSheet>();
  const bag = hasCheckedBags(trip) ? selectedBag : 'carry';
  const editedEntry =
    sheet?.kind === 'item' && entries.listed.find(({ id }) => id === sheet.itemId);

  const { hasBeenOpened } = trip.packing;
  useEffect(() => {
    if (!hasBeenOpened) updateTrip((current) => updatePacking(current, { hasBeenOpened: true }));
  }, [hasBeenOpened, updateTrip]);

  const toggleGroup = useCallback(
    (key: string) => setCollapsedKeys((keys) => toggleItem(keys, key)),
    [],
  );
  const editEntry = useCallback(
    ({ id }: PackingEntry) => setSheet({ kind: 'item', itemId: id }),
    [],
  );
  const editBag = useCallback((editedBag: Bag) => setSheet({ kind: 'bag', bag: editedBag }), []);
  const closeSheet = (): void => setSheet(undefined);

  function saveNewItem(details: ItemDetails): boolean {
    const id = createId();
    if (!updateTrip((current) => addItem(current, id, details))) return false;
    setSelectedBag(details.bag);
    setCollapsedKeys(collapsedKeys.filter((key) => key !== getGroupKey(details)));
    showToast({ message: `Added “${details.name}” to ${CATEGORY_LABELS[details.category]}` });
    return true;
  }

  return (
    <Screen
      title={SECTION_TITLES.Packing}
      overline={trip.name}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="ellipsis-horizontal"
          label="List options"
          onPress={() => setSheet({ kind: 'options' })}
        />
      }
      addAction={{ label: 'Add item', onPress: () => setSheet({ kind: 'newItem' }) }}
    >
      <ItemList
        tripId={trip.id}
        load={getBagLoads(trip, context)[bag]}
        collapsedKeys={collapsedKeys}
        onToggleGroup={toggleGroup}
        onEdit={editEntry}
        header={
          <PackingHeader
            trip={trip}
            selectedBag={bag}
            onSelectBag={setSelectedBag}
            onEditBag={editBag}
          />
        }
        footer={
          <PackingFooter plan={getPackingPlan(trip, context)} refusedEntries={entries.refused} />
        }
      />

      {editedEntry && <EditItemSheet trip={trip} entry={editedEntry} onClose={closeSheet} />}
      {sheet?.kind === 'newItem' && (
        <ItemSheet
          title="New item"
          item={{ name: '', category: 'other', bag, qty: 1, unitWeightG: 0 }}
          hasCheckedBag={hasCheckedBags(trip)}
          onSave={saveNewItem}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'bag' && <BagSheet trip={trip} bag={sheet.bag} onClose={closeSheet} />}
      {sheet?.kind === 'options' && (
        <ListOptionsSheet
          tripId={trip.id}
          entries={entries}
          onUncheckAll={() => setCollapsedKeys([])}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
