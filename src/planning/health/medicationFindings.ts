import { removeDuplicates } from '../../model/collections';
import type { IsoDate } from '../../model/dates';
import { NOT_IN_DATA_MESSAGE, type Finding, type Link, type Status } from '../../model/finding';
import type { Medication } from '../../model/health';
import { formatList, joinSentences, normalizeText } from '../../model/text';
import type { Trip } from '../../model/trip';
import { citeAdvicePage } from '../../reference/advicePage';
import {
  CONTROLLED_MEDICINES_CITATION,
  COUNTRY_REGULATIONS_URL,
  type RuleEffect,
} from '../../reference/health/medicationRules';
import { formatCountryList, getCountryNameInSentence } from '../../reference/places/countries';
import { createRuleFinding } from '../ruleFinding';
import { countSupplyDays } from './medicationQuantity';
import {
  appliesToAllMedicines,
  isControlledMedication,
  listMedicationRestrictions,
  listSubstances,
  type CountryRestrictions,
  type RuleMatch,
} from './medicationRestrictions';

const EFFECT_PHRASES: Record<RuleEffect, string> = {
  banned: 'listed as banned in',
  bannedWithoutPermit: 'banned without a permit in',
  permit: 'may need a permit for',
  conditions: 'restricted in',
};

/** The upper end of the limits that the general warning reports. */
const USUAL_MAX_SUPPLY_DAYS = 90;

const REGULATIONS_LINK: Link = { label: 'Rules by country', url: COUNTRY_REGULATIONS_URL };

function formatMedicationNames(medications: readonly Medication[]): string {
  return formatList(medications.map(({ name }) => name));
}

/** Shows how a brand name was read, because ingredients differ between countries. */
function describeIngredients(medication: Medication): string | undefined {
  const ingredients = listSubstances(medication)
    .map(({ name }) => name)
    .filter((name) => !normalizeText(medication.name).includes(name));
  return ingredients.length > 0
    ? `${medication.name} can contain ${formatList(ingredients)}: check the label.`
    : undefined;
}

function getAuthorityLink({ authorityUrl }: CountryRestrictions): Link | undefined {
  return authorityUrl ? { label: 'The country’s own rules', url: authorityUrl } : undefined;
}

function countLongestSupplyDays(trip: Trip, medications: readonly Medication[]): number {
  return Math.max(...medications.map((medication) => countSupplyDays(trip, medication) ?? 0));
}

function formatRuleTitle(
  { rule, medications }: RuleMatch,
  country: string,
  exceedsLimit: boolean,
): string {
  const phrase = `${EFFECT_PHRASES[rule.effect]} ${country}`;
  if (!appliesToAllMedicines(rule)) return `${formatMedicationNames(medications)}: ${phrase}`;
  if (exceedsLimit) return `Your supply of medicines is over the limit for ${country}`;
  return rule.effect === 'conditions'
    ? `Taking medicines into ${country}`
    : `Any medicine: ${phrase}`;
}

function createCountryRuleFinding(
  trip: Trip,
  restrictions: CountryRestrictions,
  match: RuleMatch,
  today: IsoDate,
): Finding {
  const { rule, medications } = match;
  const { countryCode, isLayover } = restrictions;
  const country = getCountryNameInSentence(countryCode);
  const isGeneral = appliesToAllMedicines(rule);
  const isBanned = rule.effect === 'banned' || rule.effect === 'bannedWithoutPermit';
  const supplyDays = countLongestSupplyDays(trip, medications);
  const exceedsLimit = supplyDays > (rule.maxSupplyDays ?? Infinity);

  let status: Status = 'warn';
  if (rule.effect === 'banned') status = 'fail';
  else if (isGeneral && rule.effect === 'conditions' && !exceedsLimit) status = 'info';
  else if (isLayover && (isGeneral || rule.exemptsAirside)) status = 'verify';

  const layoverSentence = rule.exemptsAirside
    ? 'You only connect there, so this applies if you pass immigration.'
    : 'You only connect there, but its rules can still apply.';
  const sentences = [
    rule.text,
    exceedsLimit && `You plan to carry ${supplyDays} days’ supply, which is over the limit.`,
    isLayover && layoverSentence,
    ...(isGeneral ? [] : medications.map(describeIngredients)),
    isBanned && 'Ask your doctor about an alternative before you stop taking anything.',
  ];
  return createRuleFinding(
    {
      id: `health:medication:${countryCode}:${rule.effect}:${rule.targets.join('-')}`,
      status,
      title: formatRuleTitle(match, country, exceedsLimit),
      reason: joinSentences(sentences),
      link: getAuthorityLink(restrictions),
    },
    citeAdvicePage(rule.page),
    today,
  );
}

function listGeneralWarnings(
  trip: Trip,
  restrictions: CountryRestrictions,
  today: IsoDate,
): Finding[] {
  const medications = restrictions.unmatchedMedications.filter(isControlledMedication);
  if (medications.length === 0) return [];
  const country = getCountryNameInSentence(restrictions.countryCode);
  const supplyDays = countLongestSupplyDays(trip, medications);
  const exceedsUsualLimit = supplyDays > USUAL_MAX_SUPPLY_DAYS;
  const sentences = [
    `We hold no rule on this for ${country}, which does not mean that it is allowed.`,
    'Expect to need a prescription and to be limited to between 30 and 90 days’ supply, even where you only change planes.',
    exceedsUsualLimit && `You plan to carry ${supplyDays} days’ supply.`,
    ...medications.map(describeIngredients),
  ];
  return [
    createRuleFinding(
      {
        id: `health:medication:${restrictions.countryCode}:general`,
        status: exceedsUsualLimit ? 'warn' : 'verify',
        title: `${formatMedicationNames(medications)}: may be controlled in ${country}`,
        reason: joinSentences(sentences),
        link: getAuthorityLink(restrictions) ?? REGULATIONS_LINK,
      },
      CONTROLLED_MEDICINES_CITATION,
      today,
    ),
  ];
}

export function listCountryMedicationFindings(
  trip: Trip,
  restrictions: CountryRestrictions,
  today: IsoDate,
): Finding[] {
  return [
    ...restrictions.matches.map((match) =>
      createCountryRuleFinding(trip, restrictions, match, today),
    ),
    ...listGeneralWarnings(trip, restrictions, today),
  ];
}

/** Covers the medicines on which some country gives neither a rule nor the general warning. */
export function findUnmatchedMedicationFinding(trip: Trip): Finding | undefined {
  const gaps = listMedicationRestrictions(trip).flatMap(({ countryCode, unmatchedMedications }) =>
    unmatchedMedications
      .filter((medication) => !isControlledMedication(medication))
      .map((medication) => ({ countryCode, medication })),
  );
  if (gaps.length === 0) return undefined;
  const names = formatMedicationNames(removeDuplicates(gaps.map(({ medication }) => medication)));
  const countries = formatCountryList(removeDuplicates(gaps.map(({ countryCode }) => countryCode)));
  return {
    id: 'health:medication:unmatched',
    status: 'verify',
    origin: 'missing',
    title: NOT_IN_DATA_MESSAGE,
    reason: `We found no rule that names ${names} for ${countries}. No match does not mean allowed: ask a pharmacist or the embassy.`,
    link: REGULATIONS_LINK,
    task: {
      id: 'health:medication:unmatched',
      milestone: 'd30',
      title: 'Check that you may bring your medicines',
      reason:
        'Our data does not cover each of them on this route, and everyday medicines are illegal in some countries.',
      inputs: `${names} in ${countries}`,
      section: 'Health',
      url: COUNTRY_REGULATIONS_URL,
    },
  };
}
