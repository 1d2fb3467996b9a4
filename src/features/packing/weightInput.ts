import { string, type StringSchema } from 'yup';
import { formatAmountInput, parseAmountInput } from '../../components/fields/amountInput';
import { convertGrams, type WeightUnit } from '../../model/units';

export function formatWeightInput(grams: number, unit: WeightUnit): string {
  return formatAmountInput(String(convertGrams(grams, unit)));
}

/** Accepts the unit after the number. Empty text is 0, and invalid text is NaN. */
function parseWeightInput(text: string, unit: WeightUnit): number {
  const amount = text.trim().replace(new RegExp(`(\\d)\\s*${unit.symbol}s?$`, 'i'), '$1');
  return amount === '' ? 0 : Math.round(Number(parseAmountInput(amount)) * unit.grams);
}

/** Returns `initialG` for unchanged text, so that rounding for display never alters a weight. */
export function readWeightInput(text: string, unit: WeightUnit, initialG: number): number {
  return text === formatWeightInput(initialG, unit) ? initialG : parseWeightInput(text, unit);
}

export function createWeightRule(unit: WeightUnit, minG: number, maxG: number): StringSchema {
  const min = convertGrams(minG, unit);
  const max = convertGrams(maxG, unit);
  return string().test(
    'weight',
    `Enter a weight from ${min} to ${max} ${unit.symbol}.`,
    (text = '') => {
      const weight = convertGrams(parseWeightInput(text, unit), unit);
      return weight >= min && weight <= max;
    },
  );
}
