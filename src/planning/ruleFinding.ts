import { isCitationOutdated } from '../model/citationAge';
import type { IsoDate } from '../model/dates';
import { getSeverity, type Citation, type Finding } from '../model/finding';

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
