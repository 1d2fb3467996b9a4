import { buildPassport, buildTrip } from '../../dev/samples/builders';
import { sumBy } from '../../src/model/collections';
import { getDatePart } from '../../src/model/dates';
import type { Leg } from '../../src/model/leg';
import type { Connection } from '../../src/planning/flights/connection';
import { checkFlights } from '../../src/planning/flights/flightCheck';
import { compareField, type CaseSuite, type WorkedCase } from './caseSuite';

type CaseLeg = Pick<Leg, 'flightNo' | 'bookingGroup' | 'bagsThrough'> & {
  from: string;
  to: string;
  dep: string;
  arr: string;
  depTerminal?: string | null;
  arrTerminal?: string | null;
};

interface ConnectionResult {
  layoverMinutes: number | undefined;
  addedMinutes: number;
  flags: string[];
}

interface ConnectionCase extends WorkedCase {
  nationality: string;
  legs: CaseLeg[];
  expect: { totalMinutes: number; connections: ConnectionResult[] };
}

function toLeg(
  { from, to, dep, arr, depTerminal, arrTerminal, ...fields }: CaseLeg,
  index: number,
): Leg {
  return {
    ...fields,
    id: `leg-${index}`,
    fromAirport: from,
    toAirport: to,
    depLocal: dep,
    arrLocal: arr,
    depTerminal: depTerminal ?? undefined,
    arrTerminal: arrTerminal ?? undefined,
  };
}

function toResult({ minutes, estimate, flags }: Connection): ConnectionResult {
  const additions = estimate?.parts.filter(({ kind }) => kind !== 'base') ?? [];
  return { layoverMinutes: minutes, addedMinutes: sumBy(additions, (part) => part.minutes), flags };
}

function sortFlags(result: ConnectionResult): ConnectionResult {
  return { ...result, flags: [...result.flags].sort() };
}

export const connectionSuite: CaseSuite<ConnectionCase> = {
  fileName: 'connections.json',
  checkCase({ nationality, legs, expect }) {
    // A case names no destination, so its journeys split at long gaps and turns only.
    const trip = buildTrip({
      destAirport: '',
      luggagePlan: 'checked',
      passports: [buildPassport({ nationality })],
      legs: legs.map(toLeg),
    });
    const { totalMinutes, connections } = checkFlights(trip, getDatePart(legs[0]?.dep ?? ''));
    return [
      ...compareField('totalMinutes', expect.totalMinutes, totalMinutes),
      ...compareField(
        'connections',
        expect.connections.map(sortFlags),
        connections.map(toResult).map(sortFlags),
      ),
    ];
  },
};
