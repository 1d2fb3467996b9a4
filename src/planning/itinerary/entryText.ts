import type { Booking } from '../../model/booking';
import { formatWeekdayDate } from '../../model/dateFormat';
import { countDaysBetween, getDatePart, getTimePart } from '../../model/dates';
import { formatCount, joinDetails } from '../../model/text';
import type { BookingEntry } from './entries';
import { formatZone } from './entryZones';

/** "3 nights", or undefined when no check-out is entered. */
function formatNights({ start, end }: Booking): string | undefined {
  if (!end) return undefined;
  const nightCount = countDaysBetween(getDatePart(start), getDatePart(end));
  return nightCount === 0 ? 'Day room' : formatCount(nightCount, 'night');
}

/** "Until 11:30", with the date and the zone where they differ from the start's. */
function formatEnd({ start, end, endZone }: Booking): string | undefined {
  if (!end) return undefined;
  const parts = [
    getDatePart(end) !== getDatePart(start) && formatWeekdayDate(getDatePart(end)),
    getTimePart(end),
    endZone && formatZone(endZone),
  ].filter(Boolean);
  return parts.length > 0 ? `Until ${parts.join(' ')}` : undefined;
}

/** What the start time alone does not say: how long the booking lasts, and by which clock. */
export function describeBookingTimes({ kind, booking, time, zone }: BookingEntry): string {
  const zoneLabel = time && formatZone(zone);
  if (kind === 'checkOut') return time ? `By ${time} ${zoneLabel}` : '';
  if (kind === 'checkIn')
    return joinDetails([time && `From ${time} ${zoneLabel}`, formatNights(booking)]);
  return joinDetails([time && `${time} ${zoneLabel}`, formatEnd(booking)]);
}
