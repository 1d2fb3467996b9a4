import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { toIsoDate, type IsoDate } from '../../src/model/dates';
import { FAILURE_MESSAGES } from '../../src/planning/import/importFailure';
import { dropDisagreements } from '../../src/planning/import/mergeReservations';
import { readConfirmation, type ReadResult } from '../../src/planning/import/readConfirmation';
import type { Reservation } from '../../src/planning/import/reservation';
import { readJson } from '../data/files';
import { compareBookings, type Difference, type ExpectedBooking } from './compareBookings';

const EXPECTED_FILE_NAME = 'expected.json';

interface Expectation {
  today?: IsoDate;
  bookings: ExpectedBooking[];
}

/** The values that the app would show without asking the user. */
function listCertainReservations(result: ReadResult): Reservation[] {
  if (result.status === 'failed') return [];
  if (result.status === 'found') return result.reservations;
  const { dayFirst, monthFirst } = result.readings;
  return dayFirst.flatMap((reservation, index) => {
    const alternative = monthFirst[index];
    return alternative ? dropDisagreements(reservation, alternative) : [];
  });
}

function describeResult(result: ReadResult): string {
  if (result.status === 'failed') return ` (${FAILURE_MESSAGES[result.failure].title})`;
  return result.status === 'ambiguous' ? ' (asks whether the day or the month is first)' : '';
}

async function checkFile(filePath: string, expectation: Expectation): Promise<Difference[]> {
  if (!existsSync(filePath)) {
    console.log(`FAIL  ${path.basename(filePath)}`);
    return [{ kind: 'missing', description: 'the file does not exist' }];
  }
  const result = await readConfirmation(
    readFileSync(filePath),
    expectation.today ?? toIsoDate(new Date()),
  );
  const differences = compareBookings(expectation.bookings, listCertainReservations(result));
  const outcome = differences.length === 0 ? 'ok  ' : 'FAIL';
  console.log(`${outcome}  ${path.basename(filePath)}${describeResult(result)}`);
  return differences;
}

async function checkDirectory(directory: string): Promise<void> {
  const expectations = Object.entries(
    readJson<Record<string, Expectation>>(directory, EXPECTED_FILE_NAME),
  );
  const counts = { wrong: 0, missing: 0, failed: 0 };
  for (const [fileName, expectation] of expectations) {
    const differences = await checkFile(path.join(directory, fileName), expectation);
    if (differences.length > 0) counts.failed += 1;
    for (const { kind, description } of differences) {
      counts[kind] += 1;
      console.log(`      ${kind.padEnd(8)}${description}`);
    }
  }
  console.log(`Values: ${counts.wrong} wrong, ${counts.missing} missing`);
  console.log(`${expectations.length - counts.failed} passed, ${counts.failed} failed`);
  process.exitCode = counts.failed > 0 ? 1 : 0;
}

async function printReading(filePath: string): Promise<void> {
  const result = await readConfirmation(readFileSync(filePath), toIsoDate(new Date()));
  console.log(JSON.stringify(result, undefined, 2));
  process.exitCode = result.status === 'found' ? 0 : 1;
}

// npm runs scripts in the project root, and INIT_CWD is where the command was typed.
const target = process.argv[2] && path.resolve(process.env.INIT_CWD ?? '.', process.argv[2]);
if (target && existsSync(path.join(target, EXPECTED_FILE_NAME))) {
  void checkDirectory(target);
} else if (target && statSync(target, { throwIfNoEntry: false })?.isFile()) {
  void printReading(target);
} else {
  console.error(`Usage: npm run check:bookings -- <directory with ${EXPECTED_FILE_NAME} | file>`);
  process.exitCode = 2;
}
