import { ASK_REQUEST, startApi, startApiWithUpstream } from '../test/support/apiServer';
import { sendJson } from '../test/support/loopbackServer';

const APP_ORIGIN = 'https://app.example';

test('/health replies without any upstream', async () => {
  const { url } = await startApi();

  expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ status: 'ok' });
});

test('an unknown route gets a JSON 404', async () => {
  const { url } = await startApi();

  const response = await fetch(`${url}/trips`);

  expect([response.status, (await response.json()).error.code]).toEqual([404, 'notFound']);
});

test('a route without its upstream replies 503 and names the setting', async () => {
  const { postAsk } = await startApi();

  const response = await postAsk();

  expect(response.status).toBe(503);
  expect(await response.text()).toContain('AI_BASE_URL is not set');
});

describe('CORS', () => {
  test.each([
    [APP_ORIGIN, APP_ORIGIN],
    ['https://other.example', null],
  ])('a preflight from %s allows %s', async (origin, expectedOrigin) => {
    const { url } = await startApi({ ALLOWED_ORIGINS: APP_ORIGIN });

    const { headers } = await fetch(`${url}/ask`, { method: 'OPTIONS', headers: { origin } });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  });

  test('an allowed origin can read an error and its Retry-After', async () => {
    const { postAsk } = await startApi({ ALLOWED_ORIGINS: APP_ORIGIN });

    const { headers } = await postAsk(ASK_REQUEST, { origin: APP_ORIGIN });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(APP_ORIGIN);
    expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  });
});

describe('logs and errors', () => {
  const PRIVATE_VALUES = /visa|JFK|New York|2027-06|Jun 2027|127\.0\.0\.1|test-key/;

  test('omit what an upstream error echoes', async () => {
    const { postAsk, logEntries } = await startApiWithUpstream(
      ({ headers, body }, response) => sendJson(response, 401, { error: { headers, body } }),
      { AI_API_KEY: 'test-key' },
    );

    const replyText = await (await postAsk()).text();

    expect(logEntries).toMatchObject([{ route: '/ask', status: 502 }]);
    expect(replyText + JSON.stringify(logEntries)).not.toMatch(PRIVATE_VALUES);
  });

  test('omit the message of an unexpected error and keep its stack', async () => {
    const chat = ({ messages }) => Promise.reject(new TypeError(`Bad\n${messages[1].content}`));
    const { postAsk, logEntries } = await startApi({}, { chat });

    const replyText = await (await postAsk()).text();

    expect(logEntries[0].stack[0]).toContain('app.test.ts');
    expect(replyText + JSON.stringify(logEntries)).not.toMatch(PRIVATE_VALUES);
  });

  test('omit the query string', async () => {
    const { url, logEntries } = await startApi();

    await fetch(`${url}/rate?base=GBP&quote=JPY`);

    expect(logEntries).toMatchObject([{ route: '/rate', status: 503 }]);
    expect(JSON.stringify(logEntries)).not.toContain('JPY');
  });

  test('omit refused values and field names', async () => {
    const { postAsk } = await startApi();

    const response = await postAsk({ question: ['visa'], summary: 'JFK', 'New York': true });

    expect(response.status).toBe(400);
    expect(await response.text()).not.toMatch(PRIVATE_VALUES);
  });
});
