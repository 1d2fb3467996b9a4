import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCases } from './runCases';

const ESTA_CASE = {
  id: 'gb-to-us',
  from: 'LHR',
  to: 'JFK',
  depart: '2027-06-10',
  return: '2027-06-20',
  passports: [{ nationality: 'GB', issued: '2024-03-01', expires: '2034-03-01' }],
  expect: { entry: 'authorisation', scheme: 'ESTA' },
};

function runEntryCases(cases: object[]) {
  const caseDirectory = mkdtempSync(path.join(tmpdir(), 'runup-cases-'));
  try {
    writeFileSync(path.join(caseDirectory, 'entry.json'), JSON.stringify(cases));
    return runCases(caseDirectory).map(({ mismatches }) => mismatches);
  } finally {
    rmSync(caseDirectory, { recursive: true });
  }
}

test.each(runCases(path.join(__dirname, '../../test/fixtures/cases')))(
  'worked case $id',
  ({ mismatches }) => {
    expect(mismatches).toEqual([]);
  },
);

test('reports each field that differs', () => {
  expect(runEntryCases([{ ...ESTA_CASE, expect: { entry: 'visaFree', scheme: 'ETA' } }])).toEqual([
    ['entry: expected "visaFree", got "authorisation"', 'scheme: expected "ETA", got "ESTA"'],
  ]);
});

test('fails a malformed case and still runs the next one', () => {
  expect(runEntryCases([{ ...ESTA_CASE, to: 'QQQ' }, ESTA_CASE])).toEqual([
    ['Error: Unknown airport: QQQ'],
    [],
  ]);
});
