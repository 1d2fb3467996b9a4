import { ASK_REQUEST, startApi, startApiWithUpstream } from '../../test/support/apiServer';
import { FAULTY_HANDLERS } from '../../test/support/loopbackServer';

const DATES = { start: '2027-01-10', end: '2027-01-12' };

describe.each([
  ['chat', ({ assistant }) => assistant.ask(ASK_REQUEST)],
  ['forecast', ({ weather }) => weather.forecast(35.55, 139.78, DATES)],
  ['historical', ({ weather }) => weather.historical(35.55, 139.78, DATES)],
  ['rate', ({ rates }) => rates.getRate('EUR', 'JPY')],
])('%s upstream', (_name, sendRequest) => {
  test.each(['noReply', 'stalledBody'])('%s ends at the deadline', async (fault) => {
    const { client } = await startApiWithUpstream(FAULTY_HANDLERS[fault], {
      UPSTREAM_TIMEOUT_MS: '100',
    });

    await expect(sendRequest(client)).rejects.toMatchObject({ code: 'timeout' });
  });

  test.each([
    ['closedConnection', { code: 'upstreamFailed' }],
    ['emptyBody', { code: 'upstreamFailed' }],
    ['emptyObject', { code: 'upstreamFailed' }],
    ['nullBody', { code: 'upstreamFailed' }],
    ['htmlPage', { code: 'upstreamFailed' }],
    ['status500', { code: 'upstreamFailed' }],
    ['status429', { code: 'upstreamBusy', retryAfterSeconds: 20 }],
    ['status503', { code: 'upstreamBusy' }],
  ])('%s gives %j', async (fault, expectedError) => {
    const { client } = await startApiWithUpstream(FAULTY_HANDLERS[fault]);

    await expect(sendRequest(client)).rejects.toMatchObject(expectedError);
  });

  test('is reported as not configured when its URL is not set', async () => {
    const { client } = await startApi();

    await expect(sendRequest(client)).rejects.toMatchObject({ code: 'notConfigured' });
  });
});

test('does not follow a redirect', async () => {
  const { postAsk, upstreamRequests } = await startApiWithUpstream(FAULTY_HANDLERS.redirect);

  expect((await postAsk()).status).toBe(502);
  expect(upstreamRequests).toHaveLength(1);
});

test('stops reading an oversized reply', async () => {
  const { postAsk } = await startApiWithUpstream(FAULTY_HANDLERS.oversizedBody);

  expect(await (await postAsk()).text()).toContain('more than 1000000 bytes');
});
