import { groupBy } from '../../model/collections';
import type { Citation } from '../../model/finding';
import { createLazy } from '../../model/memoize';
import { citeAdvicePage } from '../advicePage';
import type { Dataset } from '../dataset';
import { getCountryNameInSentence } from '../places/countries';
import { getEntryArea, getEntryCountry } from '../places/entryAreas';
import { listEntryAdvice } from './entryAdvice';
import { getAdministeringCountry } from './territories';

export const PORTAL_KINDS = ['visaInfo', 'onlineVisa', 'authorisation'] as const;
export type PortalKind = (typeof PORTAL_KINDS)[number];

export interface Portal {
  area: string;
  kind: PortalKind;
  url: string;
  scheme?: string;
  /** A sentence on the published application window or processing time. */
  timing?: string;
  /** True for a company's site that takes applications for the government. */
  isContractor?: boolean;
}

type OfficialPage = Pick<Citation, 'sourceUrl' | 'sourceName'>;

const getPortalsByArea = createLazy(() => {
  const dataset: Dataset<Portal> = require('./portals.json');
  return groupBy(dataset.records, ({ area }) => area);
});

/** In the order of `kinds`. */
export function listPortals(countryCode: string, kinds: readonly PortalKind[]): Portal[] {
  const portals = getPortalsByArea().get(getEntryArea(countryCode)) ?? [];
  return kinds.flatMap((kind) => portals.filter((portal) => portal.kind === kind));
}

/** The destination's own site where we have one, or else another government's advice. */
export function findOfficialPage(countryCode: string): OfficialPage | undefined {
  const country = getEntryCountry(countryCode);
  const portal = listPortals(country, PORTAL_KINDS).find(({ isContractor }) => !isContractor);
  if (portal) {
    const sourceName = `Official visa site for ${getCountryNameInSentence(country)}`;
    return { sourceUrl: portal.url, sourceName };
  }
  const [advice] = [country, getAdministeringCountry(country)].flatMap((code) =>
    listEntryAdvice(code),
  );
  if (!advice) return undefined;
  const { sourceUrl, sourceName } = citeAdvicePage(advice.page);
  return { sourceUrl, sourceName };
}
