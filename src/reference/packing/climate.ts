import { createLazy, memoizeByIdentity } from '../../model/memoize';
import type { Dataset } from '../dataset';
import type { Airport } from '../places/airports';

export const MONTHS_PER_YEAR = 12;

/**
 * `normals` holds twelve values of each series, in this order and January first. A value is one
 * printable ASCII character, whose code is the value plus the offset of its series.
 */
export const SERIES_OFFSETS = { tMinC: 84, tMaxC: 77, wetDayCount: 48 } as const;
type Series = keyof typeof SERIES_OFFSETS;
export const CLIMATE_SERIES = Object.keys(SERIES_OFFSETS) as Series[];

/** `airports` gives each airport's code and distance in km: "LHR1 LCY35". */
export type ClimateRecord = [stationName: string, airports: string, normals: string];

export type MonthlyNormals = Record<Series, number>;

export interface ClimateStation {
  name: string;
  distanceKm: number;
  /** January first. */
  months: MonthlyNormals[];
}

const listClimateRecords = createLazy((): ClimateRecord[] => {
  // Separate files, because the second is under a share-alike licence.
  const datasets: Dataset<ClimateRecord>[] = [
    require('./climateWmo.json'),
    require('./climateWikipedia.json'),
  ];
  return datasets.flatMap(({ records }) => records);
});

function decodeMonth(normals: string, monthIndex: number): MonthlyNormals {
  const decodeValue = (series: Series): number =>
    normals.charCodeAt(CLIMATE_SERIES.indexOf(series) * MONTHS_PER_YEAR + monthIndex) -
    SERIES_OFFSETS[series];
  return {
    tMinC: decodeValue('tMinC'),
    tMaxC: decodeValue('tMaxC'),
    wetDayCount: decodeValue('wetDayCount'),
  };
}

/** The station that the importer matched to the airport on distance and elevation. */
export const findClimateStation = memoizeByIdentity(
  ({ iata }: Airport): ClimateStation | undefined => {
    const record = listClimateRecords().find((candidate) => candidate[1].includes(iata));
    if (!record) return undefined;
    const [name, airports, normals] = record;
    return {
      name,
      distanceKm: parseInt(airports.slice(airports.indexOf(iata) + iata.length), 10),
      months: Array.from({ length: MONTHS_PER_YEAR }, (_, index) => decodeMonth(normals, index)),
    };
  },
);
