import Big from 'big.js';
import type { Medication } from '../../model/health';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import { countTripDays, isTripLengthAssumed } from '../route/tripDates';

type Dosage = Pick<Medication, 'dosesPerDay' | 'bufferDays'>;

/** Undefined while a one-way trip has no days to plan for: a guess could leave the user short. */
export function countSupplyDays(trip: Trip, { bufferDays }: Dosage): number | undefined {
  return isTripLengthAssumed(trip) ? undefined : countTripDays(trip) + bufferDays;
}

/** Doses to pack. Uses decimals, because in floating point ceil(2.2 × 25) is 56. */
export function getMedicationQuantity(trip: Trip, medication: Dosage): number | undefined {
  const supplyDays = countSupplyDays(trip, medication);
  if (supplyDays === undefined) return undefined;
  return new Big(medication.dosesPerDay).times(supplyDays).round(0, Big.roundUp).toNumber();
}

/** "2 a day × (10 days + 3 spare)" */
export function describeQuantityFormula(trip: Trip, { dosesPerDay, bufferDays }: Dosage): string {
  if (isTripLengthAssumed(trip)) return `${dosesPerDay} a day`;
  const tripDays = formatCount(countTripDays(trip), 'day');
  return `${dosesPerDay} a day × ${bufferDays > 0 ? `(${tripDays} + ${bufferDays} spare)` : tripDays}`;
}
