import type { IsoDate } from '../model/dates';
import type { Citation } from '../model/finding';

export const ADVICE_PUBLISHERS = {
  uk: { name: 'UK government travel advice', baseUrl: 'https://www.gov.uk/foreign-travel-advice/' },
  ca: { name: 'Canadian government travel advice', baseUrl: 'https://travel.gc.ca/destinations/' },
  au: {
    name: 'Australian government travel advice',
    baseUrl: 'https://www.smartraveller.gov.au/destinations/',
  },
  us: {
    name: 'US government travel advice',
    baseUrl:
      'https://travel.state.gov/content/travel/en/international-travel/International-Travel-Country-Information-Pages/',
  },
} as const;
export type AdvicePublisher = keyof typeof ADVICE_PUBLISHERS;

/** A page of government travel advice. `path` is relative to the publisher's `baseUrl`. */
export type AdvicePage = [publisher: AdvicePublisher, path: string, copyDate: IsoDate];

export function citeAdvicePage([publisher, path, copyDate]: AdvicePage): Citation {
  const { name, baseUrl } = ADVICE_PUBLISHERS[publisher];
  return { sourceUrl: baseUrl + path, sourceName: name, reviewedOn: copyDate, basis: 'official' };
}
