import { SENTENCE_END } from './assignRoles';
import { collectEvidence, isFlightToken, type FlightEvidence } from './interpretFlight';
import { CONFIDENCE, filterTokens, hasToken, type Line, type Token } from './tokens';

/** The largest passage that can describe one flight. These bounds keep the search linear. */
const MAX_PASSAGE_TOKEN_COUNT = 24;
const MAX_PASSAGE_LINE_COUNT = 40;

const SCORES = {
  mainField: 2,
  minorField: 0.8,
  /** Makes one complete flight worth more than its two halves. */
  completeFlight: 4,
  /** A date between two flights is more often the heading of the second. */
  leadingDate: 0.3,
  perPassage: -6,
  perLine: -0.08,
};
/** Keeps a heading from taking the flight number away from the timed details below it. */
const UNTIMED_PASSAGE_WEIGHT = 0.1;

/** The tokens of one line or sentence, which are never split between two flights. */
type Clause = Token[];

/** Of three unlabelled times any two could be the schedule, so the flight is read without them. */
function removeSurplusTimes(clause: Clause): Clause {
  const times = filterTokens(clause, 'time').filter(({ role }) => !role);
  if (new Set(times.map(({ value }) => value)).size <= 2) return clause;
  return clause.filter(({ kind, role }) => kind !== 'time' || role);
}

function listClauses({ tokens, masked }: Line): Clause[] {
  const clauses: Clause[] = [];
  for (const token of tokens.filter(isFlightToken)) {
    const clause = clauses.at(-1);
    if (clause && !SENTENCE_END.test(masked.slice(clause.at(-1)?.start, token.start)))
      clause.push(token);
    else clauses.push([token]);
  }
  // Text that has lost its line ends can hold several whole flights in one sentence.
  return clauses.flatMap((clause) =>
    filterTokens(clause, 'flight').length > 1 && filterTokens(clause, 'airport').length > 3
      ? clause.map((token) => [token])
      : [removeSurplusTimes(clause)],
  );
}

export function hasAirportCodes({ airports }: FlightEvidence): boolean {
  return [airports.departure, airports.arrival].every((mentions) =>
    mentions?.some(({ hasCode }) => hasCode),
  );
}

/** An arrival time that is followed by another time ends one flight, and does not start the next. */
function isDepartureWrittenFirst({ tokens, times }: FlightEvidence): boolean {
  return filterTokens(tokens, 'time')[0] !== times.arrival?.[0];
}

/** The less certain the flight number, the more of the flight must be there. */
function describesFlight(evidence: FlightEvidence): boolean {
  const { flight, airports, dates, times } = evidence;
  const hasRoute = Boolean(airports.departure && airports.arrival);
  const hasSchedule = Boolean(times.departure && times.arrival);
  const hasDateOrTime = Boolean(dates.departure ?? times.departure);
  const hasCodes = hasAirportCodes(evidence);
  switch (flight?.confidence) {
    case CONFIDENCE.labelled:
      return hasRoute || hasDateOrTime;
    case CONFIDENCE.plain:
      return hasRoute ? hasCodes || hasDateOrTime : hasSchedule && dates.departure !== undefined;
    case CONFIDENCE.doubtful:
      return hasRoute && (hasSchedule || (hasCodes && dates.departure !== undefined));
    default:
      return hasCodes && hasSchedule && isDepartureWrittenFirst(evidence);
  }
}

function countMainFields({ airports, dates, times }: FlightEvidence): number {
  return [
    airports.departure,
    airports.arrival,
    times.departure,
    times.arrival,
    dates.departure,
  ].filter(Boolean).length;
}

function scorePassage(evidence: FlightEvidence, lineCount: number): number {
  const { tokens, flight, airports, dates, times } = evidence;
  const minorFields = [
    dates.arrival,
    ...filterTokens(tokens, 'terminal').slice(0, 2),
    ...filterTokens(tokens, 'time').map(({ role }) => role),
    // A code, or a name with one meaning, settles a name such as "London".
    ...[airports.departure, airports.arrival].map((mentions) =>
      mentions?.some(({ candidates }) => candidates.length === 1),
    ),
  ];
  const isComplete = airports.departure && airports.arrival && times.departure && times.arrival;
  const dateLineIndex = dates.departure?.[0]?.lineIndex ?? Infinity;
  const score =
    SCORES.perPassage +
    SCORES.perLine * lineCount +
    (flight ? SCORES.mainField * (1 + flight.confidence) : 0) +
    SCORES.mainField * countMainFields(evidence) +
    SCORES.minorField * minorFields.filter(Boolean).length +
    (isComplete ? SCORES.completeFlight : 0) +
    (dateLineIndex <= (times.departure?.[0]?.lineIndex ?? -1) ? SCORES.leadingDate : 0);
  return times.departure ? score : score * UNTIMED_PASSAGE_WEIGHT;
}

/** A choice of passages as a linked list, last passage first. */
interface Segmentation {
  score: number;
  last?: { evidence: FlightEvidence; rest: Segmentation };
}

/**
 * Divides the text into one passage for each flight. Senders put the flight number before, among or
 * after its details, so no order is assumed: dynamic programming finds the non-overlapping passages
 * that explain the most values without a contradiction.
 */
export function segmentFlights(lines: Line[]): FlightEvidence[] {
  const clauses = lines.flatMap(listClauses);
  let best: Segmentation = { score: 0 };
  const bestByClauseCount = [best];

  clauses.forEach((lastClause, lastIndex) => {
    let tokens: Token[] = [];
    for (let firstIndex = lastIndex; firstIndex >= 0; firstIndex -= 1) {
      tokens = [...(clauses[firstIndex] ?? []), ...tokens];
      const lineCount = (lastClause[0]?.lineIndex ?? 0) - (tokens[0]?.lineIndex ?? 0);
      if (tokens.length > MAX_PASSAGE_TOKEN_COUNT || lineCount > MAX_PASSAGE_LINE_COUNT) break;
      if (!hasToken({ tokens }, 'flight', 'airport')) continue;
      const evidence = collectEvidence(tokens);
      // A single clause cannot shrink, so it keeps the fields that are not in conflict.
      if (evidence.hasConflict && firstIndex < lastIndex) break;
      const rest = bestByClauseCount[firstIndex];
      if (!rest || !describesFlight(evidence)) continue;
      const score = rest.score + scorePassage(evidence, lineCount);
      if (score > best.score) best = { score, last: { evidence, rest } };
    }
    bestByClauseCount.push(best);
  });

  const passages: FlightEvidence[] = [];
  for (let link = best.last; link; link = link.rest.last) passages.push(link.evidence);
  return passages.reverse();
}
