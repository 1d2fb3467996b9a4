import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatWeekdayDate } from '../../../model/dateFormat';
import type { IsoDate } from '../../../model/dates';
import { joinDetails } from '../../../model/text';
import { useToday } from '../../../store/planContext';

export function DayHeading({ date, label }: { date: IsoDate; label: string }): ReactElement {
  const today = useToday();
  const year = date.slice(0, 4);
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-3 pt-1.5">
      <View className="rounded-full bg-navy px-3.5 py-1.5">
        <Text variant="label" tone="on-navy" role="heading" aria-level={2}>
          {formatWeekdayDate(date)}
          {!today.startsWith(year) && ` ${year}`}
        </Text>
      </View>
      <Text variant="caption">{joinDetails([date === today && 'Today', label])}</Text>
    </View>
  );
}
