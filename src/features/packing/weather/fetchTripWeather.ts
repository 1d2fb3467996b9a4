import type { IsoDate } from '../../../model/dates';
import type { SnapshotDay, WeatherDates } from '../../../model/weather';
import type { FetchedWeather } from '../../../planning/weather/snapshots';
import type { WeatherRequest } from '../../../planning/weather/tripWeather';
import { listDates } from '../../../planning/weather/typicalWeather';
import { RemoteError, type WeatherReply, type WeatherSource } from '../../../services/remote';

/** The forecast once it is due, and past years for every date that it does not reach. */
export async function fetchTripWeather(
  source: WeatherSource,
  { airport, dates, isForecastDue }: WeatherRequest,
): Promise<Omit<FetchedWeather, 'fetchedAt'>> {
  const requestedDates = listDates(dates);
  const daysByDate = new Map<IsoDate, SnapshotDay>();
  const replies: WeatherReply[] = [];

  async function fetchDays(kind: SnapshotDay['kind'], range: WeatherDates): Promise<void> {
    const reply = await source[kind](airport.lat, airport.lon, range);
    replies.push(reply);
    for (const day of reply.days) {
      if (!daysByDate.has(day.date)) daysByDate.set(day.date, { ...day, kind });
    }
  }

  if (isForecastDue) await fetchDays('forecast', dates);
  const firstMissingDate = requestedDates.find((date) => !daysByDate.has(date));
  if (firstMissingDate) {
    await fetchDays('historical', { start: firstMissingDate, end: dates.end }).catch((error) => {
      // A forecast is worth keeping on its own: the bundled normals fill the later days.
      if (daysByDate.size === 0) throw error;
    });
  }

  const days = requestedDates.flatMap((date) => daysByDate.get(date) ?? []);
  if (days.length === 0) throw new RemoteError('noData');
  return {
    airport: airport.iata,
    days,
    isSample: replies.some(({ isSample }) => isSample),
    credit: replies.find(({ credit }) => credit)?.credit,
  };
}
