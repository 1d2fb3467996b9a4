import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import {
  findPayment,
  findTipping,
  type PaymentHabit,
  type TippingCustom,
} from '../../reference/money/customs';

const TIPPING_LABELS: Record<TippingCustom, string> = {
  expected: 'Expected',
  usual: 'Usual',
  optional: 'Optional',
  rare: 'Not the custom',
};

export const PAYMENT_LABELS: Record<PaymentHabit, string> = {
  cards: 'Mostly cards',
  mixed: 'Cards and cash',
  cash: 'Mostly cash',
  cashOnly: 'Bring cash',
};

const PAYMENT_ADVICE: Record<PaymentHabit, string> = {
  cards: 'Cards work almost everywhere, so a little cash is enough.',
  mixed: 'Hotels and larger shops take cards. Markets and small places often want cash.',
  cash: 'Expect to pay cash outside hotels and larger shops.',
  cashOnly:
    'Foreign cards often do not work, even at cash machines. Bring cash for the whole stay.',
};

export function getTippingLabel(countryCode: string): string {
  const tipping = findTipping(countryCode);
  return tipping ? TIPPING_LABELS[tipping.custom] : NOT_IN_DATA_MESSAGE;
}

export function listTippingDetails(countryCode: string): string[] {
  const tipping = findTipping(countryCode);
  return tipping ? [`Restaurants: ${tipping.restaurants}`, `Taxis: ${tipping.taxis}`] : [];
}

export function describePayment(countryCode: string): string {
  const payment = findPayment(countryCode);
  return payment
    ? [PAYMENT_ADVICE[payment.habit], ...payment.notes].join(' ')
    : NOT_IN_DATA_MESSAGE;
}
