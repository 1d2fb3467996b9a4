import { setTimeout as delay } from 'node:timers/promises';
import { startApi, startApiWithUpstream } from '../../test/support/apiServer';
import { FAULTY_HANDLERS } from '../../test/support/loopbackServer';
import {
  createOpenMeteoHandler,
  handleFrankfurterRequest,
} from '../../test/support/upstreamSimulators';

const DATES = { start: '2027-01-10', end: '2027-01-12' };
const WEATHER_QUERY = { kind: 'forecast', lat: '35.55', lon: '139.78', ...DATES };

test('a repeated query is answered from the cache until it expires', async () => {
  const api = await startApiWithUpstream(handleFrankfurterRequest);
  const callCounts = [];

  for (const minutes of [0, 59, 2]) {
    api.advanceClock(minutes);
    await api.client.rates.getRate('EUR', 'JPY');
    callCounts.push(api.upstreamRequests.length);
  }

  expect(callCounts).toEqual([1, 1, 2]);
});

test('identical requests in flight share one upstream call', async () => {
  const { client, upstreamRequests } = await startApiWithUpstream(async (request, response) => {
    await delay(200);
    handleFrankfurterRequest(request, response);
  });

  const replies = await Promise.all(
    Array.from({ length: 10 }, () => client.rates.getRate('EUR', 'JPY')),
  );

  expect(replies.map(({ rate }) => rate)).toEqual(Array(10).fill('162.4'));
  expect(upstreamRequests).toHaveLength(1);
});

test('equivalent query strings share one cache entry', async () => {
  const { url, client, upstreamRequests } = await startApiWithUpstream(createOpenMeteoHandler());
  await client.weather.forecast(35.55, 139.78, DATES);

  const query = new URLSearchParams({ ...DATES, ...WEATHER_QUERY, lat: '35.5501' });
  const response = await fetch(`${url}/weather?${query}`);

  expect(response.status).toBe(200);
  expect(upstreamRequests).toHaveLength(1);
});

test('forecast and history are cached apart', async () => {
  const { client } = await startApiWithUpstream(createOpenMeteoHandler());

  const forecast = await client.weather.forecast(35.55, 139.78, DATES);
  const history = await client.weather.historical(35.55, 139.78, DATES);

  expect([forecast.days[0].precipProb, history.days[0].precipProb]).toEqual([40, 0]);
});

test('a failure is not cached', async () => {
  const handler = jest
    .fn(handleFrankfurterRequest)
    .mockImplementationOnce(FAULTY_HANDLERS.status500);
  const { client } = await startApiWithUpstream(handler);
  await expect(client.rates.getRate('EUR', 'JPY')).rejects.toThrow();

  expect((await client.rates.getRate('EUR', 'JPY')).rate).toBe('162.4');
});

test.each([
  [{ kind: 'hourly' }, 'kind must be one of'],
  [{ lat: '91' }, 'lat must be less than or equal to 90'],
  [{ lon: '' }, 'lon has the wrong type'],
  [{ start: '2027-02-30' }, 'start must be a YYYY-MM-DD date'],
  [{ end: '2027-01-09' }, 'must span 1 to 740 days'],
  [{ end: '2037-01-09' }, 'must span 1 to 740 days'],
])('/weather refuses %j', async (overrides, expectedMessage) => {
  const { url } = await startApi();

  const query = new URLSearchParams({ ...WEATHER_QUERY, ...overrides });
  const response = await fetch(`${url}/weather?${query}`);

  expect(response.status).toBe(400);
  expect(await response.text()).toContain(expectedMessage);
});

test.each(['', '?base=EUR', '?base=EUR&quote=../x'])('/rate refuses "%s"', async (query) => {
  const { url } = await startApi();

  expect((await fetch(`${url}/rate${query}`)).status).toBe(400);
});

test.each(['page', 'constructor'])('an unknown parameter "%s" is ignored', async (name) => {
  const { url } = await startApiWithUpstream(handleFrankfurterRequest);

  expect((await fetch(`${url}/rate?base=EUR&quote=JPY&${name}=1`)).status).toBe(200);
});
