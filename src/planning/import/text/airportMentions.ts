import {
  getAirportNameIndex,
  getDescriptionWords,
  type IndexedAirport,
} from '../../../reference/import/airportNames';
import { areNeighbours, haveCommonAirport } from './chooseAirport';
import { getTextAfter, getTextBefore, type Line, type TextProfile } from './tokens';
import { AIRPORT_WORDS, TIME_ZONE_ABBREVIATIONS, WORDS_LIKE_AIRPORT_NAMES } from './vocabulary';

const MAX_NAME_WORD_COUNT = 4;
/** Countries whose cities are written with a two-letter state, as in "Manchester, NH". */
const COUNTRIES_WITH_STATE_CODES = ['US', 'CA'];

const AFTER_STOP_WORD = /\b(?:via|uber|(?:stop|change|connect|connection|transfer) (?:in|at)) $/;
const AFTER_PERSON_WORD = /\b(?:mr|mrs|ms|dear|hi|hello|name|passenger|travell?er|air)[.:,]? +$/;
const AFTER_TIME = /T \(?$/;
/** A date, then perhaps the digit of its weekday. */
const AFTER_DATE = /D {1,2}(?:\w {1,2})?$/;
const WORD = /(?<![\w@])[a-z]+(?:'[a-z]+)?(?![\w@])/g;
const GAP_WITHIN_NAME = /^(?:\.? |[-/.])$/;
const GAP_BEFORE_DESCRIPTION = /^[-,./() ]{1,4}$/;
const GAP_BEFORE_ALTERNATIVE = /^ ?[([]?$/;
const BRACKETED_CODE = /^[([]...[)\]]/;
const BEFORE_AIRLINE_WORD = /^ air(?:lines?|ways)?\b/;

interface Word {
  text: string;
  start: number;
  end: number;
}

/** A run of words that describe one airport, such as "Tegel (TXL), Berlin, Germany". */
export interface Mention {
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
  return [...masked.matchAll(WORD)].flatMap((match) => {
    const text = match[0].replace("'", '');
    const [start, end] = [match.index, match.index + match[0].length];
    // Reservation systems print a route as one word after the date: "09JAN AMDAUH".
    if (text.length === 6 && AFTER_DATE.test(masked.slice(Math.max(0, start - 6), start))) {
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
    if (offset > 0 && !GAP_WITHIN_NAME.test(line.masked.slice(end, word.start))) break;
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
    if (!word || !GAP_BEFORE_DESCRIPTION.test(gap)) break;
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

export function isInBrackets(line: Line, { start, end }: Mention): boolean {
  return BRACKETED_CODE.test(line.masked.slice(Math.max(0, start - 1), end + 1));
}

/** Rejects a match that is a person, an airline, a time zone or a stop on the way. */
function isAirportMention(line: Line, mention: Mention, profile: TextProfile): boolean {
  const text = line.folded.slice(mention.start, mention.end);
  const before = getTextBefore(line, mention.start);
  const isTimeZone =
    AFTER_TIME.test(before) &&
    (TIME_ZONE_ABBREVIATIONS.has(text) || (text === 'ist' && profile.usesIndianTime));
  return (
    !isTimeZone &&
    !AFTER_STOP_WORD.test(before) &&
    (mention.hasCode || !AFTER_PERSON_WORD.test(before)) &&
    !BEFORE_AIRLINE_WORD.test(getTextAfter(line, mention.end))
  );
}

/** Of the two parts of "Barcelona (GRO)" or "Girona (Barcelona)", the one that is the airport. */
function findSpecificMention(line: Line, left: Mention, right: Mention): Mention | undefined {
  if (left.hasCode || !GAP_BEFORE_ALTERNATIVE.test(line.masked.slice(left.end, right.start)))
    return undefined;
  if (right.hasCode && isInBrackets(line, right)) return right;
  const [[leftAirport], [rightAirport]] = [left.candidates, right.candidates];
  if (!leftAirport || !rightAirport || !areNeighbours(leftAirport, rightAirport)) return undefined;
  return leftAirport.rank > rightAirport.rank ? left : right;
}

/** Every run of words in the line that could name an airport. */
export function listMentions(line: Line, profile: TextProfile): Mention[] {
  const words = listWords(line);
  const mentions: Mention[] = [];
  for (let index = 0; index < words.length;) {
    const mention = findMention(line, words, index);
    index += mention?.wordCount ?? 1;
    if (!mention || !isAirportMention(line, mention, profile)) continue;
    const previous = mentions.at(-1);
    const specificMention = previous && findSpecificMention(line, previous, mention);
    if (specificMention)
      Object.assign(previous, specificMention, {
        start: previous.start,
        end: mention.end,
        isCorroborated: true,
      });
    else mentions.push(mention);
  }
  return mentions;
}
