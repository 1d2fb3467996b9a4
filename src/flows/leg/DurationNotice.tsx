import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatDuration, formatWeekdayDate } from '../../model/dateFormat';
import { countDaysBetween, getDatePart, type IsoDate } from '../../model/dates';
import type { Leg } from '../../model/leg';
import {
  findDurationProblem,
  getFlightMinutes,
  suggestArrivalDate,
} from '../../planning/flights/legTimes';

interface DurationNoticeProps {
  leg: Omit<Leg, 'id'>;
  onChangeArrivalDate: (date: IsoDate) => void;
}

function describeArrivalDate(date: IsoDate, departureDate: IsoDate): string {
  return countDaysBetween(departureDate, date) === 1
    ? `Arrive the next day, ${formatWeekdayDate(date)}`
    : `Arrive on ${formatWeekdayDate(date)}`;
}

/** Shows the duration that the entered times give, or what is wrong with it. */
export function DurationNotice({
  leg,
  onChangeArrivalDate,
}: DurationNoticeProps): ReactElement | null {
  const minutes = getFlightMinutes(leg);
  if (minutes === undefined) return null;
  const problem = findDurationProblem(leg);
  if (!problem) {
    return (
      <Text variant="caption" className="px-1">
        Flight time {formatDuration(minutes)}
      </Text>
    );
  }
  const date = suggestArrivalDate(leg);
  return (
    <Notice
      status={problem.isImpossible ? 'warn' : 'verify'}
      title={problem.title}
      reason={problem.reason}
      action={
        date
          ? {
              label: describeArrivalDate(date, getDatePart(leg.depLocal)),
              onPress: () => onChangeArrivalDate(date),
            }
          : undefined
      }
    />
  );
}
