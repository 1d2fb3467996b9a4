import { formatDate } from '../../model/dateFormat';
import { capitalizeFirst, formatCount, joinSentences } from '../../model/text';
import type { EntryCategory, EntryTerms } from '../../reference/entry/entryTerms';
import { getPassportName } from '../../reference/entry/nationalities';
import { listPortals } from '../../reference/entry/portals';
import { SCHENGEN_AREA } from '../../reference/places/entryAreas';
import type { Crossing } from './crossing';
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

function describeStay({ maxStayDays, isStayUnconfirmed }: EntryTerms): string {
  return maxStayDays && !isStayUnconfirmed ? ` for up to ${formatCount(maxStayDays, 'day')}` : '';
}

function describeCategory(crossing: Crossing): EntryWording {
  const { requirement, border, nationality } = crossing;
  const place = border.nameInSentence;
  const passport = getPassportName(nationality);
  const permission = getPermissionName(crossing);
  const visit = `With your ${passport} you can visit as a tourist${describeStay(requirement)}`;
  const wordings: Record<EntryCategory, [clause: string, explanation: string]> = {
    citizen: [
      `you enter ${place} as a citizen`,
      `With your ${passport} you need no visa or authorisation.`,
    ],
    freeMovement: [
      `you have free movement in ${place}`,
      `With your ${passport} you need no visa or authorisation.`,
    ],
    visaFree: [
      `you ${requirement.verifyNote ? 'should not need a' : 'need no'} visa for ${place}`,
      `${visit}.`,
    ],
    authorisation: [
      `you need an approved ${permission} for ${place}`,
      `${visit}, but you must have the approval before you board.`,
    ],
    visaOnArrival: [
      `you need a visa on arrival in ${place}`,
      `${visit}, on a visa issued at the airport.`,
    ],
    eVisa: [
      `you need an e-visa for ${place}`,
      `${visit}, on a visa that you get online before you fly.`,
    ],
    visa: [
      `you need a ${permission} for ${place}`,
      `With your ${passport} you must have it before you fly.`,
    ],
    unknown: [`we hold no entry rule for your ${passport} in ${place}`, ''],
    restricted: [
      `entry to ${place} is restricted for your ${passport}`,
      'Expect to be refused unless an exception covers you.',
    ],
  };
  const [clause, explanation] = wordings[requirement.category];
  return { clause, explanation };
}

export function describeEntry(crossing: Crossing): EntryWording {
  const { requirement, border, nationality } = crossing;
  const { lapsedOn, exceededTerms } = requirement;
  if (lapsedOn) {
    const permission = getPermissionName(crossing);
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
