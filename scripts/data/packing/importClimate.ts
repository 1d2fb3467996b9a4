import { groupBy } from '../../../src/model/collections';
import { getDistanceKm, type Coordinates } from '../../../src/model/geo';
import {
  CLIMATE_SERIES,
  SERIES_OFFSETS,
  type ClimateRecord,
  type MonthlyNormals,
} from '../../../src/reference/packing/climate';
import { listAirports, type Airport } from '../../../src/reference/places/airports';
import { readCsv, writeDataset } from '../files';
import { readClimateStations, type SourceStation } from './climateStations';
import { formatArticleTitle, formatWmoStationName } from './stationNames';

const METRES_PER_FOOT = 0.3048;
const KM_PER_DEGREE_OF_LATITUDE = 111;
const MAX_DISTANCE_KM = 100;
/** About 2 °C at the standard lapse rate. */
const MAX_ELEVATION_GAP_M = 300;
const PENALTY_KM_PER_METRE = 0.2;
/** The Wikipedia figures are older and of mixed periods, so they must be this much closer. */
const WIKIPEDIA_PENALTY_KM = 30;
/** A station without an elevation takes that of the nearest airfield within this distance. */
const MAX_AIRFIELD_DISTANCE_KM = 40;

interface Airfield extends Coordinates {
  elevationM: number;
}

interface Match {
  airport: Airport;
  station: SourceStation;
  distanceKm: number;
}

function readAirfields(sourceDirectory: string): Airfield[] {
  type Column = 'lat' | 'lon' | 'elevation_ft';
  return readCsv<Column>(sourceDirectory, 'places/airports/airports.csv')
    .filter((row) => row.elevation_ft !== '')
    .map((row) => ({
      lat: Number(row.lat),
      lon: Number(row.lon),
      elevationM: Number(row.elevation_ft) * METRES_PER_FOOT,
    }));
}

/** In ascending order of distance. */
function listNearby<Site extends Coordinates>(
  sites: readonly Site[],
  centre: Coordinates,
  radiusKm: number,
): { site: Site; distanceKm: number }[] {
  return sites
    .filter(({ lat }) => Math.abs(lat - centre.lat) * KM_PER_DEGREE_OF_LATITUDE <= radiusKm)
    .map((site) => ({ site, distanceKm: getDistanceKm(site, centre) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

function matchAirports(sourceDirectory: string): Match[] {
  const airfields = readAirfields(sourceDirectory);
  const estimateElevation = (point: Coordinates): number =>
    listNearby(airfields, point, MAX_AIRFIELD_DISTANCE_KM)[0]?.site.elevationM ?? NaN;
  const stations = readClimateStations(sourceDirectory).map((station) => ({
    ...station,
    elevationM: station.elevationM ?? estimateElevation(station),
  }));

  return listAirports().flatMap((airport) => {
    const elevationM = estimateElevation(airport);
    return listNearby(stations, airport, MAX_DISTANCE_KM)
      .map(({ site: station, distanceKm }) => {
        const elevationGapM = Math.abs(station.elevationM - elevationM);
        const sourcePenaltyKm = station.source === 'wikipedia' ? WIKIPEDIA_PENALTY_KM : 0;
        const cost = distanceKm + elevationGapM * PENALTY_KM_PER_METRE + sourcePenaltyKm;
        return { airport, station, distanceKm, elevationGapM, cost };
      })
      .filter(({ elevationGapM }) => elevationGapM <= MAX_ELEVATION_GAP_M)
      .sort((left, right) => left.cost - right.cost)
      .slice(0, 1);
  });
}

function encodeNormals(months: readonly MonthlyNormals[]): string {
  const codes = CLIMATE_SERIES.flatMap((series) =>
    months.map((month) => Math.round(month[series]) + SERIES_OFFSETS[series]),
  );
  return String.fromCharCode(...codes);
}

function buildRecords(matches: readonly Match[], source: SourceStation['source']): ClimateRecord[] {
  return [...groupBy(matches, ({ station }) => station)]
    .filter(([station]) => station.source === source)
    .map(([{ name, months }, group]) => [
      source === 'wmo'
        ? formatWmoStationName(name, group[0]?.airport.city ?? '')
        : formatArticleTitle(name),
      group.map(({ airport, distanceKm }) => `${airport.iata}${Math.round(distanceKm)}`).join(' '),
      encodeNormals(months),
    ]);
}

export function importClimate(sourceDirectory: string): void {
  const matches = matchAirports(sourceDirectory);
  writeDataset('packing/climateWmo.json', {
    title: 'Typical weather',
    sources: [
      {
        name: 'World Meteorological Organization climate normals',
        url: 'https://github.com/wmo-im/WMO-climatological-normals-CLINO',
        licence: 'Public data',
        credit:
          'Adapted from WMO Climatological Standard Normals for 1991-2020, NOAA NCEI, doi:10.25921/800j-vn07',
        dataDate: '2024-10',
      },
    ],
    records: buildRecords(matches, 'wmo'),
  });
  writeDataset('packing/climateWikipedia.json', {
    title: 'Typical weather, further places',
    sources: [
      {
        name: 'Wikipedia weather tables',
        url: 'https://github.com/pkerpedjiev/emptypipes',
        licence: 'CC BY-SA 3.0',
        credit: 'Adapted from the work of Wikipedia contributors, under the same licence',
        dataDate: '2015-09',
      },
    ],
    records: buildRecords(matches, 'wikipedia'),
  });
}
