import type { IsoDate } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { isPermitValidOn, type Permit } from '../../model/passport';
import { citeAdvicePage } from '../../reference/advicePage';
import { findOwnAdvice, listEntryAdvice } from '../../reference/entry/entryAdvice';
import { listMatchingRules, type EntryRule } from '../../reference/entry/entryRules';
import {
  ENTRY_CATEGORIES,
  hasCode,
  type EntryCategory,
  type EntryTerms,
} from '../../reference/entry/entryTerms';
import { findOfficialPage, listPortals } from '../../reference/entry/portals';
import { findVisaPolicyCountry, getPassportCountry } from '../../reference/entry/territories';
import { decodeCell, findMatrixTerms, VISA_MATRIX_DATE } from '../../reference/entry/visaMatrix';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryCountry } from '../../reference/places/entryAreas';

const MATRIX_NOTE = 'This answer comes from the Passport Index table alone, which is not official.';

export interface EntryRequirement extends EntryTerms {
  /** Absent only for the categories `citizen` and `unknown`. */
  citation?: Citation;
  /** Set when `validUntil` is before the travel date. `category` is then the last one known. */
  lapsedOn?: IsoDate;
  /** The usual terms, when the stay is too long for them. */
  exceededTerms?: EntryTerms;
  /** Set when a territory takes another country's authorisation: US for Guam. */
  policyCountry?: string;
}

interface Circumstances {
  /** Every nationality that the user holds. */
  nationalities?: readonly string[];
  permits?: readonly Permit[];
  stayDays?: number;
}

export function hasRightOfEntry(category: EntryCategory): boolean {
  return category === 'citizen' || category === 'freeMovement';
}

export function needsApplication(category: EntryCategory): boolean {
  return category === 'authorisation' || category === 'eVisa' || category === 'visa';
}

/** A lapsed waiver may now mean a visa, so it ranks just ahead of one. */
export function getDifficulty({ category, lapsedOn }: EntryRequirement): number {
  return lapsedOn ? ENTRY_CATEGORIES.indexOf('eVisa') - 0.5 : ENTRY_CATEGORIES.indexOf(category);
}

function isRuleApplicable(
  { validFrom = '', secondNationalities, requiredPermit }: EntryRule,
  date: IsoDate,
  { nationalities = [], permits = [] }: Circumstances,
): boolean {
  if (date < validFrom) return false;
  if (secondNationalities) return nationalities.some((code) => hasCode(secondNationalities, code));
  if (!requiredPermit) return true;
  return permits.some(
    (permit) =>
      getEntryCountry(permit.countryCode) === requiredPermit.countryCode &&
      permit.kind === requiredPermit.kind &&
      isPermitValidOn(permit, date),
  );
}

function findAdviceRequirement(nationality: string, country: string): EntryRequirement | undefined {
  const advice = findOwnAdvice(nationality, country);
  return advice?.entry && { ...decodeCell(advice.entry), citation: citeAdvicePage(advice.page) };
}

function findMatrixRequirement(nationality: string, country: string): EntryRequirement | undefined {
  const terms = findMatrixTerms(nationality, country);
  const page = terms && findOfficialPage(country);
  if (!terms || !page) return undefined;
  const citation: Citation = { ...page, reviewedOn: VISA_MATRIX_DATE, basis: 'secondHand' };
  return { ...terms, verifyNote: MATRIX_NOTE, citation };
}

function inferTerritoryRequirement(
  territory: string,
  getRequirement: (country: string) => EntryRequirement,
): EntryRequirement | undefined {
  const policyCountry = findVisaPolicyCountry(territory);
  const requirement = policyCountry && getRequirement(policyCountry);
  const citation = requirement && requirement.citation;
  if (!citation) return undefined;
  return {
    ...requirement,
    category: hasRightOfEntry(requirement.category) ? 'visaFree' : requirement.category,
    policyCountry: requirement.scheme ? policyCountry : undefined,
    condition: requirement.scheme ? requirement.condition : undefined,
    verifyNote: `We hold no rule for your passport in ${getCountryNameInSentence(territory)}, so this is the rule for ${getCountryNameInSentence(policyCountry)}. The territory's own may differ.`,
  };
}

/** Adds the scheme's name, and the shortest stay that any advice gives for the same permission. */
function completeRequirement(requirement: EntryRequirement, country: string): EntryRequirement {
  const { category, scheme, maxStayDays } = requirement;
  const isAuthorisation = category === 'authorisation';
  if (!isAuthorisation && category !== 'visaOnArrival' && category !== 'eVisa') return requirement;
  const [portal] = isAuthorisation ? listPortals(country, ['authorisation']) : [];
  const named = { ...requirement, scheme: scheme ?? portal?.scheme };
  const statedStays = listEntryAdvice(country).flatMap(({ entry }) =>
    entry?.[0] === category && entry[1] > 0 ? [entry[1]] : [],
  );
  if (maxStayDays || statedStays.length === 0) return named;
  return { ...named, maxStayDays: Math.min(...statedStays), isStayUnconfirmed: !isAuthorisation };
}

function coversStay({ maxStayDays = Infinity }: EntryTerms, stayDays: number = 1): boolean {
  return stayDays <= maxStayDays;
}

function toRequirement(rule: EntryRule | undefined): EntryRequirement | undefined {
  return rule && { ...rule.terms, citation: rule.citation };
}

/**
 * What a tourist with one passport needs in order to enter `countryCode` on `date`. The sources in
 * order: citizenship, rules, the passport's own government, the matrix, a territory's state.
 */
export function getEntryRequirement(
  nationality: string,
  countryCode: string,
  date: IsoDate,
  circumstances: Circumstances = {},
): EntryRequirement {
  const passportCountry = getPassportCountry(nationality);
  if (passportCountry === getPassportCountry(countryCode)) return { category: 'citizen' };

  const country = getEntryCountry(countryCode);
  const rules = listMatchingRules(passportCountry, country).filter((rule) =>
    isRuleApplicable(rule, date, circumstances),
  );
  const { stayDays, ...traveller } = circumstances;
  const match =
    toRequirement(rules.find((rule) => !rule.isForLongerStay)) ??
    findAdviceRequirement(passportCountry, country) ??
    findMatrixRequirement(passportCountry, country) ??
    inferTerritoryRequirement(country, (policyCountry) =>
      getEntryRequirement(nationality, policyCountry, date, traveller),
    );
  if (!match) return { category: 'unknown' };

  const usual = completeRequirement(match, country);
  if (coversStay(usual, stayDays)) {
    const { validUntil } = usual;
    return validUntil && validUntil < date ? { ...usual, lapsedOn: validUntil } : usual;
  }
  const longerStay = rules.find((rule) => rule.isForLongerStay && coversStay(rule.terms, stayDays));
  const { citation, verifyNote } = usual;
  return {
    ...(toRequirement(longerStay) ?? { category: 'visa', citation, verifyNote }),
    exceededTerms: usual,
  };
}
