import { groupBy } from '../../../src/model/collections';
import type { EntryRule } from '../../../src/reference/entry/entryRules';
import type { EntryTerms } from '../../../src/reference/entry/entryTerms';
import { findOfficialPage } from '../../../src/reference/entry/portals';
import { decodeCell } from '../../../src/reference/entry/visaMatrix';
import { readCsv } from '../files';
import { citeSource } from './citations';
import { parseStatus } from './importMatrix';

type CorrectionRow = Record<
  | 'passport'
  | 'destination'
  | 'matrixValue'
  | 'newValue'
  | 'effective'
  | 'validUntil'
  | 'url'
  | 'urlKind'
  | 'copyDate'
  | 'basis',
  string
>;

function getTerms(row: CorrectionRow): EntryTerms {
  const terms = {
    ...decodeCell(parseStatus(row.newValue)),
    validUntil: row.validUntil || undefined,
  };
  if (row.urlKind === 'official') return terms;
  if (terms.category !== 'restricted')
    return { ...terms, verifyNote: 'This change is known to us only from a news report.' };
  // A suspension in the news is a temporary measure, so the standing rule is kept.
  return {
    ...decodeCell(parseStatus(row.matrixValue)),
    verifyNote: `A news report in ${row.effective.slice(0, 4)} said that new visas were suspended for this passport. Check whether they are issued again.`,
  };
}

function createRule(row: CorrectionRow, nationalities: string[]): EntryRule {
  const page = row.urlKind === 'official' ? undefined : findOfficialPage(row.destination);
  return {
    id: `${row.destination.toLowerCase()}-update`,
    destinations: row.destination,
    nationalities: nationalities.sort().join(' '),
    validFrom: row.effective || undefined,
    terms: getTerms(row),
    citation: page ? citeSource({ ...row, url: page.sourceUrl }, page.sourceName) : citeSource(row),
  };
}

/** Changes made after the matrix was copied. */
export function readCorrectionRules(sourceDirectory: string): EntryRule[] {
  const rows = readCsv<keyof CorrectionRow>(sourceDirectory, 'entry/visa/corrections.csv');
  const groups = groupBy(rows, (row) => JSON.stringify(createRule(row, [])));
  return [...groups.values()].flatMap((group) => {
    const nationalities = group.map(({ passport }) => passport);
    return group[0] ? createRule(group[0], nationalities) : [];
  });
}
