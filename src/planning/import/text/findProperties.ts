import { findCountryByName } from '../../../reference/places/searchCountries';
import { cleanText } from '../fieldValues';
import { areTitlesCompatible } from '../mergeReservations';
import type { LodgingReservation } from '../reservation';
import { CELL_SEPARATOR } from './layout';
import type { Line } from './tokens';
import {
  ADDRESS_LABEL,
  HOTEL_BRAND,
  LODGING_WORD,
  PERSON_LABEL,
  PROPERTY_LABEL,
  PROPERTY_PHRASE,
  RENTAL_DESCRIPTION,
  STAY_WORD,
} from './vocabulary';

type ContactDetails = Pick<LodgingReservation, 'address' | 'phone'>;

export interface Property {
  details: ContactDetails & { title: string };
  /** The line that names the property. */
  lineIndex: number;
}

const MAX_TITLE_WORD_COUNT = 9;
const MAX_ADDRESS_LINE_COUNT = 4;
/** How far below its name a property's labelled address or phone number may be. */
const MAX_CONTACT_DISTANCE = 8;
const MAX_PROPERTY_COUNT = 50;

/** "Hotel:" or "Your booked property", as a whole cell or before a colon. */
const TITLE_LABEL = new RegExp(
  `(?:^| {2})(?:(?:your|ihre?) (?:[a-z]+ )?)?${PROPERTY_LABEL}(?: ?: *| {2}|$)`,
);
const TITLE_PHRASE = new RegExp(`\\b${PROPERTY_PHRASE} (?:the (?=${LODGING_WORD}))?`);
/** A new cell, a verb or preposition, a bracket, a dash, or punctuation other than that of "St.". */
const TITLE_END = / {2}| (?:is|has|ist|was|from|for|on|vom|von)\b| \(| - |(?<!\bst)[.!,](?: |$)|$/;
const EXPECTING_PHRASE = / (?:is expecting you|erwartet sie)\b/;
const HAS_LODGING_WORD = new RegExp(`\\b${LODGING_WORD}\\b`);
const HAS_HOTEL_BRAND = new RegExp(`\\b${HOTEL_BRAND}\\b`);
/** "Entire home hosted by Yuki", which stands below the title of a holiday rental. */
const RENTAL_SUBTITLE = new RegExp(`^${RENTAL_DESCRIPTION} hosted by\\b`);
const SALUTATION = /\b(?:your?|dear|hi|hello)\b/;
/** "Your stay at our hotel" names no hotel. */
const GENERIC_TITLE = /^(?:any|our|no|this) /i;
const HAS_FIELD = /[LDTR:]/;
/** A field, a street that starts with its number, or a sentence. */
const NOT_A_NAME = /[LDTR]|^\d|\.$/;
const SENTENCE_OR_HEADING = new RegExp(
  `[:!?@]|\\b(?:${STAY_WORD}|your?|our|we|is|ihre?|thanks?|team|(?:confirm|book|reserv|buchung|polic|detail|info)[a-z]*)\\b`,
);
const ADDRESS_FIELD = new RegExp(`^(?:(?:hotel|property) ?)?${ADDRESS_LABEL}(?: ?: *| {2}|$)`);
const PERSON_FIELD = new RegExp(`\\b${PERSON_LABEL}\\b`);
const NOT_AN_ADDRESS = new RegExp(
  `[LDTR:@+$€£!?]|\\b(?:${STAY_WORD}|tel|phone|fax|www|adults?|eur|usd|gbp|stars?)\\b`,
);
/** "Musterweg 7", "7a High Street" or "SE1 7PB". */
const STREET_OR_POSTCODE = /[a-z]{3}[.,]? \d|\d[a-z]?,? [a-z]|\b[a-z]{1,2}\d\w? \d[a-z]{2}\b/;
/** A number after "Tel" or "Phone", or a line that starts with "+". */
const PHONE =
  /(?:\b(?:tel|phone|telephone|telefono?)[.: ]{1,4}|^(?=\+))([+(\d][-+\d ()./]{5,22}\d)/;

/** The value after a label: the rest of the line, or else the next line. */
function findLabelledValue(lines: Line[], line: Line, label: RegExp): [string, Line] | undefined {
  const match = label.exec(line.folded);
  if (!match) return undefined;
  const value = line.original.slice(match.index + match[0].length);
  if (value) return [value, line];
  const nextLine = lines[line.index + 1];
  return match.index === 0 && nextLine && !HAS_FIELD.test(nextLine.masked)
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
export function findContactDetails(lines: Line[], titleLine: Line): ContactDetails {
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

/** True for a line that could be a name on its own, and is not a sentence, heading or field. */
function isNameLine({ folded, masked }: Line): boolean {
  return folded.includes(' ') && !SENTENCE_OR_HEADING.test(folded) && !NOT_A_NAME.test(masked);
}

function findTitleOnOwnLine(lines: Line[], line: Line): string | undefined {
  const isRentalTitle =
    RENTAL_SUBTITLE.test(lines[line.index + 1]?.folded ?? '') && !SALUTATION.test(line.folded);
  const isHotelName =
    HAS_LODGING_WORD.test(line.folded) ||
    (HAS_HOTEL_BRAND.test(line.folded) && listAddressLines(lines, line).length > 0);
  return isRentalTitle || (isHotelName && isNameLine(line)) ? line.original : undefined;
}

function readProperty(lines: Line[], line: Line): Property | undefined {
  const [labelledValue, titleLine = line] = findLabelledValue(lines, line, TITLE_LABEL) ?? [];
  const text = labelledValue ?? findTitleInSentence(line) ?? findTitleOnOwnLine(lines, line);
  const title = cleanText(text?.split(CELL_SEPARATOR)[0]);
  if (!title || title.split(' ').length > MAX_TITLE_WORD_COUNT) return undefined;
  if (GENERIC_TITLE.test(title) || RENTAL_SUBTITLE.test(line.folded)) return undefined;
  return { details: { title, ...findContactDetails(lines, titleLine) }, lineIndex: line.index };
}

/** The distinct properties that the text names, each with the mention that has its address. */
export function findProperties(lines: Line[]): Property[] {
  const properties: Property[] = [];
  for (const line of lines) {
    const property = properties.length < MAX_PROPERTY_COUNT && readProperty(lines, line);
    if (!property) continue;
    const { title, address } = property.details;
    const index = properties.findIndex(({ details }) => areTitlesCompatible(details.title, title));
    if (index < 0) properties.push(property);
    else if (address && !properties[index]?.details.address) properties[index] = property;
  }
  return properties;
}
