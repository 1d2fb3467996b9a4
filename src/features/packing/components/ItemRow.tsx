import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TickRow } from '../../../components/TickRow';
import { formatItemWeight, type Units } from '../../../model/units';
import { getEntryWeightG } from '../../../planning/packing/bagWeights';
import {
  formatQuantity,
  isRefusedInCabin,
  type PackingEntry,
} from '../../../planning/packing/packingList';

interface ItemRowProps {
  entry: PackingEntry;
  isLast: boolean;
  units: Units;
  onTick: (entry: PackingEntry, isPacked: boolean) => void;
  onEdit: (entry: PackingEntry) => void;
}

function describeEntry(entry: PackingEntry, units: Units): string {
  const weightG = getEntryWeightG(entry);
  const details = [
    formatQuantity(entry),
    weightG > 0 && formatItemWeight(weightG, units),
    entry.isWorn && (entry.qty > 1 ? 'Wear one' : 'Wear on the flight'),
    entry.isLiquid && entry.bag === 'carry' && 'Up to 100 ml',
    entry.source === 'auto' && entry.reason === undefined && 'No longer suggested',
  ];
  return details.filter(Boolean).join(' · ');
}

/** Hidden from screen readers and keyboards, which reorder from the item's sheet. */
function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      className="h-target w-target items-center justify-center web:cursor-grab web:touch-none"
    >
      <Icon name="reorder-two" size={22} />
    </View>
  );
}

export const ItemRow = memo(function ItemRow({
  entry,
  isLast,
  units,
  onTick,
  onEdit,
}: ItemRowProps): ReactElement {
  const warning = isRefusedInCabin(entry) ? 'Not allowed in the cabin.' : entry.reopenedReason;
  return (
    <View className={`border-x border-b border-edge bg-card ${isLast ? 'rounded-b-card' : ''}`}>
      <TickRow
        title={entry.name}
        detail={describeEntry(entry, units)}
        isChecked={entry.packed}
        onChange={(isPacked) => onTick(entry, isPacked)}
        trailing={
          <View className="flex-row self-center">
            <IconButton
              icon="ellipsis-horizontal"
              color="muted"
              label={`Edit ${entry.name}`}
              onPress={() => onEdit(entry)}
            />
            <DragHandle />
          </View>
        }
      >
        {warning && (
          <Text variant="caption" tone="warn">
            {warning}
          </Text>
        )}
      </TickRow>
    </View>
  );
});
