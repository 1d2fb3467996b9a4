import { formatDate, formatDayMonth } from '../../model/dateFormat';
import type { Finding, Link, Status } from '../../model/finding';
import { isPermitValidOn, type Permit } from '../../model/passport';
import type { TaskDraft } from '../../model/task';
import { capitalizeFirst, formatCount, joinSentences } from '../../model/text';
import type { EntryCategory } from '../../reference/entry/entryTerms';
import { getPassportName } from '../../reference/entry/nationalities';
import { listPortals, type Portal, type PortalKind } from '../../reference/entry/portals';
import { createRuleFinding } from '../ruleFinding';
import { getMilestoneDates } from '../timeline/milestones';
import { findStopoverExemption, type Crossing } from './crossing';
import { hasRightOfEntry, needsApplication } from './entryRequirement';
import {
  describeApplication,
  describeEntry,
  getEntryLabel,
  getPermissionName,
} from './entryWording';
import {
  createDocumentTask,
  createMissingFinding,
  describeTravel,
  type Fact,
} from './findingParts';
import { describePermit, findPermit } from './permits';

const PORTAL_KINDS_BY_CATEGORY: Partial<Record<EntryCategory, PortalKind[]>> = {
  authorisation: ['authorisation', 'onlineVisa', 'visaInfo'],
  visaOnArrival: ['onlineVisa', 'visaInfo'],
  eVisa: ['onlineVisa', 'visaInfo'],
  visa: ['visaInfo', 'onlineVisa'],
};

export interface EntryAnswer {
  /** "Visa-free", "ESTA" or "Visa held" */
  label: string;
  /** The finding's title, for use inside a sentence. */
  clause: string;
  finding: Finding;
  facts: Fact[];
  /** True when the finding's task is an application that must be granted before the flight. */
  isApplicationNeeded: boolean;
}

type AnswerContent = Omit<EntryAnswer, 'finding'> &
  Pick<Finding, 'status' | 'reason' | 'link' | 'task'>;

function findPortal({ requirement, border }: Crossing): Portal | undefined {
  const { category, lapsedOn, scheme, isFreeStamp } = requirement;
  if (isFreeStamp) return undefined;
  const kinds = PORTAL_KINDS_BY_CATEGORY[lapsedOn ? 'authorisation' : category] ?? [];
  const portals = listPortals(requirement.policyCountry ?? border.countryCode, kinds);
  return portals.find((portal) => scheme !== undefined && portal.scheme === scheme) ?? portals[0];
}

function toLink({ url, kind, scheme }: Portal): Link {
  const subject = kind === 'authorisation' ? (scheme ?? kind) : 'visa';
  return { label: `Open the official ${subject} site`, url };
}

function describeApplicationNeed(crossing: Crossing): string {
  const areaName = crossing.border.nameInSentence;
  if (findStopoverExemption(crossing))
    return 'First check whether the stopover exemption covers you.';
  return crossing.requirement.verifyNote
    ? `Our source is uncertain, so first confirm that ${areaName} asks for it.`
    : `You cannot board for ${areaName} without it.`;
}

function createApplicationTask(crossing: Crossing, portal: Portal | undefined): TaskDraft {
  const { border, requirement, nationality } = crossing;
  const { category, citation } = requirement;
  const permission = getPermissionName(crossing);
  const isAuthorisation = category === 'authorisation';
  const isOnline = isAuthorisation || (category === 'eVisa' && portal?.kind === 'onlineVisa');
  const title = `Apply for your ${describeApplication(crossing)}`;
  return createDocumentTask(`apply:${border.area}`, {
    milestone: isOnline ? 'd30' : 'd60',
    title: findStopoverExemption(crossing) ? `${title}, unless you are exempt` : title,
    reason: joinSentences([
      describeApplicationNeed(crossing),
      portal?.timing ??
        (isOnline
          ? 'Applying early leaves time if it is refused.'
          : 'Appointments and processing can take weeks.'),
    ]),
    // An authorisation outlasts a change of dates, and a visa often does not.
    inputs: `${permission}, ${isAuthorisation ? getPassportName(nationality) : describeTravel(crossing)}`,
    url: portal?.url ?? citation?.sourceUrl,
  });
}

