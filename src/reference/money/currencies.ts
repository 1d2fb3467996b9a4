import Big from 'big.js';
import { createLazy } from '../../model/memoize';
import { formatDecimal, type Decimal } from '../../model/money';
import type { Dataset } from '../dataset';

const DEFAULT_DIGITS = 2;

export type CurrencyRecord = [code: string, name: string, symbol: string, digits: number];

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  /** Empty when prices are written with the code. */
  symbol: string;
  /** Decimal places in everyday use, which can be fewer than ISO 4217's. */
  digits: number;
}

export const listCurrencies = createLazy((): Currency[] => {
  const dataset: Dataset<CurrencyRecord> = require('./currencies.json');
  return dataset.records.map(([code, name, symbol, digits]) => ({ code, name, symbol, digits }));
});

const getCurrenciesByCode = createLazy(
  () => new Map(listCurrencies().map((currency) => [currency.code, currency])),
);

export function findCurrency(code: string): Currency | undefined {
  return getCurrenciesByCode().get(code);
}

/** "Japanese Yen (JPY)", or only the code when the data lacks it. */
export function formatCurrencyName(code: string): string {
  const currency = findCurrency(code);
  return currency ? `${currency.name} (${code})` : code;
}

export function getCurrencyDigits(code: string): number {
  return findCurrency(code)?.digits ?? DEFAULT_DIGITS;
}

export function roundMoney(amount: Decimal, currencyCode: string): Decimal {
  return new Big(amount).toFixed(getCurrencyDigits(currencyCode), Big.roundHalfUp);
}

/** Rounds half up to the currency's digits: "1,150.32 EUR", "16,240 JPY". */
export function formatMoney(amount: Decimal, currencyCode: string): string {
  return `${formatDecimal(amount, getCurrencyDigits(currencyCode))} ${currencyCode}`;
}
