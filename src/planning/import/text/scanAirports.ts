import {
  getAirportNameIndex,
  getDescriptionWords,
  type IndexedAirport,
} from '../../../reference/import/airportNames';
import { addToken, getTextAfter, getTextBefore, isUpperCase, type Line, type Role } from './tokens';
import {
  AIRPORT_WORDS,
  DESTINATION_WORD,
  ORIGIN_WORD,
  WORDS_LIKE_AIRPORT_CODES,
  WORDS_LIKE_AIRPORT_NAMES,
} from './vocabulary';

const MAX_NAME_WORD_COUNT = 4;
/** Countries whose cities are written with a two-letter state, as in "Manchester, NH". */
const COUNTRIES_WITH_STATE_CODES = ['US', 'CA'];

const ROUTE_CONNECTOR = new RegExp(`^\\)? *(?:-{0,2}>|-|/|${DESTINATION_WORD}|a|para) *\\(?$`);
const AFTER_ORIGIN_WORD = new RegExp(`(?:\\b${ORIGIN_WORD}:?|^(?:de|da|van) ?:) *$`);
const AFTER_DESTINATION_WORD = new RegExp(`(?:\\b${DESTINATION_WORD}:?|^(?:a|para) ?:) *$`);
const AFTER_TOKEN = /[LTDF](?: (?:at|in|airport))?[-:,.> (]*$/;
const BEFORE_TOKEN = /^[-:, )(]*(?:at )?[TDFM]/;
const AT_CELL_START = /(?:^| {2})$/;
const AT_CELL_END = /^(?:$| {2}| \()/;
const AFTER_STOP_WORD = /\b(?:via|uber|(?:stop|change|connect|connection|transfer) (?:in|at)) $/;
const AFTER_PERSON_WORD = /\b(?:mr|mrs|ms|dear|hi|hello|name|passenger|travell?er|air)[.:,]? +$/;
const BEFORE_AIRLINE_WORD = /^ air(?:lines?|ways)?\b/;

interface Word {
  text: string;
  start: number;
  end: number;
}

/** A run of words that describe one airport, such as "Tegel (TXL), Berlin, Germany". */
interface Mention {
  start: number;
  end: number;
  wordCount: number;
  candidates: IndexedAirport[];
  hasCode: boolean;
  /** True when a second part, such as the country or the word "Airport", supports the first. */
  isCorroborated: boolean;
}

function listWords({ masked }: Line): Word[] {
  const { byCode, byName } = getAirportNameIndex();
  return [...masked.matchAll(/(?<![\w@])[a-z]+(?:'[a-z]+)?(?![\w@])/g)].flatMap((match) => {
    const text = match[0].replace("'", '');
    const [start, end] = [match.index, match.index + match[0].length];
    // Reservation systems print a route as one word after the date: "09JAN AMDAUH".
    if (
      text.length === 6 &&
      /D {1,2}(?:\w {1,2})?$/.test(masked.slice(Math.max(0, start - 6), start))
    ) {
      const halves = [
        { text: text.slice(0, 3), start, end: start + 3 },
        { text: text.slice(3), start: start + 3, end },
      ];
      if (!byName.has(text) && halves.every((half) => byCode.has(half.text.toUpperCase())))
        return halves;
    }
    return [{ text, start, end }];
  });
}

/** The longest airport name, or else the code, that starts at `words[index]`. */
function findMentionStart(line: Line, words: Word[], index: number): Mention | undefined {
  const { byCode, byName } = getAirportNameIndex();
  const { start, text } = words[index] as Word;
  const airport = text.length === 3 ? byCode.get(text.toUpperCase()) : undefined;
  const defaults = { start, hasCode: false, isCorroborated: false };
  let mention = airport && {
    ...defaults,
    end: start + 3,
    wordCount: 1,
    candidates: [airport],
    hasCode: true,
  };
  let name = '';
  let end = start;
  for (const [offset, word] of words.slice(index, index + MAX_NAME_WORD_COUNT).entries()) {
    if (offset > 0 && !/^(?:\.? |[-/.])$/.test(line.masked.slice(end, word.start))) break;
    name = offset === 0 ? word.text : `${name} ${word.text}`;
    end = word.end;
    const candidates = WORDS_LIKE_AIRPORT_NAMES.has(name) ? undefined : byName.get(name);
    if (candidates && name.length > (airport ? 3 : 2))
      mention = { ...defaults, end, wordCount: offset + 1, candidates };
  }
  return mention;
}

/** The candidates that `word` can describe when it follows their name after `gap`. */
function narrowCandidates(candidates: IndexedAirport[], word: Word, gap: string): IndexedAirport[] {
  if (AIRPORT_WORDS.has(word.text)) return candidates;
  const matches = candidates.filter((airport) => getDescriptionWords(airport).has(word.text));
  if (matches.length > 0 || word.text.length !== 2 || gap !== ', ') return matches;
  return candidates.filter(({ record: [, , , country] }) =>
    COUNTRIES_WITH_STATE_CODES.includes(country),
  );
}

/** Reads the mention at `words[index]`, taking in each further word that describes its airport. */
function findMention(line: Line, words: Word[], index: number): Mention | undefined {
  const mention = findMentionStart(line, words, index);
  while (mention) {
    const word = words[index + mention.wordCount];
    const gap = line.masked.slice(mention.end, word?.start);
    if (!word || !/^[-,./() ]{1,4}$/.test(gap)) break;
    const candidates = narrowCandidates(mention.candidates, word, gap);
    if (candidates.length === 0) break;
    // In "Delhi - New York", "New" starts another name, though it also describes Delhi.
    const next = findMentionStart(line, words, index + mention.wordCount);
    if (next && next.wordCount > 1 && !haveCommonAirport(next.candidates, candidates)) break;
    mention.hasCode ||= candidates.some(({ iata }) => iata === word.text.toUpperCase());
    mention.isCorroborated ||= word.text.length > 2 || gap === ', ';
    mention.candidates = candidates;
    mention.end = word.end;
    mention.wordCount += 1;
  }
  return mention;
}

export function haveCommonAirport(left: IndexedAirport[], right: IndexedAirport[]): boolean {
  return left.some((airport) => right.includes(airport));
}

function isInBrackets(line: Line, { start, end }: Mention): boolean {
  return /^[([]...[)\]]/.test(line.masked.slice(Math.max(0, start - 1), end + 1));
}

/** Rejects a match that is a person, an airline or a stop on the way. */
function isAirportMention(line: Line, mention: Mention): boolean {
  const before = getTextBefore(line, mention.start);
  return (
    !AFTER_STOP_WORD.test(before) &&
    (mention.hasCode || !AFTER_PERSON_WORD.test(before)) &&
    !BEFORE_AIRLINE_WORD.test(getTextAfter(line, mention.end))
  );
}

function listMentions(line: Line): Mention[] {
  const words = listWords(line);
  const mentions: Mention[] = [];
  for (let index = 0; index < words.length;) {
    const mention = findMention(line, words, index);
    index += mention?.wordCount ?? 1;
    if (!mention || !isAirportMention(line, mention)) continue;
    const previous = mentions.at(-1);
    // In "Barcelona (GRO)" the code overrules the name.
    const overrulesName =
      previous?.hasCode === false &&
      isInBrackets(line, mention) &&
      /^ ?[([]$/.test(line.masked.slice(previous.end, mention.start));
    if (overrulesName)
      Object.assign(previous, mention, { start: previous.start, isCorroborated: true });
    else mentions.push(mention);
  }
  return mentions;
}

function formsRoute(line: Line, left: Mention | undefined, right: Mention | undefined): boolean {
  if (!left || !right) return false;
  const gap = line.masked.slice(left.end, right.start);
  const areCodes = left.hasCode && right.hasCode;
  // A slash between names is how tickets write a passenger: "JACKSON/AUSTIN".
  if (gap.trim() === '' || gap === '/')
    return areCodes && (gap === '/' || /[FD]/.test(line.masked));
  return ROUTE_CONNECTOR.test(gap);
}

function findDirection(textBefore: string): Role | undefined {
  if (AFTER_ORIGIN_WORD.test(textBefore)) return 'departure';
  return AFTER_DESTINATION_WORD.test(textBefore) ? 'arrival' : undefined;
}

/**
 * Thousands of codes and city names are also words, so a match counts only where its surroundings
 * call for an airport. With `isCaseReliable`, it must also be capitalized like a code or a name.
 */
export function scanAirports(line: Line, isCaseReliable: boolean): void {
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

  const mentions = listMentions(line);
  const acceptedMentions = mentions.flatMap((mention, index) => {
    const before = getTextBefore(line, mention.start);
    const after = getTextAfter(line, mention.end);
    if (isRoute(mention, mentions[index + 1])) return [{ mention, role: 'departure' as const }];
    if (isRoute(mentions[index - 1], mention)) return [{ mention, role: 'arrival' as const }];

    const role = findDirection(before);
    const endsCell = AT_CELL_END.test(after);
    const isIntroduced = role !== undefined || AFTER_TOKEN.test(before);
    const isExpected = isWordLike(mention)
      ? (isIntroduced || AT_CELL_START.test(before)) && (endsCell || /^ [TM]/.test(after))
      : isIntroduced || BEFORE_TOKEN.test(after) || (AT_CELL_START.test(before) && endsCell);
    const isAccepted =
      (mention.hasCode && mention.isCorroborated) ||
      ((!isCaseReliable || isCapitalized(mention)) &&
        (isExpected || mention.isCorroborated || isInBrackets(line, mention)));
    return isAccepted ? [{ mention, role }] : [];
  });

  for (const { mention, role } of acceptedMentions) {
    const { start, end, candidates, hasCode } = mention;
    addToken(line, start, end, { kind: 'airport', candidates, hasCode, role });
  }
}
