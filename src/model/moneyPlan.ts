import { object, type InferType } from 'yup';
import {
  booleanField,
  createEnumField,
  createListField,
  dateField,
  textField,
} from './schemaFields';

/** A decimal string, or empty while no amount is entered. */
const amountField = textField.matches(/^(\d+(\.\d+)?)?$/);

/** One unit of `base` buys `rate` units of `quote`. */
const exchangeRateSchema = object({
  base: textField,
  quote: textField,
  rate: amountField.matches(/[1-9]/, '${path} must be greater than zero'),
  /** The day that the rate was published or, for a manual rate, entered. */
  date: dateField,
});
export type ExchangeRate = InferType<typeof exchangeRateSchema>;

const fetchedRateSchema = exchangeRateSchema.shape({
  isSample: booleanField,
  credit: object({ label: textField, url: textField }).optional().default(undefined),
});
export type FetchedRate = InferType<typeof fetchedRateSchema>;

export const moneyPlanSchema = object({
  /** Undefined until the user chooses or a rate is fetched. */
  rateSource: createEnumField(['manual', 'fetched']).optional(),
  /** Each list holds at most one rate for a pair of currencies, in either direction. */
  manualRates: createListField(exchangeRateSchema),
  fetchedRates: createListField(fetchedRateSchema),
  /** The currency of `cashAmount` and `simPrices`: the home currency when they were entered. */
  budgetCurrency: textField.optional(),
  cashAmount: amountField,
  simChoice: createEnumField(['eSIM', 'roaming', 'localSIM', 'undecided']),
  dataUse: createEnumField(['light', 'regular', 'heavy']),
  /** eSIM: for the whole trip. Roaming: for one day. Local SIM: for one country. */
  simPrices: object({ eSIM: amountField, roaming: amountField, localSIM: amountField }).defined(),
});
export type MoneyPlan = InferType<typeof moneyPlanSchema>;
export type RateSourceChoice = NonNullable<MoneyPlan['rateSource']>;
export type DataUse = MoneyPlan['dataUse'];
export type SimOption = keyof MoneyPlan['simPrices'];

export const EMPTY_MONEY_PLAN: MoneyPlan = {
  manualRates: [],
  fetchedRates: [],
  cashAmount: '',
  simChoice: 'undecided',
  dataUse: 'regular',
  simPrices: { eSIM: '', roaming: '', localSIM: '' },
};
