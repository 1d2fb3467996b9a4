import { REDACTION_KINDS, type RedactionKind } from '../../model/chat';
import { removeDuplicates } from '../../model/collections';
import { MONTH_NAMES } from '../../model/dateFormat';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import type { PlanContext } from '../context';
import { listStayCountries } from '../route/stays';
import {
  createSearchIndex,
  findTermMatches,
  toSearchTerm,
  type SearchIndex,
  type TextRange,
} from './termSearch';

const PLACEHOLDER = '[removed]';
const MIN_REFERENCE_LENGTH = 3;
/** A term this long does not occur by chance inside a word or across two ("Isa" in "is a"). */
const DISTINCTIVE_TERM_LENGTH = 5;

/** Name parts that are also ordinary words of a travel question. */
const COMMON_WORDS = [
  ...MONTH_NAMES,
  ...'will can do don an the to so in on my he day long de van von'.split(' '),
];
const NAME_INTRODUCTION = /\b(name is|named|called|i am|i['’]?m|mrs?|ms|miss|dr)[.:\s]*$/i;

interface RedactedQuestion {
  text: string;
  redactions: RedactionKind[];
}

function listConfirmations({ legs, options, bookings }: Trip): string[] {
  return [...legs, ...options.flatMap((option) => option.legs), ...bookings].flatMap(
    ({ confirmation }) => confirmation ?? [],
  );
}

/** A field can hold several codes, as in "K7QX2P / 125-4412998120". */
function listReferenceTerms(field: string): string[] {
  const codes = field
    .split(/[\s,;:/()]+/)
    .filter((part) => /\d|^[A-Z]{6}$/.test(part))
    .map(toSearchTerm)
    .filter((term) => term.length >= DISTINCTIVE_TERM_LENGTH);
  return [toSearchTerm(field), ...codes].filter((term) => term.length >= MIN_REFERENCE_LENGTH);
}

function findReferences(index: SearchIndex, fields: readonly string[]): TextRange[] {
  return removeDuplicates(fields.flatMap(listReferenceTerms)).flatMap((term) => {
    const isDistinctive = term.length >= DISTINCTIVE_TERM_LENGTH && /\d/.test(term);
    return findTermMatches(index, term).filter(({ isWholeWord }) => isWholeWord || isDistinctive);
  });
}

function listWordTerms(text: string): string[] {
  return text
    .split(/[\s,./-]+/)
    .map(toSearchTerm)
    .filter(Boolean);
}

/** Includes the spelling on passports and tickets, where Müller is MUELLER. */
function listNameParts(name: string): string[] {
  const transliteratedName = name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
  return removeDuplicates(listWordTerms(`${name} ${transliteratedName}`));
}

/** Terms that mean something else when they stand alone: "Will I need a visa for Jordan in May?" */
function listAmbiguousTerms(trip: Trip): string[] {
  const airports = [trip.originAirport, trip.destAirport, ...trip.legs.map((leg) => leg.toAirport)];
  const placeNames = [...airports.map(getCityName), ...listStayCountries(trip).map(getCountryName)];
  return [...COMMON_WORDS, ...placeNames].flatMap(listWordTerms);
}

function findName(question: string, index: SearchIndex, name: string, trip: Trip): TextRange[] {
  const parts = listNameParts(name);
  const ambiguousTerms = listAmbiguousTerms(trip);
  const pairMatches = parts
    .flatMap((first) => parts.filter((part) => part !== first).map((second) => first + second))
    .flatMap((pair) => findTermMatches(index, pair));
  const partMatches = parts
    .filter((part) => part.length > 1)
    .flatMap((part) =>
      findTermMatches(index, part)
        .filter(({ hasSeparators }) => !hasSeparators || part.length >= DISTINCTIVE_TERM_LENGTH)
        .filter(
          ({ start }) =>
            !ambiguousTerms.includes(part) || NAME_INTRODUCTION.test(question.slice(0, start)),
        ),
    );
  return [...pairMatches, ...partMatches].filter(({ isWholeWord }) => isWholeWord);
}

/** Overlapping ranges share one placeholder. */
function replaceRanges(text: string, ranges: readonly TextRange[]): string {
  let result = '';
  let offset = 0;
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    if (start >= offset) result += text.slice(offset, start) + PLACEHOLDER;
    offset = Math.max(offset, end);
  }
  return result + text.slice(offset);
}

/** Removes the user's name, and the confirmations and policy references of every saved trip. */
export function redactQuestion(
  question: string,
  trip: Trip,
  { profile, savedTrips }: PlanContext,
): RedactedQuestion {
  const index = createSearchIndex(question);
  const trips = removeDuplicates([trip, ...savedTrips]);
  const policyRefs = trips.map(({ insurance }) => insurance.policyRef);
  const rangesByKind: Record<RedactionKind, TextRange[]> = {
    name: findName(question, index, profile.name, trip),
    confirmation: findReferences(index, trips.flatMap(listConfirmations)),
    policyRef: findReferences(index, policyRefs),
  };
  return {
    text: replaceRanges(question, Object.values(rangesByKind).flat()),
    redactions: REDACTION_KINDS.filter((kind) => rangesByKind[kind].length > 0),
  };
}
