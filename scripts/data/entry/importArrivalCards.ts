import { citeAdvicePage } from '../../../src/reference/advicePage';
import type { ArrivalCard, CardRequirement } from '../../../src/reference/entry/arrivalCards';
import { hasCode } from '../../../src/reference/entry/entryTerms';
import { getCountryNameInSentence } from '../../../src/reference/places/countries';
import { ADVICE_SOURCES, toAdvicePage } from '../advice';
import { writeDataset } from '../files';
import { citeSource, SECONDARY_SOURCE } from './citations';
import { readPortalRows, type PortalRow } from './importPortals';

const REQUIREMENTS: Record<string, CardRequirement> = {
  required: 'required',
  'online-or-paper': 'onlineOrPaper',
  optional: 'optional',
};

/** Model-labelled: countries that do not ask their own citizens for the card. */
const VISITOR_ONLY_CODES = 'CN CV IN KR LA LV MY TH TW VN';

const EXIT_NOTE = 'You need another one to leave.';

/** Names that read in a sentence, and facts that the table has only inside a name or not at all. */
const OVERRIDES: Record<string, Partial<ArrivalCard>> = {
  CO: { name: 'Check-Mig form' },
  CU: { name: "D'Viajeros form" },
  CV: { name: 'EASE pre-registration', closesHoursBefore: 120 },
  DO: { name: 'E-ticket form', note: EXIT_NOTE },
  GT: { name: 'traveller declaration', note: EXIT_NOTE },
  ID: { name: 'All Indonesia arrival card' },
  JM: { name: 'Enter Jamaica form' },
  JP: { name: 'Visit Japan Web form' },
  LV: { name: 'entry declaration', closesHoursBefore: 48, note: 'Many nationalities are exempt.' },
  MY: { name: 'Malaysia Digital Arrival Card (MDAC)', opensHoursBefore: 72 },
  NZ: { note: 'It opens 24 hours before your journey starts.' },
  PH: { name: 'eTravel registration' },
  TH: { name: 'Thailand Digital Arrival Card (TDAC)' },
  TW: { name: 'Taiwan Arrival Card (TWAC)' },
  VN: { name: 'digital arrival card', note: 'It is used at Ho Chi Minh City airport.' },
  ZA: { name: 'traveller declaration', note: EXIT_NOTE },
};

const GENERIC_NAME = /^(Immigration|Online|Digital|Customs|Electronic|Landing|Traveller) /;

function toArrivalCard(row: PortalRow): ArrivalCard {
  const { country, name, url, linkedFrom, copyDate } = row;
  return {
    country,
    name: GENERIC_NAME.test(name) ? name.toLowerCase() : name,
    requirement: REQUIREMENTS[row.requirement] ?? 'uncertain',
    url,
    opensHoursBefore: Number(row.opensHoursBefore) || undefined,
    isForVisitorsOnly: hasCode(VISITOR_ONLY_CODES, country) || undefined,
    ...OVERRIDES[country],
    citation: linkedFrom
      ? citeAdvicePage(toAdvicePage(linkedFrom, copyDate))
      : citeSource(row, `Official arrival site for ${getCountryNameInSentence(country)}`),
  };
}

export function importArrivalCards(sourceDirectory: string): void {
  writeDataset('entry/arrivalCards.json', {
    title: 'Arrival cards',
    sources: [ADVICE_SOURCES.uk, ADVICE_SOURCES.ca, SECONDARY_SOURCE],
    records: readPortalRows(sourceDirectory)
      .filter(({ kind }) => kind === 'arrival-card')
      .map(toArrivalCard),
  });
}
