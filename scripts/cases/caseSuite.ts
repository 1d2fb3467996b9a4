import { isDeepStrictEqual } from 'node:util';

export interface WorkedCase {
  id: string;
}

/** Runs the cases of one file. */
export interface CaseSuite<Case extends WorkedCase = WorkedCase> {
  /** The file's name inside the case directory. It holds a JSON array of cases. */
  fileName: string;
  /** Returns one line for each mismatch, or none when the case passes. */
  checkCase(workedCase: Case): string[];
}

/** An undefined `expected` is not asserted. */
export function compareField(field: string, expected: unknown, actual: unknown): string[] {
  if (expected === undefined || isDeepStrictEqual(expected, actual)) return [];
  return [`${field}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
}
