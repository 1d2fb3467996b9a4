import { buildTrip } from '../../dev/samples/builders';
import { EMPTY_MONEY_PLAN, type MoneyPlan } from '../../src/model/moneyPlan';
import type { Trip } from '../../src/model/trip';

export const MANUAL_RATE = { base: 'GBP', quote: 'JPY', rate: '190', date: '2027-01-02' };
export const FETCHED_RATE = { ...MANUAL_RATE, rate: '200', date: '2027-01-07', isSample: false };

export function buildMoneyTrip(
  money: Partial<MoneyPlan> = {},
  overrides: Partial<Trip> = {},
): Trip {
  return buildTrip({ ...overrides, money: { ...EMPTY_MONEY_PLAN, ...money } });
}
