import { findAirline } from '../../../reference/flights/airlines';
import { findAirlineByName } from '../../../reference/import/airlineNames';
import { buildFlightNo } from '../fieldValues';
import {
  CONFIDENCE,
  isUpperCase,
  scanPattern,
  type Line,
  type Match,
  type TokenContent,
} from './tokens';
import { FLIGHT_LABEL, NUMBER_WORD, OPERATOR_LABEL, WORDS_LIKE_AIRLINES } from './vocabulary';

const FLIGHT_NUMBER =
  /(?<![\w@]|\w[-.])([a-z]{2,3}|[a-z]\d|\d[a-z])(?:-| {0,2})(\d{1,4})[a-z]?(?![\w@%]|[-.,:]\d)/g;
const BARE_NUMBER = /\b\d{1,4}(?![\w@%]|[-.,:]\d)/g;
const AIRLINE_NAME_WORD_COUNTS = [4, 3, 2, 1];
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

/** Reads "Delta 1234" and "United Airlines flight 110". */
function parseNamedFlight({ original, before, after }: Match): TokenContent | undefined {
  const nameText = before.replace(AFTER_LABEL, '');
  const words = /[a-z ]*$/.exec(nameText)?.[0].trimEnd().split(' ') ?? [];
  if (!/[a-z]{3} $/.test(nameText) || BEFORE_UNIT_OR_POSTCODE.test(after)) return undefined;
  const airline = AIRLINE_NAME_WORD_COUNTS.map((count) =>
    findAirlineByName(words.slice(-count).join(' ')),
  ).find(Boolean);
  const value = airline && buildFlightNo(airline.iata, original);
  if (!value) return undefined;
  const isLabelled = nameText !== before && !AFTER_OPERATOR_LABEL.test(before);
  return {
    kind: 'flight',
    value,
    confidence: isLabelled ? CONFIDENCE.labelled : CONFIDENCE.doubtful,
  };
}

export function scanFlightNumbers(
  line: Line,
  previousLine: Line | undefined,
  isCaseReliable: boolean,
): void {
  scanPattern(line, FLIGHT_NUMBER, (match) => {
    const isLabelled = match.before
      ? AFTER_LABEL.test(match.before)
      : LABEL_LINE.test(previousLine?.folded ?? '');
    const confidence = rateFlightNumber(match, isLabelled, isCaseReliable);
    const value = buildFlightNo(match.groups[0], match.groups[1]);
    return confidence === undefined || !value ? undefined : { kind: 'flight', value, confidence };
  });
  scanPattern(line, BARE_NUMBER, parseNamedFlight);
}
