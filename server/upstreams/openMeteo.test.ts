import fc from 'fast-check';
import { addDays } from '../../src/model/dates';
import { listDates } from '../../src/planning/weather/typicalWeather';
import { startApiWithUpstream } from '../../test/support/apiServer';
import { TEST_TODAY } from '../../test/support/planContext';
import { createOpenMeteoHandler } from '../../test/support/upstreamSimulators';

async function startWeatherApi(getDailyValues = undefined) {
  const { client, upstreamRequests } = await startApiWithUpstream(
    createOpenMeteoHandler(getDailyValues),
  );
  return {
    getForecast: (start, end = start) => client.weather.forecast(35.5523, 139.78, { start, end }),
    getHistory: (start, end = start) => client.weather.historical(35.5523, 139.78, { start, end }),
    listSentValues: (name) => upstreamRequests.map(({ url }) => url.searchParams.get(name)).sort(),
  };
}

describe('forecast', () => {
  test('gives each day with the credit that the licence requires', async () => {
    const { getForecast } = await startWeatherApi();

    expect(await getForecast('2027-01-10')).toEqual({
      days: [{ date: '2027-01-10', tMinC: 10, tMaxC: 20, precipProb: 40 }],
      credit: { label: expect.stringContaining('Open-Meteo'), url: 'https://open-meteo.com/' },
      isSample: false,
    });
  });

  test('requests local days at rounded coordinates', async () => {
    const { getForecast, listSentValues } = await startWeatherApi();

    await getForecast('2027-01-10');

    expect(listSentValues('timezone')).toEqual(['auto']);
    expect(listSentValues('latitude')).toEqual(['35.55']);
  });

  test('stops at the horizon when the trip runs past it', async () => {
    const { getForecast } = await startWeatherApi();

    const { days } = await getForecast('2027-01-22', '2027-02-10');

    expect(days.map(({ date }) => date)).toEqual(['2027-01-22', '2027-01-23']);
  });

  test('makes no upstream call for dates wholly past the horizon', async () => {
    const { getForecast, listSentValues } = await startWeatherApi();

    expect((await getForecast('2027-01-24')).days).toEqual([]);
    expect(listSentValues('start_date')).toEqual([]);
  });

  test('omits a day with a null value and keeps a day with a zero', async () => {
    const { getForecast } = await startWeatherApi((date) => ({
      temperature_2m_min: date === '2027-01-10' ? null : 0,
    }));

    const { days } = await getForecast('2027-01-10', '2027-01-11');

    expect(days).toMatchObject([{ date: '2027-01-11', tMinC: 0 }]);
  });
});

describe('history', () => {
  const VALUES_BY_DATE = {
    '2026-06-10': { temperature_2m_max: 30, precipitation_sum: 12 },
    '2025-06-10': { temperature_2m_max: 27, precipitation_sum: 1 },
    '2024-06-10': { temperature_2m_max: 24, precipitation_sum: 0.9 },
    '2021-06-10': { temperature_2m_max: 99, precipitation_sum: 99 },
  };

  test('averages five years and gives the share of wet days', async () => {
    const { getHistory } = await startWeatherApi((date) => VALUES_BY_DATE[date]);

    const { days } = await getHistory('2027-06-10');

    expect(days).toEqual([{ date: '2027-06-10', tMinC: 10, tMaxC: 24.2, precipProb: 40 }]);
  });

  test.each([
    ['a distant trip uses recent years', '2033-06-10', '2022-06-10', '2026-06-10'],
    ['29 February uses the 28th', '2028-02-29', '2022-02-28', '2026-02-28'],
    ['the last archived date is used', '2028-01-03', '2023-01-03', '2027-01-03'],
    ['a date inside the archive lag is skipped', '2028-01-04', '2022-01-04', '2026-01-04'],
  ])('%s', async (_title, date, firstDate, lastDate) => {
    const { getHistory, listSentValues } = await startWeatherApi();

    await getHistory(date);

    const sentDates = listSentValues('start_date');
    expect([sentDates.length, sentDates[0], sentDates.at(-1)]).toEqual([5, firstDate, lastDate]);
  });

  test('leaves a year with a null value out of the average', async () => {
    const { getHistory } = await startWeatherApi((date) => ({
      temperature_2m_max: date.startsWith('2026') ? null : 20,
    }));

    expect((await getHistory('2027-06-10')).days).toMatchObject([{ tMaxC: 20 }]);
  });

  test('reports no data from an archive that is not synced', async () => {
    const { getHistory } = await startWeatherApi(() => ({ temperature_2m_max: null }));

    await expect(getHistory('2027-06-10')).rejects.toMatchObject({ code: 'noData' });
  });

  test('covers every date of any range up to the longest trip', async () => {
    const { getHistory } = await startWeatherApi();

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: -800, max: 2000 }), fc.nat(729), async (offset, span) => {
        const start = addDays(TEST_TODAY, offset);
        const end = addDays(start, span);
        const { days } = await getHistory(start, end);
        expect(days.map(({ date }) => date)).toEqual(listDates({ start, end }));
      }),
      { numRuns: 6, examples: [[350, 729]] },
    );
  });
});
