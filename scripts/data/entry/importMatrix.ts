import { groupBy } from '../../../src/model/collections';
import { compareStrings } from '../../../src/model/text';
import type { EntryCategory } from '../../../src/reference/entry/entryTerms';
import {
  VISA_MATRIX_DATE,
  type MatrixCell,
  type MatrixRecord,
} from '../../../src/reference/entry/visaMatrix';
import { readCsv, writeDataset } from '../files';

const STATUS_CATEGORIES: Record<string, EntryCategory> = {
  'visa free': 'visaFree',
  eta: 'authorisation',
  'visa on arrival': 'visaOnArrival',
  'e-visa': 'eVisa',
  'visa required': 'visa',
  conditional: 'visa',
  'no admission': 'restricted',
  restricted: 'restricted',
};

/** Parses a matrix value or a list's status. A number is visa-free days. */
export function parseStatus(status: string): MatrixCell {
  if (/^\d+$/.test(status)) return ['visaFree', Number(status)];
  const category = STATUS_CATEGORIES[status];
  if (!category) throw new Error(`Unknown visa status: ${status}`);
  return [category, 0];
}

export function importMatrix(sourceDirectory: string): void {
  const rows: (Record<string, string> & { Passport: string })[] = readCsv<'Passport'>(
    sourceDirectory,
    'entry/visa/passport-index-matrix-iso2.csv',
  ).sort((left, right) => compareStrings(left.Passport, right.Passport));

  const records = rows.map(({ Passport: destination }): MatrixRecord => {
    const visitorRows = rows.filter((row) => row.Passport !== destination);
    const [largestGroup, ...exceptions] = [...groupBy(visitorRows, (row) => row[destination] ?? '')]
      .sort(([, left], [, right]) => right.length - left.length)
      .map(([status, group]): [MatrixCell, string] => [
        parseStatus(status),
        group.map((row) => row.Passport).join(' '),
      ]);
    if (!largestGroup) throw new Error(`The matrix has no rows for destination ${destination}`);
    return [destination, largestGroup[0], exceptions];
  });

  writeDataset('entry/visaMatrix.json', {
    title: 'Visa table for 199 passports',
    sources: [
      {
        name: 'passport-index-data, taken from Passport Index (not official)',
        url: 'https://github.com/imorte/passport-index-data',
        licence: 'MIT',
        credit: 'Copyright (c) 2019 Ilya Ilyankou',
        dataDate: VISA_MATRIX_DATE,
      },
    ],
    records,
  });
}
