import type { Finding } from '../../model/finding';
import type { TravellerPassport } from '../../model/passport';
import type { Trip } from '../../model/trip';
import { findEntryNotice } from '../../reference/entry/entryNotices';
import type { EntryCategory } from '../../reference/entry/entryTerms';
import { getPassportName } from '../../reference/entry/nationalities';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea, type EntryArea } from '../../reference/places/entryAreas';
import { getOriginCountry } from '../route/stays';
import { createRuleFinding } from '../ruleFinding';
import type { Crossing } from './crossing';
import type { EntryAnswer } from './entryAnswer';
import { getDifficulty } from './entryRequirement';
import type { Fact } from './findingParts';
import { findHomePassport } from './homeChecks';
import type { PassportStatus } from './passportChecks';

/** The results for one passport at one border. */
export interface PassportOption {
  passport: TravellerPassport;
  crossing: Crossing;
  entry: EntryAnswer;
  passportFindings: Finding[];
  passportStatus: PassportStatus;
}

export interface Recommendation {
  option: PassportOption;
  reason: string;
}

interface Criterion {
  /** Lower is better. */
  getRank: (option: PassportOption) => number;
  reason: string;
}

function hasCategory({ crossing }: PassportOption, category: EntryCategory): boolean {
  return crossing.requirement.category === category && !crossing.requiredNationality;
}

/** The first criterion on which the passports differ decides. */
const CRITERIA: Criterion[] = [
  {
    getRank: (option) => Number(!hasCategory(option, 'citizen')),
    reason: 'You are a citizen there, and a country expects its citizens to use its own passport.',
  },
  {
    getRank: ({ crossing }) => Number(crossing.requiredNationality !== undefined),
    reason: 'It gives you free movement there.',
  },
  {
    getRank: (option) => Number(hasCategory(option, 'restricted')),
    reason:
      'Entry is restricted on your other passport, so ask whether that affects dual nationals too.',
  },
  {
    getRank: ({ passportStatus }) => Number(passportStatus === 'fail'),
    reason: 'Your other passport fails a check for this trip.',
  },
  {
    getRank: (option) => Number(!hasCategory(option, 'freeMovement')),
    reason: 'It gives you free movement there.',
  },
  {
    getRank: ({ crossing }) => getDifficulty(crossing.requirement),
    reason: 'Entry takes less paperwork with it.',
  },
  {
    getRank: ({ passportStatus }) => Number(passportStatus === 'warn'),
    reason: 'Your other passport is close to its limits.',
  },
  {
    getRank: ({ crossing }) => -(crossing.requirement.maxStayDays ?? 0),
    reason: 'It has the longer stay in our data.',
  },
];

export function recommendPassport(first: PassportOption, second: PassportOption): Recommendation {
  const criterion = CRITERIA.find(({ getRank }) => getRank(first) !== getRank(second));
  if (!criterion)
    return {
      option: first,
      reason: 'The rules are the same for both, and this is your first passport.',
    };
  const option = criterion.getRank(first) < criterion.getRank(second) ? first : second;
  return { option, reason: criterion.reason };
}

export function findChosenNationality(trip: Trip, area: EntryArea): string | undefined {
  return trip.documents.passportChoices.find(({ entryArea }) => entryArea === area)?.nationality;
}

/** An undefined `nationality` follows the recommendation again, also when that later changes. */
export function setPassportChoice(
  trip: Trip,
  entryArea: EntryArea,
  nationality: string | undefined,
): Trip {
  const otherChoices = trip.documents.passportChoices.filter(
    (choice) => choice.entryArea !== entryArea,
  );
  const passportChoices = nationality
    ? [...otherChoices, { entryArea, nationality }]
    : otherChoices;
  return { ...trip, documents: { ...trip.documents, passportChoices } };
}

/** Which passport to show at each desk. */
export function listPassportSteps(option: PassportOption): Fact[] {
  const { trip, border, nationality, requiredNationality } = option.crossing;
  const origin = getOriginCountry(trip);
  const entryPassport = getPassportName(requiredNationality ?? nationality);
  const homeNationality = findHomePassport(trip)?.nationality;
  const homePassport = homeNationality
    ? getPassportName(homeNationality)
    : 'The one you entered with';
  const leavesOrigin = getEntryArea(origin) !== border.area;
  const steps = [
    { label: 'At check-in', value: entryPassport },
    leavesOrigin && { label: `Leaving ${getCountryNameInSentence(origin)}`, value: homePassport },
    { label: `Entering and leaving ${border.nameInSentence}`, value: entryPassport },
    leavesOrigin &&
      trip.type === 'return' && { label: 'Flight home and arrival', value: homePassport },
  ];
  return steps.filter((step) => step !== false);
}

/** The destination's own rule for its dual citizens, where we hold one. */
export function findDualCitizenFinding(
  crossing: Crossing,
  nationalities: string[],
): Finding | undefined {
  const { border, today, entitledNationality } = crossing;
  const notice = findEntryNotice('dualCitizen', border.countryCode);
  if (!notice || nationalities.length < 2 || !nationalities.includes(border.countryCode))
    return undefined;
  return createRuleFinding(
    {
      id: `documents:dual-citizen:${border.area}`,
      status: entitledNationality ? 'warn' : 'info',
      title: `Rule for dual citizens of ${getCountryNameInSentence(border.countryCode)}`,
      reason: notice.text,
    },
    notice.citation,
    today,
  );
}
