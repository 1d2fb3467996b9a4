import type { Citation } from '../../../src/model/finding';
import { citeAdvicePage } from '../../../src/reference/advicePage';
import type { DataSource } from '../../../src/reference/dataset';
import { findOwnAdvice } from '../../../src/reference/entry/entryAdvice';

/** The day on which the undated source copies were read. */
const UNDATED_READ_DATE = '2027-01-07';

export const SECONDARY_SOURCE: DataSource = {
  name: 'Readings of official pages by open travel projects',
  licence: 'Facts only',
  dataDate: '2026-11',
};

const PUBLISHER_NAMES: Record<string, string> = {
  'canada.ca': 'Government of Canada',
  'cbp.gov': 'US Customs and Border Protection',
  'dfa.gov.ph': 'Philippine Department of Foreign Affairs',
  'dhs.gov': 'US Department of Homeland Security',
  'ease.gov.cv': 'Government of Cape Verde',
  'europa.eu': 'European Union',
  'gob.mx': 'Government of Mexico',
  'gob.ni': 'Government of Nicaragua',
  'gov.cn': 'Government of China',
  'gov.hk': 'Hong Kong government',
  'gov.kg': 'Government of Kyrgyzstan',
  'gov.uk': 'UK government',
  'gov.uz': 'Government of Uzbekistan',
  'homeaffairs.gov.au': 'Australian Department of Home Affairs',
  'ica.gov.sg': 'Singapore Immigration and Checkpoints Authority',
  'immigration.govt.nz': 'Immigration New Zealand',
  'irishimmigration.ie': 'Irish Immigration Service',
  'mfa.go.th': 'Thai Ministry of Foreign Affairs',
  'mfa.gov.gh': 'Ghanaian Ministry of Foreign Affairs',
  'mfa.gov.lv': 'Latvian Ministry of Foreign Affairs',
  'mofa.go.jp': 'Japanese Ministry of Foreign Affairs',
  'mofa.go.kr': 'South Korean Ministry of Foreign Affairs',
  'osac.gov': 'US Department of State',
  'state.gov': 'US Department of State',
  'tatnews.org': 'Tourism Authority of Thailand',
  'vietnam.travel': 'Vietnam National Authority of Tourism',
};

/** The provenance columns that every source file shares. */
export interface Provenance {
  url: string;
  copyDate: string | null;
  basis: string;
}

function getPublisherName(url: string): string {
  const hostname = `.${new URL(url).hostname}`;
  const match = Object.entries(PUBLISHER_NAMES).find(([domain]) => hostname.endsWith(`.${domain}`));
  if (!match) throw new Error(`PUBLISHER_NAMES has no entry for url ${url}`);
  return match[1];
}

export function citeSource(
  { url, copyDate, basis }: Provenance,
  sourceName: string = getPublisherName(url),
): Citation {
  return {
    sourceUrl: url,
    sourceName,
    reviewedOn: copyDate || UNDATED_READ_DATE,
    isAgeUnknown: copyDate ? undefined : true,
    basis: basis === 'official-copy' ? 'official' : 'secondHand',
  };
}

/** Cites the advice on `country` that is written for the nationality `audience`. */
export function citeAdvice(audience: string, country: string): Citation {
  const advice = findOwnAdvice(audience, country);
  if (!advice) throw new Error(`No advice for audience ${audience} on country ${country}`);
  return citeAdvicePage(advice.page);
}
