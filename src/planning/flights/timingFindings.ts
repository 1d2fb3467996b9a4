import { formatDuration } from '../../model/dateFormat';
import { getTimePart, type LocalDateTime } from '../../model/dates';
import type { Finding } from '../../model/finding';
import type { Preferences } from '../../model/preferences';
import type { Airport } from '../../reference/places/airports';
import { listInstants } from '../../reference/places/timeZones';
import { addConfirmTask, type EstimatedLayover } from './connection';
import { isTight } from './estimate';
import { hasEntryControl } from './layovers';

/** With less than this to spare, a queue or a slower pace can use up the layover. */
const NARROW_MARGIN_MINUTES = 60;

type TimingCheck = (layover: EstimatedLayover, preferences: Preferences) => Finding | undefined;

function describeLength({ minutes = 0 }: EstimatedLayover): string {
  return `a layover of ${formatDuration(minutes)}`;
}

function hasNarrowMargin({ estimate }: EstimatedLayover): boolean {
  return estimate !== undefined && estimate.spareMinutes < NARROW_MARGIN_MINUTES;
}

export function isImmigrationPoint({ borderStops, preclearance }: EstimatedLayover): boolean {
  return preclearance !== undefined || borderStops.some(hasEntryControl);
}

function checkTightness(layover: EstimatedLayover): Finding | undefined {
  const { id, city, estimate, minutes = 0 } = layover;
  if (!estimate || !isTight(estimate)) return undefined;
  const estimatedTime = formatDuration(estimate.totalMinutes);
  return addConfirmTask(
    {
      id: `flights:tight:${id}`,
      status: 'warn',
      origin: 'estimate',
      title: `Tight connection in ${city}`,
      reason: `You have ${formatDuration(minutes)}, and we estimate that you need ${estimatedTime}. Ask the airline for its minimum connection time, or look for a later flight.`,
    },
    {
      milestone: 'd30',
      title: `Confirm that you have enough time in ${city}`,
      inputs: `${describeLength(layover)} against an estimate of ${estimatedTime}`,
    },
  );
}

function checkQueues(layover: EstimatedLayover): Finding | undefined {
  if (!isImmigrationPoint(layover) || !hasNarrowMargin(layover)) return undefined;
  const { id, city } = layover;
  return addConfirmTask(
    {
      id: `flights:queues:${id}`,
      status: 'warn',
      origin: 'estimate',
      title: `Little time for immigration in ${city}`,
      reason: `Our estimate leaves out queues, and you have ${isTight(layover.estimate) ? 'no time' : 'less than an hour'} to spare.`,
    },
    {
      milestone: 'd14',
      title: `Check immigration waiting times in ${city}`,
      inputs: describeLength(layover),
    },
  );
}

function checkOvernight(layover: EstimatedLayover, preferences: Preferences): Finding | undefined {
  if (!layover.isOvernight) return undefined;
  const { id, city, arriving, leaving } = layover;
  const period = `from ${getTimePart(arriving.leg.arrLocal)} to ${getTimePart(leaving.leg.depLocal)}`;
  const { avoidsOvernightLayovers } = preferences;
  return addConfirmTask(
    {
      id: `flights:overnight:${id}`,
      status: avoidsOvernightLayovers ? 'warn' : 'verify',
      origin: 'entered',
      title: `Overnight layover in ${city}`,
      reason: `You wait ${period}${avoidsOvernightLayovers ? ', though you prefer no overnight layovers' : ''}. Some terminals close at night, and leaving one can mean passing border control.`,
    },
    {
      milestone: 'd14',
      title: `Confirm where you can wait at night in ${city}`,
      inputs: `a wait ${period}`,
    },
  );
}

function isRepeatedTime(local: LocalDateTime, airport: Airport | undefined): boolean {
  return airport !== undefined && listInstants(local, airport.tz).length > 1;
}

function checkRepeatedTime(layover: EstimatedLayover): Finding | undefined {
  const { id, city, arriving, leaving } = layover;
  const isArrivalRepeated = isRepeatedTime(arriving.leg.arrLocal, arriving.to);
  if (!isArrivalRepeated && !isRepeatedTime(leaving.leg.depLocal, leaving.from)) return undefined;
  const time = getTimePart(isArrivalRepeated ? arriving.leg.arrLocal : leaving.leg.depLocal);
  return addConfirmTask(
    {
      id: `flights:repeatedTime:${id}`,
      status: 'verify',
      origin: 'estimate',
      title: `The clocks go back in ${city}`,
      reason: `${time} comes twice that night. We took the one that gives the shorter layover.`,
    },
    { milestone: 'd7', title: `Ask the airline which ${time} it means`, inputs: time },
  );
}

function checkOwnMinimum(
  { id, city, minutes }: EstimatedLayover,
  { minLayoverMinutes }: Preferences,
): Finding | undefined {
  if (minutes === undefined || minutes >= minLayoverMinutes) return undefined;
  return {
    id: `flights:ownMinimum:${id}`,
    status: 'info',
    origin: 'entered',
    title: `Less time in ${city} than you like`,
    reason: `You have ${formatDuration(minutes)}, and your own shortest layover is ${formatDuration(minLayoverMinutes)}.`,
  };
}

function checkPace(
  layover: EstimatedLayover,
  { hasChildren, needsAssistance }: Preferences,
): Finding | undefined {
  if (!(hasChildren || needsAssistance) || !hasNarrowMargin(layover)) return undefined;
  return {
    id: `flights:pace:${layover.id}`,
    status: 'info',
    origin: 'guidance',
    title: `You may need longer in ${layover.city}`,
    reason: needsAssistance
      ? 'Passengers with assistance often leave the plane last, which our estimate leaves out.'
      : 'Changing planes takes longer with children, which our estimate leaves out.',
  };
}

const TIMING_CHECKS: TimingCheck[] = [
  checkTightness,
  checkQueues,
  checkOvernight,
  checkRepeatedTime,
  checkOwnMinimum,
  checkPace,
];

export function listTimingFindings(layover: EstimatedLayover, preferences: Preferences): Finding[] {
  return TIMING_CHECKS.flatMap((check) => check(layover, preferences) ?? []);
}
