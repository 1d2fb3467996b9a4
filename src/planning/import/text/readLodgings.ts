import type { ClockTime } from '../../../model/dates';
import { findOnlyValue, type FlightReservation, type LodgingReservation } from '../reservation';
import { findContactDetails, findProperties, type Property } from './findProperties';
import { matchReferences } from './matchReferences';
import { listStayPeriods } from './stayPeriods';
import { filterTokens, listTokens, type Line, type Role, type TokenOf } from './tokens';

const RANGE_CONNECTOR = /^ ?(?:-|to|until|bis) ?$/;

/** Of a range such as "15:00–22:00", check-in takes the start and check-out the end. */
function findTime(lines: Line[], roles: Role[], rangeIndex: 0 | -1): ClockTime | undefined {
  const times = lines.flatMap(({ tokens, masked }) => {
    const lineTimes = filterTokens(tokens, 'time');
    const first = lineTimes.find(({ role }) => role && roles.includes(role));
    if (!first) return [];
    const range = lineTimes.filter(
      (time) => time === first || RANGE_CONNECTOR.test(masked.slice(first.end, time.start)),
    );
    return range.at(rangeIndex)?.value ?? [];
  });
  return findOnlyValue(times);
}

/** One property for each stay, or none when the text names more or fewer than `stayCount`. */
function matchProperties(lines: Line[], stayCount: number): Property[] {
  const properties = findProperties(lines);
  const withAddress = properties.filter(({ details }) => details.address);
  return [properties, withAddress].find(({ length }) => length === stayCount) ?? [];
}

/** Everything but the dates of one stay, for a calendar event that states them itself. */
export function readLodgingDetails(lines: Line[]): LodgingReservation {
  const references = listTokens(lines, 'reference');
  return {
    type: 'lodging',
    ...matchProperties(lines, 1)[0]?.details,
    checkInTime: findTime(lines, ['checkIn'], 0),
    checkOutTime: findTime(lines, ['checkOut'], -1),
    confirmation: matchReferences(references, [0])[0],
  };
}

/** In an itinerary that also has flights, a stay's reference follows the property's name. */
function listStayReferences(
  lines: Line[],
  flights: FlightReservation[],
  firstProperty: Property | undefined,
): TokenOf<'reference'>[] {
  const flightReferences = new Set(flights.map(({ confirmation }) => confirmation));
  const references = listTokens(lines, 'reference').filter(
    ({ value }) => !flightReferences.has(value),
  );
  const unqualified = references.filter(({ issuer }) => !issuer);
  const firstLineIndex = flights.length > 0 ? (firstProperty?.lineIndex ?? 0) : 0;
  const preferences = [
    references.filter(({ issuer }) => issuer === 'hotel'),
    unqualified.filter(({ lineIndex }) => lineIndex >= firstLineIndex),
    unqualified,
    references.filter(({ issuer }) => issuer === 'agency'),
  ];
  return preferences.find(({ length }) => length > 0) ?? [];
}

export function readLodgings(lines: Line[], flights: FlightReservation[]): LodgingReservation[] {
  const periods = listStayPeriods(lines, flights.length > 0);
  if (periods.length === 0) return [];
  const properties = matchProperties(lines, periods.length);
  const lineIndexes = periods.map(({ checkIn }) => checkIn.lineIndex);
  const references = listStayReferences(lines, flights, properties[0]);
  const confirmations = matchReferences(references, lineIndexes);

  return periods.map(({ checkIn, checkOutDate, lastLineIndex }, index) => {
    const section = lines.slice(index === 0 ? 0 : lineIndexes[index], lineIndexes[index + 1]);
    const hasArrivalLabel = checkIn.role === 'arrival';
    return {
      type: 'lodging',
      ...(properties[index]?.details ?? findContactDetails(lines, lines[lastLineIndex] as Line)),
      checkInDate: checkIn.value,
      checkInTime: findTime(section, hasArrivalLabel ? ['checkIn', 'arrival'] : ['checkIn'], 0),
      checkOutDate,
      checkOutTime: findTime(
        section,
        hasArrivalLabel ? ['checkOut', 'departure'] : ['checkOut'],
        -1,
      ),
      confirmation: confirmations[index],
    };
  });
}
