import { formatWeekdayDate } from '../../../model/dateFormat';
import { DIRECTION_LABELS, DIRECTIONS } from '../../../model/leadTimes';
import { removeEmptyParts } from '../../../model/text';
import { listDepartureFindings } from '../../departureDay/findings';
import { buildDepartureSchedule } from '../../departureDay/schedule';
import { listItineraryDays } from '../../itinerary/days';
import { ENTRY_KIND_LABELS, type ItineraryEntry } from '../../itinerary/entries';
import { describeBookingTimes } from '../../itinerary/entryText';
import { toFindingRow, type DocumentGroup, type DocumentRow } from '../documentModel';
import { formatFlightTitle, listBookingDetails, listFlightDetails } from '../entryDetails';
import type { RedactedPlan } from '../redactPlan';

function toEntryRow(entry: ItineraryEntry): DocumentRow {
  const label = `${entry.time ?? ''} ${ENTRY_KIND_LABELS[entry.kind]}`.trim();
  if (entry.kind === 'flight')
    return { label, title: formatFlightTitle(entry), details: listFlightDetails(entry.flight.leg) };
  const details = entry.kind === 'checkOut' ? [] : listBookingDetails(entry.booking);
  return {
    label,
    title: entry.title,
    details: removeEmptyParts([describeBookingTimes(entry), ...details]),
  };
}

export function listItineraryGroups({ trip }: RedactedPlan): DocumentGroup[] {
  return listItineraryDays(trip).map(({ date, label, entries }) => ({
    heading: `${formatWeekdayDate(date)} · ${label}`,
    rows: entries.map(toEntryRow),
  }));
}

export function listDepartureGroups({ trip }: RedactedPlan): DocumentGroup[] {
  return DIRECTIONS.flatMap((direction) => {
    const schedule = buildDepartureSchedule(trip, direction);
    if (!schedule) return [];
    const stepRows = schedule.steps.map(({ date, time, title, detail }) => ({
      label: `${formatWeekdayDate(date)} ${time}`,
      title,
      details: [detail],
    }));
    return {
      heading: `${DIRECTION_LABELS[direction]} · ${schedule.flightLabel}`,
      rows: [...listDepartureFindings(trip, schedule.times).map(toFindingRow), ...stepRows],
    };
  });
}
