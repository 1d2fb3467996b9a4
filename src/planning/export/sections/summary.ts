import type { Booking } from '../../../model/booking';
import { formatDateRange, formatWeekdayDate } from '../../../model/dateFormat';
import { getDatePart } from '../../../model/dates';
import { removeEmptyParts } from '../../../model/text';
import { buildEmergencyPlan } from '../../emergency/emergencyPlan';
import { listItineraryEntries, type FlightEntry } from '../../itinerary/entries';
import { type DocumentGroup, type DocumentRow } from '../documentModel';
import { formatDateTime, formatFlightTitle } from '../entryDetails';
import type { RedactedPlan } from '../redactPlan';
import { listContactRows, listMinistryRows, toEmbassyRow } from './emergency';

function toFlightRow(entry: FlightEntry): DocumentRow {
  const { fromAirport, toAirport, arrLocal } = entry.flight.leg;
  return {
    label: formatWeekdayDate(entry.date),
    title: formatFlightTitle(entry),
    details: [
      `Leaves ${fromAirport} ${entry.time}, lands ${toAirport} ${formatDateTime(arrLocal)}`,
    ],
  };
}

function toLodgingRow({ title, start, end = start, address, phone }: Booking): DocumentRow {
  return {
    label: formatDateRange(getDatePart(start), getDatePart(end)),
    title,
    details: removeEmptyParts([address?.replace(/,?\s*\n\s*/g, ', '), phone]),
  };
}

/** Says so when a group is empty, because the reader cannot tell "none" from "left out". */
function createGroup(heading: string, rows: DocumentRow[]): DocumentGroup {
  return { heading, rows: rows.length > 0 ? rows : [{ title: 'Nothing entered yet' }] };
}

/** Whom to call comes first, so that a long trip cannot push it off the page. */
export function listSummaryGroups(plan: RedactedPlan): DocumentGroup[] {
  const entries = listItineraryEntries(plan.trip);
  const embassies = buildEmergencyPlan(plan.trip, plan.context).countries.flatMap(
    ({ embassy, isLayover }) => (embassy?.phone && !isLayover ? embassy : []),
  );
  return [
    createGroup('Whom to call', [
      ...listContactRows(plan),
      ...listMinistryRows(plan),
      ...embassies.map((embassy) => toEmbassyRow({ ...embassy, address: '', website: '' })),
    ]),
    createGroup(
      'Flights',
      entries.flatMap((entry) => (entry.kind === 'flight' ? toFlightRow(entry) : [])),
    ),
    createGroup(
      'Staying at',
      entries.flatMap((entry) => (entry.kind === 'checkIn' ? toLodgingRow(entry.booking) : [])),
    ),
  ];
}
