import type { IsoDate } from '../../../model/dates';
import { getDistanceKm } from '../../../model/geo';
import type { IndexedAirport } from '../../../reference/import/airportNames';
import { decodeAirport } from '../../../reference/places/airports';

/** A namesake is negligible when it is a minor airport and ranks this many times lower. */
const NAMESAKE_RANK_RATIO = 4;
const MAJOR_AIRPORT_COUNT = 500;
/** How far from a city an airport can be and still be sold under its name. */
const NEIGHBOUR_RADIUS_KM = 130;

export function haveCommonAirport(left: IndexedAirport[], right: IndexedAirport[]): boolean {
  return left.some((airport) => right.includes(airport));
}

export function areNeighbours(left: IndexedAirport, right: IndexedAirport): boolean {
  return (
    getDistanceKm(decodeAirport(left.record), decodeAirport(right.record)) <= NEIGHBOUR_RADIUS_KM
  );
}

/** True when a bare name can be taken to mean `main` and not `other`. */
function isNegligibleNamesake(other: IndexedAirport, main: IndexedAirport): boolean {
  if (other.lastYear !== undefined) return false;
  const [, , , , , , , , cityCodes] = other.record;
  // IATA gives Frankfurt the code of its main airport, FRA, but London a code of its own.
  if (cityCodes.includes(main.iata)) return true;
  const [otherAirport, mainAirport] = [decodeAirport(other.record), decodeAirport(main.record)];
  if (otherAirport.tz === mainAirport.tz && otherAirport.isLarge) return false;
  return other.rank > Math.max(MAJOR_AIRPORT_COUNT, main.rank * NAMESAKE_RANK_RATIO);
}

/** The airport that a name means on `date`, or undefined for a name such as "London". */
export function chooseAirport(
  candidates: readonly IndexedAirport[],
  date: IsoDate,
): string | undefined {
  const year = Number(date.slice(0, 4));
  const inService = candidates.filter(({ lastYear = year }) => year <= lastYear);
  const [main, ...others] = [...(inService.length > 0 ? inService : candidates)].sort(
    (left, right) => left.rank - right.rank,
  );
  return main && others.every((other) => isNegligibleNamesake(other, main)) ? main.iata : undefined;
}
