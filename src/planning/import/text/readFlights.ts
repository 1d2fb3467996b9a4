import { groupBy } from '../../../model/collections';
import type { IsoDate } from '../../../model/dates';
import { deriveDepartureDate, resolveArrivalDate } from '../flightTimes';
import { dropDisagreements, mergeReservations } from '../mergeReservations';
import { findOnlyValue, type FlightReservation, type ReadContext } from '../reservation';
import {
  buildFlight,
  collectEvidence,
  isFlightToken,
  type FlightEvidence,
} from './interpretFlight';
import { matchReferences } from './matchReferences';
import { hasAirportCodes, segmentFlights } from './segmentFlights';
import { CONFIDENCE, hasToken, listTokens, type Line, type TokenOf } from './tokens';
import { AVIATION_WORD, CANCELLED_PHRASE, GROUND_TRAVEL_WORD } from './vocabulary';

const MENTIONS_CANCELLATION = new RegExp(`\\b${CANCELLED_PHRASE}\\b`);
const IS_CONDITIONAL = /\b(?:if|unless|when|wenn|falls|si)\b/;
const MENTIONS_AVIATION = new RegExp(`\\b${AVIATION_WORD}\\b`);
const MENTIONS_GROUND_TRAVEL = new RegExp(`\\b${GROUND_TRAVEL_WORD}\\b`);
const RECORD_LOCATOR = /^\w{5,7}$/;

const MAX_HEADING_DISTANCE = 8;
const MAX_SINGLE_FLIGHT_TOKEN_COUNT = 60;

/** True when a stay's date is nearer to the line than any flight number is. */
function isInLodgingSection(lines: Line[], lineIndex: number): boolean {
  const nearbyTokens = lines
    .slice(Math.max(0, lineIndex - MAX_HEADING_DISTANCE), lineIndex + MAX_HEADING_DISTANCE)
    .sort((left, right) => Math.abs(left.index - lineIndex) - Math.abs(right.index - lineIndex))
    .flatMap(({ tokens }) => tokens)
    .filter(
      ({ kind, role }) =>
        kind === 'flight' || (kind === 'date' && (role === 'checkIn' || role === 'checkOut')),
    );
  return nearbyTokens[0]?.kind === 'date' && nearbyTokens.some(({ role }) => role === 'checkOut');
}

/** An airline's own reference is the one that works at check-in, and an order number is not. */
function listFlightReferences(lines: Line[]): TokenOf<'reference'>[] {
  const references = listTokens(lines, 'reference').filter(({ issuer, lineIndex }) =>
    issuer ? issuer === 'airline' || issuer === 'agency' : !isInLodgingSection(lines, lineIndex),
  );
  const locators = references.filter(({ value }) => RECORD_LOCATOR.test(value));
  const preferences = [
    references.filter(({ issuer }) => issuer === 'airline'),
    locators.filter(({ issuer }) => issuer !== 'agency'),
    locators,
  ];
  return preferences.find(({ length }) => length > 0) ?? references;
}

/** The date of a heading such as "London to Sydney, 10 June", whose route is not the flight's. */
function findHeadingDate(
  lines: Line[],
  passage: FlightEvidence,
  previousPassage: FlightEvidence | undefined,
): IsoDate | undefined {
  const endIndex = passage.tokens[0]?.lineIndex ?? 0;
  const startIndex = (previousPassage?.tokens.at(-1)?.lineIndex ?? -1) + 1;
  const headingLines = lines.slice(Math.max(startIndex, endIndex - MAX_HEADING_DISTANCE), endIndex);
  const dates = listTokens(headingLines, 'date').filter(
    ({ role }) => role === undefined || role === 'departure',
  );
  return findOnlyValue(dates.map(({ value }) => value));
}

/** An onward flight is listed without a date when it leaves on the day the previous one lands. */
function findConnectionDate(
  flight: FlightReservation,
  previous: FlightReservation | undefined,
): IsoDate | undefined {
  if (!previous?.arrTime || !previous.toAirport || !flight.depTime) return undefined;
  const isOnward =
    flight.fromAirport === previous.toAirport && flight.toAirport !== previous.fromAirport;
  return isOnward && flight.depTime > previous.arrTime ? previous.arrDate : undefined;
}

function isMarkedCancelled(lines: Line[], { tokens }: FlightEvidence): boolean {
  return lines
    .slice(tokens[0]?.lineIndex, (tokens.at(-1)?.lineIndex ?? 0) + 1)
    .some(({ folded }) => MENTIONS_CANCELLATION.test(folded) && !IS_CONDITIONAL.test(folded));
}

/** Drops a passing mention, such as in a subject line, of a flight that is also listed in full. */
function removePassingMentions(flights: FlightReservation[]): FlightReservation[] {
  const listedFlights = groupBy(
    flights.filter(({ depDate, depTime, arrTime }) => depDate && depTime && arrTime),
    ({ flightNo }) => flightNo,
  );
  const numberedDepartures = new Set(
    flights.flatMap(({ flightNo, fromAirport, depTime }) =>
      flightNo ? `${fromAirport}${depTime}` : [],
    ),
  );
  return flights.filter(({ flightNo, fromAirport, depDate, depTime, arrTime }) =>
    flightNo
      ? (depDate && depTime && arrTime) || !listedFlights.has(flightNo)
      : !numberedDepartures.has(`${fromAirport}${depTime}`),
  );
}

/** Train numbers such as "EC 283" have the form of flight numbers, and join cities with airports. */
export function isAboutGroundTravel(lines: Line[]): boolean {
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ folded }) => pattern.test(folded)).length;
  return countLines(MENTIONS_GROUND_TRAVEL) > countLines(MENTIONS_AVIATION);
}

export function readFlights(lines: Line[], context: ReadContext): FlightReservation[] {
  const needsProof = isAboutGroundTravel(lines);
  const passages = segmentFlights(lines).filter(
    (passage) =>
      !needsProof || hasAirportCodes(passage) || passage.flight?.confidence === CONFIDENCE.labelled,
  );
  const confirmations = matchReferences(
    listFlightReferences(lines),
    passages.map(({ tokens }) => tokens[0]?.lineIndex ?? 0),
  );
  const flights: FlightReservation[] = [];
  passages.forEach((passage, index) => {
    const flight = buildFlight(passage, context.referenceDate);
    if (!hasToken(passage, 'date')) {
      flight.depDate =
        findHeadingDate(lines, passage, passages[index - 1]) ??
        findConnectionDate(flight, flights.at(-1));
    }
    flight.depDate ??= deriveDepartureDate(flight);
    const isCancelled = isMarkedCancelled(lines, passage) || undefined;
    flights.push(
      resolveArrivalDate({ ...flight, confirmation: confirmations[index], isCancelled }),
    );
  });
  return mergeReservations(removePassingMentions(flights), dropDisagreements);
}

/** For a calendar event or a wallet pass, whose whole text is about one flight. */
export function readSingleFlight(lines: Line[], context: ReadContext): FlightReservation {
  const tokens = lines.flatMap((line) => line.tokens.filter(isFlightToken));
  const evidence = collectEvidence(tokens.slice(0, MAX_SINGLE_FLIGHT_TOKEN_COUNT));
  const [confirmation] = matchReferences(listFlightReferences(lines), [0]);
  return { ...buildFlight(evidence, context.referenceDate), confirmation };
}
