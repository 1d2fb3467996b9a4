import { formatDuration, formatWeekdayDate } from '../../model/dateFormat';
import { getDatePart } from '../../model/dates';
import type { Finding } from '../../model/finding';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { TIGHT_LABEL, type Connection } from './connection';
import { isTight } from './estimate';
import { checkFlights, getFlightCheck } from './flightCheck';
import { isAirsideVisaFinding } from './transitFindings';

/** States in words what the Connections screen draws as bars. */
function describeLayover({ id, city, arriving, minutes = 0, estimate }: Connection): Finding[] {
  if (!estimate) return [];
  const date = formatWeekdayDate(getDatePart(arriving.leg.arrLocal));
  return [
    {
      id: `flights:layover:${id}`,
      status: isTight(estimate) ? 'warn' : 'info',
      origin: 'estimate',
      title: `Layover in ${city}${isTight(estimate) ? `: ${TIGHT_LABEL}` : ''}`,
      reason: `Your entries give ${formatDuration(minutes)} on ${date}. Our estimate of the minimum is ${formatDuration(estimate.totalMinutes)}, without queues or delays.`,
    },
  ];
}

/** Every finding on the trip's flights in order of travel, each readable without the screen. */
export function listConnectionFindings(
  trip: Trip,
  context: PlanContext,
  nationalities?: readonly string[],
): Finding[] {
  const { journeys } = nationalities
    ? checkFlights(trip, context.today, nationalities)
    : getFlightCheck(trip, context);
  return journeys
    .flatMap(({ legs }) => legs)
    .flatMap(({ findings, connection }) =>
      connection ? [...findings, ...describeLayover(connection), ...connection.findings] : findings,
    );
}

/** The transit flags that no border of the documents plan covers. */
export function listAirsideVisaFindings(trip: Trip, context: PlanContext): Finding[] {
  return getFlightCheck(trip, context)
    .connections.filter(({ flags }) => flags.includes('transitVisa'))
    .flatMap(({ findings }) => findings.filter(isAirsideVisaFinding));
}
