import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StatusBadge } from '../../components/StatusBadge';
import { Ticket } from '../../components/Ticket';
import type { Booking } from '../../model/booking';
import { formatDate } from '../../model/dateFormat';
import { getDatePart, getTimePart } from '../../model/dates';
import { formatList, joinPhrases } from '../../model/text';
import { listMissingFields, type ReviewItem } from '../../planning/import/reviewItems';
import { useToday } from '../../store/planContext';

interface ReviewCardProps {
  item: ReviewItem;
  onEdit: (item: ReviewItem) => void;
  onRemove: (item: ReviewItem) => void;
}

function formatStayTime(label: string, local: string = ''): string {
  if (!local) return `${label} not stated`;
  return `${label} ${joinPhrases([formatDate(getDatePart(local)), getTimePart(local)])}`;
}

function describeStay({ start, end, address, phone, confirmation }: Booking): string {
  return [
    formatStayTime('Check-in', start),
    formatStayTime('Check-out', end),
    address,
    phone,
    confirmation && `Booking ${confirmation}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function ItemStatus({ item, onEdit, onRemove }: ReviewCardProps): ReactElement {
  const today = useToday();
  const missingFields = listMissingFields(item);
  const isFlight = 'leg' in item;
  const startDate = getDatePart(isFlight ? item.leg.depLocal : item.booking.start);
  const boardingTime = isFlight && !getTimePart(item.leg.depLocal) ? item.boardingTime : undefined;
  return (
    <View className="gap-1 px-4 py-1">
      {missingFields.length > 0 && (
        <Notice
          status="verify"
          title={`Needs the ${formatList(missingFields)}`}
          reason={
            boardingTime && `It gives boarding at ${boardingTime}, but not when the flight leaves.`
          }
          action={{ label: 'Fill in', onPress: () => onEdit(item) }}
        />
      )}
      {startDate !== '' && startDate < today && (
        <Notice status="warn" title={`${formatDate(startDate)} is in the past`} />
      )}
      <View className="-mr-4 flex-row flex-wrap items-center justify-between">
        <View className="shrink">
          <StatusBadge
            status={item.isUpdate ? 'info' : 'neutral'}
            label={`${item.isUpdate ? 'Updates your' : 'New'} ${isFlight ? 'flight' : 'stay'}`}
          />
        </View>
        <Button
          variant="text"
          label="Leave out"
          accessibilityLabel={`Leave out ${isFlight ? item.leg.flightNo : item.booking.title}`.trim()}
          onPress={() => onRemove(item)}
        />
      </View>
    </View>
  );
}

export const ReviewCard = memo(function ReviewCard(props: ReviewCardProps): ReactElement {
  const { item, onEdit } = props;
  if ('leg' in item) {
    return (
      <Ticket leg={item.leg} onPress={() => onEdit(item)}>
        <ItemStatus {...props} />
      </Ticket>
    );
  }
  return (
    <RowCard>
      <ListRow
        icon="bed-outline"
        actionIcon="create-outline"
        title={item.booking.title || 'Stay without a name'}
        detail={describeStay(item.booking)}
        onPress={() => onEdit(item)}
      />
      <View className="pt-1">
        <ItemStatus {...props} />
      </View>
    </RowCard>
  );
});
