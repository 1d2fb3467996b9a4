import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RowCard } from '../../../components/Card';
import { showToast } from '../../../components/feedback/feedbackStore';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RemoveButton } from '../../../components/RemoveButton';
import { CATEGORY_LABELS } from '../../../model/packing';
import { hasCheckedBags, type Trip } from '../../../model/trip';
import {
  arrangeGroup,
  removeItem,
  restoreItem,
  updateItem,
} from '../../../planning/packing/itemEdits';
import { buildPackingList, type PackingEntry } from '../../../planning/packing/packingList';
import { useUpdateTrip } from '../../../store/hooks';
import { usePlanContext } from '../../../store/planContext';
import { ItemSheet } from './ItemSheet';

interface EditItemSheetProps {
  trip: Trip;
  entry: PackingEntry;
  onClose: () => void;
}

export function EditItemSheet({ trip, entry, onClose }: EditItemSheetProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const group = buildPackingList(trip, usePlanContext()).filter(
    ({ bag, category }) => bag === entry.bag && category === entry.category,
  );
  const index = group.indexOf(entry);

  function describePosition(targetIndex: number): string {
    return `${targetIndex + 1} of ${group.length} in ${CATEGORY_LABELS[entry.category]}`;
  }

  function moveToIndex(targetIndex: number): void {
    const arranged = group.filter((other) => other !== entry);
    arranged.splice(targetIndex, 0, entry);
    updateTrip((current) => arrangeGroup(current, entry.category, arranged));
    AccessibilityInfo.announceForAccessibility(describePosition(targetIndex));
  }

  function handleRemove(): void {
    updateTrip((current) => removeItem(current, entry));
    onClose();
    showToast({
      message: `Removed “${entry.name}”`,
      action: {
        label: 'Undo',
        onPress: () => updateTrip((current) => restoreItem(current, entry)),
      },
    });
  }

  return (
    <ItemSheet
      title={entry.source === 'auto' ? entry.name : 'Edit item'}
      item={entry}
      hasCheckedBag={hasCheckedBags(trip)}
      onSave={(details) => updateTrip((current) => updateItem(current, entry, details))}
      onClose={onClose}
    >
      {group.length > 1 && (
        <RowCard>
          <ListRow
            title="Position"
            detail={describePosition(index)}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  color="primary"
                  label="Move up"
                  isDisabled={index === 0}
                  onPress={() => moveToIndex(index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  color="primary"
                  label="Move down"
                  isDisabled={index === group.length - 1}
                  onPress={() => moveToIndex(index + 1)}
                />
              </>
            }
          />
        </RowCard>
      )}
      <RemoveButton label="Remove from list" onPress={handleRemove} />
    </ItemSheet>
  );
}
