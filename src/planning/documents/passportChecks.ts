import { formatDate } from '../../model/dateFormat';
import { addDays, addMonths, type IsoDate } from '../../model/dates';
import type { Finding } from '../../model/finding';
import type { TravellerPassport } from '../../model/passport';
import type { TaskDraft } from '../../model/task';
import { joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getPassportName } from '../../reference/entry/nationalities';
import { SCHENGEN_AREA } from '../../reference/places/entryAreas';
import { getTripEndDate, isTripLengthAssumed, MAX_JOURNEY_DAYS } from '../route/tripDates';
import { createRuleFinding } from '../ruleFinding';
import type { Crossing } from './crossing';
import { hasRightOfEntry } from './entryRequirement';
import { createDocumentTask, createMissingFinding } from './findingParts';
import {
  findPassportRule,
  getRequiredExpiry,
  MAX_PASSPORT_AGE_YEARS,
  type PassportRule,
} from './passportRule';

const CAUTION_MONTHS = 6;

export type PassportStatus = 'pass' | 'warn' | 'fail';

export const PASSPORT_STATUS_CAPTIONS: Record<PassportStatus, string> = {
  pass: 'Passport passes our checks',
  warn: 'Passport is close to its limits',
  fail: 'Passport needs renewing',
};

function createRenewalTask(
  passport: TravellerPassport,
  status: PassportStatus,
): TaskDraft | undefined {
  if (status === 'pass') return undefined;
  const name = getPassportName(passport.nationality);
  const isRequired = status === 'fail';
  return createDocumentTask(`passport:${passport.nationality}`, {
    milestone: 'd60',
    title: isRequired
      ? `Renew your ${name}`
      : `Renew your ${name}, or ask the airline if it will do`,
    reason: isRequired
      ? 'It does not meet the rules for this trip. Enter the new dates when you have them.'
      : 'It is close to the limits for this trip, and the airline decides who boards.',
    inputs: `${isRequired ? 'renewing' : 'checking'} the passport that expires on ${formatDate(passport.expiryDate)}`,
  });
}

/** The last day that the trip is known to last. */
export function getLastKnownDate(trip: Trip): IsoDate {
  return isTripLengthAssumed(trip) ? trip.departDate : getTripEndDate(trip);
}

export function checkValidForTrip(trip: Trip, passport: TravellerPassport, note?: string): Finding {
  const status = passport.expiryDate < getLastKnownDate(trip) ? 'fail' : 'pass';
  const outcome = status === 'fail' ? 'runs out before this trip ends' : 'is in date for this trip';
  return {
    id: `documents:valid:${passport.nationality}`,
    origin: 'entered',
    status,
    title: `Your ${getPassportName(passport.nationality)} ${outcome}`,
    reason: joinSentences([`Its expiry date is ${formatDate(passport.expiryDate)}.`, note]),
    task: createRenewalTask(passport, status),
  };
}

function checkSixMonths(
  { trip, today }: Crossing,
  passport: TravellerPassport,
  rule: PassportRule | undefined,
): Finding {
  const cautionDate = addMonths(trip.returnDate ?? trip.departDate, CAUTION_MONTHS);
  const status: PassportStatus = passport.expiryDate < cautionDate ? 'warn' : 'pass';
  const content = {
    id: `documents:six-months:${passport.nationality}`,
    status,
    title: `Your passport has ${status === 'warn' ? 'less than ' : ''}six months to spare`,
    reason: joinSentences([
      `Six months after your ${trip.returnDate ? 'return' : 'departure'} is ${formatDate(cautionDate)}, and its expiry date is ${formatDate(passport.expiryDate)}.`,
      status === 'warn' &&
        'The six-month rule is a general caution: many countries and airlines apply it.',
    ]),
    task: createRenewalTask(passport, status),
  };
  return rule
    ? createRuleFinding(content, rule.citation, today)
    : { ...content, origin: 'guidance' };
}

/** A rule fails only when it is broken as every source states it. */
function getBreachStatus(breachCount: number, rule: PassportRule): PassportStatus {
  if (breachCount === 0) return 'pass';
  return breachCount === rule.statements.length ? 'fail' : 'warn';
}

function checkExpiryRule(
  { border, today }: Crossing,
  passport: TravellerPassport,
  rule: PassportRule,
): Finding {
  const breaches = rule.statements.filter(
    (statement) => passport.expiryDate < getRequiredExpiry(statement, border),
  );
  const status = getBreachStatus(breaches.length, rule);
  const requiredExpiry = breaches
    .map((breach) => getRequiredExpiry(breach, border))
    .sort()
    .at(-1);
  const outcomes = {
    pass: 'lasts long enough',
    warn: 'may expire too soon',
    fail: 'expires too soon',
  };
  const content = {
    id: `documents:expiry:${border.area}`,
    status,
    title: `Your passport ${outcomes[status]} for ${border.nameInSentence}`,
    reason: joinSentences([
      rule.text,
      requiredExpiry && `For this trip, have one that lasts until ${formatDate(requiredExpiry)}.`,
    ]),
    task: createRenewalTask(passport, status),
  };
  return createRuleFinding(content, (breaches[0] ?? rule).citation, today);
}

