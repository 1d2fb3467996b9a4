import path from 'node:path';
import { CASE_FILE_NAMES, runCases } from './runCases';

const [caseDirectory] = process.argv.slice(2);
if (!caseDirectory) {
  console.error('Usage: npm run check:cases -- <case directory>');
  process.exit(2);
}

// npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
const results = runCases(path.resolve(process.env.INIT_CWD ?? '', caseDirectory));
if (results.length === 0) {
  console.error(`${caseDirectory} has no cases in any of: ${CASE_FILE_NAMES.join(', ')}`);
  process.exit(2);
}

const failures = results.filter(({ mismatches }) => mismatches.length > 0);
for (const { id, mismatches } of failures) {
  for (const mismatch of mismatches) console.log(`${id}: ${mismatch}`);
}
console.log(`${results.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
