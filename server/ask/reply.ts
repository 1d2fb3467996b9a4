import { object, type InferType } from 'yup';
import { parseJson } from '../../api/responseParsing';
import { removeDuplicates } from '../../src/model/collections';
import { createListField, textField } from '../../src/model/schemaFields';
import type { AskFact } from '../../src/planning/ask/facts';
import type { AskReply } from '../../src/services/remote';
import { ApiError } from '../apiError';
import type { Completion } from '../upstreams/types';
import { hasOverconfidentClaim } from './answerPolicy';

const MAX_ANSWER_LENGTH = 4000;
const MAX_SOURCE_COUNT = 5;
/** Models write "[fact-2]" or "(fact-1, fact-3)" into the text although told not to. */
const INLINE_FACT_IDS = / ?[[(]fact-\d+(, ?fact-\d+)*[\])]/g;
/** An id inside a sentence, as in "according to fact-1 and fact-2". */
const BARE_FACT_IDS = /\bfact-\d+((,| and) fact-\d+)*/gi;

const modelOutputSchema = object({
  answer: textField.max(MAX_ANSWER_LENGTH),
  factIds: createListField(textField),
});
export type ModelOutput = InferType<typeof modelOutputSchema>;

/** Takes every link from `facts`. An id that names no fact is ignored. */
export function buildAskReply(
  { content, isSample }: Completion,
  facts: readonly AskFact[],
): AskReply {
  const output = parseJson(content, modelOutputSchema);
  const answer = output?.answer
    .replace(INLINE_FACT_IDS, '')
    .replace(BARE_FACT_IDS, 'Runup’s data')
    .trim();
  if (!output || !answer)
    throw new ApiError('upstreamFailed', 'The completion does not match the output schema');
  if (hasOverconfidentClaim(answer))
    throw new ApiError('answerWithheld', 'The answer promised an outcome');

  const citedFacts = output.factIds.flatMap((id) => facts.find((fact) => fact.id === id) ?? []);
  const citedUrls = citedFacts.flatMap(({ source }) => source?.url ?? []);
  const sources = removeDuplicates(citedUrls).slice(0, MAX_SOURCE_COUNT);
  const citations = sources.flatMap(
    (url) => citedFacts.find(({ citation }) => citation?.sourceUrl === url)?.citation ?? [],
  );
  return { answer, sources, citations, isSample };
}
