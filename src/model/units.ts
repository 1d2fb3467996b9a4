export type Units = 'metric' | 'imperial';

export const GRAMS_PER_KG = 1000;
export const GRAMS_PER_POUND = 453.59237;

/** "23 kg" or "50.7 lb" */
export function formatBagWeight(grams: number, units: Units): string {
  const [gramsPerUnit, symbol] =
    units === 'metric' ? [GRAMS_PER_KG, 'kg'] : [GRAMS_PER_POUND, 'lb'];
  return `${Number((grams / gramsPerUnit).toFixed(1))} ${symbol}`;
}
