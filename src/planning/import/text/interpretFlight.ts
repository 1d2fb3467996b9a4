import { addDays, countDaysBetween, type ClockTime, type IsoDate } from '../../../model/dates';
import { ARRIVAL_DAY_OFFSETS, listPossibleArrivalDates } from '../flightTimes';
import { findOnlyValue, type FlightReservation } from '../reservation';
import { isScheduleRole } from './assignRoles';
import { chooseAirport, haveCommonAirport } from './chooseAirport';
import { filterTokens, type Token, type TokenOf } from './tokens';

/** The mentions of the departure value and of the arrival value. */
interface Pair<Value> {
  departure?: Value[];
  arrival?: Value[];
  /** True when there are more values than one flight can have. */
  hasConflict: boolean;
}

/** The tokens of a passage, sorted into the fields of one flight. */
export interface FlightEvidence {
  tokens: Token[];
  flight: TokenOf<'flight'> | undefined;
  airports: Pair<TokenOf<'airport'>>;
  dates: Pair<TokenOf<'date'>>;
  times: Pair<TokenOf<'time'>>;
  hasConflict: boolean;
}

/** Labels decide which value is the departure. Without labels, the first of two is. */
function pairValues<Value extends Token>(
  tokens: Value[],
  isSameValue: (left: Value, right: Value) => boolean,
): Pair<Value> {
  const groups: Value[][] = [];
  for (const token of tokens) {
    const group = groups.find((members) => members.every((member) => isSameValue(member, token)));
    if (group) group.push(token);
    else groups.push([token]);
  }
  const departures = groups.filter((group) => group.some(({ role }) => role === 'departure'));
  const arconflicts = groups.filter((group) => group.some(({ role }) => role === 'arrival'));
  const unlabelled = groups.filter(
    (group) => !departures.includes(group) && !arconflicts.includes(group),
  );
  const hasSurplus = groups.length > 2 || departures.length > 1 || arconflicts.length > 1;
  if (hasSurplus)
    return {
      departure: findOnlyValue(departures),
      arrival: findOnlyValue(arconflicts),
      hasConflict: true,
    };

  const departure = departures[0] ?? unlabelled.shift();
  const arrival = arconflicts[0] ?? unlabelled.shift();
  // A later label that reverses the written order belongs to the next flight, the one home.
  const isReversed = groups.length === 2 && arrival === groups[0] && !arrival?.[0]?.role;
  return { departure, arrival, hasConflict: isReversed };
}

function pairDates(tokens: TokenOf<'date'>[]): Pair<TokenOf<'date'>> {
  const pair = pairValues(tokens, (left, right) => left.value === right.value);
  const [depDate, arrDate] = [pair.departure?.[0]?.value, pair.arrival?.[0]?.value];
  if (!pair.departure || !pair.arrival || depDate === arrDate) return pair;
  const dayCount = depDate && arrDate ? countDaysBetween(depDate, arrDate) : Infinity;
  return ARRIVAL_DAY_OFFSETS.includes(dayCount) ? pair : { hasConflict: true };
}

/** The best-supported numbers. Another airline's number on the same line is a codeshare. */
function listConflictingNumbers(flights: TokenOf<'flight'>[]): TokenOf<'flight'>[] {
  const confidence = Math.max(...flights.map((flight) => flight.confidence));
  const [best, ...others] = flights.filter((flight) => flight.confidence === confidence);
  if (!best) return [];
  const conflicts = others.filter(
    ({ value, lineIndex }) =>
      value !== best.value &&
      (lineIndex !== best.lineIndex || value.startsWith(best.value.slice(0, 2))),
  );
  return [best, ...conflicts];
}

/** True for the tokens that can describe a flight. */
export function isFlightToken({ kind, role }: Token): boolean {
  if (kind === 'label' || kind === 'reference') return false;
  return role === undefined || role === 'boarding' || isScheduleRole(role);
}

export function collectEvidence(tokens: Token[]): FlightEvidence {
  const numbers = listConflictingNumbers(filterTokens(tokens, 'flight'));
  const airports = pairValues(filterTokens(tokens, 'airport'), (left, right) =>
    haveCommonAirport(left.candidates, right.candidates),
  );
  const dates = pairDates(filterTokens(tokens, 'date'));
  const times = pairValues(
    filterTokens(tokens, 'time').filter(({ role }) => role !== 'boarding'),
    (left, right) => left.value === right.value,
  );
  const isRoundTrip = airports.departure !== undefined && airports.departure === airports.arrival;
  return {
    tokens,
    flight: findOnlyValue(numbers),
    airports: isRoundTrip ? { hasConflict: true } : airports,
    dates,
    times,
    hasConflict:
      numbers.length > 1 ||
      isRoundTrip ||
      [airports, dates, times].some((pair) => pair.hasConflict),
  };
}

function resolveAirport(mentions: TokenOf<'airport'>[] = [], date: IsoDate): string | undefined {
  const candidates = mentions[0]?.candidates.filter((airport) =>
    mentions.every((mention) => mention.candidates.includes(airport)),
  );
  return chooseAirport(candidates ?? [], date);
}

