import { existsSync } from 'node:fs';
import path from 'node:path';
import { readJson } from '../data/files';
import type { CaseSuite, WorkedCase } from './caseSuite';
import { connectionSuite } from './connections';
import { documentSuites } from './documents';

const SUITES: CaseSuite[] = [...documentSuites, connectionSuite];

export const CASE_FILE_NAMES = SUITES.map(({ fileName }) => fileName);

interface CaseResult {
  id: string;
  /** Empty when the case passes. */
  mismatches: string[];
}

function runCase(suite: CaseSuite, workedCase: WorkedCase): CaseResult {
  try {
    return { id: workedCase.id, mismatches: suite.checkCase(workedCase) };
  } catch (error) {
    // A malformed case is one failure, and the others still run.
    return { id: workedCase.id, mismatches: [String(error)] };
  }
}

/** Runs whichever case files `caseDirectory` holds. */
export function runCases(caseDirectory: string): CaseResult[] {
  return SUITES.filter(({ fileName }) => existsSync(path.join(caseDirectory, fileName))).flatMap(
    (suite) =>
      readJson<WorkedCase[]>(caseDirectory, suite.fileName).map((workedCase) =>
        runCase(suite, workedCase),
      ),
  );
}
