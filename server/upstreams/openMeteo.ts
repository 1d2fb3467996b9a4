import { number, object } from 'yup';
import { formatCoordinate, type WeatherQuery } from '../../api/requests';
import { sumBy } from '../../src/model/collections';
import { addDays, addMonths, type IsoDate } from '../../src/model/dates';
import { createListField, dateField } from '../../src/model/schemaFields';
import { listDates } from '../../src/planning/weather/typicalWeather';
import type { Attribution, WeatherDay } from '../../src/services/remote';
import { ApiError } from '../apiError';
import { fetchJson } from './fetchJson';
import type { WeatherUpstream } from './types';

/** One date past the horizon fails the whole upstream request. */
const FORECAST_HORIZON_DAYS = 15;
const ARCHIVE_LAG_DAYS = 5;
const HISTORY_YEAR_COUNT = 5;
const WET_DAY_THRESHOLD_MM = 1;

/** The data is CC BY 4.0, also from a self-hosted server. The URL is only ever displayed. */
const ATTRIBUTION: Attribution = {
  credit: { label: 'Weather data by Open-Meteo.com (CC BY 4.0)', url: 'https://open-meteo.com/' },
  isSample: false,
};

const seriesField = createListField(number().defined().nullable());

const dailyReplySchema = object({
  daily: object({
    time: createListField(dateField),
    temperature_2m_min: seriesField,
    temperature_2m_max: seriesField,
    precipitation_probability_max: seriesField.optional(),
    precipitation_sum: seriesField.optional(),
  }).defined(),
});

/** The archive has no probability, so history derives one from the daily totals. */
const PRECIPITATION_VARIABLES = {
  forecast: 'precipitation_probability_max',
  historical: 'precipitation_sum',
} as const;

interface DailyRecord {
  date: IsoDate;
  tMinC: number;
  tMaxC: number;
  /** Percent in a forecast, millimetres in the archive. */
  precipitation: number;
}

/** Omits a date that has a null value, because null means missing and not zero. */
async function fetchDailyRecords(
  url: string,
  { kind, lat, lon, start, end }: WeatherQuery,
  signal: AbortSignal,
): Promise<DailyRecord[]> {
  const precipitationVariable = PRECIPITATION_VARIABLES[kind];
  const parameters = new URLSearchParams({
    latitude: formatCoordinate(lat),
    longitude: formatCoordinate(lon),
    start_date: start,
    end_date: end,
    daily: `temperature_2m_min,temperature_2m_max,${precipitationVariable}`,
    timezone: 'auto',
  });
  const { daily } = await fetchJson(`${url}?${parameters}`, {
    upstreamName: `${kind} weather`,
    replySchema: dailyReplySchema,
    signal,
  });
  return daily.time.flatMap((date, index) => {
    const tMinC = daily.temperature_2m_min[index] ?? null;
    const tMaxC = daily.temperature_2m_max[index] ?? null;
    const precipitation = daily[precipitationVariable]?.[index] ?? null;
    if (tMinC === null || tMaxC === null || precipitation === null) return [];
    return { date, tMinC, tMaxC, precipitation };
  });
}

export function createForecastUpstream(url: string): WeatherUpstream {
  return async (query, { today, signal }) => {
    // West of Greenwich the local date can be one day behind the UTC date.
    const firstDate = addDays(today, -1);
    const lastDate = addDays(today, FORECAST_HORIZON_DAYS);
    const start = query.start < firstDate ? firstDate : query.start;
    const end = query.end > lastDate ? lastDate : query.end;
    if (start > end) return { ...ATTRIBUTION, days: [] };

    const records = await fetchDailyRecords(url, { ...query, start, end }, signal);
    const days = records.map(({ precipitation, ...day }) => ({
      ...day,
      precipProb: precipitation,
    }));
    return { ...ATTRIBUTION, days };
  };
}

/** Maps 29 February to the 28th, so that every year has the date. */
function subtractYears(date: IsoDate, yearCount: number): IsoDate {
  return addMonths(date.replace(/-02-29$/, '-02-28'), -12 * yearCount);
}

/** The offsets, in years, of the most recent occurrences of `end` that the archive holds. */
function listYearOffsets(end: IsoDate, today: IsoDate): number[] {
  const lastArchivedDate = addDays(today, -ARCHIVE_LAG_DAYS);
  const sameYearOffset = Number(end.slice(0, 4)) - Number(lastArchivedDate.slice(0, 4));
  const isArchived = subtractYears(end, sameYearOffset) <= lastArchivedDate;
  const firstOffset = isArchived ? sameYearOffset : sameYearOffset + 1;
  return Array.from({ length: HISTORY_YEAR_COUNT }, (_, index) => firstOffset + index);
}

function averageRecords(date: IsoDate, records: readonly DailyRecord[]): WeatherDay {
  const computeMean = (getValue: (record: DailyRecord) => number): number =>
    sumBy(records, getValue) / records.length;
  return {
    date,
    tMinC: Number(computeMean(({ tMinC }) => tMinC).toFixed(1)),
    tMaxC: Number(computeMean(({ tMaxC }) => tMaxC).toFixed(1)),
    precipProb: Math.round(
      computeMean(({ precipitation }) => (precipitation >= WET_DAY_THRESHOLD_MM ? 100 : 0)),
    ),
  };
}

export function createHistoricalUpstream(url: string): WeatherUpstream {
  return async (query, { today, signal }) => {
    const yearOffsets = listYearOffsets(query.end, today);
    // One request a year: a five-year range would count as over a hundred calls against a quota.
    const recordsByYear = await Promise.all(
      yearOffsets.map((offset) => {
        const start = subtractYears(query.start, offset);
        const end = subtractYears(query.end, offset);
        return fetchDailyRecords(url, { ...query, start, end }, signal);
      }),
    );
    const recordsByDate = new Map(recordsByYear.flat().map((record) => [record.date, record]));
    if (recordsByDate.size === 0)
      throw new ApiError('noData', 'The historical weather upstream has no data for this query');

    const days = listDates(query).flatMap((date) => {
      const records = yearOffsets.flatMap(
        (offset) => recordsByDate.get(subtractYears(date, offset)) ?? [],
      );
      return records.length > 0 ? averageRecords(date, records) : [];
    });
    return { ...ATTRIBUTION, days };
  };
}
