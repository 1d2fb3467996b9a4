import { getLocales } from 'expo-localization';
import { createLazy } from '../model/memoize';
import type { DecimalSeparator } from '../model/money';
import type { Units } from '../model/units';

export interface DeviceLocale {
  regionCode: string | undefined;
  decimalSeparator: DecimalSeparator;
  units: Units;
}

/** Read once per launch, because `getLocales` is a slow synchronous native call. */
export const getDeviceLocale = createLazy((): DeviceLocale => {
  const [{ regionCode, decimalSeparator, measurementSystem }] = getLocales();
  // Browsers report no measurement system, so the region decides there.
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    regionCode: regionCode ?? undefined,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    units: isImperial ? 'imperial' : 'metric',
  };
});
