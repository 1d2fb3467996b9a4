import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { planDocuments } from './documentPlan';
import { listPassportFindings } from './findings';
import { getPassportStatus, PASSPORT_STATUS_CAPTIONS } from './passportChecks';
import { getVerdict } from './verdict';

/** Entry labels that are too long for a tile. */
const SHORT_LABELS: Record<string, string> = {
  'Free movement': 'No visa',
  'Visa on arrival': 'On arrival',
  'Entry restricted': 'Restricted',
  'Not in our data': 'Unknown',
  Unconfirmed: 'Check',
};
const MAX_FIGURE_LENGTH = 10;

function getFigure(label: string): string {
  return SHORT_LABELS[label] ?? (label.length > MAX_FIGURE_LENGTH ? 'Approval' : label);
}

export function summarizeDocuments(trip: Trip, context: PlanContext): SectionSummary {
  const verdict = getVerdict(trip, context);
  const { leadEntry, mainProblem: alert } = verdict;
  const { status, label: badge } = verdict.badge;
  if (planDocuments(trip, context).kind === 'domestic')
    return { figure: 'Photo ID', caption: 'No passport needed', status, badge: 'Domestic' };
  if (!leadEntry)
    return { figure: 'Passport', caption: 'Add yours to check entry', status, badge, alert };
  const caption = PASSPORT_STATUS_CAPTIONS[getPassportStatus(listPassportFindings(trip, context))];
  return { figure: getFigure(leadEntry.label), caption, status, badge, alert };
}
