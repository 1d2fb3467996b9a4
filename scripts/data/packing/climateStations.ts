import { groupBy, sumBy } from '../../../src/model/collections';
import type { Coordinates } from '../../../src/model/geo';
import { MONTHS_PER_YEAR, type MonthlyNormals } from '../../../src/reference/packing/climate';
import { readCsv } from '../files';

type Column = 'station' | 'lat' | 'lon' | 'tmin_c' | 'tmax_c' | 'precip_mm';
type WmoColumn = 'country' | 'elevation_m' | 'days_1mm';
type SourceRow = Record<Column, string> & Partial<Record<WmoColumn, string>>;

export interface SourceStation extends Coordinates {
  source: 'wmo' | 'wikipedia';
  name: string;
  elevationM: number | undefined;
  months: MonthlyNormals[];
}

/** Monthly means outside these limits are extremes or errors. */
const PLAUSIBLE = { minLowC: -52, maxHighC: 49, minRangeC: 1, maxRangeC: 24 };

/** These give monthly extremes in place of daily means, yet stay within the limits above. */
function holdsExtremes({ country, station }: SourceRow): boolean {
  return country === 'Costa_Rica' || /^(Tocumen|Panama City)$/.test(station);
}

function parseSeries(cell: string = ''): number[] | undefined {
  const values = cell.split(' ').map(parseFloat);
  return values.length === MONTHS_PER_YEAR && values.every(Number.isFinite) ? values : undefined;
}

/** Estimates wet days as their mean over all station months that have a similar rainfall. */
function createWetDayEstimator(rows: readonly SourceRow[]): (precipMm: number) => number {
  const maxBucket = 25;
  const getBucket = (precipMm: number): number =>
    Math.min(maxBucket, Math.round(Math.sqrt(precipMm)));
  const samples = rows.flatMap((row) => {
    const precipMm = parseSeries(row.precip_mm);
    const wetDayCounts = parseSeries(row.days_1mm);
    if (!precipMm || !wetDayCounts) return [];
    return precipMm.map((mm, index) => ({
      bucket: getBucket(mm),
      wetDayCount: wetDayCounts[index] ?? 0,
    }));
  });
  const means = new Map(
    [...groupBy(samples, ({ bucket }) => bucket)].map(([bucket, group]) => [
      bucket,
      sumBy(group, ({ wetDayCount }) => wetDayCount) / group.length,
    ]),
  );
  return (precipMm) => means.get(getBucket(precipMm)) ?? NaN;
}

/** False for a missing value too, because every comparison with NaN is false. */
function isPlausible({ tMinC, tMaxC, wetDayCount }: MonthlyNormals): boolean {
  return (
    tMinC >= PLAUSIBLE.minLowC &&
    tMaxC <= PLAUSIBLE.maxHighC &&
    tMaxC - tMinC >= PLAUSIBLE.minRangeC &&
    tMaxC - tMinC <= PLAUSIBLE.maxRangeC &&
    wetDayCount >= 0 &&
    wetDayCount <= 31
  );
}

/** The stations of both sources that have plausible temperatures and rain for every month. */
export function readClimateStations(sourceDirectory: string): SourceStation[] {
  const readRows = (file: string): SourceRow[] =>
    readCsv<Column>(sourceDirectory, 'places/climate', file).filter((row) => !holdsExtremes(row));
  const wmoRows = readRows('wmo-normals-1991-2020.csv');
  const estimateWetDays = createWetDayEstimator(wmoRows);

  function toStation(row: SourceRow, source: SourceStation['source']): SourceStation {
    const lows = parseSeries(row.tmin_c);
    const highs = parseSeries(row.tmax_c);
    const wetDayCounts =
      parseSeries(row.days_1mm) ?? parseSeries(row.precip_mm)?.map(estimateWetDays);
    return {
      source,
      name: row.station,
      lat: Number(row.lat),
      lon: Number(row.lon),
      elevationM: row.elevation_m ? Number(row.elevation_m) : undefined,
      months: Array.from({ length: MONTHS_PER_YEAR }, (_, index) => ({
        tMinC: lows?.[index] ?? NaN,
        tMaxC: highs?.[index] ?? NaN,
        wetDayCount: wetDayCounts?.[index] ?? NaN,
      })),
    };
  }

  return [
    ...wmoRows.map((row) => toStation(row, 'wmo')),
    ...readRows('wikipedia-cities-2015.csv').map((row) => toStation(row, 'wikipedia')),
  ].filter(({ months }) => months.every(isPlausible));
}
