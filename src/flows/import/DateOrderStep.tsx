import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDate, formatWeekday } from '../../model/dateFormat';
import type { IsoDate } from '../../model/dates';
import { isFlight, type DateOrder, type Reservation } from '../../planning/import/reservation';

const CHOICES: { order: DateOrder; otherOrder: DateOrder; label: string }[] = [
  { order: 'dayFirst', otherOrder: 'monthFirst', label: 'The day comes first' },
  { order: 'monthFirst', otherOrder: 'dayFirst', label: 'The month comes first' },
];

interface DateOrderStepProps {
  readings: Record<DateOrder, Reservation[]>;
  onChoose: (reservations: Reservation[]) => void;
}

function listDates(reservations: Reservation[]): (IsoDate | undefined)[] {
  return reservations.flatMap((item) =>
    isFlight(item) ? [item.depDate, item.arrDate] : [item.checkInDate, item.checkOutDate],
  );
}

export function DateOrderStep({ readings, onChoose }: DateOrderStepProps): ReactElement {
  return (
    <>
      <Text>This confirmation writes its dates in numbers that can be read in two ways.</Text>
      <RowCard>
        {CHOICES.map(({ order, otherOrder, label }) => {
          const otherDates = listDates(readings[otherOrder]);
          const date = listDates(readings[order]).find((item, index) => item !== otherDates[index]);
          return (
            <ListRow
              key={order}
              icon="calendar-outline"
              title={date ? `${formatWeekday(date)} ${formatDate(date)}` : label}
              detail={date && label}
              onPress={() => onChoose(readings[order])}
            />
          );
        })}
      </RowCard>
    </>
  );
}
