import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { planDocuments } from '../documents/documentPlan';
import { findHomeboundJourney, findOutboundJourney, listJourneys } from '../route/journeys';
import { listConfirmTasks } from './connection';
import { getFlightCheck } from './flightCheck';
import { findLandsideArea } from './transitFindings';

type FlightTask = Omit<TaskDraft, 'inputs' | 'section'>;

function createEntryTask(trip: Trip): FlightTask | undefined {
  const hasOutbound = findOutboundJourney(trip) !== undefined;
  // A second journey counts as the way home even if it ends abroad and the rest is overland.
  const hasHomebound =
    trip.type === 'oneWay' ||
    findHomeboundJourney(trip) !== undefined ||
    listJourneys(trip).length > 1;
  if (hasOutbound && hasHomebound) return undefined;
  return {
    id: hasOutbound ? 'flights:enterHomebound' : 'flights:enter',
    milestone: 'd30',
    title: hasOutbound ? 'Add your flight home' : 'Book your flights and add them',
    reason:
      'With the times, Runup checks each connection and works out when to leave for the airport.',
  };
}

function createSeatTask({ preferences }: Trip): FlightTask | undefined {
  const { seat, hasChildren, hasCompanions } = preferences;
  const isGroup = hasChildren || hasCompanions;
  if (seat === 'any' && !isGroup) return undefined;
  const ownSeat = { any: '', window: 'a window seat', aisle: 'an aisle seat' }[seat];
  return {
    id: 'flights:seats',
    milestone: 'd30',
    title: isGroup ? `Choose seats together${ownSeat && `, with ${ownSeat}`}` : `Choose ${ownSeat}`,
    reason: hasChildren
      ? 'Not every airline seats children beside their adults unless you reserve.'
      : 'The choice narrows as the flight fills, and at check-in little may be left.',
  };
}

function createAssistanceTask({ preferences }: Trip): FlightTask | undefined {
  if (!preferences.needsAssistance) return undefined;
  return {
    id: 'flights:assistance',
    milestone: 'd7',
    title: 'Book airport assistance with each airline',
    reason:
      'Airlines usually ask for 48 hours’ notice. Ask for it at every airport, connections included.',
  };
}

/** The documents plan's entry task for an area also answers the landside transit question. */
function isCoveredByDocuments({ id }: TaskDraft, trip: Trip, context: PlanContext): boolean {
  const area = findLandsideArea(id);
  return (
    area !== undefined &&
    planDocuments(trip, context).borders.some(
      ({ border, selected }) => border.area === area && selected.entry.finding.task,
    )
  );
}

const TASK_RULES = [createEntryTask, createSeatTask, createAssistanceTask];

export function listFlightTasks(trip: Trip, context: PlanContext): TaskDraft[] {
  const generalTasks = TASK_RULES.flatMap((createTask) => createTask(trip) ?? []).map(
    (task): TaskDraft => ({ ...task, inputs: '', section: 'Connections' }),
  );
  const confirmTasks = listConfirmTasks(getFlightCheck(trip, context).findings).filter(
    (task) => !isCoveredByDocuments(task, trip, context),
  );
  return [...generalTasks, ...confirmTasks];
}
