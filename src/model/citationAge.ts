import { addMonths, type IsoDate } from './dates';
import type { Citation } from './finding';

const MAX_AGE_MONTHS = 12;

export function isCitationOutdated({ reviewedOn }: Citation, today: IsoDate): boolean {
  return addMonths(reviewedOn, MAX_AGE_MONTHS) < today;
}
