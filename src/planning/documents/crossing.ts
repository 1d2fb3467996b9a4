import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type IsoDate } from '../../model/dates';
import { isPermitValidOn, type Permit } from '../../model/passport';
import type { Trip } from '../../model/trip';
import { findTransitRule, type TransitRule } from '../../reference/flights/transitRules';
import { listBorders, type Border } from './borders';
import {
  getDifficulty,
  getEntryRequirement,
  hasRightOfEntry,
  needsApplication,
  type EntryRequirement,
} from './entryRequirement';
import { findPermit } from './permits';

/** One nationality at one border: the input of every check. */
export interface Crossing {
  trip: Trip;
  today: IsoDate;
  border: Border;
  nationality: string;
  requirement: EntryRequirement;
  /** The other nationality, when it has a right of entry and `nationality` has none. */
  entitledNationality?: string;
  /** Equals `entitledNationality` when only that passport will do. `requirement` is then its own. */
  requiredNationality?: string;
  /** A visa or residence permit for the area that is valid on the day of arrival. */
  permit?: Permit;
}

export function listNationalities(trip: Trip): string[] {
  return trip.passports.map(({ nationality }) => nationality);
}

/** Schengen states can differ, so the hardest one decides, unless the first gives a right of entry. */
function getBorderRequirement(
  trip: Trip,
  border: Border,
  nationality: string,
  nationalities: string[],
): EntryRequirement {
  const circumstances = {
    nationalities,
    permits: trip.documents.permits,
    stayDays: border.openJawEnd ? undefined : border.stayDays,
  };
  return border.countryCodes
    .map((code) => getEntryRequirement(nationality, code, border.lastArrivalDate, circumstances))
    .reduce((hardest, next) =>
      !hasRightOfEntry(hardest.category) && getDifficulty(next) > getDifficulty(hardest)
        ? next
        : hardest,
    );
}

/** `nationalities` are all that the user holds, `nationality` included. */
export function createCrossing(
  input: Pick<Crossing, 'trip' | 'today' | 'border' | 'nationality'>,
  nationalities: string[],
): Crossing {
  const { trip, border, nationality } = input;
  const getRequirement = (code: string): EntryRequirement =>
    getBorderRequirement(trip, border, code, nationalities);
  const requirement = getRequirement(nationality);
  if (hasRightOfEntry(requirement.category)) return { ...input, requirement };

  const entitledNationality = nationalities.find(
    (code) => code !== nationality && hasRightOfEntry(getRequirement(code).category),
  );
  // A country issues no visa or authorisation to someone who has a right to enter it.
  if (entitledNationality && (requirement.category !== 'visaFree' || requirement.lapsedOn))
    return {
      ...input,
      entitledNationality,
      requiredNationality: entitledNationality,
      requirement: getRequirement(entitledNationality),
    };

  const permit = findPermit(trip, border.area);
  const isPermitValid = permit && isPermitValidOn(permit, border.arrivalDate);
  return { ...input, requirement, entitledNationality, permit: isPermitValid ? permit : undefined };
}

/** False for citizens, free movers and residents, whom the formalities for visitors do not bind. */
export function isVisitor({ requirement, permit }: Crossing): boolean {
  return !hasRightOfEntry(requirement.category) && permit?.kind !== 'residence';
}

/** A waiver for a short stay on the way to a third country. It has conditions that we cannot test. */
export function findStopoverExemption(crossing: Crossing): TransitRule | undefined {
  const { trip, border, nationality, requirement } = crossing;
  if (!needsApplication(requirement.category) || listBorders(trip).length < 2 || border.isOpenEnded)
    return undefined;
  const rule = findTransitRule(border.countryCode, 'landsideExemption', nationality);
  const stayHours = ((border.stayDays - 1) * MINUTES_PER_DAY) / MINUTES_PER_HOUR;
  return rule?.maxHours && stayHours <= rule.maxHours ? rule : undefined;
}
