import type { EntryAdvice, PassportValidity } from '../../../src/reference/entry/entryAdvice';
import { readCsv } from '../files';

type PassportFacts = Pick<
  EntryAdvice,
  'validity' | 'validUntil' | 'issuedWithinYears' | 'blankPages'
>;
type Column =
  'country' | 'writtenFor' | 'countedFrom' | 'amount' | 'unit' | 'issuedWithinYears' | 'blankPages';

export type QuickFacts = Partial<Record<'passport validity' | 'blank passport pages', string>>;

const VALID_FOR_STAY: PassportValidity = ['exit', 0, 'day'];

const NUMBER_WORDS: Record<string, number> = { one: 1, two: 2, three: 3 };

/** Model-labelled: facts in the UK advice that the table lacks, by destination. */
const UK_ADDITIONS: Record<string, PassportFacts> = {
  DO: { validUntil: '2026-12-31' },
  SH: { validity: ['arrival', 6, 'month'] },
};

function parseValidity(row: Record<Column, string>): PassportValidity | undefined {
  if (row.countedFrom === 'other') return undefined;
  const amount = Number(row.amount);
  if (amount === 0) return VALID_FOR_STAY;
  const countedFrom = row.countedFrom === 'arrival' ? 'arrival' : 'exit';
  return [countedFrom, amount, row.unit === 'months' ? 'month' : 'day'];
}

export function readPassportRules(
  sourceDirectory: string,
): (country: string, audience: string) => PassportFacts {
  const rows = readCsv<Column>(sourceDirectory, 'entry/passport-validity.csv');
  return (destination, audience) => {
    const row = rows.find(
      ({ country, writtenFor }) => country === destination && writtenFor === audience,
    );
    return {
      validity: row && parseValidity(row),
      issuedWithinYears: Number(row?.issuedWithinYears) || undefined,
      blankPages: Number(row?.blankPages) || undefined,
      ...(audience === 'GB' && UK_ADDITIONS[destination]),
    };
  };
}

/**
 * Reads the US fact box. Its "6 months" rarely says from when, so only validity for the stay is
 * taken: that is where a US passport may have easier terms than the other advice states.
 */
export function parseQuickFacts(facts: QuickFacts): PassportFacts {
  const validityText = facts['passport validity'] ?? '';
  const isValidForStay =
    /stay|entry|enter/i.test(validityText) && !/month|days/i.test(validityText);
  const pagesText = facts['blank passport pages'] ?? '';
  const pageCount = /\b(one|two|three|[123])\b/.exec(pagesText.toLowerCase())?.[1];
  return {
    validity: isValidForStay ? VALID_FOR_STAY : undefined,
    blankPages: pageCount ? (NUMBER_WORDS[pageCount] ?? Number(pageCount)) : undefined,
  };
}
