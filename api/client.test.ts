import { ASK_REQUEST } from '../test/support/apiServer';
import {
  createJsonHandler,
  FAULTY_HANDLERS,
  startLoopbackServer,
} from '../test/support/loopbackServer';
import { createApiClient } from './client';

const ASK_REPLY = { answer: 'Yes.', sources: [], citations: [], isSample: false };

test('serializes only the fields of the shared schema', async () => {
  const { url, requests } = await startLoopbackServer(createJsonHandler(200, ASK_REPLY));
  const { question, summary } = ASK_REQUEST;
  const legs = summary.legs.map((leg) => ({ ...leg, confirmation: 'K7QX2P' }));

  await createApiClient(url).assistant.ask({
    question,
    name: 'Test Traveller',
    summary: { ...summary, legs, notes: 'Door code 4821' },
  });

  expect(JSON.parse(requests[0].body)).toEqual(ASK_REQUEST);
});

test('rounds coordinates before they leave the device', async () => {
  const handler = createJsonHandler(200, { days: [], isSample: false });
  const { url, requests } = await startLoopbackServer(handler);

  await createApiClient(url).weather.historical(51.470_612, -0.461_941, {
    start: '2027-06-10',
    end: '2027-06-20',
  });

  expect(requests[0].url.search).toBe(
    '?kind=historical&lat=51.47&lon=-0.46&start=2027-06-10&end=2027-06-20',
  );
});

test('accepts a base URL with a path and a trailing slash', async () => {
  const { url, requests } = await startLoopbackServer(createJsonHandler(200, ASK_REPLY));

  await createApiClient(`${url}/api/`).assistant.ask(ASK_REQUEST);

  expect(requests[0].url.pathname).toBe('/api/ask');
});

test.each(['noReply', 'stalledBody'])('%s ends at the timeout', async (fault) => {
  const { url } = await startLoopbackServer(FAULTY_HANDLERS[fault]);

  await expect(createApiClient(url, 100).assistant.ask(ASK_REQUEST)).rejects.toMatchObject({
    code: 'timeout',
  });
});

test.each([
  ['a closed connection', FAULTY_HANDLERS.closedConnection, 'unreachable'],
  ['a captive portal', FAULTY_HANDLERS.htmlPage, 'invalidReply'],
  ['a proxy error page', FAULTY_HANDLERS.status500, 'invalidReply'],
  [
    'a source that is not a web page',
    createJsonHandler(200, { ...ASK_REPLY, sources: ['tel:0'] }),
    'invalidReply',
  ],
])('%s is a RemoteError', async (_title, handler, code) => {
  const { url } = await startLoopbackServer(handler);

  await expect(createApiClient(url).assistant.ask(ASK_REQUEST)).rejects.toMatchObject({
    name: 'RemoteError',
    code,
  });
});
