import { memoizeByIdentity } from '../../model/memoize';
import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { memoizePlan, type PlanContext } from '../context';
import { listDepartureDayTasks } from '../departureDay/tasks';
import { listDocumentTasks } from '../documents/tasks';
import { listEmergencyTasks } from '../emergency/tasks';
import { listFlightTasks } from '../flights/tasks';
import { listHealthTasks } from '../health/tasks';
import { listMoneyTasks } from '../money/tasks';
import { listPackingTasks } from '../packing/tasks';
import { listMilestones } from './milestones';
import { listGeneralTasks } from './tasks';

/** Tasks that share a date appear in this order. */
const TASK_GENERATORS: ((trip: Trip, context: PlanContext) => TaskDraft[])[] = [
  listDocumentTasks,
  listFlightTasks,
  listHealthTasks,
  listDepartureDayTasks,
  listPackingTasks,
  listMoneyTasks,
  listEmergencyTasks,
  listGeneralTasks,
];

/** The fields that a tick or a reminder switch changes. No generator may read them. */
const TASK_STATE_FIELDS: (keyof Trip)[] = ['tasks', 'remindAll', 'updatedAt'];

const runGenerators = memoizePlan((trip, context): TaskDraft[] => {
  const milestones = listMilestones(trip);
  const drafts = TASK_GENERATORS.flatMap((generateTasks) => generateTasks(trip, context));
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  return [...draftsById.values()].filter(({ milestone }) => milestones.includes(milestone));
});

/** True when the trips differ in nothing but `TASK_STATE_FIELDS`. */
function areTripsEquivalent(left: Trip, right: Trip | undefined): boolean {
  if (left === right) return true;
  if (left.id !== right?.id) return false;
  const fields = Object.keys({ ...left, ...right }) as (keyof Trip)[];
  return fields.every((field) => left[field] === right[field] || TASK_STATE_FIELDS.includes(field));
}

function areContextsEquivalent(left: PlanContext, right: PlanContext): boolean {
  return (
    left.today === right.today &&
    left.profile === right.profile &&
    left.savedTrips.length === right.savedTrips.length &&
    left.savedTrips.every((trip, index) => areTripsEquivalent(trip, right.savedTrips[index]))
  );
}

let lastContext: PlanContext | undefined;

/**
 * Every tick creates a new context, which would rerun all rules for all trips. This returns the
 * previous context when only task state changed, so that results memoized on it stay in use.
 */
export const getEquivalentContext = memoizeByIdentity((context: PlanContext): PlanContext => {
  if (!lastContext || !areContextsEquivalent(lastContext, context)) lastContext = context;
  return lastContext;
});

export function listGeneratedTasks(trip: Trip, context: PlanContext): TaskDraft[] {
  const equivalentTrip = context.savedTrips.find((saved) => areTripsEquivalent(trip, saved));
  return runGenerators(equivalentTrip ?? trip, context);
}
