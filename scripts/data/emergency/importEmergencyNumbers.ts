import {
  MAIN_SERVICES,
  type EmergencyLine,
  type EmergencyNumberRecord,
  type EmergencyService,
} from '../../../src/reference/emergency/emergencyNumbers';
import { findCountry, getCountryNameInSentence } from '../../../src/reference/places/countries';
import { ADVICE_SOURCES, toAdvicePage } from '../advice';
import { readCsv, readJson, writeDataset } from '../files';
import { CAVEATS, FALLBACK_COUNTRIES } from './numberOverrides';
import { getDigits } from './phoneNumbers';

const PARSED_SERVICES = ['general', ...MAIN_SERVICES] as const;

type PublishedNumbers = Record<(typeof PARSED_SERVICES)[number], string[]> & {
  text: string[];
  url: string;
};

interface SourceEntry {
  check?: Record<string, string>;
  fcdo?: PublishedNumbers;
  smartraveller?: PublishedNumbers;
  libphonenumber?: string[];
}

type NoteRow = Record<'country' | 'service' | 'phone' | 'note', string>;

function listParsedLines(numbers: PublishedNumbers | undefined): EmergencyLine[] {
  return PARSED_SERVICES.flatMap((service) =>
    (numbers?.[service] ?? []).map((phone): EmergencyLine => [service, phone]),
  );
}

/** Throws for a number that is not in the source text, so none can come from memory. */
function toNotedLine(
  { country, service, phone, note }: NoteRow,
  entry: SourceEntry,
): EmergencyLine {
  const text = [entry.fcdo, entry.smartraveller].flatMap((numbers) => numbers?.text ?? []);
  if (!text.some((sentence) => sentence.replace(/\s/g, ' ').includes(phone)))
    throw new Error(`numberNotes.csv: phone "${phone}" is not in the source text for ${country}`);
  return note ? [service as EmergencyService, phone, note] : [service as EmergencyService, phone];
}

/** An `other` line also replaces the same number where it was parsed as a main service. */
function isReplacedBy([service, phone]: EmergencyLine, replacement: EmergencyLine): boolean {
  return (
    getDigits(phone) === getDigits(replacement[1]) && [service, 'other'].includes(replacement[0])
  );
}

/** Prefers the UK advice. The Australian advice fills its gaps and supplies the conflicts. */
function buildRecord(country: string, entry: SourceEntry, rows: NoteRow[]): EmergencyNumberRecord {
  const { check, fcdo, smartraveller } = entry;
  const notedLines = rows.map((row) => toNotedLine(row, entry));
  const ukLines = listParsedLines(fcdo);
  const australianLines = listParsedLines(smartraveller);
  const conflicts = australianLines
    .filter(([service]) => check?.[service] === 'conflict')
    .map((line) => notedLines.find((noted) => isReplacedBy(line, noted)) ?? line);
  const knownServices = [...notedLines, ...ukLines].map(([service]) => service);
  const gapLines = australianLines.filter(
    ([service]) =>
      service !== 'general' &&
      !knownServices.includes('general') &&
      !knownServices.includes(service),
  );
  const usesSmartraveller = smartraveller && conflicts.length + gapLines.length > 0;
  const lines = [
    ...notedLines.filter((line) => !conflicts.includes(line)),
    ...[...ukLines, ...gapLines].filter(
      (line) => !notedLines.some((noted) => isReplacedBy(line, noted)),
    ),
  ];
  const generalPhones = lines.flatMap(([service, phone]) => (service === 'general' ? phone : []));
  return {
    country,
    // The source repeats a general number under each service, without its condition.
    lines: lines.filter(
      ([service, phone]) => service === 'general' || !generalPhones.includes(phone),
    ),
    conflicts: conflicts.length > 0 ? conflicts : undefined,
    caveat: CAVEATS[country],
    pages: [
      ...(fcdo ? [toAdvicePage(fcdo.url, ADVICE_SOURCES.uk.dataDate)] : []),
      ...(usesSmartraveller ? [toAdvicePage(smartraveller.url, ADVICE_SOURCES.au.dataDate)] : []),
    ],
  };
}

function buildFallbackRecord(
  country: string,
  { libphonenumber = [] }: SourceEntry,
  fallback: EmergencyNumberRecord,
): EmergencyNumberRecord {
  const lines = fallback.lines.filter(([, phone]) => libphonenumber.includes(phone));
  const caveat = `These come from the advice for ${getCountryNameInSentence(fallback.country)}, as we hold none for this place. Dialling data lists them here too.`;
  return { country, lines, caveat: lines.length > 0 ? caveat : undefined, pages: fallback.pages };
}

export function importEmergencyNumbers(sourceDirectory: string): void {
  const entries = readJson<Record<string, SourceEntry>>(
    sourceDirectory,
    'places/emergency/emergency-numbers.json',
  );
  const noteRows: NoteRow[] = readCsv(__dirname, 'numberNotes.csv');
  const buildCountryRecord = (country: string): EmergencyNumberRecord =>
    buildRecord(
      country,
      entries[country] ?? {},
      noteRows.filter((row) => row.country === country),
    );
  const records = Object.entries(entries).map(([country, entry]) => {
    const fallbackCountry = FALLBACK_COUNTRIES[country];
    return fallbackCountry
      ? buildFallbackRecord(country, entry, buildCountryRecord(fallbackCountry))
      : buildCountryRecord(country);
  });
  writeDataset('emergency/emergencyNumbers.json', {
    title: 'Emergency numbers',
    sources: [
      ADVICE_SOURCES.uk,
      ADVICE_SOURCES.au,
      {
        name: 'libphonenumber (used only to cross-check)',
        url: 'https://github.com/google/libphonenumber',
        licence: 'Apache-2.0',
        dataDate: '2026-07-16',
      },
    ],
    records: records.filter(
      ({ country, lines, caveat }) => findCountry(country) && (lines.length > 0 || caveat),
    ),
  });
}
