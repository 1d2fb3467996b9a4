import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatWeekdayDate } from '../../../model/dateFormat';
import { formatCount } from '../../../model/text';
import {
  LAUNDRY_INTERVAL_DAYS,
  MAX_CLOTHING_DAYS,
  type LaundryDay,
} from '../../../planning/packing/laundry';

const MAX_LISTED_DAYS = 6;

export const LaundryCard = memo(function LaundryCard({
  days,
}: {
  days: LaundryDay[];
}): ReactElement {
  return (
    <RowCard>
      <View className="gap-1 p-4">
        <Text variant="heading" role="heading" aria-level={2}>
          Laundry plan
        </Text>
        <Text>
          Your list has clothes for {MAX_CLOTHING_DAYS} days. Washing on these dates leaves a day
          for drying.
        </Text>
      </View>
      {days.slice(0, MAX_LISTED_DAYS).map(({ date, dayNumber, outfitCount }) => (
        <ListRow
          key={date}
          icon="shirt-outline"
          title={formatWeekdayDate(date)}
          detail={`Day ${dayNumber} · Wash clothes for ${formatCount(outfitCount, 'day')}`}
        />
      ))}
      {days.length > MAX_LISTED_DAYS && (
        <ListRow
          icon="repeat-outline"
          title={`Then every ${LAUNDRY_INTERVAL_DAYS} days`}
          detail={formatCount(days.length - MAX_LISTED_DAYS, 'more wash', 'more washes')}
        />
      )}
    </RowCard>
  );
});
