import { once } from 'node:events';
import { ApiError } from '../../server/apiError';
import type { PromptInput } from '../../server/ask/prompt';
import type { ModelOutput } from '../../server/ask/reply';
import type { ChatUpstream } from '../../server/upstreams/types';

export const SAMPLE_ANSWER =
  'No AI service is connected to this development server, so every question gets this same answer. The link below is the official page for one of this trip’s rules.';

const FAILURE_MODES = ['timeout', '500'];

/**
 * Cites the first fact that has a source. It fails every question when `failureSetting` names a
 * failure mode, and otherwise a question that contains the marker "#timeout" or "#500".
 */
export function createSampleChat(failureSetting?: string): ChatUpstream {
  if (failureSetting && !FAILURE_MODES.includes(failureSetting))
    throw new Error(`DEV_ASK_FAILURE must be ${FAILURE_MODES.join(' or ')}`);

  return async ({ messages }, { signal }) => {
    const { question, facts }: PromptInput = JSON.parse(messages.at(-1)?.content ?? '');
    const failure = failureSetting || FAILURE_MODES.find((mode) => question.includes(`#${mode}`));
    if (failure === '500') throw new ApiError('internalError', 'Simulated failure');
    if (failure === 'timeout') {
      await once(signal, 'abort');
      throw new ApiError('timeout', 'Simulated timeout');
    }
    const citedFact = facts.find(({ source }) => source !== undefined);
    const output: ModelOutput = { answer: SAMPLE_ANSWER, factIds: citedFact ? [citedFact.id] : [] };
    return { content: JSON.stringify(output), isSample: true };
  };
}
