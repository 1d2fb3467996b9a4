import { buildLeg, buildPassport, buildTrip } from '../../dev/samples/builders';
import type { Permit } from '../../src/model/passport';
import type { Trip } from '../../src/model/trip';
import type { PlanContext } from '../../src/planning/context';
import { planDocuments } from '../../src/planning/documents/documentPlan';
import { buildContext } from './planContext';

export function buildPassports(...nationalities: string[]) {
  return nationalities.map((nationality, index) =>
    buildPassport({ nationality, isPrimary: index === 0 }),
  );
}

export function buildDocuments(permit: Omit<Permit, 'id'>) {
  return { passportChoices: [], permits: [{ id: 'permit-1', ...permit }] };
}

/** Each flight is `"LHR HND 2027-06-10T09:00 2027-06-11T07:00"`. */
export function buildFlights(...flights: string[]) {
  return flights.map((flight) => {
    const [fromAirport, toAirport, depLocal, arrLocal] = flight.split(' ');
    return buildLeg({ fromAirport, toAirport, depLocal, arrLocal });
  });
}

export function planDestination(trip: Partial<Trip>, context: Partial<PlanContext> = {}) {
  return planDocuments(buildTrip(trip), buildContext(context)).borders[0];
}

export const VIA_SCHENGEN_TRIP = buildTrip({
  originAirport: 'DEL',
  destAirport: 'JFK',
  passports: buildPassports('IN'),
  legs: buildFlights(
    'DEL FRA 2027-06-10T02:00 2027-06-10T07:00',
    'FRA MUC 2027-06-10T09:00 2027-06-10T10:00',
    'MUC JFK 2027-06-10T12:00 2027-06-10T15:00',
  ),
});
