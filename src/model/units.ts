export type Units = 'metric' | 'imperial';

export const GRAMS_PER_KG = 1000;
export const GRAMS_PER_POUND = 453.59237;
export const CM_PER_INCH = 2.54;
const OUNCES_PER_POUND = 16;
export const KM_PER_MILE = 1.609344;

export interface WeightUnit {
  symbol: string;
  grams: number;
}

export const BAG_WEIGHT_UNITS: Record<Units, WeightUnit> = {
  metric: { symbol: 'kg', grams: GRAMS_PER_KG },
  imperial: { symbol: 'lb', grams: GRAMS_PER_POUND },
};

export const ITEM_WEIGHT_UNITS: Record<Units, WeightUnit> = {
  metric: { symbol: 'g', grams: 1 },
  imperial: { symbol: 'oz', grams: GRAMS_PER_POUND / OUNCES_PER_POUND },
};

/** Rounds to one decimal place. */
export function convertGrams(grams: number, unit: WeightUnit): number {
  return Number((grams / unit.grams).toFixed(1));
}

function formatWeight(grams: number, unit: WeightUnit): string {
  return `${convertGrams(grams, unit)} ${unit.symbol}`;
}

/** "23 kg" or "50.7 lb" */
export function formatBagWeight(grams: number, units: Units): string {
  return formatWeight(grams, BAG_WEIGHT_UNITS[units]);
}

/** "150 g", "1.2 kg", "5.3 oz" or "2.6 lb" */
export function formatItemWeight(grams: number, units: Units): string {
  const bagUnit = BAG_WEIGHT_UNITS[units];
  return formatWeight(grams, grams < bagUnit.grams ? ITEM_WEIGHT_UNITS[units] : bagUnit);
}

/** "−3°" or "27°", without the scale. */
export function formatDegrees(celsius: number, units: Units): string {
  const degrees = Math.round(units === 'metric' ? celsius : celsius * 1.8 + 32);
  return `${degrees}°`.replace('-', '−');
}

/** "−3°C" or "27°F" */
export function formatTemperature(celsius: number, units: Units): string {
  return `${formatDegrees(celsius, units)}${units === 'metric' ? 'C' : 'F'}`;
}

/** "16 km" or "10 mi" */
export function formatDistance(km: number, units: Units): string {
  return units === 'metric' ? `${Math.round(km)} km` : `${Math.round(km / KM_PER_MILE)} mi`;
}

/** "55 × 40 × 23 cm" or "21.7 × 15.7 × 9.1 in" */
export function formatDimensions(sidesCm: readonly number[], units: Units): string {
  if (units === 'metric') return `${sidesCm.join(' × ')} cm`;
  return `${sidesCm.map((side) => Number((side / CM_PER_INCH).toFixed(1))).join(' × ')} in`;
}
