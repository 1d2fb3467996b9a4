import { buildLeg, buildTrip } from '../../dev/samples/builders';
import type { Insurance, Medication } from '../../src/model/health';
import type { Trip } from '../../src/model/trip';

// These numbers are in the ranges that Ofcom reserves for fiction.
export const POLICY: Insurance = {
  insurer: 'Example Cover',
  policyRef: 'EX-12345',
  assistancePhone: '+44 20 7946 0123',
  coverage: [],
};
export const CONTACT = { id: 'contact-1', name: 'My sister', phone: '+44 7700 900123' };
export const HOTLINE_PHONE = '+44 20 7946 0456';

export function buildMedication(name: string, overrides: Partial<Medication> = {}): Medication {
  return { id: name, name, dosesPerDay: 1, bufferDays: 3, restricted: false, ...overrides };
}

/** A return trip whose outbound journey has one layover. No flight home is entered. */
export function buildConnectingTrip(
  [originAirport, viaAirport, destAirport]: [string, string, string],
  overrides: Partial<Trip> = {},
  secondBookingGroup = 'A',
): Trip {
  const legs = [
    buildLeg({
      flightNo: 'EK2',
      confirmation: 'X7K2PQ',
      fromAirport: originAirport,
      toAirport: viaAirport,
      depLocal: '2027-06-10T06:00',
      arrLocal: '2027-06-10T20:00',
    }),
    buildLeg({
      flightNo: 'JL42',
      bookingGroup: secondBookingGroup,
      fromAirport: viaAirport,
      toAirport: destAirport,
      depLocal: '2027-06-10T23:00',
      arrLocal: '2027-06-11T14:00',
    }),
  ];
  return buildTrip({ originAirport, destAirport, legs, ...overrides });
}
