import { filterTokens, type Line } from './tokens';
import { CHANGE_VERB, CURRENT_WORD, SCHEDULE_WORD, SUPERSEDED_WORD } from './vocabulary';

/** A whole line such as "Your original flight details:". */
function createHeadingPattern(adjective: string): RegExp {
  return new RegExp(`^(?:your |ihre? )?${adjective}(?: ${SCHEDULE_WORD}){0,2} ?:?$`);
}

const SUPERSEDED_HEADING = createHeadingPattern(SUPERSEDED_WORD);
const CURRENT_HEADING = createHeadingPattern(CURRENT_WORD);
/** Spans the old values of "rescheduled from 06:30 to 08:15". No airport is among them. */
const CHANGE_PHRASE = new RegExp(`\\b${CHANGE_VERB} from [^A]{1,60}? to `);

/** A schedule change lists the old flights under one heading and the new flights under another. */
function markSupersededSections(lines: Line[]): void {
  if (!lines.some(({ folded }) => CURRENT_HEADING.test(folded))) return;
  let isSuperseded = false;
  for (const { folded, tokens } of lines) {
    if (SUPERSEDED_HEADING.test(folded)) isSuperseded = true;
    if (CURRENT_HEADING.test(folded)) isSuperseded = false;
    if (!isSuperseded) continue;
    for (const token of tokens) token.role = 'unrelated';
  }
}

function markSupersededPhrase({ masked, tokens }: Line): void {
  const phrase = CHANGE_PHRASE.exec(masked);
  if (!phrase) return;
  const phraseEnd = phrase.index + phrase[0].length;
  const oldTokens = tokens.filter(({ start }) => start > phrase.index && start < phraseEnd);
  const [oldTime] = filterTokens(oldTokens, 'time');
  const newTime = filterTokens(tokens, 'time').find(({ start }) => start >= phraseEnd);
  if (oldTime && newTime) newTime.role = oldTime.role ?? 'departure';
  for (const token of oldTokens) token.role = 'unrelated';
}

/** Keeps the old values of a schedule change from being read. */
export function markSupersededValues(lines: Line[]): void {
  lines.forEach(markSupersededPhrase);
  markSupersededSections(lines);
}
