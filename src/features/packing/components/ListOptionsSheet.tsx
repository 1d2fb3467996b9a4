import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { showToast } from '../../../components/feedback/feedbackStore';
import { Sheet } from '../../../components/layout/Sheet';
import { ListRow } from '../../../components/ListRow';
import { updatePacking } from '../../../model/packing';
import { formatCount } from '../../../model/text';
import { setItemsPacked } from '../../../planning/packing/itemEdits';
import type { PackingEntries } from '../../../planning/packing/packingList';
import { useUpdateTrip } from '../../../store/hooks';

interface ListOptionsSheetProps {
  tripId: string;
  entries: PackingEntries;
  onUncheckAll: () => void;
  onClose: () => void;
}

export function ListOptionsSheet({
  tripId,
  entries,
  onUncheckAll,
  onClose,
}: ListOptionsSheetProps): ReactElement {
  const updateTrip = useUpdateTrip(tripId);
  const packedEntries = entries.listed.filter(({ packed }) => packed);
  const packedText = formatCount(packedEntries.length, 'item');
  const removedText = formatCount(entries.removed.length, 'suggestion');

  function uncheckAllItems(): void {
    updateTrip((trip) => setItemsPacked(trip, packedEntries, false));
    onUncheckAll();
    onClose();
    showToast({
      message: `Unticked ${packedText}`,
      action: {
        label: 'Undo',
        onPress: () => updateTrip((trip) => setItemsPacked(trip, packedEntries, true)),
      },
    });
  }

  function restoreSuggestions(): void {
    updateTrip((trip) => updatePacking(trip, { removedIds: [] }));
    onClose();
    showToast({ message: `Restored ${removedText}` });
  }

  return (
    <Sheet title="List options" onClose={onClose}>
      <RowCard>
        <ListRow
          icon="home-outline"
          title="Untick all for the way home"
          detail={packedEntries.length > 0 ? `${packedText} ticked` : 'Nothing is ticked'}
          onPress={packedEntries.length > 0 ? uncheckAllItems : undefined}
        />
        <ListRow
          icon="arrow-undo-outline"
          title="Restore removed suggestions"
          detail={entries.removed.length > 0 ? `${removedText} removed` : 'You have removed none'}
          onPress={entries.removed.length > 0 ? restoreSuggestions : undefined}
        />
      </RowCard>
    </Sheet>
  );
}
