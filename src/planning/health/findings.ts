import { findMostSevere, getSeverity, type Finding } from '../../model/finding';
import type { TaskDraft } from '../../model/task';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { memoizePlan } from '../context';
import { listStayCountries } from '../route/stays';
import { countTripDays, isTripLengthAssumed } from '../route/tripDates';
import { listDestinationNotes } from './destinationNotes';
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

/** Notes on the destinations, most severe first. They name none of the user's medicines. */
export const listHealthFindings = memoizePlan((trip, context): Finding[] => {
  const isLongStay = isTripLengthAssumed(trip) || countTripDays(trip) > LONG_STAY_DAYS;
  return sortBySeverity([
    ...listYellowFeverFindings(trip, context),
    ...listStayCountries(trip).flatMap((countryCode) =>
      listDestinationNotes(countryCode, isLongStay, context.today),
    ),
  ]);
});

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
    reason: `${mostSevere.title}. ${mostSevere.reason}`,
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
