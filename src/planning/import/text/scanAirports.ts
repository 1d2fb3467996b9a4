import { isInBrackets, listMentions, type Mention } from './airportMentions';
import {
  addToken,
  getTextAfter,
  getTextBefore,
  hasToken,
  isUpperCase,
  type Line,
  type Role,
  type TextProfile,
} from './tokens';
import { DESTINATION_WORD, ORIGIN_WORD, WORDS_LIKE_AIRPORT_CODES } from './vocabulary';

const ROUTE_CONNECTOR = new RegExp(`^\\)? *(?:-{0,2}>|-|/|${DESTINATION_WORD}|a|para) *\\(?$`);
const AFTER_ORIGIN_WORD = new RegExp(`(?:\\b${ORIGIN_WORD}:?|^(?:de|da|van) ?:) *$`);
const AFTER_DESTINATION_WORD = new RegExp(`(?:\\b${DESTINATION_WORD}:?|^(?:a|para) ?:) *$`);
const AFTER_TOKEN = /[LTDF](?: (?:at|in|airport))?[-:,.> (]*$/;
const BEFORE_TOKEN = /^[-:, )(]*(?:at )?[TDFM]/;
const BEFORE_TIME_OR_TERMINAL = /^ (?:[->]{1,3} )?[TM]/;
const AT_CELL_START = /(?:^| {2})$/;
const AT_CELL_END = /^(?:$| {2}| \()/;

function formsRoute(line: Line, left: Mention | undefined, right: Mention | undefined): boolean {
  if (!left || !right) return false;
  const gap = line.masked.slice(left.end, right.start);
  const areCodes = left.hasCode && right.hasCode;
  // A slash between names is how tickets write a passenger: "JACKSON/AUSTIN".
  if (gap.trim() === '' || gap === '/')
    return areCodes && (gap === '/' || hasToken(line, 'flight', 'date'));
  return ROUTE_CONNECTOR.test(gap);
}

function findDirection(textBefore: string): Role | undefined {
  if (AFTER_ORIGIN_WORD.test(textBefore)) return 'departure';
  return AFTER_DESTINATION_WORD.test(textBefore) ? 'arrival' : undefined;
}

/**
 * Thousands of codes and city names are also words, so a match counts only where its surroundings
 * call for an airport. In mixed-case text, it must also be capitalized like a code or a name.
 */
export function scanAirports(line: Line, profile: TextProfile): void {
  const isWordLike = ({ start, end }: Mention): boolean =>
    WORDS_LIKE_AIRPORT_CODES.has(line.folded.slice(start, end));
  const isCapitalized = ({ start, end, hasCode }: Mention): boolean =>
    isUpperCase(line.original.slice(start, hasCode && end - start === 3 ? end : start + 1));

  function isRoute(left: Mention | undefined, right: Mention | undefined): boolean {
    if (!left || !right || !formsRoute(line, left, right)) return false;
    const wordLikeCount = [left, right].filter(isWordLike).length;
    if (wordLikeCount === 0 || left.end === right.start) return true;
    const gap = line.masked.slice(left.end, right.start);
    return (
      left.hasCode && right.hasCode && (/[->]/.test(gap) || (wordLikeCount === 1 && /\w/.test(gap)))
    );
  }

  const mentions = listMentions(line, profile);
  const acceptedMentions = mentions.flatMap((mention, index) => {
    const before = getTextBefore(line, mention.start);
    const after = getTextAfter(line, mention.end);
    if (isRoute(mention, mentions[index + 1])) return [{ mention, role: 'departure' as const }];
    if (isRoute(mentions[index - 1], mention)) return [{ mention, role: 'arrival' as const }];

    const role = findDirection(before);
    const endsCell = AT_CELL_END.test(after);
    const isIntroduced = role !== undefined || AFTER_TOKEN.test(before);
    const isExpected = isWordLike(mention)
      ? (isIntroduced || AT_CELL_START.test(before)) &&
        (endsCell || BEFORE_TIME_OR_TERMINAL.test(after))
      : isIntroduced || BEFORE_TOKEN.test(after) || (AT_CELL_START.test(before) && endsCell);
    const isAccepted =
      (mention.hasCode && mention.isCorroborated) ||
      ((!profile.isCaseReliable || isCapitalized(mention)) &&
        (isExpected || mention.isCorroborated || isInBrackets(line, mention)));
    return isAccepted ? [{ mention, role }] : [];
  });

  for (const { mention, role } of acceptedMentions) {
    const { start, end, candidates, hasCode } = mention;
    addToken(line, start, end, { kind: 'airport', candidates, hasCode, role });
  }
}
