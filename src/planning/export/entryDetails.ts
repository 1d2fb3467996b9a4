import type { Booking } from '../../model/booking';
import { formatDuration, formatWeekdayDate } from '../../model/dateFormat';
import { getDatePart, getTimePart } from '../../model/dates';
import type { Leg } from '../../model/leg';
import { joinDetails, removeEmptyParts } from '../../model/text';
import { findAirport } from '../../reference/places/airports';
import { findFlightAirline, formatFlightNumber } from '../flights/flightNumber';
import { getFlightMinutes } from '../flights/legTimes';
import { getTerminalName } from '../flights/terminals';
import type { FlightEntry } from '../itinerary/entries';

/** "Thu 10 Jun 10:00", or "Thu 10 Jun" when no time is known. */
export function formatDateTime(dateWithOptionalTime: string): string {
  const date = formatWeekdayDate(getDatePart(dateWithOptionalTime));
  return `${date} ${getTimePart(dateWithOptionalTime)}`.trim();
}

/** "London Heathrow (LHR), terminal 5" */
export function formatAirport(code: string, terminal?: string): string {
  const airport = findAirport(code);
  const name = airport ? `${airport.name} (${code})` : code;
  const terminalName = getTerminalName(terminal);
  return terminalName ? `${name}, terminal ${terminalName}` : name;
}

/** "London to Tokyo · BA 5" */
export function formatFlightTitle({ title, flight }: FlightEntry): string {
  return joinDetails([title, formatFlightNumber(flight.leg.flightNo)]);
}

export function listFlightDetails(leg: Leg): string[] {
  const minutes = getFlightMinutes(leg) ?? 0;
  return removeEmptyParts([
    `Leaves ${formatAirport(leg.fromAirport, leg.depTerminal)}, ${formatDateTime(leg.depLocal)}`,
    `Lands at ${formatAirport(leg.toAirport, leg.arrTerminal)}, ${formatDateTime(leg.arrLocal)}`,
    joinDetails([findFlightAirline(leg.flightNo)?.name, minutes > 0 && formatDuration(minutes)]),
    leg.confirmation && `Confirmation: ${leg.confirmation}`,
  ]);
}

export function listBookingDetails({ address, phone, confirmation, notes }: Booking): string[] {
  return removeEmptyParts([
    address,
    phone && `Phone: ${phone}`,
    confirmation && `Confirmation: ${confirmation}`,
    notes,
  ]);
}
