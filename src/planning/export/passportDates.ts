import type { Trip } from '../../model/trip';
import { memoizePlan } from '../context';
import { listDocumentFindings } from '../documents/findings';
import { listConnectionFindings } from '../flights/findings';
import { buildTimeline } from '../timeline/timeline';
import type { TextFilter } from './privateText';

const DAY_AND_MONTH = /\d [A-Z][a-z]{2}\b/;
/** Later than any date that the forms accept. */
const PLACEHOLDER_DATE = '2200-01-01';

function splitSentences(text: string): string[] {
  return text.split(/(?<=\.) /);
}

function replacePassportDates(trip: Trip): Trip {
  const dates = { issueDate: PLACEHOLDER_DATE, expiryDate: PLACEHOLDER_DATE };
  const passports = trip.passports.map((passport) => ({ ...passport, ...dates }));
  const permits = trip.documents.permits.map((permit) => ({ ...permit, expiryDate: undefined }));
  return { ...trip, passports, documents: { ...trip.documents, permits } };
}

/**
 * Returns a filter for the reason of a finding or a task. Rules also print dates derived from a
 * passport's, such as its tenth anniversary, so searching for the dates themselves is not enough:
 * a sentence with a date is kept only if the plan has the same sentence for other passport dates.
 */
export const getPassportDateFilter = memoizePlan((trip, context): TextFilter => {
  const controlTrip = replacePassportDates(trip);
  const independentSentences = new Set(
    [
      ...listDocumentFindings(controlTrip, context),
      ...listConnectionFindings(controlTrip, context),
      ...buildTimeline(controlTrip, context),
    ].flatMap(({ reason }) => splitSentences(reason)),
  );
  return (reason) =>
    splitSentences(reason)
      .filter((sentence) => !DAY_AND_MONTH.test(sentence) || independentSentences.has(sentence))
      .join(' ');
});
