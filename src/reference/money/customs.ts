import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';

export const TIPPING_CUSTOMS = ['expected', 'usual', 'optional', 'rare'] as const;
export type TippingCustom = (typeof TIPPING_CUSTOMS)[number];

/** "cashOnly" means that cards issued abroad generally do not work. */
export const PAYMENT_HABITS = ['cards', 'mixed', 'cash', 'cashOnly'] as const;
export type PaymentHabit = (typeof PAYMENT_HABITS)[number];

export type TippingRecord = [
  countryCode: string,
  custom: TippingCustom,
  restaurants: string,
  taxis: string,
];
export type PaymentRecord = [countryCode: string, habit: PaymentHabit, notes: string[]];

export interface Tipping {
  custom: TippingCustom;
  restaurants: string;
  taxis: string;
}

export interface Payment {
  habit: PaymentHabit;
  notes: string[];
}

const getTippingByCountry = createLazy((): Map<string, Tipping> => {
  const dataset: Dataset<TippingRecord> = require('./tipping.json');
  return new Map(
    dataset.records.map(([code, custom, restaurants, taxis]) => [
      code,
      { custom, restaurants, taxis },
    ]),
  );
});

const getPaymentByCountry = createLazy((): Map<string, Payment> => {
  const dataset: Dataset<PaymentRecord> = require('./payments.json');
  return new Map(dataset.records.map(([code, habit, notes]) => [code, { habit, notes }]));
});

export function findTipping(countryCode: string): Tipping | undefined {
  return getTippingByCountry().get(countryCode);
}

export function findPayment(countryCode: string): Payment | undefined {
  return getPaymentByCountry().get(countryCode);
}
