import { addMonths, type IsoDate } from '../../model/dates';
import { getSeverity, type Citation, type Finding } from '../../model/finding';

const MAX_AGE_MONTHS = 12;

export function isCitationOutdated({ reviewedOn }: Citation, today: IsoDate): boolean {
  return addMonths(reviewedOn, MAX_AGE_MONTHS) < today;
}

/** A rule of unknown age or more than a year old is at least a Verify item, and says why. */
export function createRuleFinding(
  content: Omit<Finding, 'origin' | 'citation'>,
  citation: Citation,
  today: IsoDate,
): Finding {
  const isOutdated = isCitationOutdated(citation, today);
  const needsVerifying = isOutdated || citation.isAgeUnknown;
  const isBelowVerify = getSeverity(content.status) < getSeverity('verify');
  return {
    ...content,
    status: needsVerifying && isBelowVerify ? 'verify' : content.status,
    reason: isOutdated
      ? `${content.reason} Verify: our source is more than a year old.`
      : content.reason,
    origin: 'rule',
    citation,
  };
}
