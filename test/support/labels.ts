/** Matches an accessible label that is `text`, or `text` followed by a comma and details. */
export function matchLabelStart(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}
