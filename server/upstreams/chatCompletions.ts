import { object, string } from 'yup';
import { createListField } from '../../src/model/schemaFields';
import { ApiError } from '../apiError';
import { fetchJson } from './fetchJson';
import type { ChatUpstream } from './types';

const MAX_OUTPUT_TOKENS = 700;
const TEMPERATURE = 0.2;

const completionReplySchema = object({
  choices: createListField(
    object({
      finish_reason: string().nullable(),
      message: object({ content: string().nullable(), refusal: string().nullable() }).defined(),
    }),
  ),
});

export function createChatUpstream(baseUrl: string, model: string, apiKey?: string): ChatUpstream {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (apiKey) headers.set('Authorization', `Bearer ${apiKey}`);

  return async ({ messages, outputSchema }, { signal }) => {
    const { choices } = await fetchJson(`${baseUrl}/chat/completions`, {
      upstreamName: 'AI',
      replySchema: completionReplySchema,
      signal,
      method: 'POST',
      headers,
      body: JSON.stringify({
        model,
        messages,
        temperature: TEMPERATURE,
        // Ollama ignores the newer `max_completion_tokens`.
        max_tokens: MAX_OUTPUT_TOKENS,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: outputSchema },
        },
      }),
    });

    const [choice] = choices;
    if (choice?.message.refusal || choice?.finish_reason === 'content_filter')
      throw new ApiError('answerRefused', 'The model refused the question');
    if (choice?.finish_reason === 'length')
      throw new ApiError('answerTruncated', `The completion exceeded ${MAX_OUTPUT_TOKENS} tokens`);
    if (!choice?.message.content)
      throw new ApiError('upstreamFailed', 'The AI upstream sent an empty completion');
    return { content: choice.message.content, isSample: false };
  };
}
