import { formatDate } from '../../model/dateFormat';
import { addDays, countDaysBetween, type IsoDate } from '../../model/dates';
import type { Finding, Status } from '../../model/finding';
import { formatCount, joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { findEntryNotice } from '../../reference/entry/entryNotices';
import { getTripEndDate } from '../route/tripDates';
import { createRuleFinding } from '../ruleFinding';
import { listBorders, type Visit } from './borders';
import { isVisitor, type Crossing } from './crossing';
import { getEntryRequirement, hasRightOfEntry } from './entryRequirement';
import { createDocumentTask, describeTravel } from './findingParts';

export const SCHENGEN_ALLOWANCE_DAYS = 90;
const WINDOW_DAYS = 180;

interface DayCount {
  /** The most days used in any 180 that end on a day of the counted visits. */
  peakDays: number;
  /** The part of `peakDays` that belongs to other trips only. */
  otherTripDays: number;
  firstOverstayDate?: IsoDate;
}

export interface SchengenDays extends DayCount {
  finding: Finding;
}

function listDayIndexes(visits: readonly Visit[], epoch: IsoDate): number[] {
  return visits.flatMap(({ startDate, endDate }) => {
    const startIndex = countDaysBetween(epoch, startDate);
    const length = countDaysBetween(startDate, endDate) + 1;
    return Array.from({ length }, (_, offset) => startIndex + offset);
  });
}

/** Slides the window over `visits`. A day that two visits share counts once. */
export function countWindowDays(visits: readonly Visit[], otherVisits: readonly Visit[]): DayCount {
  const result: DayCount = { peakDays: 0, otherTripDays: 0 };
  const [epoch] = visits.map(({ startDate }) => startDate).sort();
  if (!epoch) return result;
  const ownDays = new Set(listDayIndexes(visits, epoch));
  const allDays = new Set([...ownDays, ...listDayIndexes(otherVisits, epoch)]);
  const lastIndex = Math.max(...ownDays);
  const getChange = (days: Set<number>, index: number): number =>
    Number(days.has(index)) - Number(index > 0 && days.has(index - WINDOW_DAYS));

  let dayCount = 0;
  let ownDayCount = 0;
  for (let index = 1 - WINDOW_DAYS; index <= lastIndex; index += 1) {
    dayCount += getChange(allDays, index);
    ownDayCount += getChange(ownDays, index);
    if (!ownDays.has(index) || dayCount <= result.peakDays) continue;
    result.peakDays = dayCount;
    result.otherTripDays = dayCount - ownDayCount;
    if (dayCount > SCHENGEN_ALLOWANCE_DAYS) result.firstOverstayDate ??= addDays(epoch, index);
  }
  return result;
}

function listCountedVisits(trip: Trip): Visit[] {
  return listBorders(trip)
    .filter(({ countryCode }) => findEntryNotice('stayLimit', countryCode))
    .flatMap(({ visits }) => visits);
}

function listOtherVisits({ trip, border }: Crossing, savedTrips: readonly Trip[]): Visit[] {
  const windowStart = addDays(trip.departDate, -WINDOW_DAYS);
  const isVisitorTrip = ({ passports, departDate }: Trip): boolean =>
    !passports.some(({ nationality }) =>
      hasRightOfEntry(getEntryRequirement(nationality, border.countryCode, departDate).category),
    );
  return savedTrips
    .filter((other) => other.id !== trip.id && other.departDate <= getTripEndDate(trip))
    .filter(({ returnDate }) => !returnDate || returnDate >= windowStart)
    .filter((other) => listCountedVisits(other).length > 0 && isVisitorTrip(other))
    .flatMap(listCountedVisits);
}

/** An overstay is certain only when the dates are known and no other answer covers the stay. */
function getOverstayStatus({ border, requirement, permit }: Crossing): Status {
  if (border.openJawEnd || permit) return 'verify';
  return requirement.exceededTerms ? 'info' : 'fail';
}

export function findSchengenDays(
  crossing: Crossing,
  savedTrips: readonly Trip[],
): SchengenDays | undefined {
  const { trip, border, entitledNationality, today } = crossing;
  const notice = findEntryNotice('stayLimit', border.countryCode);
  if (!notice || !isVisitor(crossing) || entitledNationality) return undefined;

  const count = countWindowDays(listCountedVisits(trip), listOtherVisits(crossing, savedTrips));
  const { peakDays, otherTripDays, firstOverstayDate } = count;
  const status = firstOverstayDate ? getOverstayStatus(crossing) : 'info';
  const task = createDocumentTask('schengen-days', {
    milestone: 'd60',
    title: 'Keep within 90 Schengen days, or have a long-stay visa',
    reason: 'An overstay can mean a fine or an entry ban.',
    inputs: describeTravel(crossing),
  });
  const content = {
    id: task.id,
    status,
    title: firstOverstayDate
      ? `You go over your 90 Schengen days on ${formatDate(firstOverstayDate)}`
      : `You use ${peakDays} of your 90 Schengen days`,
    reason: joinSentences([
      notice.text,
      otherTripDays > 0 &&
        `This includes ${formatCount(otherTripDays, 'day')} from your other saved trips.`,
      border.isOpenEnded &&
        !trip.plannedDays &&
        'This trip has no end date, so we counted only up to your last flight.',
      'Stays not recorded here also count.',
    ]),
    task: status === 'info' ? undefined : task,
  };
  return { ...count, finding: createRuleFinding(content, notice.citation, today) };
}
