import { formatDate } from '../../model/dateFormat';
import { capitalizeFirst, formatCount, formatList, joinSentences } from '../../model/text';
import type { EntryCategory, EntryTerms } from '../../reference/entry/entryTerms';
import { getPassportName } from '../../reference/entry/nationalities';
import { listPortals } from '../../reference/entry/portals';
import { SCHENGEN_AREA } from '../../reference/places/entryAreas';
import { findStopoverExemption, type Crossing } from './crossing';
import type { EntryRequirement } from './entryRequirement';

const CATEGORY_LABELS: Record<EntryCategory, string> = {
  citizen: 'Citizen',
  freeMovement: 'Free movement',
  visaFree: 'Visa-free',
  authorisation: 'Authorisation',
  visaOnArrival: 'Visa on arrival',
  eVisa: 'e-Visa',
  visa: 'Visa',
  unknown: 'Not in our data',
  restricted: 'Entry restricted',
};

interface EntryWording {
  /** The answer as a clause that starts in lower case: "you need no visa for Japan". */
  clause: string;
  explanation: string;
}

/** "Visa-free" or "ESTA" */
export function getEntryLabel({ category, scheme, lapsedOn }: EntryRequirement): string {
  if (lapsedOn) return 'Unconfirmed';
  return scheme?.replace(/^visa/, capitalizeFirst) ?? CATEGORY_LABELS[category];
}

/** What the user applies for, or would if a lapsed waiver is gone: "ESTA", "Schengen visa". */
export function getPermissionName({ requirement, border }: Crossing): string {
  const { category, scheme, lapsedOn, exceededTerms } = requirement;
  if (lapsedOn) return listPortals(border.countryCode, ['authorisation'])[0]?.scheme ?? 'visa';
  if (category === 'authorisation') return scheme ?? 'travel authorisation';
  if (category === 'eVisa') return 'e-visa';
  if (border.area !== SCHENGEN_AREA) return 'visa';
  return exceededTerms ? 'long-stay visa' : 'Schengen visa';
}

/** "ESTA" or "e-visa for India" */
export function describeApplication(crossing: Crossing): string {
  const permission = getPermissionName(crossing);
  return crossing.requirement.scheme
    ? permission
    : `${permission} for ${crossing.border.nameInSentence}`;
}

function describeStay({ maxStayDays, isStayUnconfirmed }: EntryTerms): string {
  return maxStayDays && !isStayUnconfirmed ? ` for up to ${formatCount(maxStayDays, 'day')}` : '';
}

/** "you need no visa for Singapore or Malaysia" */
export function describeVisaFreeEntry(crossings: Crossing[]): string {
  const isUncertain = crossings.some(({ requirement }) => requirement.verifyNote);
  const areaNames = crossings.map(({ border }) => border.nameInSentence);
  return `you ${isUncertain ? 'should not need a' : 'need no'} visa for ${formatList(areaNames, 'or')}`;
}

function describeCategory(crossing: Crossing): EntryWording {
  const { requirement, border, nationality } = crossing;
  const areaName = border.nameInSentence;
  const passport = getPassportName(nationality);
  const permission = getPermissionName(crossing);
  const visit = `With your ${passport} you can visit as a tourist${describeStay(requirement)}`;
  const wordings: Record<EntryCategory, [clause: string, explanation: string]> = {
    citizen: [
      `you enter ${areaName} as a citizen`,
      `With your ${passport} you need no visa or authorisation.`,
    ],
    freeMovement: [
      `you have free movement in ${areaName}`,
      `With your ${passport} you need no visa or authorisation.`,
    ],
    visaFree: [describeVisaFreeEntry([crossing]), `${visit}.`],
    authorisation: [
      `you need an approved ${permission} for ${areaName}`,
      `${visit}, but you must have the approval before you board.`,
    ],
    visaOnArrival: requirement.isFreeStamp
      ? [
          `you get a free visa on arrival in ${areaName}`,
          `${visit}. The visa is a stamp at passport control, with nothing to apply for.`,
        ]
      : [`you need a visa on arrival in ${areaName}`, `${visit}, on a visa issued at the airport.`],
    eVisa: [
      `you need an e-visa for ${areaName}`,
      `With your ${passport} you must get the visa online before you fly.`,
    ],
    visa: [
      `you need a ${permission} for ${areaName}`,
      `With your ${passport} you must have the visa before you fly.`,
    ],
    unknown: [`we hold no entry rule for your ${passport} in ${areaName}`, ''],
    restricted: [
      `entry to ${areaName} is restricted for your ${passport}`,
      'Expect to be refused unless an exception covers you.',
    ],
  };
  const [clause, explanation] = wordings[requirement.category];
  return { clause, explanation };
}

export function describeEntry(crossing: Crossing): EntryWording {
  const { requirement, border, nationality } = crossing;
  const { lapsedOn, exceededTerms } = requirement;
  const permission = getPermissionName(crossing);
  const exemption = findStopoverExemption(crossing);
  if (exemption) {
    return {
      clause: `you may need a visa for ${border.nameInSentence}`,
      explanation: joinSentences([
        `With your ${getPassportName(nationality)} a visit needs one, but a stopover may not.`,
        exemption.text,
        exemption.nationalityNotes?.[nationality],
      ]),
    };
  }
  if (lapsedOn) {
    return {
      clause: `you may need a ${permission} for ${border.nameInSentence}`,
      explanation: `The last rule we hold lets your ${getPassportName(nationality)} in${describeStay(requirement)} with no ${permission}. It was announced only until ${formatDate(lapsedOn)}, and we do not know whether it was extended.`,
    };
  }
  const { clause, explanation } = describeCategory(crossing);
  const overstay =
    exceededTerms &&
    `Your stay of ${formatCount(border.stayDays, 'day')} is over the usual limit of ${exceededTerms.maxStayDays}, counting both end days.`;
  return { clause, explanation: joinSentences([overstay, explanation]) };
}
