import { addDays, type IsoDate } from '../../model/dates';
import type { Trip } from '../../model/trip';
import { countTripDays } from '../route/tripDates';

export const MAX_CLOTHING_DAYS = 7;
/** One day short of the clothes packed, which leaves an outfit to wear while the rest dries. */
export const LAUNDRY_INTERVAL_DAYS = MAX_CLOTHING_DAYS - 1;

export interface LaundryDay {
  date: IsoDate;
  /** The departure day is 1. */
  dayNumber: number;
  /** The days of clothes that must be washed to reach the next wash or the end of the trip. */
  outfitCount: number;
}

/** Empty for a trip of seven days or fewer. */
export function listLaundryDays(trip: Trip): LaundryDay[] {
  const tripDays = countTripDays(trip);
  const washCount = Math.ceil((tripDays - MAX_CLOTHING_DAYS) / LAUNDRY_INTERVAL_DAYS);
  return Array.from({ length: Math.max(0, washCount) }, (_, index) => {
    const dayNumber = (index + 1) * LAUNDRY_INTERVAL_DAYS;
    return {
      date: addDays(trip.departDate, dayNumber - 1),
      dayNumber,
      outfitCount: Math.min(LAUNDRY_INTERVAL_DAYS, tripDays - dayNumber - 1),
    };
  });
}
