import { findMostSevere, type Finding } from '../../model/finding';
import { normalizeText } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { planDocuments } from '../documents/documentPlan';
import { listPassportFindings } from '../documents/findings';
import { listConnectionFindings } from '../flights/findings';

/** The checks that need entries which Ask never sends: passport dates, tickets, terminals, bags. */
const TOPICS = ['passport', 'connection'] as const;
export type Topic = (typeof TOPICS)[number];

const TOPIC_KEYWORDS: Record<Topic, RegExp> = {
  passport:
    /\b(pass?ports?|expir\w+|valid\w*|renew\w*|(six|6|three|3) months?|(ten|10) years?|e?visas?|esta|eta|etias|entry|enter(ing)?|borders?|documents?|id|let (me |us )?in(to)?)\b/,
  connection:
    /\b(connect(ions?|ing)|(lay|stop) ?overs?|chang\w+ planes?|(next|second|onward) flight|enough time)\b/,
};

export function listQuestionTopics(question: string): Topic[] {
  const text = normalizeText(question);
  return TOPICS.filter((topic) => TOPIC_KEYWORDS[topic].test(text));
}

/** The most severe finding on `topic`. */
export function findDeviceResult(
  topic: Topic,
  trip: Trip,
  context: PlanContext,
): Finding | undefined {
  if (topic === 'connection') return findMostSevere(listConnectionFindings(trip, context));
  // Without a border to check, the first finding says why: a domestic trip or no passport entered.
  const [tripFinding] = planDocuments(trip, context).tripFindings;
  return findMostSevere(listPassportFindings(trip, context)) ?? tripFinding;
}
