import { ASK_REQUEST, startApiWithUpstream } from '../../test/support/apiServer';
import { createJsonHandler } from '../../test/support/loopbackServer';
import {
  createAnswerHandler,
  createCompletionHandler,
} from '../../test/support/upstreamSimulators';

async function captureUpstreamRequest(settings = {}) {
  const { postAsk, upstreamRequests } = await startApiWithUpstream(createAnswerHandler(), settings);
  await postAsk();
  return upstreamRequests[0];
}

test('requests bounded JSON output in the portable format', async () => {
  const { body } = await captureUpstreamRequest();

  expect(JSON.parse(body)).toMatchObject({
    model: 'test-model',
    max_tokens: expect.any(Number),
    messages: [{ role: 'system', content: expect.stringContaining('"factIds"') }, { role: 'user' }],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'answer',
        schema: { required: ['answer', 'factIds'], additionalProperties: false },
      },
    },
  });
});

test('sends AI_API_KEY as a bearer token', async () => {
  const { headers } = await captureUpstreamRequest({ AI_API_KEY: 'test-key' });

  expect(headers.authorization).toBe('Bearer test-key');
});

test('sends no authorization header without a key', async () => {
  const { headers } = await captureUpstreamRequest();

  expect(headers).not.toHaveProperty('authorization');
});

test.each([
  ['a refusal', createCompletionHandler({ content: null, refusal: 'No.' }), 'answerRefused'],
  ['a filtered reply', createCompletionHandler({ content: '' }, 'content_filter'), 'answerRefused'],
  ['a cut-off reply', createCompletionHandler({ content: '{"ans' }, 'length'), 'answerTruncated'],
  ['a tool call', createCompletionHandler({ content: null }, 'tool_calls'), 'upstreamFailed'],
  ['plain text', createCompletionHandler({ content: 'I cannot help.' }), 'upstreamFailed'],
  ['JSON of another shape', createCompletionHandler({ content: '{"answer":1}' }), 'upstreamFailed'],
  ['a blank answer', createAnswerHandler('  '), 'upstreamFailed'],
  ['no choices', createJsonHandler(200, { choices: [] }), 'upstreamFailed'],
])('turns %s into an error', async (_title, handler, code) => {
  const { client } = await startApiWithUpstream(handler);

  await expect(client.assistant.ask(ASK_REQUEST)).rejects.toMatchObject({ code });
});
