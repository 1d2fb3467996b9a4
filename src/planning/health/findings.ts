import { findMostSevere, getSeverity, type Finding } from '../../model/finding';
import type { Profile } from '../../model/profile';
import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { memoizePlan } from '../context';
import { getOriginCountry, listStayCountries } from '../route/stays';
import { countTripDays, isTripLengthAssumed } from '../route/tripDates';
import { listDestinationNotes, listHomeCountryNotes } from './destinationNotes';
import {
  findUnmatchedMedicationFinding,
  listCountryMedicationFindings,
} from './medicationFindings';
import { listMedicationRestrictions } from './medicationRestrictions';
import { listYellowFeverFindings } from './yellowFever';

const LONG_STAY_DAYS = 28;

function sortBySeverity(findings: Finding[]): Finding[] {
  return findings.sort((left, right) => getSeverity(right.status) - getSeverity(left.status));
}

/** Until a home country is set, the origin stands in, unless every passport is from elsewhere. */
export function isResident(trip: Trip, { homeCountry }: Profile, countryCode: string): boolean {
  if (homeCountry) return countryCode === homeCountry;
  const nationalities = trip.passports.map(({ nationality }) => nationality);
  const isForeigner = nationalities.length > 0 && !nationalities.includes(countryCode);
  return countryCode === getOriginCountry(trip) && !isForeigner;
}

/** Notes on the destinations, most severe first. They name none of the user's medicines. */
export const listHealthFindings = memoizePlan((trip, context): Finding[] => {
  const isLongStay = isTripLengthAssumed(trip) || countTripDays(trip) > LONG_STAY_DAYS;
  return sortBySeverity([
    ...listYellowFeverFindings(trip, context),
    ...listStayCountries(trip).flatMap((countryCode) =>
      isResident(trip, context.profile, countryCode)
        ? listHomeCountryNotes(countryCode, context.today)
        : listDestinationNotes(countryCode, isLongStay, context.today),
    ),
  ]);
});

/** One sentence for a task or an alert. The finding's own `reason` is too long for either. */
export function describeNextStep({ status }: Finding): string {
  return status === 'fail'
    ? 'Ask your doctor about an alternative.'
    : 'Ask early, as approval can take weeks or months.';
}

/** Gives one task to all of a country's findings that need action. Its title names no medicine. */
function attachCountryTask(countryCode: string, findings: Finding[]): Finding[] {
  const actionableFindings = findings.filter(({ status }) => status !== 'info');
  const mostSevere = findMostSevere(actionableFindings);
  if (!mostSevere) return findings;
  const summary = actionableFindings.map(({ title }) => title).join('; ');
  const task: TaskDraft = {
    id: `health:medication:rules:${countryCode}`,
    milestone: mostSevere.status === 'verify' ? 'd30' : 'd60',
    title: `Check the medicine rules of ${getCountryNameInSentence(countryCode)}`,
    reason: `${mostSevere.title}. ${describeNextStep(mostSevere)}`,
    inputs: summary,
    section: 'Health',
    url: mostSevere.link?.url ?? mostSevere.citation?.sourceUrl,
  };
  return findings.map((finding) =>
    actionableFindings.includes(finding) ? { ...finding, task } : finding,
  );
}

/** Warnings about the user's medicines, most severe first. These name the medicines. */
export const listMedicationFindings = memoizePlan((trip, { today }): Finding[] => {
  const findings = listMedicationRestrictions(trip).flatMap((restrictions) =>
    attachCountryTask(
      restrictions.countryCode,
      listCountryMedicationFindings(trip, restrictions, today),
    ),
  );
  const unmatchedFinding = findUnmatchedMedicationFinding(trip);
  return sortBySeverity(unmatchedFinding ? [...findings, unmatchedFinding] : findings);
});
