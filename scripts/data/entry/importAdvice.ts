import { compareStrings } from '../../../src/model/text';
import type { AdvicePublisher } from '../../../src/reference/advicePage';
import {
  ADVICE_AUDIENCES,
  PROOFS,
  type EntryAdvice,
  type Proof,
} from '../../../src/reference/entry/entryAdvice';
import { hasCode } from '../../../src/reference/entry/entryTerms';
import { findMatrixTerms, type MatrixCell } from '../../../src/reference/entry/visaMatrix';
import {
  ADVICE_SOURCES,
  getChapterText,
  readAdvice,
  toAdvicePage,
  type Advice,
  type AdviceChapter,
} from '../advice';
import { writeDataset } from '../files';
import { ADVICE_ANSWERS } from './adviceAnswers';
import { parseQuickFacts, readPassportRules, type QuickFacts } from './passportRules';

/** In descending order of copy date. */
const PUBLISHERS: AdvicePublisher[] = ['uk', 'ca', 'us', 'au'];

const PROOF_PATTERNS: Record<Proof, RegExp> = {
  onward: /(return|onward) (travel |flight |airline )?ticket|(return|onward) (travel|journey)/i,
  funds: /(sufficient|enough|proof of) (funds|money)/i,
  lodging: /(proof|evidence|confirmation) of (your |arranged )?accommodation|hotel booking/i,
  insurance: /proof (of|you have) [\w ]*insurance|travel insurance document/i,
};
const BORDER_REQUEST = /(ask\w*|able|need|must|required)\b[^.]*\b(show|present|proof)/i;
/** Leaves out sections on other journeys than a tourist's arrival by air. */
const ARRIVAL_HEADING = /^(?!.*(apply|exten|child|transit|through|land|work|resid|vaccin|ebola))/i;

function listProofs(chapter: AdviceChapter): Proof[] | undefined {
  // A list stays with the paragraph that introduces it.
  const requests = getChapterText(chapter, ARRIVAL_HEADING)
    .split(/\n+(?![\n*])/)
    .filter((paragraph) => BORDER_REQUEST.test(paragraph))
    .join('\n');
  const proofs = PROOFS.filter((proof) => PROOF_PATTERNS[proof].test(requests));
  return proofs.length > 0 ? proofs : undefined;
}

function findAnswer(publisher: AdvicePublisher, country: string): MatrixCell | undefined {
  const answer = ADVICE_ANSWERS[publisher].find(([, , codes]) => hasCode(codes, country));
  if (!answer) return undefined;
  const [category, maxStayDays] = answer;
  const matrixTerms = findMatrixTerms(ADVICE_AUDIENCES[publisher], country);
  const matrixStayDays = matrixTerms?.category === category ? matrixTerms.maxStayDays : undefined;
  return [category, maxStayDays ?? matrixStayDays ?? 0];
}

export function importAdvice(sourceDirectory: string): void {
  const findPassportRule = readPassportRules(sourceDirectory);
  const records = PUBLISHERS.flatMap((publisher) =>
    readAdvice(sourceDirectory, publisher).flatMap(
      (advice: Advice & { quickFacts?: QuickFacts }): EntryAdvice[] => {
        const { country, copyDate, entry: chapter, quickFacts } = advice;
        if (!chapter) return [];
        const record: EntryAdvice = {
          country,
          page: toAdvicePage(chapter.url, copyDate),
          entry: findAnswer(publisher, country),
          ...findPassportRule(country, ADVICE_AUDIENCES[publisher]),
          ...(quickFacts && parseQuickFacts(quickFacts)),
        };
        // The US and Australian copies are a year older, so they serve their own passports only.
        if (publisher === 'au') return record.entry ? [record] : [];
        return [publisher === 'us' ? record : { ...record, proofs: listProofs(chapter) }];
      },
    ),
  );
  writeDataset('entry/entryAdvice.json', {
    title: 'Passport rules, visas and proofs from government travel advice',
    sources: PUBLISHERS.map((publisher) => ADVICE_SOURCES[publisher]),
    records: records.sort((left, right) => compareStrings(left.country, right.country)),
  });
}
