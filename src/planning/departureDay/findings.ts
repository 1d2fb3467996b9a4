import { countMinutesBetween, type Instant } from '../../model/dates';
import type { Finding } from '../../model/finding';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import { toInstant, toLocalDateTime } from '../../reference/places/timeZones';
import { BAG_DROP_MINUTES, GATE_CLOSE_MINUTES, type DepartureTimes } from './departureTimes';

export function checkAirportArrival(trip: Trip, times: DepartureTimes): Finding | undefined {
  const { airportArrival, bagDrop, gateClose, departure } = times;
  if (airportArrival <= bagDrop) return undefined;
  const leadTime = formatCount(countMinutesBetween(airportArrival, departure), 'minute');
  const plan = `You plan to arrive ${leadTime} before the flight.`;
  if (airportArrival >= gateClose)
    return {
      id: 'arrivalAfterGateClose',
      status: 'fail',
      origin: 'estimate',
      title: 'You would not reach the gate in time',
      reason: `${plan} Gates typically close ${GATE_CLOSE_MINUTES} minutes before it.`,
    };
  const advice =
    trip.luggagePlan === 'carryOnOnly'
      ? 'With no bag to drop, check in online first: the desks close then too.'
      : 'Arrive earlier, or confirm your airline’s own deadline.';
  return {
    id: 'arrivalAfterBagDrop',
    status: 'warn',
    origin: 'estimate',
    title: 'You would arrive after bag drop closes',
    reason: `${plan} Bag drop typically closes ${BAG_DROP_MINUTES} minutes before it. ${advice}`,
  };
}

function getUtcOffset(instant: Instant, zone: string): number {
  return toInstant(toLocalDateTime(instant, zone), 'UTC') - instant;
}

export function checkClockChange(times: DepartureTimes): Finding | undefined {
  const { checkInOpens, leaveHome, departure, zone } = times;
  const firstInstant = Math.min(checkInOpens, leaveHome);
  if (getUtcOffset(firstInstant, zone) === getUtcOffset(departure, zone)) return undefined;
  const isAfterLeaving = getUtcOffset(leaveHome, zone) !== getUtcOffset(departure, zone);
  return {
    id: 'clockChange',
    status: 'info',
    origin: 'entered',
    title: `The clocks change ${isAfterLeaving ? 'after' : 'before'} you leave`,
    reason: 'These times allow for it: each is what a local clock will show at that moment.',
  };
}

export function listDepartureFindings(trip: Trip, times: DepartureTimes): Finding[] {
  return [checkAirportArrival(trip, times), checkClockChange(times)].filter(
    (finding) => finding !== undefined,
  );
}
