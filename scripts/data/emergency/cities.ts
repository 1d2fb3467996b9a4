import { getCountryData, type TCountryCode } from 'countries-list';
import { groupBy } from '../../../src/model/collections';
import { getDistanceKm, type Coordinates } from '../../../src/model/geo';
import { normalizeText } from '../../../src/model/text';
import type { Mission } from '../../../src/reference/emergency/missions';
import { listAirports } from '../../../src/reference/places/airports';

export type City = Pick<Mission, 'city' | 'coordinates'>;

const CITY_RADIUS_KM = 22;
const AIRPORT_RADIUS_KM = 45;
/** Names of districts and regions, model-labelled where the name itself does not show it. */
const DISTRICT_PATTERN =
  /district|-ku$|prefecture|governorate|^(|Baluwatar|Higashi-Azabu|Kumoji|Ludwigsvorstadt.*|Norway|Sé|Sermersooq|Texas|Yamatechō|Zamalek)$/i;

const airportsByCountry = groupBy(listAirports(), ({ countryCode }) => countryCode);

function getCapital(countryCode: string): string {
  return getCountryData(countryCode as TCountryCode).capital?.replace(' D.C.', '') ?? '';
}

/** In descending order of importance. */
export function listAirportCities(countryCode: string): City[] {
  return (airportsByCountry.get(countryCode) ?? []).map(({ city, lat, lon }) => ({
    city,
    coordinates: { lat, lon },
  }));
}

export function isWithin(radiusKm: number, left?: Coordinates, right?: Coordinates): boolean {
  return left !== undefined && right !== undefined && getDistanceKm(left, right) <= radiusKm;
}

/** Returns the first of `cities` whose name occurs in `text` as whole words. */
export function findCityInText(text: string, cities: City[]): City | undefined {
  const paddedText = ` ${normalizeText(text)} `;
  return cities.find(({ city }) => city && paddedText.includes(` ${normalizeText(city)} `));
}

/** Prefers the capital, then a name that an airport has, because the source often gives a district. */
function nameCluster(host: string, cluster: Mission[], center: Coordinates | undefined): string {
  const names = [...groupBy(cluster, ({ city }) => city)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([name]) => name)
    .filter(Boolean);
  const nearbyCities = listAirportCities(host).filter(({ coordinates }) =>
    isWithin(AIRPORT_RADIUS_KM, coordinates, center),
  );
  const namedCity = findCityInText(names.join(' '), [{ city: getCapital(host) }, ...nearbyCities]);
  const [commonestName = ''] = names;
  if (namedCity) return namedCity.city;
  return DISTRICT_PATTERN.test(commonestName) ? (nearbyCities[0]?.city ?? '') : commonestName;
}

function belongsToCluster(mission: Mission, cluster: Mission[]): boolean {
  if (mission.coordinates)
    return isWithin(CITY_RADIUS_KM, mission.coordinates, cluster[0]?.coordinates);
  return cluster.some(({ city, coordinates }) => city === mission.city && (city || !coordinates));
}

/** Gives the missions of one host that lie close together one city name and one position. */
export function mergeDistricts(host: string, missions: Mission[]): Mission[] {
  const countNeighbours = ({ coordinates }: Mission): number =>
    missions.filter((other) => isWithin(CITY_RADIUS_KM / 4, coordinates, other.coordinates)).length;
  const clusters: Mission[][] = [];
  // The densest points come first, so that a cluster is centred on its embassy quarter.
  for (const mission of [...missions].sort((a, b) => countNeighbours(b) - countNeighbours(a))) {
    const cluster = clusters.find((candidate) => belongsToCluster(mission, candidate));
    if (cluster) cluster.push(mission);
    else clusters.push([mission]);
  }
  return clusters.flatMap((cluster) => {
    const coordinates = cluster[0]?.coordinates;
    const city = nameCluster(host, cluster, coordinates);
    const airportCity = coordinates ? undefined : findCityInText(city, listAirportCities(host));
    return cluster.map((mission) => ({ ...mission, city, coordinates, ...airportCity }));
  });
}
