import { countMinutesBetween } from '../../model/dates';
import { NOT_IN_DATA_MESSAGE, type Finding } from '../../model/finding';
import { getCityName } from '../../reference/places/airports';
import { getGapMinutes, type TimedLeg } from '../route/timedLegs';
import { checkDuration, describeSkippedTime } from './legTimes';

type LegCheck = (timedLeg: TimedLeg, previous: TimedLeg | undefined) => Finding | undefined;

function describeRoute({ leg }: TimedLeg): string {
  return `${getCityName(leg.fromAirport)} to ${getCityName(leg.toAirport)}`;
}

function hasTimeZone({ from, to }: TimedLeg): boolean {
  return from !== undefined || to !== undefined;
}

/** One known end is enough to place a leg in time. At one airport, wall clocks can be compared. */
function overlapsLeg(timedLeg: TimedLeg, previous: TimedLeg): boolean {
  if (previous.leg.toAirport === timedLeg.leg.fromAirport)
    return getGapMinutes(previous, timedLeg) < 0;
  return hasTimeZone(previous) && hasTimeZone(timedLeg) && timedLeg.departure < previous.arrival;
}

function checkOverlap(timedLeg: TimedLeg, previous: TimedLeg | undefined): Finding | undefined {
  if (!previous || !overlapsLeg(timedLeg, previous)) return undefined;
  return {
    id: `flights:overlap:${timedLeg.leg.id}`,
    status: 'fail',
    origin: 'entered',
    title: 'Two flights overlap',
    reason: `${describeRoute(timedLeg)} takes off before ${describeRoute(previous)} lands. Check the dates and times of both.`,
  };
}

function checkTimes(timedLeg: TimedLeg): Finding | undefined {
  const { leg, from, to, departure, arrival } = timedLeg;
  if (!from || !to) return undefined;
  const skippedTime =
    describeSkippedTime(leg.depLocal, from) ?? describeSkippedTime(leg.arrLocal, to);
  const problem = skippedTime
    ? { isImpossible: true, title: 'A flight time does not exist', reason: skippedTime }
    : checkDuration(from, to, countMinutesBetween(departure, arrival));
  if (!problem) return undefined;
  return {
    id: `flights:times:${leg.id}`,
    status: problem.isImpossible ? 'fail' : 'info',
    origin: 'entered',
    title: problem.title,
    reason: problem.reason,
  };
}

function checkAirports({ leg, from, to }: TimedLeg): Finding | undefined {
  const id = `flights:airport:${leg.id}`;
  if (!from || !to) {
    return {
      id,
      status: 'verify',
      origin: 'missing',
      title: NOT_IN_DATA_MESSAGE,
      reason: `We do not know the airport ${from ? leg.toAirport : leg.fromAirport}, so we cannot work out times or border rules there.`,
    };
  }
  const disputedAirport = [from, to].find(({ isZoneDisputed }) => isZoneDisputed);
  if (!disputedAirport) return undefined;
  return {
    id,
    status: 'verify',
    origin: 'estimate',
    title: `Confirm the local time in ${disputedAirport.city}`,
    reason: 'Our sources disagree on its time zone, so the flight time we show may be wrong.',
  };
}

const LEG_CHECKS: LegCheck[] = [checkOverlap, checkTimes, checkAirports];

/** Problems with a leg as entered. An import can bring in times that the form would refuse. */
export function listLegFindings(timedLeg: TimedLeg, previous: TimedLeg | undefined): Finding[] {
  return LEG_CHECKS.flatMap((check) => check(timedLeg, previous) ?? []);
}
