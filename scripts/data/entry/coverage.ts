import { groupBy, removeDuplicates } from '../../../src/model/collections';
import type { IsoDate } from '../../../src/model/dates';
import type { Citation } from '../../../src/model/finding';
import {
  getEntryRequirement,
  type EntryRequirement,
} from '../../../src/planning/documents/entryRequirement';
import { citeAdvicePage } from '../../../src/reference/advicePage';
import { listArrivalCards } from '../../../src/reference/entry/arrivalCards';
import { listEntryAdvice, type EntryAdvice } from '../../../src/reference/entry/entryAdvice';
import { listEntryNotices } from '../../../src/reference/entry/entryNotices';
import { listEntryRules } from '../../../src/reference/entry/entryRules';
import { listPassportCountries, VISA_MATRIX_DATE } from '../../../src/reference/entry/visaMatrix';
import { listCountries } from '../../../src/reference/places/countries';

const BASIS_LABELS: Record<Citation['basis'], string> = {
  official: 'official',
  secondHand: 'second-hand',
};

function formatCounts(kind: string, labels: string[]): string {
  const counts = [...groupBy(labels, (label) => label)].map(
    ([label, group]) => `${group.length} ${label}`,
  );
  return `${kind}: ${counts.join(', ')}`;
}

function getAnswerBasis({ category, citation }: EntryRequirement): string {
  if (!citation) return category === 'citizen' ? 'own country' : 'not in our data';
  return citation.reviewedOn === VISA_MATRIX_DATE ? 'matrix only' : BASIS_LABELS[citation.basis];
}

function getRecordBasis({ citation }: { citation: Citation }): string {
  return BASIS_LABELS[citation.basis];
}

function getAdviceBasis({ page }: EntryAdvice): string {
  return getRecordBasis({ citation: citeAdvicePage(page) });
}

export function describeCoverage(today: IsoDate): string[] {
  const countryCodes = listCountries().map(({ code }) => code);
  const advice = countryCodes.flatMap((code) => listEntryAdvice(code));
  const answers = listPassportCountries().flatMap((nationality) =>
    countryCodes.map((code) => getEntryRequirement(nationality, code, today)),
  );
  const endDates = [
    ...listEntryRules().map(({ id, terms }) => ({ name: id, validUntil: terms.validUntil })),
    ...advice.map(({ country, validUntil }) => ({ name: `${country} passport rule`, validUntil })),
  ];
  return [
    formatCounts('entry answers', answers.map(getAnswerBasis)),
    formatCounts('visa rules', listEntryRules().map(getRecordBasis)),
    formatCounts('passport rules', advice.filter(({ validity }) => validity).map(getAdviceBasis)),
    formatCounts('proof lists', advice.filter(({ proofs }) => proofs).map(getAdviceBasis)),
    formatCounts('arrival cards', listArrivalCards().map(getRecordBasis)),
    formatCounts('notices', listEntryNotices().map(getRecordBasis)),
    ...removeDuplicates(
      endDates.flatMap(({ name, validUntil }) =>
        validUntil && validUntil < today ? `expired: ${name} on ${validUntil}` : [],
      ),
    ),
  ];
}
