import { removeDuplicates } from '../../../model/collections';
import { CELL_SEPARATOR, splitCells } from './layout';
import {
  filterTokens,
  getTextBefore,
  hasToken,
  type Line,
  type Role,
  type Token,
  type TokenOf,
} from './tokens';
import {
  DEADLINE_WORD,
  MAIL_DATE_HEADER,
  MAIL_SUBJECT_HEADER,
  ORIGIN_WORD,
  REPLY_VERB,
  TIME_WORD,
} from './vocabulary';

type Label = TokenOf<'label'>;

/** A full stop after up to three letters ends an abbreviation, such as "Dep.". */
export const SENTENCE_END = /(?<!\b[a-z]{1,3})[.!?;] /;
const DATE_HEADER = new RegExp(`^${MAIL_DATE_HEADER} ?:`);
const OTHER_HEADER = new RegExp(`^(?:${MAIL_SUBJECT_HEADER} ?:|[a-z]{1,4} ?:.*@)`);
const REPLY_HEADER = new RegExp(`\\b${REPLY_VERB}\\b.*:$`);
const AFTER_DEADLINE_WORD = new RegExp(`(?<!T )\\b${DEADLINE_WORD} $`);
const AFTER_START_WORD = new RegExp(`\\b${ORIGIN_WORD} $`);
/** A word such as "Lounge", with no token between it and the time. */
const AFTER_UNKNOWN_LABEL = new RegExp(`\\b(?!${TIME_WORD}\\b)[a-z]{4}[^A-Z]*$`);
const GAP_BEFORE_TRAILING_LABEL = /^[ (]*$/;
const HAS_DIGIT_OR_TIME = /[\dT]/;
const HAS_DIGIT_OR_TOKEN = /[\dA-Z]/;
/** The rest of "Boarding for this flight starts at", whose time is on the next line. */
const UNFINISHED_SENTENCE = /^[^.T]*(?: at| on|:)$/;
/** How many lines without values may separate labels from the values below them. */
const MAX_LABEL_DISTANCE = 6;
const MAX_HEADER_WORD_COUNT = 3;

export function isScheduleRole(role: Role | undefined): boolean {
  return role === 'departure' || role === 'arrival';
}

/** True for the line of a forwarded or quoted mail that says when it was sent. */
function isMailDateLine(lines: Line[], { index, folded }: Line): boolean {
  if (!DATE_HEADER.test(folded)) return REPLY_HEADER.test(folded);
  return [lines[index - 1], lines[index + 1]].some((line) => OTHER_HEADER.test(line?.folded ?? ''));
}

function applyRole(token: Token, role: Role | undefined): void {
  const isTemporal = token.kind === 'date' || token.kind === 'time';
  if (role === 'duration' ? token.kind === 'time' : isTemporal || isScheduleRole(role))
    token.role ??= role;
}

/** Handles lines such as "14:25 Boarding  15:05 Departure". Returns false for any other line. */
function applyTrailingLabels({ tokens, masked }: Line): boolean {
  const pairs = tokens.flatMap((time, index) =>
    time.kind === 'time' ? [{ time, label: tokens[index + 1] }] : [],
  );
  const isTrailing =
    pairs.length === filterTokens(tokens, 'label').length &&
    pairs.every(
      ({ time, label }) =>
        label?.kind === 'label' &&
        GAP_BEFORE_TRAILING_LABEL.test(masked.slice(time.end, label.start)),
    );
  if (isTrailing) pairs.forEach(({ time, label }) => applyRole(time, label?.role));
  return isTrailing;
}

/** A label covers the values after it, up to the next label or the end of the sentence. */
function applyLeadingLabels({ tokens, masked }: Line): void {
  let label: Label | undefined;
  let coveredKinds: Token['kind'][] = [];
  for (const token of tokens) {
    const gap = masked.slice(label?.end, token.start);
    if (SENTENCE_END.test(gap) || (label?.role === 'duration' && HAS_DIGIT_OR_TIME.test(gap)))
      label = undefined;
    // In "Check in for flight BA5 on 10 June" the date is the flight's.
    if (label?.role === 'checkIn' && token.kind === 'date' && gap.includes('F')) continue;
    if (token.kind === 'label') {
      // "Original departure" is as unrelated as "original" alone.
      if (label?.role !== 'unrelated' || gap !== ' ') label = token;
      coveredKinds = [];
    } else {
      // "Departure: LHR 10:00 - JFK 13:00" labels only the first airport and the first time.
      const coversOneValue = isScheduleRole(label?.role);
      if (!coversOneValue || !coveredKinds.includes(token.kind)) applyRole(token, label?.role);
      coveredKinds.push(token.kind);
    }
  }
}

/** The roles of a line that holds only labels: a table header, or a label above its value. */
function listHeaderRoles({ tokens, masked }: Line): Role[] {
  const labels = filterTokens(tokens, 'label');
  if (labels.length < tokens.length || /\d/.test(masked)) return [];
  return splitCells(masked).flatMap(({ text, start, end }) => {
    if (text.split(' ').length > MAX_HEADER_WORD_COUNT) return [];
    const roles = labels
      .filter((label) => label.start >= start && label.end <= end)
      .map(({ role }) => role);
    // "Departs / Arrives" heads two values, but "Check-in closes" heads one.
    return roles.every(isScheduleRole) ? removeDuplicates(roles) : roles.slice(-1);
  });
}

/** The labels that end a line of values: a wrapped sentence, or column headers beside a date. */
function listOpenRoles({ tokens, masked }: Line): Role[] {
  if (!masked.endsWith('L')) {
    const label = filterTokens(tokens, 'label').at(-1);
    return label && UNFINISHED_SENTENCE.test(masked.slice(label.end)) ? [label.role] : [];
  }
  const labels = tokens.slice(tokens.findLastIndex(({ kind }) => kind !== 'label') + 1);
  const areColumns = masked.includes(CELL_SEPARATOR, labels[0]?.start);
  return filterTokens(areColumns ? labels : labels.slice(-1), 'label').map(({ role }) => role);
}

/** Labels that wait for the values on later lines. */
interface Header {
  roles: Role[];
  lineIndex: number;
  /** How many values of each kind have taken a role. */
  usedCounts: Partial<Record<Token['kind'], number>>;
}

function applyHeader(header: Header, line: Line): void {
  const { roles, usedCounts } = header;
  const distance = line.index - header.lineIndex;
  const times = filterTokens(line.tokens, 'time');
  if (roles.length > 1 && times.length === roles.length)
    times.forEach((time, index) => applyRole(time, roles[index]));
  if (distance > MAX_LABEL_DISTANCE) return;

  // A heading such as "Payment" or "Layover" says nothing about a flight that follows it.
  const isHeading =
    roles.length === 1 && ['unrelated', 'duration', 'issued'].includes(roles[0] ?? '');
  if (isHeading && (distance > 1 || hasToken(line, 'airport', 'flight'))) return;

  for (const token of line.tokens) {
    const usedCount = usedCounts[token.kind] ?? 0;
    // Columns of a flight table are in the order of departure and arrival, and need no role.
    const needsRole =
      token.kind === 'time' || (roles.length === 1 ? distance === 1 : isStayHeader(roles));
    if (needsRole) applyRole(token, roles[0] === 'stay' ? 'stay' : roles[usedCount]);
    usedCounts[token.kind] = usedCount + 1;
  }
}

function isStayHeader(roles: Role[]): boolean {
  return roles.includes('checkOut') || roles[0] === 'arrival';
}

/** Applies the words before a time: "arrive by 08:50" is advice, not an arrival. */
function qualifyTimes(line: Line): void {
  for (const time of filterTokens(line.tokens, 'time')) {
    const before = getTextBefore(line, time.start);
    const isEndOfStay = time.role === 'checkOut' || time.role === 'departure';
    const isLimit = isEndOfStay
      ? time.role === 'checkOut' &&
        AFTER_START_WORD.test(before) &&
        !line.masked.includes('T', time.end)
      : AFTER_DEADLINE_WORD.test(before);
    if (isLimit) time.role = 'unrelated';
    time.hasUnknownLabel = AFTER_UNKNOWN_LABEL.test(before);
  }
}

/** Sets `role` on each value from the label that introduces it. */
export function assignRoles(lines: Line[]): void {
  let header: Header | undefined;
  for (const line of lines) {
    const roles = listHeaderRoles(line);
    if (roles.length > 0) {
      const continuesHeader =
        header !== undefined &&
        line.index - header.lineIndex <= MAX_LABEL_DISTANCE &&
        lines
          .slice(header.lineIndex + 1, line.index)
          .every(({ masked }) => !HAS_DIGIT_OR_TOKEN.test(masked));
      const earlierRoles = continuesHeader ? (header?.roles ?? []) : [];
      header = {
        roles: [...earlierRoles.slice(-MAX_LABEL_DISTANCE), ...roles],
        lineIndex: line.index,
        usedCounts: {},
      };
    } else if (line.tokens.length > 0 && isMailDateLine(lines, line)) {
      line.tokens.forEach((token) => applyRole(token, 'issued'));
    } else if (hasToken(line, 'label')) {
      if (!applyTrailingLabels(line)) applyLeadingLabels(line);
      const labelIndex = line.tokens.findIndex(({ kind }) => kind === 'label');
      if (header) applyHeader(header, { ...line, tokens: line.tokens.slice(0, labelIndex) });
      const openRoles = listOpenRoles(line);
      header =
        openRoles.length > 0
          ? { roles: openRoles, lineIndex: line.index, usedCounts: {} }
          : undefined;
    } else if (header) {
      applyHeader(header, line);
    }
    qualifyTimes(line);
  }
}
