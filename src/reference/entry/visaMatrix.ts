import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';
import { hasCode, type CodeList, type EntryCategory, type EntryTerms } from './entryTerms';

export const VISA_MATRIX_DATE = '2026-02-17';

/** A `maxStayDays` of 0 means that the source states none. */
export type MatrixCell = [category: EntryCategory, maxStayDays: number];

export type MatrixRecord = [
  destination: string,
  defaultCell: MatrixCell,
  exceptions: [cell: MatrixCell, nationalities: CodeList][],
];

const getRecordsByDestination = createLazy(() => {
  const dataset: Dataset<MatrixRecord> = require('./visaMatrix.json');
  return new Map(dataset.records.map((record) => [record[0], record]));
});

/** The matrix is square, so these are also its destinations. */
export function listPassportCountries(): string[] {
  return [...getRecordsByDestination().keys()];
}

export function decodeCell([category, maxStayDays]: MatrixCell): EntryTerms {
  return { category, maxStayDays: maxStayDays || undefined };
}

export function findMatrixTerms(nationality: string, destination: string): EntryTerms | undefined {
  const records = getRecordsByDestination();
  const record = records.get(destination);
  if (!record || !records.has(nationality) || nationality === destination) return undefined;
  const [, defaultCell, exceptions] = record;
  const exception = exceptions.find(([, nationalities]) => hasCode(nationalities, nationality));
  return decodeCell(exception?.[0] ?? defaultCell);
}
