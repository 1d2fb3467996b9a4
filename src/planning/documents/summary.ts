import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import type { EntryCategory } from '../../reference/entry/entryTerms';
import type { PlanContext } from '../context';
import { planDocuments } from './documentPlan';
import { listPassportFindings } from './findings';
import { getPassportStatus, PASSPORT_STATUS_CAPTIONS } from './passportChecks';
import type { PassportOption } from './passportChoice';
import { getVerdict, type Verdict } from './verdict';

const MAX_FIGURE_LENGTH = 10;

/** For entry labels that are too long for a tile. Only a lapsed `visaFree` label is. */
const SHORT_LABELS: Record<EntryCategory, string> = {
  citizen: 'Citizen',
  freeMovement: 'No visa',
  visaFree: 'Verify',
  authorisation: 'Approval',
  visaOnArrival: 'On arrival',
  eVisa: 'e-Visa',
  visa: 'Visa',
  unknown: 'Unknown',
  restricted: 'Restricted',
};

function getFigure({ entry: { label }, crossing }: PassportOption): string {
  return label.length > MAX_FIGURE_LENGTH ? SHORT_LABELS[crossing.requirement.category] : label;
}

/** A Verify item often reads as good news, so its task words the alert. */
function getAlert({ mainProblem, airsideVisas }: Verdict): SectionSummary['alert'] {
  // The Connections summary raises the alert for these.
  if (mainProblem && airsideVisas.includes(mainProblem)) return undefined;
  if (mainProblem?.status !== 'verify') return mainProblem;
  const { title, reason } = mainProblem.task ?? mainProblem;
  return { status: 'verify', title, reason };
}

export function summarizeDocuments(trip: Trip, context: PlanContext): SectionSummary {
  const verdict = getVerdict(trip, context);
  const { leadOption } = verdict;
  const alert = getAlert(verdict);
  const { status, label: badge } = verdict.badge;
  if (planDocuments(trip, context).kind === 'domestic')
    return { figure: 'Photo ID', caption: 'No passport needed', status, badge: 'Domestic' };
  if (!leadOption)
    return { figure: 'Passport', caption: 'Add yours to check entry', status, badge, alert };
  const caption = PASSPORT_STATUS_CAPTIONS[getPassportStatus(listPassportFindings(trip, context))];
  return { figure: getFigure(leadOption), caption, status, badge, alert };
}
