import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { dialNumber, openLink } from '../../../components/openLink';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinPhrases } from '../../../model/text';
import { ENTRY_KIND_LABELS, type BookingEntry } from '../../../planning/itinerary/entries';
import { describeBookingTimes } from '../../../planning/itinerary/entryText';
import { createMapsUrl } from '../../../services/links';
import { ConfirmationRow } from './ConfirmationRow';
import { DetailRow } from './DetailRow';

interface BookingCardProps {
  entry: BookingEntry;
  onEdit: () => void;
}

export function BookingCard({ entry, onEdit }: BookingCardProps): ReactElement {
  const { title, address, phone, confirmation, notes } = entry.booking;
  const kindLabel = ENTRY_KIND_LABELS[entry.kind];
  const times = describeBookingTimes(entry);
  const header = (
    <Touchable
      label={joinPhrases([`Edit ${title}`, kindLabel, times])}
      onPress={onEdit}
      className="flex-row gap-2 px-3.5 py-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="eyebrow">{kindLabel}</Text>
        <Text variant="row">{title}</Text>
        {times ? <Text variant="caption">{times}</Text> : null}
      </View>
      <Icon name="create-outline" size={18} />
    </Touchable>
  );
  // The stay's details are on its check-in card.
  if (entry.kind === 'checkOut') return <RowCard>{header}</RowCard>;
  return (
    <RowCard>
      {header}
      {address ? (
        <DetailRow
          icon="location-outline"
          value={address}
          actionLabel="Map"
          onPress={() => openLink(createMapsUrl(address))}
        />
      ) : null}
      {phone ? (
        <DetailRow
          icon="call-outline"
          value={phone}
          actionLabel="Call"
          onPress={() => dialNumber(phone)}
        />
      ) : null}
      {confirmation ? <ConfirmationRow confirmation={confirmation} /> : null}
      {notes ? (
        <Text selectable variant="caption" tone="body" className="px-3.5 py-3">
          {notes}
        </Text>
      ) : null}
    </RowCard>
  );
}
