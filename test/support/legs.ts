import { buildLeg } from '../../dev/samples/builders';
import type { Leg } from '../../src/model/leg';

/** Parses "LHR 06-10T10:00 HND 06-11T07:00" into a leg in 2027. */
export function parseLeg(text: string, overrides: Partial<Leg> = {}): Leg {
  const [fromAirport = '', departure, toAirport = '', arrival] = text.split(' ');
  return buildLeg({
    fromAirport,
    toAirport,
    depLocal: `2027-${departure}`,
    arrLocal: `2027-${arrival}`,
    ...overrides,
  });
}
