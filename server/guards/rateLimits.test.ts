import { ASK_REQUEST, startApiWithUpstream } from '../../test/support/apiServer';
import {
  createAnswerHandler,
  handleFrankfurterRequest,
} from '../../test/support/upstreamSimulators';

async function startLimitedApi(settings = {}) {
  const api = await startApiWithUpstream(handleFrankfurterRequest, {
    CLIENT_REQUESTS_PER_MINUTE: '1',
    ...settings,
  });
  const getRate = (headers = {}) => fetch(`${api.url}/rate?base=EUR&quote=JPY`, { headers });
  return { ...api, getRate };
}

describe('limit per client', () => {
  test('replies 429 with the time left in the window', async () => {
    const { getRate, advanceClock } = await startLimitedApi();
    await getRate();
    advanceClock(0.25);

    const response = await getRate();

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '45']);
  });

  test('admits the client again in the next window', async () => {
    const { getRate, advanceClock } = await startLimitedApi();
    await getRate();
    advanceClock(1);

    expect((await getRate()).status).toBe(200);
  });

  test('does not apply to /health', async () => {
    const { url, getRate } = await startLimitedApi();
    await getRate();

    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test('counts questions by the hour', async () => {
    const { client } = await startApiWithUpstream(createAnswerHandler(), {
      CLIENT_QUESTIONS_PER_HOUR: '1',
    });
    await client.assistant.ask(ASK_REQUEST);

    await expect(client.assistant.ask(ASK_REQUEST)).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterSeconds: 3600,
    });
  });
});

describe('X-Forwarded-For', () => {
  test.each([
    ['is ignored by default', '0', '192.0.2.1', '192.0.2.2', 429],
    ['separates clients behind a trusted proxy', '1', '192.0.2.1', '192.0.2.2', 200],
    ['ignores entries that the client wrote', '1', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['skips each trusted proxy', '2', '192.0.2.1, 192.0.2.7', '192.0.2.2, 192.0.2.7', 200],
    ['ignores the port', '1', '192.0.2.1', '192.0.2.1:5000', 429],
    ['equates IPv4 with its IPv6 mapping', '1', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['groups one IPv6 /64', '1', '2001:db8::1', '[2001:DB8:0:0:9::2]:5000', 429],
    ['separates IPv6 prefixes', '1', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['falls back to the peer for other text', '1', 'first', 'second', 429],
  ])('%s', async (_title, proxyCount, firstHeader, secondHeader, expectedStatus) => {
    const { getRate } = await startLimitedApi({ TRUSTED_PROXY_COUNT: proxyCount });
    await getRate({ 'X-Forwarded-For': firstHeader });

    expect((await getRate({ 'X-Forwarded-For': secondHeader })).status).toBe(expectedStatus);
  });
});

describe('daily AI quota', () => {
  const startQuotaApi = () =>
    startApiWithUpstream(createAnswerHandler(), {
      AI_CALLS_PER_DAY: '1',
      TRUSTED_PROXY_COUNT: '1',
    });

  test('refuses every client until midnight UTC', async () => {
    const { postAsk, upstreamRequests } = await startQuotaApi();
    await postAsk();

    const response = await postAsk(ASK_REQUEST, { 'X-Forwarded-For': '192.0.2.2' });

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '43200']);
    expect(upstreamRequests).toHaveLength(1);
  });

  test('resets at midnight UTC', async () => {
    const { postAsk, advanceClock } = await startQuotaApi();
    await postAsk();
    advanceClock(12 * 60);

    expect((await postAsk()).status).toBe(200);
  });

  test('is not spent by an invalid request', async () => {
    const { postAsk } = await startQuotaApi();
    await postAsk({});

    expect((await postAsk()).status).toBe(200);
  });
});
