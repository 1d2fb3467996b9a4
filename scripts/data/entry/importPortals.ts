import type { Portal, PortalKind } from '../../../src/reference/entry/portals';
import { ADVICE_SOURCES } from '../advice';
import { readCsv, writeDataset } from '../files';
import { SECONDARY_SOURCE } from './citations';

export type PortalRow = Record<
  | 'country'
  | 'kind'
  | 'name'
  | 'requirement'
  | 'opensHoursBefore'
  | 'url'
  | 'linkedFrom'
  | 'copyDate'
  | 'basis',
  string
>;

const KINDS: Record<string, PortalKind> = {
  eta: 'authorisation',
  'online-visa': 'onlineVisa',
  'visa-info': 'visaInfo',
};

/** An empty name leaves the generic "travel authorisation". */
const SCHEME_NAMES: Record<string, string> = {
  'ETA (subclass 601)': 'Australian ETA',
  'eVisitor (subclass 651)': 'eVisitor',
  'Mozambique ETA and eVisa': 'Mozambique ETA',
  'Saudi ETA (British passports)': 'Saudi ETA',
  'Seychelles travel authorisation': '',
  'Suriname entry fee': 'Suriname tourist card',
};

const CONTRACTOR_URL = /vfsevisa\.com|snedai\.com|equatorialguinea-evisa\.com/;

/** Model-labelled from the UK and US advice and the portal table. */
const TIMINGS: Record<string, string> = {
  AZ: 'Applications are due at least 3 days ahead.',
  BJ: 'Applications are taken from 90 to 7 days ahead.',
  CI: 'Applications are due at least 10 working days ahead.',
  IQ: 'Applications are due at least 24 hours ahead.',
  KE: 'Kenya recommends applying at least 2 weeks ahead.',
  KH: 'Online applications are due at least 4 days ahead.',
  KR: 'Approval can take 72 hours.',
  LA: 'Online applications are due at least 5 days ahead.',
  MZ: 'Applications are due at least 5 working days ahead.',
  NP: 'The online form opens 15 days before you land.',
  NZ: 'Approval can take 72 hours.',
  SC: 'Applications open 30 days before you land.',
  TG: 'Applications are due at least 6 days ahead.',
};

export function readPortalRows(sourceDirectory: string): PortalRow[] {
  return readCsv<keyof PortalRow>(sourceDirectory, 'entry/portals.csv');
}

export function importPortals(sourceDirectory: string): void {
  const records = readPortalRows(sourceDirectory).flatMap((row): Portal | [] => {
    const kind = KINDS[row.kind];
    if (!kind || row.requirement === 'not-started') return [];
    return {
      area: row.country,
      kind,
      url: row.url,
      scheme: (kind === 'authorisation' && (SCHEME_NAMES[row.name] ?? row.name)) || undefined,
      timing: kind === 'visaInfo' ? undefined : TIMINGS[row.country],
      isContractor: CONTRACTOR_URL.test(row.url) || undefined,
    };
  });
  writeDataset('entry/portals.json', {
    title: 'Official visa and travel authorisation sites',
    sources: [ADVICE_SOURCES.uk, ADVICE_SOURCES.ca, ADVICE_SOURCES.au, SECONDARY_SOURCE],
    records,
  });
}
