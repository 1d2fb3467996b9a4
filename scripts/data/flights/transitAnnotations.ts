import type { TransitRule } from '../../../src/reference/flights/transitRules';
import { listCountries } from '../../../src/reference/places/countries';

/** Our wording of a source rule, and the facts that the source gives only in prose. */
export type TransitAnnotation = Omit<TransitRule, 'id' | 'via' | 'citation'>;

/** The EU and Schengen states together are also the EEA plus Switzerland. */
const EUROPEAN_STATES = listCountries()
  .filter(({ isEuMember, isSchengen, parentCode }) => (isEuMember || isSchengen) && !parentCode)
  .map(({ code }) => code);

const FORMERLY_LISTED = 'An older copy of national law listed your nationality.';
const UK_SPECIAL_CASE = 'Your nationality has special cases, so use the official checker.';

export const NATIONAL_LIST: TransitAnnotation = {
  effect: 'airsideDocument',
  document: 'an airport transit visa',
  text: 'This country adds your nationality to the common EU list, so staying airside is not enough.',
};

const AIRSIDE_FREE: TransitAnnotation = {
  effect: 'airsideFree',
  text: 'You can change planes without a visa as long as you stay airside.',
};

/** By the id of the source rule. One source rule can give several of ours, or none. */
export const TRANSIT_ANNOTATIONS: Record<string, TransitAnnotation[]> = {
  'schengen-common': [
    {
      ...NATIONAL_LIST,
      text: 'Your nationality is on the common EU list, so staying airside is not enough.',
    },
  ],
  'schengen-exemptions': [
    {
      effect: 'airsideExemption',
      text: 'Exempt: holders of an EU or Schengen visa or residence permit; of certain residence permits from Andorra, Canada, Japan, San Marino, the UK or the US; or of a visa for Canada, Japan or the US. So are diplomats and the family of EU citizens.',
      exemptPermits: {
        visa: [...EUROPEAN_STATES, 'CA', 'JP', 'US'],
        residence: [...EUROPEAN_STATES, 'AD', 'CA', 'GB', 'JP', 'SM', 'US'],
      },
    },
  ],
  // The border rules in planning/flights/layovers.ts apply this to every entry area.
  'schengen-internal-leg': [],
  'schengen-national-cz': [
    { ...NATIONAL_LIST, nationalityNotes: { RU: 'It depends on the country you fly in from.' } },
  ],
  'schengen-national-de': [
    {
      ...NATIONAL_LIST,
      nationalityNotes: {
        IN: FORMERLY_LISTED,
        JO: 'It is waived for a connection of up to 12 hours if you hold a ticket and a visa for Australia, Israel or New Zealand.',
      },
    },
  ],
  'schengen-national-fr': [
    {
      ...NATIONAL_LIST,
      nationalityNotes: {
        IN: FORMERLY_LISTED,
        RU: 'It applies when you fly in from Armenia, Azerbaijan, Belarus, Egypt, Georgia, Moldova, Türkiye or Ukraine.',
      },
    },
  ],
  'schengen-national-lu': [
    {
      ...NATIONAL_LIST,
      text: 'Our sources disagree: a Luxembourg embassy lists your nationality, and the EU handbook does not.',
    },
  ],
  'uk-datv': [
    {
      effect: 'airsideDocument',
      document: 'a Direct Airside Transit visa',
      text: 'Your nationality is on the UK list, so staying airside is not enough.',
      nationalityNotes: { SY: UK_SPECIAL_CASE, VE: UK_SPECIAL_CASE },
    },
    {
      effect: 'airsideExemption',
      text: 'Usually exempt: holders of a visa or permanent residence for Australia, Canada, New Zealand or the US; of a residence permit or long-stay visa from the EEA or Switzerland; or of an Irish biometric visa.',
      exemptPermits: {
        visa: ['AU', 'CA', 'IE', 'NZ', 'US'],
        residence: [...EUROPEAN_STATES, 'AU', 'CA', 'NZ', 'US'],
      },
    },
  ],
  'uk-landside': [
    {
      effect: 'landsideDocument',
      document: 'a Visitor in Transit visa',
      text: 'It covers passing UK border control between flights. Any exemption is up to the border officer.',
    },
  ],
  'uk-eta': [
    {
      effect: 'airsideFree',
      text: 'You need no ETA while you stay airside. You need one to pass border control for any reason.',
    },
  ],
  'uk-airside-airports': [
    {
      effect: 'airsideAirports',
      airports: ['LHR', 'MAN'],
      text: 'Heathrow and Manchester are the only UK airports where you can stay airside.',
    },
  ],
  us: [
    {
      effect: 'entryRules',
      text: 'The US has no airside transit, so changing planes takes the same permission as a visit.',
    },
  ],
  ca: [
    {
      effect: 'entryRules',
      text: 'Canada asks for an eTA or a transit visa even if you stay airside. A few airline programmes exempt some passengers.',
    },
  ],
  'cn-240h': [
    {
      effect: 'landsideExemption',
      maxHours: 240,
      text: 'Your nationality is exempt for up to 240 hours at designated ports, if you hold a confirmed ticket to a third country or region and stay in the permitted area.',
    },
  ],
  'cn-24h': [
    {
      effect: 'airsideFree',
      text: 'With a confirmed onward ticket you can wait airside for up to 24 hours without a visa.',
    },
  ],
  au: [
    {
      effect: 'entryRules',
      text: 'Australia asks for a visa to change planes. Some nationalities are exempt if they stay airside and fly on within 8 hours, but we do not hold that list.',
    },
  ],
  nz: [
    {
      effect: 'entryRules',
      text: 'New Zealand asks for an NZeTA or a transit visa even if you stay airside. An NZeTA is enough if you fly to or from Australia on an Australian visa.',
    },
    {
      effect: 'airsideAirports',
      airports: ['AKL'],
      text: 'Auckland is the only New Zealand airport where you can stay airside.',
    },
  ],
  'nz-transit-waiver': [
    {
      effect: 'airsideDocument',
      document: 'an NZeTA',
      text: 'Your nationality is on the transit waiver list, so it replaces a transit visa while you stay airside.',
      nationalityNotes: {
        CN: 'An older official copy of the list leaves your nationality out.',
        FJ: 'An older official copy of the list leaves your nationality out.',
      },
    },
  ],
  ie: [
    {
      effect: 'airsideDocument',
      document: 'a transit visa',
      text: 'At Dublin it is valid only for a daytime connection on the same day inside Terminal 2. For any other you enter Ireland.',
    },
    {
      effect: 'note',
      // Overrides the source's list, because the limit binds every nationality.
      appliesTo: undefined,
      text: 'At Dublin that means a daytime connection on the same day inside Terminal 2. For any other you enter Ireland.',
    },
  ],
  'sg-96h': [
    {
      effect: 'landsideExemption',
      maxHours: 96,
      text: 'Your nationality may be exempt for up to 96 hours with a confirmed onward ticket.',
      nationalityNotes: {
        IN: 'You must also hold a visa or long-term pass for Australia, Canada, Germany, Japan, New Zealand, Switzerland, the UK or the US.',
      },
      exemptPermits: {
        visa: ['AU', 'CA', 'CH', 'DE', 'GB', 'JP', 'NZ', 'US'],
        residence: ['AU', 'CA', 'CH', 'DE', 'GB', 'JP', 'NZ', 'US'],
      },
    },
  ],
  tr: [AIRSIDE_FREE],
  ae: [AIRSIDE_FREE],
  qa: [
    {
      effect: 'note',
      text: 'You can wait airside for 24 hours at most, also if you book the transit hotel.',
    },
  ],
  sa: [
    {
      effect: 'conditional',
      maxHours: 12,
      text: 'Advice for British citizens says that a wait of over 12 hours, separate tickets or passing immigration can call for a transit visa.',
    },
  ],
  ke: [
    {
      effect: 'airsideFree',
      writtenFor: 'CA',
      text: 'Advice for Canadian citizens says that you need no eTA while you stay airside.',
    },
  ],
  lk: [
    {
      effect: 'airsideFree',
      writtenFor: 'GB',
      text: 'Advice for British citizens says that you need no visa if you fly on within 24 hours.',
    },
  ],
};

/** The publisher's name by a substring of the URL. The first match wins. */
export const PUBLISHERS: Record<string, string> = {
  'data.europa.eu': 'EU Visa Code',
  'ec.europa.eu': 'European Commission',
  'mae.lu': 'Luxembourg embassy in Ankara',
  'gov.uk/foreign-travel-advice': 'UK government travel advice',
  'gov.uk': 'UK government',
  'travel.state.gov': 'US Department of State',
  'canada.ca': 'Government of Canada',
  'travel.gc.ca': 'Canadian government travel advice',
  'nia.gov.cn': 'National Immigration Administration of China',
  'homeaffairs.gov.au': 'Australian Department of Home Affairs',
  'immigration.govt.nz': 'Immigration New Zealand',
  'irishimmigration.ie': 'Irish Immigration Service',
  'ica.gov.sg': 'Singapore Immigration and Checkpoints Authority',
  'mfa.gov.tr': 'Turkish Ministry of Foreign Affairs',
  'icp.gov.ae': 'UAE federal immigration authority',
};
