import { formatDate } from '../../model/dateFormat';
import type { IsoDate } from '../../model/dates';
import type { Finding } from '../../model/finding';
import { isPermitValidOn, type TravellerPassport } from '../../model/passport';
import { joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getPassportName } from '../../reference/entry/nationalities';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea, getEntryCountry } from '../../reference/places/entryAreas';
import { getOriginCountry } from '../route/stays';
import { createRuleFinding } from '../ruleFinding';
import { listBorders } from './borders';
import { listNationalities } from './crossing';
import {
  getDifficulty,
  getEntryRequirement,
  hasRightOfEntry,
  type EntryRequirement,
} from './entryRequirement';
import { getEntryLabel } from './entryWording';
import { createDocumentTask } from './findingParts';
import { checkValidForTrip, getLastKnownDate } from './passportChecks';
import { describePermit, findPermit } from './permits';

interface HomeEntry {
  passport: TravellerPassport;
  requirement: EntryRequirement;
}

/** The easiest way back into the country that the trip starts from. */
export function findHomeEntry(trip: Trip): HomeEntry | undefined {
  const nationalities = listNationalities(trip);
  const { permits } = trip.documents;
  const endDate = getLastKnownDate(trip);
  const entries = trip.passports
    .map((passport) => ({
      passport,
      requirement: getEntryRequirement(passport.nationality, getOriginCountry(trip), endDate, {
        nationalities,
        permits,
      }),
    }))
    .sort((left, right) => getDifficulty(left.requirement) - getDifficulty(right.requirement));
  const validEntry = entries.find(
    ({ passport, requirement }) =>
      hasRightOfEntry(requirement.category) && passport.expiryDate >= endDate,
  );
  return validEntry ?? entries[0];
}

/** The passport that gives a right of entry where the trip starts. */
export function findHomePassport(trip: Trip): TravellerPassport | undefined {
  const entry = findHomeEntry(trip);
  return entry && hasRightOfEntry(entry.requirement.category) ? entry.passport : undefined;
}

export function checkDomesticTrip(trip: Trip): Finding {
  const isForeigner = trip.passports.length > 0 && !findHomePassport(trip);
  const hasOnlyExpiredPassports =
    trip.passports.length > 0 &&
    trip.passports.every(({ expiryDate }) => expiryDate < getLastKnownDate(trip));
  const idAdvice =
    getEntryCountry(trip.destCountry) === 'US'
      ? "Carry photo ID that airport security accepts, such as a REAL ID driver's licence or a passport."
      : 'Carry photo ID that your airline accepts, such as a driving licence, an identity card or a passport.';
  return {
    id: 'documents:domestic',
    origin: 'guidance',
    status: 'pass',
    title: 'Photo ID is enough for a domestic flight',
    reason: joinSentences([
      idAdvice,
      isForeigner && 'As a foreign national, take your passport and any visa or residence permit.',
      hasOnlyExpiredPassports && 'Your passport runs out before the trip ends, so take another ID.',
    ]),
    task: createDocumentTask('photo-id', {
      milestone: 'd7',
      title: 'Check that your photo ID is in date',
      reason: 'The name on it must match your ticket.',
      inputs: '',
    }),
  };
}

/** Checks the border of the country that the trip starts from. */
export function checkHomeBorder(trip: Trip, today: IsoDate): Finding | undefined {
  const origin = getEntryCountry(getOriginCountry(trip));
  const area = getEntryArea(origin);
  const entry = findHomeEntry(trip);
  if (!entry || listBorders(trip).some((border) => border.area === area)) return undefined;
  const { passport, requirement } = entry;
  const country = getCountryNameInSentence(origin);
  if (hasRightOfEntry(requirement.category)) {
    const finding = checkValidForTrip(trip, passport, `You need it at the border of ${country}.`);
    return finding.status === 'fail' ? finding : undefined;
  }
  if (!trip.returnDate) return undefined;

  const permit = findPermit(trip, area);
  const isPermitValid = permit && isPermitValidOn(permit, getLastKnownDate(trip));
  const reason = isPermitValid
    ? `Take your ${describePermit(permit)}, and check that it lets you leave and come back.`
    : joinSentences([
        permit && `Your ${describePermit(permit)} runs out before you come back.`,
        `Without a visa or residence permit you return as a visitor (${getPassportName(passport.nationality)}: ${getEntryLabel(requirement)}).`,
        requirement.verifyNote,
      ]);
  const task = createDocumentTask('re-entry', {
    milestone: 'd30',
    title: `Check that you can come back into ${country}`,
    reason,
    inputs: `coming back to ${country} on ${formatDate(trip.returnDate)}`,
  });
  const status = permit && !isPermitValid ? 'warn' : 'verify';
  const content = { id: task.id, status, title: task.title, reason, task } as const;
  return requirement.citation
    ? createRuleFinding(content, requirement.citation, today)
    : { ...content, origin: 'guidance' };
}