function createEntryTask(crossing: Crossing, portal: Portal | undefined): TaskDraft | undefined {
  const { border, requirement, nationality } = crossing;
  const { category, citation, isFreeStamp } = requirement;
  if (needsApplication(category)) return createApplicationTask(crossing, portal);
  const url = portal?.url ?? citation?.sourceUrl;
  if (category === 'restricted')
    return createDocumentTask(`restricted:${border.area}`, {
      milestone: 'd60',
      title: `Ask the embassy whether you can enter ${border.nameInSentence}`,
      reason: 'Entry is restricted for your passport, so ask before you pay for anything.',
      inputs: getPassportName(nationality),
      url,
    });
  if (category !== 'visaOnArrival' || isFreeStamp) return undefined;
  return createDocumentTask(`arrival-visa:${border.area}`, {
    milestone: 'd14',
    title: `Confirm the visa on arrival for ${border.nameInSentence}`,
    reason: 'Check that your airport issues it, and whether it takes a fee in cash or a photo.',
    inputs: getPassportName(nationality),
    url,
  });
}

function describeApplicationDate({ trip, today }: Crossing, { milestone }: TaskDraft): Fact {
  const date = getMilestoneDates(trip)[milestone];
  return { label: 'Best to apply', value: date > today ? `Around ${formatDayMonth(date)}` : 'Now' };
}

function listStayFacts({ trip, border, requirement }: Crossing): Fact[] {
  const { category, maxStayDays, isStayUnconfirmed, lapsedOn } = requirement;
  if (hasRightOfEntry(category) || category === 'restricted' || border.connectionReason) return [];
  const stay = `${border.openJawEnd ? 'Up to ' : ''}${formatCount(border.stayDays, 'day')}`;
  const limit =
    maxStayDays &&
    `${formatCount(maxStayDays, 'day')}${isStayUnconfirmed || lapsedOn ? ', unconfirmed' : ''}`;
  const unknownLimit =
    category === 'visa' || category === 'eVisa' ? 'Set by your visa' : 'Not in our data';
  return [
    { label: 'Longest stay', value: limit || unknownLimit },
    { label: 'Your stay', value: border.isOpenEnded && !trip.plannedDays ? 'No end date' : stay },
  ];
}

/** Set when the stay may be over the limit, because its length is not known. */
function findStayCaveat({ border, requirement: { maxStayDays } }: Crossing): string | undefined {
  if (!border.openJawEnd || !maxStayDays || border.stayDays <= maxStayDays) return undefined;
  return `Your flights do not show when you cross the border. More than ${formatCount(maxStayDays, 'day')} here needs a visa.`;
}

function getEntryStatus(crossing: Crossing): Status {
  const { category, exceededTerms, lapsedOn, verifyNote, isFreeStamp } = crossing.requirement;
  if (category === 'restricted') return 'fail';
  if (exceededTerms) return 'warn';
  if (lapsedOn || verifyNote || findStayCaveat(crossing)) return 'verify';
  if (needsApplication(category)) return 'warn';
  return category === 'visaOnArrival' && !isFreeStamp ? 'info' : 'pass';
}

