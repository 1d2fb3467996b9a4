import { findCountryByName } from '../../../reference/places/searchCountries';
import { cleanText } from '../fieldValues';
import { areTitlesCompatible } from '../mergeReservations';
import type { LodgingReservation } from '../reservation';
import { CELL_SEPARATOR } from './lines';
import type { Line } from './tokens';
import {
  ADDRESS_LABEL,
  LODGING_WORD,
  PERSON_LABEL,
  PROPERTY_LABEL,
  PROPERTY_PHRASE,
  STAY_WORD,
} from './vocabulary';

export type Property = Pick<LodgingReservation, 'title' | 'address' | 'phone'>;

const MAX_TITLE_WORD_COUNT = 9;
const MAX_ADDRESS_LINE_COUNT = 4;
/** How far below its name a property's labelled address or phone number may be. */
const MAX_CONTACT_DISTANCE = 8;
const MAX_PROPERTY_COUNT = 50;

const TITLE_LABEL = new RegExp(
  `(?:^| {2})(?:(?:your|ihre?) (?:[a-z]+ )?)?${PROPERTY_LABEL}(?: ?: *| {2}|$)`,
);
const TITLE_PHRASE = new RegExp(`\\b${PROPERTY_PHRASE} (?:the (?=${LODGING_WORD}))?`);
const TITLE_END = / {2}| (?:is|has|ist|was|from|for|on|vom|von)\b| \(| - |(?<!\bst)[.!,](?: |$)|$/;
const EXPECTING_PHRASE = / (?:is expecting you|erwartet sie)\b/;
const HAS_LODGING_WORD = new RegExp(`\\b${LODGING_WORD}\\b`);
const SENTENCE_OR_HEADING = new RegExp(
  `[:!?@]|\\b(?:${STAY_WORD}|your?|our|we|is|ihre?|thanks?|team|(?:confirm|book|reserv|buchung|polic|detail|info)[a-z]*)\\b`,
);
const ADDRESS_FIELD = new RegExp(`^(?:(?:hotel|property) ?)?${ADDRESS_LABEL}(?: ?: *| {2}|$)`);
const PERSON_FIELD = new RegExp(`\\b${PERSON_LABEL}\\b`);
const NOT_AN_ADDRESS = new RegExp(
  `[LDTR:@+$€£!?]|\\b(?:${STAY_WORD}|tel|phone|fax|www|adults?|eur|usd|gbp|stars?)\\b`,
);
const STREET_OR_POSTCODE = /[a-z]{3}[.,]? \d|\d[a-z]?,? [a-z]/;
const PHONE =
  /(?:\b(?:tel|phone|telephone|telefono?)[.: ]{1,4}|^(?=\+))([+(\d][-+\d ()./]{5,22}\d)/;

/** The value after a label: the rest of the line, or else the next line. */
function findLabelledValue(lines: Line[], line: Line, label: RegExp): [string, Line] | undefined {
  const match = label.exec(line.folded);
  if (!match) return undefined;
  const value = line.original.slice(match.index + match[0].length);
  if (value) return [value, line];
  const nextLine = lines[line.index + 1];
  return match.index === 0 && nextLine && !/[LDTR:]/.test(nextLine.masked)
    ? [nextLine.original, nextLine]
    : undefined;
}

/** The lines after `line` that are a street, a town with its postcode or a country. */
function listAddressLines(lines: Line[], line: Line): string[] {
  const candidates = lines.slice(line.index + 1, line.index + 1 + MAX_ADDRESS_LINE_COUNT);
  const endIndex = candidates.findIndex(
    ({ masked, folded, original }) =>
      NOT_AN_ADDRESS.test(masked) ||
      folded.includes(CELL_SEPARATOR) ||
      !(STREET_OR_POSTCODE.test(folded) || findCountryByName(original)),
  );
  return candidates.slice(0, endIndex < 0 ? undefined : endIndex).map(({ original }) => original);
}

/** The address and phone number that follow `titleLine`. */
export function findContactDetails(lines: Line[], titleLine: Line): Property {
  const nearbyLines = lines.slice(titleLine.index + 1, titleLine.index + 1 + MAX_CONTACT_DISTANCE);
  // What follows the guest's name is the guest's own address and number.
  const personIndex = nearbyLines.findIndex(({ folded }) => PERSON_FIELD.test(folded));
  const contactLines = nearbyLines.slice(0, personIndex < 0 ? undefined : personIndex);
  const [street, streetLine = titleLine] =
    contactLines.map((line) => findLabelledValue(lines, line, ADDRESS_FIELD)).find(Boolean) ?? [];
  const addressParts = [
    street?.split(CELL_SEPARATOR)[0] ?? [],
    listAddressLines(lines, streetLine),
  ];
  return {
    address: cleanText(addressParts.flat().join('\n')),
    phone: contactLines.map(({ folded }) => PHONE.exec(folded)?.[1]).find(Boolean),
  };
}

/** A name in a sentence such as "Your stay at Hotel Sol is confirmed". */
function findTitleInSentence({ folded, original }: Line): string | undefined {
  const phrase = TITLE_PHRASE.exec(folded);
  if (!phrase) return original.slice(0, Math.max(0, folded.search(EXPECTING_PHRASE))) || undefined;
  const start = phrase.index + phrase[0].length;
  return original.slice(start, start + folded.slice(start).search(TITLE_END));
}

function readProperty(lines: Line[], line: Line): Property | undefined {
  const [labelledValue, titleLine = line] = findLabelledValue(lines, line, TITLE_LABEL) ?? [];
  const isNameLine =
    HAS_LODGING_WORD.test(line.folded) &&
    line.folded.includes(' ') &&
    !SENTENCE_OR_HEADING.test(line.folded) &&
    !/[LDTR]|^\d|\.$/.test(line.masked);
  const text =
    labelledValue ?? findTitleInSentence(line) ?? (isNameLine ? line.original : undefined);
  const title = cleanText(text?.split(CELL_SEPARATOR)[0]);
  if (
    !title ||
    title.split(' ').length > MAX_TITLE_WORD_COUNT ||
    /^(?:any|our|no|this) /i.test(title)
  )
    return undefined;
  return { title, ...findContactDetails(lines, titleLine) };
}

/** The distinct places to stay that the text names, each with the mention that has its address. */
export function findProperties(lines: Line[]): Property[] {
  const properties: Property[] = [];
  for (const line of lines) {
    const property = properties.length < MAX_PROPERTY_COUNT && readProperty(lines, line);
    if (!property) continue;
    const index = properties.findIndex(({ title }) => areTitlesCompatible(title, property.title));
    if (index < 0) properties.push(property);
    else if (property.address && !properties[index]?.address) properties[index] = property;
  }
  return properties;
}
