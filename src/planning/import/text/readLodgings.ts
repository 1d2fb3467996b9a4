import { groupBy } from '../../../model/collections';
import type { ClockTime } from '../../../model/dates';
import { findOnlyValue, type FlightReservation, type LodgingReservation } from '../reservation';
import { findContactDetails, findProperties, type Property } from './findProperties';
import { matchReferences } from './matchReferences';
import { filterTokens, type Line, type Role, type TokenOf } from './tokens';
import { LODGING_WORD, PROPERTY_LABEL, STAY_WORD } from './vocabulary';

interface Period {
  checkIn: TokenOf<'date'>;
  checkOut: TokenOf<'date'>;
}

/** The role of the check-out date for each role that a check-in date can have. */
const CHECK_OUT_ROLES: Partial<Record<Role, Role>> = {
  checkIn: 'checkOut',
  stay: 'stay',
  arrival: 'departure',
};

const MENTIONS_LODGING = new RegExp(`\\b(?:${LODGING_WORD}|${PROPERTY_LABEL}|${STAY_WORD})\\b`);

function listPeriods(lines: Line[], flights: FlightReservation[]): Period[] {
  // A guest arrives and then departs, but so does a passenger between two flights.
  const hasArrivalLabels =
    flights.length === 0 && lines.some(({ folded }) => MENTIONS_LODGING.test(folded));
  const dates = lines.flatMap(({ tokens }) => filterTokens(tokens, 'date'));
  const periods = dates.flatMap((checkIn, index): Period[] => {
    const checkOut = dates[index + 1];
    if (!checkIn.role || !checkIn.value || !checkOut?.role || !checkOut.value) return [];
    const isPeriod =
      checkOut.role === CHECK_OUT_ROLES[checkIn.role] &&
      checkOut.value > checkIn.value &&
      (checkIn.role !== 'arrival' || hasArrivalLabels);
    return isPeriod ? [{ checkIn, checkOut }] : [];
  });
  const repeats = groupBy(periods, ({ checkIn, checkOut }) => `${checkIn.value} ${checkOut.value}`);
  return [...repeats.values()].flatMap((group) => group.slice(0, 1));
}

/** Of a range such as "15:00–22:00", check-in takes the start and check-out the end. */
function findTime(lines: Line[], roles: Role[], rangeIndex: 0 | -1): ClockTime | undefined {
  const times = lines.flatMap(({ tokens, masked }) => {
    const lineTimes = filterTokens(tokens, 'time');
    const first = lineTimes.find(({ role }) => role && roles.includes(role));
    if (!first) return [];
    const range = lineTimes.filter(
      (time) =>
        time === first || /^ ?(?:-|to|until|bis) ?$/.test(masked.slice(first.end, time.start)),
    );
    return range.at(rangeIndex)?.value ?? [];
  });
  return findOnlyValue(times);
}

/** One property for each stay, or none when the text names more or fewer than `stayCount`. */
function matchProperties(lines: Line[], stayCount: number): Property[] {
  const properties = findProperties(lines);
  const withAddress = properties.filter(({ address }) => address);
  return [properties, withAddress].find(({ length }) => length === stayCount) ?? [];
}

/** Everything but the dates of one stay, for a calendar event that states them itself. */
export function readLodgingDetails(lines: Line[]): LodgingReservation {
  const references = lines.flatMap(({ tokens }) => filterTokens(tokens, 'reference'));
  return {
    type: 'lodging',
    ...matchProperties(lines, 1)[0],
    checkInTime: findTime(lines, ['checkIn'], 0),
    checkOutTime: findTime(lines, ['checkOut'], -1),
    confirmation: matchReferences(references, [0])[0],
  };
}

export function readLodgings(lines: Line[], flights: FlightReservation[]): LodgingReservation[] {
  const periods = listPeriods(lines, flights);
  if (periods.length === 0) return [];
  const properties = matchProperties(lines, periods.length);
  const lineIndexes = periods.map(({ checkIn }) => checkIn.lineIndex);
  const flightReferences = new Set(flights.map(({ confirmation }) => confirmation));
  const references = lines
    .flatMap(({ tokens }) => filterTokens(tokens, 'reference'))
    .filter(({ value }) => !flightReferences.has(value));
  const confirmations = matchReferences(references, lineIndexes);

  return periods.map(({ checkIn, checkOut }, index) => {
    const section = lines.slice(index === 0 ? 0 : lineIndexes[index], lineIndexes[index + 1]);
    const hasArrivalLabel = checkIn.role === 'arrival';
    return {
      type: 'lodging',
      ...(properties[index] ?? findContactDetails(lines, lines[checkOut.lineIndex] as Line)),
      checkInDate: checkIn.value,
      checkInTime: findTime(section, hasArrivalLabel ? ['checkIn', 'arrival'] : ['checkIn'], 0),
      checkOutDate: checkOut.value,
      checkOutTime: findTime(
        section,
        hasArrivalLabel ? ['checkOut', 'departure'] : ['checkOut'],
        -1,
      ),
      confirmation: confirmations[index],
    };
  });
}
