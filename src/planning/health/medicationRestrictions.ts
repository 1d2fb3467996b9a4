import { groupBy, removeDuplicates } from '../../model/collections';
import type { Medication } from '../../model/health';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import {
  ALL_MEDICINES,
  CONTROLLED_MEDICINES,
  findMedicationRules,
  RULE_EFFECTS,
  type MedicationRule,
} from '../../reference/health/medicationRules';
import { matchSubstances } from '../../reference/health/substances';
import { getEntryCountry } from '../../reference/places/entryAreas';
import { getOriginCountry, listStayCountries, listTransitCountries } from '../route/stays';

export interface RuleMatch {
  rule: MedicationRule;
  medications: Medication[];
}

export interface CountryRestrictions {
  countryCode: string;
  isLayover: boolean;
  authorityUrl?: string;
  matches: RuleMatch[];
  /** Medicines that no rule of this country singles out. That never means that they are allowed. */
  unmatchedMedications: Medication[];
}

export const listSubstances = memoizeByIdentity(({ name }: Medication) => matchSubstances(name));

export function isControlledMedication(medication: Medication): boolean {
  return (
    medication.restricted || listSubstances(medication).some(({ isControlled }) => isControlled)
  );
}

export function appliesToAllMedicines({ targets }: MedicationRule): boolean {
  return targets.includes(ALL_MEDICINES);
}

/** Returns only the strictest rule, so that a ban is never followed by advice on a permit. */
function findStrictestRule(
  rules: MedicationRule[],
  medication: Medication,
): MedicationRule | undefined {
  const targets = [
    ...listSubstances(medication).flatMap(({ name, substanceClass }) => [name, substanceClass]),
    ...(isControlledMedication(medication) ? [CONTROLLED_MEDICINES] : []),
  ];
  return rules
    .filter((rule) => rule.targets.some((target) => targets.includes(target)))
    .sort(
      (left, right) => RULE_EFFECTS.indexOf(left.effect) - RULE_EFFECTS.indexOf(right.effect),
    )[0];
}

/** Covers every foreign country of the route, layovers included. */
export const listMedicationRestrictions = memoizeByIdentity((trip: Trip): CountryRestrictions[] => {
  const { medications } = trip;
  if (medications.length === 0) return [];
  const stayCountries = listStayCountries(trip).map(getEntryCountry);
  return removeDuplicates([...stayCountries, ...listTransitCountries(trip).map(getEntryCountry)])
    .filter((countryCode) => countryCode !== getEntryCountry(getOriginCountry(trip)))
    .map((countryCode) => {
      const { rules = [], authorityUrl } = findMedicationRules(countryCode) ?? {};
      const medicationsByRule = groupBy(medications, (medication) =>
        findStrictestRule(rules, medication),
      );
      const matches = rules.map((rule) => ({
        rule,
        medications: appliesToAllMedicines(rule)
          ? medications
          : (medicationsByRule.get(rule) ?? []),
      }));
      return {
        countryCode,
        isLayover: !stayCountries.includes(countryCode),
        authorityUrl,
        matches: matches.filter((match) => match.medications.length > 0),
        unmatchedMedications: medicationsByRule.get(undefined) ?? [],
      };
    });
});
