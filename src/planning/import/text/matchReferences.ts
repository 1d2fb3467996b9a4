import { findOnlyValue } from '../reservation';
import type { TokenOf } from './tokens';

/**
 * The reference of each booking, given the ascending line indexes at which the bookings start.
 * References either all precede or all follow their bookings, and the first one shows which.
 */
export function matchReferences(
  references: TokenOf<'reference'>[],
  lineIndexes: number[],
): (string | undefined)[] {
  const sharedReference = findOnlyValue(references.map(({ value }) => value));
  if (sharedReference) return lineIndexes.map(() => sharedReference);

  // `gaps[i]` holds the references between booking i - 1 and booking i.
  const gaps = [...lineIndexes, Infinity].map((): string[] => []);
  let gapIndex = 0;
  for (const { value, lineIndex } of references) {
    while (lineIndex >= (lineIndexes[gapIndex] ?? Infinity)) gapIndex += 1;
    gaps[gapIndex]?.push(value);
  }

  const doReferencesLead = gaps[0]?.length !== 0;
  let current: string | undefined;
  const matches = (doReferencesLead ? gaps.slice(0, -1) : gaps.slice(1).reverse()).map((values) => {
    if (values.length > 0) current = findOnlyValue(values);
    return current;
  });
  return doReferencesLead ? matches : matches.reverse();
}