/** The end of the flight that `token` is written beside, when its line names only one airport. */
function findSideOfLine({ airports }: FlightEvidence, token: Token): Token['role'] {
  const sides = (['departure', 'arrival'] as const).filter((side) =>
    airports[side]?.some(({ lineIndex }) => lineIndex === token.lineIndex),
  );
  return findOnlyValue(sides);
}

function sharesLine({ departure = [], arrival = [] }: Pair<Token>): boolean {
  return departure.length > 0 && departure.at(-1)?.lineIndex === arrival.at(-1)?.lineIndex;
}

function findTerminalSide(evidence: FlightEvidence, terminal: TokenOf<'terminal'>): Token['role'] {
  const { tokens, airports, times } = evidence;
  if (terminal.role) return terminal.role;
  const terminals = filterTokens(tokens, 'terminal');
  const sideOfLine = findSideOfLine(evidence, terminal);
  if (terminals.length === 2 && !terminals.some(({ role }) => role))
    return sideOfLine ?? (terminal === terminals[0] ? 'departure' : 'arrival');

  const airportIndex = tokens
    .slice(0, tokens.indexOf(terminal))
    .findLastIndex(({ kind }) => kind === 'airport');
  const airport = tokens[airportIndex];
  if (airport?.kind !== 'airport' || !airports.departure || !airports.arrival) return undefined;
  // Where the two ends are columns, a lone terminal could be in either column.
  const isBesideAirport = sharesLine(airports) && airport.lineIndex === terminal.lineIndex;
  if (sharesLine(times) && !isBesideAirport) return undefined;
  if (sideOfLine) return sideOfLine;
  if (airports.departure.includes(airport)) return 'departure';
  const nextToken = tokens[tokens.indexOf(terminal) + 1];
  const isWithinArrival = airports.arrival.some((mention) => mention === nextToken);
  if (isBesideAirport && (terminal.isInBrackets || isWithinArrival)) return 'arrival';
  // After a route written as one phrase, "Terminal 5" may mean either end.
  const followsRoute = airports.departure.some((mention) => mention === tokens[airportIndex - 1]);
  return followsRoute || terminal.isOwnField ? undefined : 'arrival';
}

/** A lone unlabelled time is the departure, unless it is written beside the arrival airport. */
function findSchedule(evidence: FlightEvidence): Pick<FlightReservation, 'depTime' | 'arrTime'> {
  const { departure = [], arrival } = evidence.times;
  const depTime = departure[0]?.value;
  if (arrival || departure.some(({ role }) => role))
    return { depTime, arrTime: arrival?.[0]?.value };
  const sides = departure
    .filter(({ hasUnknownLabel }) => !hasUnknownLabel)
    .map((time) => findSideOfLine(evidence, time) ?? 'departure');
  return {
    depTime: sides.includes('departure') ? depTime : undefined,
    arrTime: sides.includes('arrival') ? depTime : undefined,
  };
}

function findBoardingTime({ tokens }: FlightEvidence): ClockTime | undefined {
  return filterTokens(tokens, 'time').find(({ role }) => role === 'boarding')?.value;
}

/** A flight that boards before midnight can leave on the day after its boarding date. */
function findDepartureDate(evidence: FlightEvidence): IsoDate | undefined {
  const [date] = evidence.dates.departure ?? [];
  const [time] = evidence.times.departure ?? [];
  const leavesNextDay =
    date?.role === 'boarding' && time && time.value < (findBoardingTime(evidence) ?? '');
  return date?.value && addDays(date.value, leavesNextDay ? 1 : 0);
}

export function buildFlight(evidence: FlightEvidence, referenceDate: IsoDate): FlightReservation {
  const { tokens, airports, dates, times } = evidence;
  const depDate = findDepartureDate(evidence);
  const hasOrigin = airports.arrival !== undefined || airports.departure?.some(({ role }) => role);
  const findTerminal = (side: Token['role']): string | undefined =>
    filterTokens(tokens, 'terminal').find(
      (terminal) => findTerminalSide(evidence, terminal) === side,
    )?.value;
  const flight: FlightReservation = {
    type: 'flight',
    flightNo: evidence.flight?.value,
    fromAirport: hasOrigin
      ? resolveAirport(airports.departure, depDate ?? referenceDate)
      : undefined,
    toAirport: resolveAirport(airports.arrival, depDate ?? referenceDate),
    depDate,
    arrDate: dates.arrival?.[0]?.value,
    ...findSchedule(evidence),
    boardingTime: findBoardingTime(evidence),
    depTerminal: findTerminal('departure'),
    arrTerminal: findTerminal('arrival'),
  };
  // Two unlabelled times that no flight could join are not its departure and arrival.
  const isMisread =
    listPossibleArrivalDates(flight)?.length === 0 && !times.departure?.some(({ role }) => role);
  return isMisread ? { ...flight, depTime: undefined, arrTime: undefined } : flight;
}
