import { addDays, getDatePart, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import { MILESTONES, type Milestone } from '../../model/task';
import type { Trip } from '../../model/trip';
import { findHomeboundJourney, findOutboundJourney } from '../route/journeys';

export const MILESTONE_LABELS: Record<Milestone, string> = {
  d60: '60 days before',
  d30: '30 days before',
  d14: '14 days before',
  d7: '7 days before',
  d3: '3 days before',
  d1: 'The day before',
  d0: 'Departure day',
  arrival: 'After landing',
  preReturn: 'Before the return',
};

export function isBeforeDeparture(milestone: Milestone): boolean {
  return milestone !== 'arrival' && milestone !== 'preReturn';
}

export function listMilestones(trip: Trip): Milestone[] {
  return MILESTONES.filter((milestone) => milestone !== 'preReturn' || trip.type === 'return');
}

export const getMilestoneDates = memoizeByIdentity((trip: Trip): Record<Milestone, IsoDate> => {
  const { departDate } = trip;
  const landing = findOutboundJourney(trip)?.last.leg.arrLocal;
  const arrivalDate = landing ? getDatePart(landing) : departDate;
  const homeboundDeparture = findHomeboundJourney(trip)?.first.leg.depLocal;
  const returnDate = getDatePart(homeboundDeparture ?? trip.returnDate ?? departDate);
  return {
    d60: addDays(departDate, -60),
    d30: addDays(departDate, -30),
    d14: addDays(departDate, -14),
    d7: addDays(departDate, -7),
    d3: addDays(departDate, -3),
    d1: addDays(departDate, -1),
    d0: departDate,
    arrival: arrivalDate,
    // A day trip has no earlier day at the destination.
    preReturn: returnDate > arrivalDate ? addDays(returnDate, -1) : arrivalDate,
  };
});

/** The last milestone on or before `date`. The departure date itself belongs to departure day. */
export function findMilestoneForDate(trip: Trip, date: IsoDate): Milestone {
  if (date === trip.departDate) return 'd0';
  const dates = getMilestoneDates(trip);
  const isBefore = date < trip.departDate;
  const reachedMilestones = listMilestones(trip).filter(
    (milestone) => isBeforeDeparture(milestone) === isBefore && dates[milestone] <= date,
  );
  return reachedMilestones.at(-1) ?? (isBefore ? 'd60' : 'arrival');
}
