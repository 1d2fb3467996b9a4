import { groupBy } from '../../model/collections';
import { formatDate } from '../../model/dateFormat';
import { addDays, addMonths, type IsoDate } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { compareStrings, formatCount, formatList, joinSentences } from '../../model/text';
import { citeAdvicePage } from '../../reference/advicePage';
import {
  getAudience,
  listEntryAdvice,
  type EntryAdvice,
  type PassportValidity,
} from '../../reference/entry/entryAdvice';
import { findEntryNotice } from '../../reference/entry/entryNotices';
import { getNationalityName } from '../../reference/entry/nationalities';
import type { Border } from './borders';

export const MAX_PASSPORT_AGE_YEARS = 10;
const SCHENGEN_VALIDITY: PassportValidity = ['exit', 3, 'month'];

/** The destination's rule as one source states it. */
interface RuleStatement extends Pick<EntryAdvice, 'issuedWithinYears' | 'validUntil'> {
  validity: PassportValidity;
  citation: Citation;
}

export interface PassportRule {
  statements: RuleStatement[];
  text: string;
  citation: Citation;
}

type AdviceStatement = RuleStatement & { audience: string };

export function getRequiredExpiry({ validity }: RuleStatement, border: Border): IsoDate {
  const [countedFrom, amount, unit] = validity;
  const startDate = countedFrom === 'arrival' ? border.lastArrivalDate : border.exitDate;
  return unit === 'month' ? addMonths(startDate, amount) : addDays(startDate, amount);
}

function describeValidity({ validity, validUntil }: RuleStatement): string {
  const [countedFrom, amount, unit] = validity;
  const period =
    amount === 0
      ? 'the whole stay'
      : `${formatCount(amount, unit)} after you ${countedFrom === 'arrival' ? 'arrive' : 'leave'}`;
  return validUntil ? `${period} (announced only until ${formatDate(validUntil)})` : period;
}

function formatAudiences(statements: AdviceStatement[]): string {
  return formatList(statements.map(({ audience }) => getNationalityName(audience)));
}

function describeAdvice(statements: AdviceStatement[], nationality: string): string {
  const groups = [...groupBy(statements, describeValidity)];
  const periods = groups.map(([period, group]) =>
    groups.length > 1 ? `${period} by ${formatAudiences(group)} advice` : period,
  );
  return joinSentences([
    `A passport must be valid for ${periods.join(', or ')}.`,
    !statements.some(({ audience }) => audience === nationality) &&
      `That is the rule for ${formatAudiences(statements)} passports, and yours may differ.`,
  ]);
}

export function findPassportRule(
  countryCode: string,
  nationality: string,
): PassportRule | undefined {
  // The US copies are a year older than the others, so they count for US passports only.
  const advice = listEntryAdvice(countryCode, nationality)
    .map((record) => ({
      ...record,
      audience: getAudience(record),
      citation: citeAdvicePage(record.page),
    }))
    .filter(({ audience }) => audience !== 'US' || nationality === 'US')
    .sort((left, right) => compareStrings(right.citation.reviewedOn, left.citation.reviewedOn));
  const pageCount = Math.max(0, ...advice.map(({ blankPages = 0 }) => blankPages));
  const pagesText = pageCount > 0 && `Have at least ${formatCount(pageCount, 'blank page')}.`;

  const schengenNotice = findEntryNotice('schengenPassport', countryCode);
  if (schengenNotice) {
    const { citation, text } = schengenNotice;
    const statement = {
      validity: SCHENGEN_VALIDITY,
      issuedWithinYears: MAX_PASSPORT_AGE_YEARS,
      citation,
    };
    return { statements: [statement], citation, text: joinSentences([text, pagesText]) };
  }

  const notice = findEntryNotice('passportValidity', countryCode, nationality);
  if (notice?.validity) {
    const statement = { validity: notice.validity, citation: notice.citation };
    const text = `A passport must be valid for ${describeValidity(statement)}. ${notice.text}`;
    return { statements: [statement], citation: notice.citation, text };
  }

  const statements = advice.flatMap(({ validity, ...record }) =>
    validity ? { ...record, validity } : [],
  );
  if (!statements[0]) return undefined;
  const text = joinSentences([describeAdvice(statements, nationality), pagesText]);
  return { statements, citation: statements[0].citation, text };
}
