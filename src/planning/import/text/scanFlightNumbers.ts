import { removeDuplicates } from '../../../model/collections';
import { findAirline } from '../../../reference/flights/airlines';
import { findAirlineByName } from '../../../reference/import/airlineNames';
import { buildFlightNo } from '../fieldValues';
import { findOnlyValue } from '../reservation';
import {
  CONFIDENCE,
  isUpperCase,
  scanPattern,
  type Line,
  type Match,
  type TextProfile,
  type TokenContent,
} from './tokens';
import { FLIGHT_LABEL, NUMBER_WORD, OPERATOR_LABEL, WORDS_LIKE_AIRLINES } from './vocabulary';

// These two keep a match out of a longer word, a mail address, an amount, a date and a time.
const START = '(?<![\\w@]|\\w[-.])';
const END = '(?![\\w@%]|[-.,:]\\d)';
const DESIGNATOR = '[a-z]{2,3}|[a-z]\\d|\\d[a-z]';
const FLIGHT_NUMBER = new RegExp(`${START}(${DESIGNATOR})(?:-| {0,2})(\\d{1,4})[a-z]?${END}`, 'g');
const BARE_NUMBER = new RegExp(`\\b\\d{1,4}${END}`, 'g');

const AIRLINE_NAME_WORD_COUNTS = [4, 3, 2, 1];
const FULL_AIRLINE_NAME = /\b(?:[a-z]{2,15} ){1,3}air(?: ?lines|ways)\b/g;
const TRAILING_WORDS = /[a-z ]*$/;
const AFTER_WORD = /[a-z]{3} $/;
const AT_LINE_START = /^(?:# ?)?$/;
/** "Flight", "Flight no.:" or "Flight 2:", at the end of the text. */
const LABEL = `\\b${FLIGHT_LABEL}\\.?(?:[- ]${NUMBER_WORD}\\.?| \\d(?=:))?[-:#( ]{0,4}$`;
const AFTER_LABEL = new RegExp(LABEL);
const LABEL_LINE = new RegExp(`^${LABEL}`);
const AFTER_OPERATOR_LABEL = new RegExp(`\\b${OPERATOR_LABEL}\\b`);
const AFTER_OTHER_LABEL =
  /\b(?:seats?|gate|row|room|aircraft|equipment|box|suite|sitz|platz)[:. ]*$/;
const BEFORE_UNIT_OR_POSTCODE =
  /^ ?(?:[$€£]|(?:kgs?|lbs?|km|cm|miles|min(?:ute)?s?|hours?|days?|eur|usd|gbp)\b)|^ \d[a-z]{2}\b/;
const AT_ROW_OR_CELL_START = /(?:^[\d. ]*| {2})$/;
const BEFORE_CODE_PAIR = /^ +[a-z]{3}(?:[-/> ]+| to )[a-z]{3}\b/;
/** Aircraft types, gates such as "B22", and booking statuses such as "HK1". */
const OTHER_CODE = /^(?:[ab][2-7]\d\d[a-z]?|e[12]\d\d|q400|[a-z]\d\d[a-z]?|(?:hk|tk|kk|co)\d)$/i;

function rateFlightNumber(
  match: Match,
  isLabelled: boolean,
  isCaseReliable: boolean,
): number | undefined {
  const { groups, original, before, after } = match;
  const [designator = '', digits = ''] = groups;
  if (BEFORE_UNIT_OR_POSTCODE.test(after) || AFTER_OTHER_LABEL.test(before)) return undefined;

  const isKnown = findAirline(designator.toUpperCase()) !== undefined;
  const isSpaced = original.includes(' ');
  const isWordLike = isSpaced && WORDS_LIKE_AIRLINES.has(designator);
  const isLowerCase = isCaseReliable && !isUpperCase(original);
  if (isLowerCase && isSpaced && (isWordLike || !isLabelled)) return undefined;
  if (AFTER_OPERATOR_LABEL.test(before)) return isKnown ? CONFIDENCE.doubtful : undefined;
  if (isLabelled && (isKnown || !isSpaced || (designator.length === 2 && !isWordLike)))
    return CONFIDENCE.labelled;

  if (!isKnown || OTHER_CODE.test(original) || (isSpaced && designator.length === 3))
    return undefined;
  // In a sentence, "at 1920" is a time and not a Royal Air Maroc flight.
  if (isWordLike && !AT_ROW_OR_CELL_START.test(before) && !BEFORE_CODE_PAIR.test(after))
    return undefined;
  return isWordLike || digits.length === 1 ? CONFIDENCE.doubtful : CONFIDENCE.plain;
}

/** The IATA designator of the airline whose name ends `text`. */
function findTrailingAirline(text: string): string | undefined {
  const words = TRAILING_WORDS.exec(text)?.[0].trimEnd().split(' ') ?? [];
  return AIRLINE_NAME_WORD_COUNTS.map((count) =>
    findAirlineByName(words.slice(-count).join(' ')),
  ).find(Boolean)?.iata;
}

export function listNamedAirlines(lines: Line[]): string[] {
  const names = lines.flatMap(({ folded }) => folded.match(FULL_AIRLINE_NAME) ?? []);
  return removeDuplicates(names.flatMap((name) => findTrailingAirline(name) ?? []));
}

function createFlightToken(
  designator: string | undefined,
  digits: string | undefined,
  confidence: number | undefined,
): TokenContent | undefined {
  if (designator === undefined || confidence === undefined) return undefined;
  const value = buildFlightNo(designator, digits);
  return value ? { kind: 'flight', value, confidence } : undefined;
}

/** Reads "Delta 1234" and "United Airlines flight 110". */
function parseNamedFlight({ original, before, after }: Match): TokenContent | undefined {
  const nameText = before.replace(AFTER_LABEL, '');
  if (!AFTER_WORD.test(nameText) || BEFORE_UNIT_OR_POSTCODE.test(after)) return undefined;
  const isLabelled = nameText !== before && !AFTER_OPERATOR_LABEL.test(before);
  const confidence = isLabelled ? CONFIDENCE.labelled : CONFIDENCE.doubtful;
  return createFlightToken(findTrailingAirline(nameText), original, confidence);
}

export function scanFlightNumbers(
  line: Line,
  previousLine: Line | undefined,
  profile: TextProfile,
): void {
  const isLabelled = ({ before }: Match): boolean =>
    AT_LINE_START.test(before)
      ? LABEL_LINE.test(previousLine?.folded ?? '')
      : AFTER_LABEL.test(before);

  scanPattern(line, FLIGHT_NUMBER, (match) => {
    const [designator, digits] = match.groups;
    const confidence = rateFlightNumber(match, isLabelled(match), profile.isCaseReliable);
    return createFlightToken(designator, digits, confidence);
  });
  scanPattern(line, BARE_NUMBER, parseNamedFlight);
  // An airline leaves its own designator out of "Flight 2214". "Flight 1" is a heading.
  scanPattern(line, BARE_NUMBER, (match) => {
    const { original, after } = match;
    if (original.length === 1 || !isLabelled(match) || BEFORE_UNIT_OR_POSTCODE.test(after))
      return undefined;
    return createFlightToken(
      findOnlyValue(profile.listNamedAirlines()),
      original,
      CONFIDENCE.doubtful,
    );
  });
}