function checkIssueRule(
  { trip, border, today }: Crossing,
  passport: TravellerPassport,
  rule: PassportRule,
): Finding | undefined {
  const statements = rule.statements.filter(({ issuedWithinYears }) => issuedWithinYears);
  if (!statements[0]) return undefined;
  const anniversary = addMonths(passport.issueDate, MAX_PASSPORT_AGE_YEARS * 12);
  // The law tests the day of arrival, so an anniversary during the outbound journey is a warning.
  const isDuringJourney =
    anniversary >= trip.departDate && anniversary <= addDays(trip.departDate, MAX_JOURNEY_DAYS);
  const isTooOld =
    anniversary < trip.departDate || (!isDuringJourney && anniversary < border.lastArrivalDate);
  let status: PassportStatus = 'pass';
  if (isTooOld) status = getBreachStatus(statements.length, rule);
  else if (isDuringJourney || anniversary === border.lastArrivalDate) status = 'warn';
  const outcomes = { pass: 'meets', warn: 'may break', fail: 'breaks' };
  const content = {
    id: `documents:ten-years:${border.area}`,
    status,
    title: `Your passport ${outcomes[status]} the ten-year rule for ${border.nameInSentence}`,
    reason: joinSentences([
      `It must be less than ten years old on the day you arrive, whatever its expiry date. Its tenth anniversary is ${formatDate(anniversary)}.`,
      isTooOld && status === 'warn' && 'Not all of our sources state this rule.',
    ]),
    task: createRenewalTask(passport, status),
  };
  return createRuleFinding(content, statements[0].citation, today);
}

function checkOpenEndedStay(
  { border, today }: Crossing,
  { expiryDate }: TravellerPassport,
  rule: PassportRule,
): Finding | undefined {
  const lastExitDate = addMonths(expiryDate, -3);
  if (border.area !== SCHENGEN_AREA || !border.isOpenEnded) return undefined;
  const reason = `A one-way trip has no leaving date, so we counted from your flight. With this passport you must have left by ${formatDate(lastExitDate)}.`;
  const task = createDocumentTask('schengen-exit', {
    milestone: 'd30',
    title: 'Check that your passport lasts three months beyond the day you leave',
    reason,
    inputs: `a passport that expires on ${formatDate(expiryDate)}`,
  });
  const title = 'Verify: three months beyond the day you leave';
  return createRuleFinding(
    { id: task.id, status: 'verify', title, reason, task },
    rule.citation,
    today,
  );
}

/** The destination's passport rule, without judging a passport against it. */
export function describePassportRule({ border, nationality, today }: Crossing): Finding {
  const rule = findPassportRule(border.countryCode, nationality);
  const id = `documents:passport-rule:${border.area}:${nationality}`;
  const title = `Passport rule for ${border.nameInSentence}`;
  return rule
    ? createRuleFinding({ id, status: 'info', title, reason: rule.text }, rule.citation, today)
    : createMissingFinding(id, title, border.countryCode);
}

export function checkPassport(crossing: Crossing, passport: TravellerPassport): Finding[] {
  const { trip, border, requirement } = crossing;
  if (hasRightOfEntry(requirement.category)) {
    const note = `The six-month, three-month and ten-year rules do not apply to you in ${border.nameInSentence}.`;
    return [checkValidForTrip(trip, passport, note)];
  }
  const rule = findPassportRule(border.countryCode, passport.nationality);
  const ruleFindings = rule
    ? [checkExpiryRule, checkIssueRule, checkOpenEndedStay].flatMap(
        (runCheck) => runCheck(crossing, passport, rule) ?? [],
      )
    : [describePassportRule(crossing)];
  const tripFinding = checkValidForTrip(trip, passport);
  const marginFindings = [checkSixMonths(crossing, passport, rule), ...ruleFindings];
  // The six-month caution stays beside the destination's own rule, also when sorted by severity.
  return tripFinding.status === 'fail'
    ? [tripFinding, ...marginFindings]
    : [...marginFindings, tripFinding];
}

/** The worst result. A Verify item is about our source, not about the passport. */
export function getPassportStatus(findings: readonly Finding[]): PassportStatus {
  if (findings.some(({ status }) => status === 'fail')) return 'fail';
  return findings.some(({ status }) => status === 'warn') ? 'warn' : 'pass';
}
