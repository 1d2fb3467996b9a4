import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { IconButton } from '../../../components/IconButton';
import { joinDetails } from '../../../model/text';
import { formatItemWeight, type Units } from '../../../model/units';
import { getEntryWeightG } from '../../../planning/packing/bagWeights';
import {
  formatQuantity,
  isRefusedInCabin,
  type PackingEntry,
} from '../../../planning/packing/packingList';
import { DragHandle } from './DragHandle';

interface ItemRowProps {
  entry: PackingEntry;
  isLast: boolean;
  units: Units;
  onPackedChange: (entry: PackingEntry, isPacked: boolean) => void;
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
  return joinDetails(details);
}

export const ItemRow = memo(function ItemRow({
  entry,
  isLast,
  units,
  onPackedChange,
  onEdit,
}: ItemRowProps): ReactElement {
  const warning = isRefusedInCabin(entry) ? 'Not allowed in the cabin.' : entry.reopenedReason;
  return (
    <View className={`border-x border-b border-edge bg-card ${isLast ? 'rounded-b-card' : ''}`}>
      <CheckboxRow
        title={entry.name}
        detail={describeEntry(entry, units)}
        warning={warning}
        isChecked={entry.packed}
        onChange={(isPacked) => onPackedChange(entry, isPacked)}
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
      />
    </View>
  );
});
