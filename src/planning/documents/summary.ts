import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { planDocuments } from './documentPlan';
import { listPassportFindings } from './findings';
import { getPassportStatus, type PassportStatus } from './passportChecks';
import { getVerdict } from './verdict';

const PASSPORT_CAPTIONS: Record<PassportStatus, string> = {
  pass: 'Passport passes our checks',
  warn: 'Passport is close to its limits',
  fail: 'Passport needs renewing',
};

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
  const { status, badge, leadEntry, mainProblem: alert } = getVerdict(trip, context);
  if (planDocuments(trip, context).kind === 'domestic')
    return { figure: 'Photo ID', caption: 'No passport needed', status, badge: 'Domestic' };
  if (!leadEntry)
    return { figure: 'Passport', caption: 'Add yours to check entry', status, badge, alert };
  const caption = PASSPORT_CAPTIONS[getPassportStatus(listPassportFindings(trip, context))];
  return { figure: getFigure(leadEntry.label), caption, status, badge, alert };
}
