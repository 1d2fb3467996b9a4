import { listCountries } from '../../../src/reference/places/countries';

export const SCHENGEN_CODES = listCountries()
  .filter(({ isSchengen, parentCode }) => isSchengen && !parentCode)
  .map(({ code }) => code)
  .sort()
  .join(' ');

/** The EU, the EEA and Switzerland. */
export const FREE_MOVEMENT_CODES = `${SCHENGEN_CODES} CY IE`;

/** French regions that are in the EU but outside Schengen. */
export const OUTERMOST_REGION_CODES = 'GF GP MF MQ RE YT';
