import { findMostSevere } from '../../model/finding';
import type { SectionSummary } from '../../model/section';
import { formatCount, joinDetails } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { isDomesticTrip } from '../route/stays';
import { getTaskState } from '../timeline/taskState';
import { countCheckedItems, hasPolicy, listCoverageItems, listInsuranceFindings } from './coverage';
import { describeNextStep, listMedicationFindings } from './findings';
import { CERTIFICATE_LEAD_TIME, listYellowFeverFindings } from './yellowFever';

type SummaryStatus = Pick<SectionSummary, 'status' | 'badge' | 'alert'>;

function getSummaryStatus(trip: Trip, context: PlanContext, uncheckedCount: number): SummaryStatus {
  const openFindings = [
    ...listMedicationFindings(trip, context).map((finding) => ({
      ...finding,
      reason: describeNextStep(finding),
    })),
    ...listYellowFeverFindings(trip, context).map((finding) => ({
      ...finding,
      reason: CERTIFICATE_LEAD_TIME,
    })),
  ].filter(({ status, task }) => status === 'fail' || (task && !getTaskState(trip, task).done));
  const alert = findMostSevere(openFindings);
  if (alert?.status === 'fail') return { status: 'fail', badge: 'Medicine banned', alert };
  if (alert?.status === 'warn') return { status: 'warn', badge: 'Action needed', alert };
  if (!hasPolicy(trip) && listInsuranceFindings(trip, context).length > 0)
    return { status: 'verify', badge: 'Cover required' };
  if (alert) return { status: 'verify', badge: `${openFindings.length} to verify` };
  if (!hasPolicy(trip)) {
    return isDomesticTrip(trip)
      ? { status: 'neutral', badge: 'Optional' }
      : { status: 'info', badge: 'Add policy' };
  }
  return uncheckedCount > 0
    ? { status: 'info', badge: `${uncheckedCount} to check` }
    : { status: 'pass', badge: 'Cover checked' };
}

/** A ban stays on the tile until the medicine is removed: ticking a task does not lift it. */
export function summarizeHealth(trip: Trip, context: PlanContext): SectionSummary {
  const items = listCoverageItems(trip, context);
  const checkedCount = countCheckedItems(trip, items);
  const captions = [
    trip.insurance.insurer,
    trip.medications.length > 0 && formatCount(trip.medications.length, 'medicine'),
  ];
  return {
    figure: hasPolicy(trip) ? `${checkedCount}/${items.length}` : 'No policy',
    caption: joinDetails(captions) || 'Cover, medicines and vaccines',
    ...getSummaryStatus(trip, context, items.length - checkedCount),
  };
}
