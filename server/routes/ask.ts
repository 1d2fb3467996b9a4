import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono/validator';
import { askRequestSchema } from '../../api/requests';
import { MINUTES_PER_HOUR } from '../../src/model/dates';
import { listFacts } from '../../src/planning/ask/facts';
import { ApiError } from '../apiError';
import { buildPrompt } from '../ask/prompt';
import { buildAskReply } from '../ask/reply';
import { createCallContext, type ServerDependencies } from '../dependencies';
import { createClientRateLimit, createDailyAiQuota } from '../guards/rateLimits';
import { validateInput } from '../guards/validateInput';
import { requireUpstream } from '../upstreams/createUpstreams';

const MAX_BODY_BYTES = 32 * 1024;

export function createAskRoute(dependencies: ServerDependencies): Hono {
  const consumeDailyQuota = createDailyAiQuota(dependencies);

  return new Hono().post(
    '/',
    createClientRateLimit(dependencies, {
      limit: dependencies.config.CLIENT_QUESTIONS_PER_HOUR,
      windowMinutes: MINUTES_PER_HOUR,
    }),
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError() {
        throw new ApiError('bodyTooLarge', `The body exceeds ${MAX_BODY_BYTES} bytes`);
      },
    }),
    // Reads only application/json, which no other origin can send without a CORS preflight.
    validator('json', (body) => validateInput(askRequestSchema, body, { strict: true })),
    async (context) => {
      const completePrompt = requireUpstream(dependencies.upstreams, 'chat');
      consumeDailyQuota();
      const request = context.req.valid('json');
      const call = createCallContext(dependencies);
      const facts = listFacts(request.summary, call.today);
      const completion = await completePrompt(buildPrompt(request, facts, call.today), call);
      return context.json(buildAskReply(completion, facts));
    },
  );
}
