import { buildWeatherDays } from '../../../../test/support/packing';
import { findAirport } from '../../../reference/places/airports';
import { RemoteError, type WeatherSource } from '../../../services/remote';
import { fetchTripWeather } from './fetchTripWeather';

const REQUEST = {
  airport: findAirport('CDG')!,
  dates: { start: '2027-05-16', end: '2027-05-18' },
  isForecastDue: true,
};
const rejectRequest = () => Promise.reject(new RemoteError('timeout'));

/** Its forecast ends on 17 May. */
function buildSource(overrides: Partial<WeatherSource> = {}): WeatherSource {
  return {
    forecast: async (_lat, _lon, { start }) => ({
      days: buildWeatherDays({ start, end: '2027-05-17' }),
      isSample: false,
    }),
    historical: async (_lat, _lon, dates) => ({ days: buildWeatherDays(dates), isSample: false }),
    ...overrides,
  };
}

async function fetchDayKinds(source: WeatherSource, request = REQUEST) {
  return (await fetchTripWeather(source, request)).days.map(({ kind }) => kind);
}

test('fills the days past the forecast from history', async () => {
  expect(await fetchDayKinds(buildSource())).toEqual(['forecast', 'forecast', 'historical']);
});

test('asks only for history before the forecast is due', async () => {
  const source = buildSource({ forecast: rejectRequest });
  expect(await fetchDayKinds(source, { ...REQUEST, isForecastDue: false })).toEqual([
    'historical',
    'historical',
    'historical',
  ]);
});

test('keeps the forecast when history fails', async () => {
  expect(await fetchDayKinds(buildSource({ historical: rejectRequest }))).toEqual([
    'forecast',
    'forecast',
  ]);
});

test('rejects when the forecast fails, so that history cannot replace a saved forecast', async () => {
  await expect(fetchDayKinds(buildSource({ forecast: rejectRequest }))).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('rejects replies that hold no day', async () => {
  const resolveEmpty = async () => ({ days: [], isSample: false });
  const source = buildSource({ forecast: resolveEmpty, historical: resolveEmpty });
  await expect(fetchDayKinds(source)).rejects.toMatchObject({ code: 'noData' });
});