function answerFromRule(crossing: Crossing): AnswerContent {
  const { trip, border, requirement } = crossing;
  const { clause, explanation } = describeEntry(crossing);
  const portal = findPortal(crossing);
  const task = createEntryTask(crossing, portal);
  const isApplicationNeeded = needsApplication(requirement.category);
  const facts = listStayFacts(crossing);
  if (isApplicationNeeded && task) facts.push(describeApplicationDate(crossing, task));
  const expiredPermit = isApplicationNeeded && findPermit(trip, border.area);
  return {
    label:
      requirement.category === 'visa'
        ? capitalizeFirst(getPermissionName(crossing))
        : getEntryLabel(requirement),
    clause,
    status: getEntryStatus(crossing),
    reason: joinSentences([
      explanation,
      expiredPermit && `Your ${describePermit(expiredPermit)} runs out before you arrive.`,
      requirement.condition,
      portal?.timing,
      findStayCaveat(crossing),
      requirement.verifyNote,
    ]),
    facts,
    link: portal && toLink(portal),
    task,
    isApplicationNeeded,
  };
}

function answerFromPermit(crossing: Crossing, permit: Permit): AnswerContent {
  const { border, requirement } = crossing;
  const name = describePermit(permit);
  const lastsWholeStay = border.visits.every(({ endDate }) => isPermitValidOn(permit, endDate));
  const isRestricted = requirement.category === 'restricted';
  const expiry = permit.expiryDate ? formatDate(permit.expiryDate) : 'No end date';
  const task = createDocumentTask(`permit:${border.area}`, {
    milestone: 'd60',
    title: `Check that your ${name} covers this trip`,
    reason:
      'Look at its dates, number of entries, length of stay and purpose, and which passport it is tied to.',
    inputs: `${describeTravel(crossing)}, expiry: ${expiry}`,
  });
  return {
    label: permit.kind === 'visa' ? 'Visa held' : 'Resident',
    clause: lastsWholeStay ? `you hold a ${name}` : `your ${name} runs out during your stay`,
    status: lastsWholeStay && !isRestricted ? 'verify' : 'warn',
    reason: joinSentences([
      'Check that it covers this trip.',
      isRestricted && 'Entry is restricted for your passport.',
      isRestricted && requirement.condition,
    ]),
    facts: [{ label: 'Valid until', value: expiry }],
    task,
    isApplicationNeeded: false,
  };
}

function answerFromOtherPassport(crossing: Crossing, requiredNationality: string): AnswerContent {
  const { border, nationality, requirement } = crossing;
  return {
    label: getEntryLabel(requirement),
    clause: `you need your ${getPassportName(requiredNationality)} for ${border.nameInSentence}`,
    status: 'warn',
    reason: `It gives you the right to enter. On your ${getPassportName(nationality)} alone, the airline may refuse to board you.`,
    facts: [],
    isApplicationNeeded: false,
  };
}

function getAnswerContent(crossing: Crossing): AnswerContent {
  const { requirement, permit, requiredNationality } = crossing;
  if (requiredNationality) return answerFromOtherPassport(crossing, requiredNationality);
  return permit && !requirement.bindsVisaHolders
    ? answerFromPermit(crossing, permit)
    : answerFromRule(crossing);
}

function addProvenance(content: Omit<Finding, 'origin' | 'citation'>, crossing: Crossing): Finding {
  const { requirement, permit, today } = crossing;
  const exemption = permit ? undefined : findStopoverExemption(crossing);
  const citation = exemption?.citation ?? requirement.citation;
  if (!citation) return { ...content, origin: 'entered' };
  return createRuleFinding(content, citation, today);
}

export function answerEntry(crossing: Crossing): EntryAnswer {
  const { border, nationality, requirement, permit } = crossing;
  const { label, clause, facts, isApplicationNeeded, ...content } = getAnswerContent(crossing);
  const answer = { label, clause, facts, isApplicationNeeded };
  const id = `documents:entry:${border.area}:${nationality}`;
  const title = capitalizeFirst(clause);
  if (requirement.category === 'unknown' && !permit)
    return { ...answer, facts: [], finding: createMissingFinding(id, title, border.countryCode) };

  const reason = joinSentences([border.connectionReason, content.reason]);
  return { ...answer, finding: addProvenance({ ...content, id, title, reason }, crossing) };
}
