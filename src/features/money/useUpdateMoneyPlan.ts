import { useCallback } from 'react';
import type { MoneyPlan } from '../../model/moneyPlan';
import { useUpdateTrip } from '../../store/hooks';

/** The returned function merges the changes that `getChanges` derives from the current plan. */
export function useUpdateMoneyPlan(
  tripId: string,
): (getChanges: (plan: MoneyPlan) => Partial<MoneyPlan>) => void {
  const updateTrip = useUpdateTrip(tripId);
  return useCallback(
    (getChanges) =>
      updateTrip((trip) => ({ ...trip, money: { ...trip.money, ...getChanges(trip.money) } })),
    [updateTrip],
  );
}
