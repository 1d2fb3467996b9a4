import { groupBy } from '../../model/collections';
import { findMostSevere, type Finding } from '../../model/finding';
import { createInputCache } from '../../model/inputCache';
import { joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { memoizePlan, type PlanContext } from '../context';
import { isDomesticTrip } from '../route/stays';
import { planBorder, type BorderPlan } from './borderPlan';
import { listBorders } from './borders';
import { createDocumentTask } from './findingParts';
import { checkDomesticTrip, checkHomeBorder } from './homeChecks';

interface DocumentPlan {
  kind: 'domestic' | 'passportMissing' | 'international';
  /** The destination first. Empty unless `kind` is `international`. */
  borders: BorderPlan[];
  /** The findings that belong to no border of `borders`. */
  tripFindings: Finding[];
  /** Every finding, each id once. */
  findings: Finding[];
}

const ADD_PASSPORT_TASK = createDocumentTask('passport:missing', {
  milestone: 'd60',
  title: 'Add your passport to this trip',
  reason: 'Runup needs its country and dates to check the entry rules.',
  inputs: '',
});

const PASSPORT_MISSING: Finding = {
  id: ADD_PASSPORT_TASK.id,
  origin: 'entered',
  status: 'warn',
  title: 'This trip crosses a border, so you need a passport',
  reason: ADD_PASSPORT_TASK.reason,
  task: ADD_PASSPORT_TASK,
};

function checkCompanions({
  preferences: { hasChildren, hasCompanions },
}: Trip): Finding | undefined {
  if (!hasChildren && !hasCompanions) return undefined;
  const task = createDocumentTask('companions', {
    milestone: 'd60',
    title: 'Check the documents of everyone travelling with you',
    reason: joinSentences([
      'These checks cover one person, and each traveller needs their own documents.',
      hasChildren && 'A child without both parents may also need a consent letter.',
    ]),
    inputs: '',
  });
  const title = 'Each traveller needs their own documents';
  return { id: task.id, origin: 'guidance', status: 'info', title, reason: task.reason, task };
}

/** Several borders repeat a passport's checks. The most severe finding of each id is kept. */
export function mergeFindings(findings: readonly Finding[]): Finding[] {
  return [...groupBy(findings, ({ id }) => id).values()].flatMap(
    (group) => findMostSevere(group) ?? [],
  );
}

function createPlan(
  trip: Trip,
  kind: DocumentPlan['kind'],
  borders: BorderPlan[],
  tripFinding: Finding | undefined,
): DocumentPlan {
  const borderFindings = mergeFindings(borders.flatMap(({ findings }) => findings));
  const tripFindings = [tripFinding, checkCompanions(trip)]
    .filter((finding) => finding !== undefined)
    .filter((finding) => !borderFindings.some(({ id }) => id === finding.id));
  return { kind, borders, tripFindings, findings: [...borderFindings, ...tripFindings] };
}

function computePlan(trip: Trip, context: PlanContext): DocumentPlan {
  if (isDomesticTrip(trip)) return createPlan(trip, 'domestic', [], checkDomesticTrip(trip));
  if (trip.passports.length === 0) return createPlan(trip, 'passportMissing', [], PASSPORT_MISSING);
  const borders = listBorders(trip).flatMap((border) => planBorder(trip, border, context) ?? []);
  return createPlan(trip, 'international', borders, checkHomeBorder(trip, context.today));
}

/** Everything except the fields that a tick changes, which the plan does not read. */
function listPlanInputs(trip: Trip, { today, savedTrips }: PlanContext): unknown[] {
  const fields = Object.values({
    ...trip,
    tasks: undefined,
    packing: undefined,
    updatedAt: undefined,
  });
  return [today, ...fields, ...savedTrips.filter(({ id }) => id !== trip.id)];
}

const getCachedPlan = createInputCache<DocumentPlan>();

/** Cached by `trip.passports`, which outlives a tick, so that ticking checks no border again. */
export const planDocuments = memoizePlan((trip, context): DocumentPlan =>
  getCachedPlan(trip.passports, listPlanInputs(trip, context), () => computePlan(trip, context)),
);
