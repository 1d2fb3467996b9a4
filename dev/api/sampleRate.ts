import Big from 'big.js';
import type { RateUpstream } from '../../server/upstreams/types';

const SIGNIFICANT_DIGITS = 8;
const DEFAULT_UNITS_PER_EURO = 10;

/** Made-up figures of a realistic magnitude. */
const UNITS_PER_EURO: Record<string, number> = {
  AED: 4,
  AUD: 1.65,
  BRL: 6,
  CAD: 1.5,
  CHF: 0.95,
  CNY: 7.8,
  EUR: 1,
  GBP: 0.85,
  IDR: 17_500,
  INR: 92,
  JPY: 162.4,
  KRW: 1500,
  KWD: 0.335,
  MXN: 20,
  NZD: 1.8,
  SGD: 1.45,
  THB: 38,
  USD: 1.1,
  VND: 27_500,
  ZAR: 20,
};

export const getSampleRate: RateUpstream = async ({ base, quote }, { today }) => {
  const rate = new Big(UNITS_PER_EURO[quote] ?? DEFAULT_UNITS_PER_EURO)
    .div(UNITS_PER_EURO[base] ?? DEFAULT_UNITS_PER_EURO)
    .prec(SIGNIFICANT_DIGITS);
  return { rate: rate.toFixed(), date: today, isSample: true };
};
