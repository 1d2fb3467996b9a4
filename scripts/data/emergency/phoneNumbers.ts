import { getCountryData, type TCountryCode } from 'countries-list';

/** In these countries a leading zero is part of the number, not a trunk prefix. */
const LEADING_ZERO_COUNTRIES = ['BJ', 'CG', 'CI', 'GA', 'IT', 'SM'];
/** Published with more digits than the country's numbers have. */
const MALFORMED_NUMBERS = ['+61 2 411 424 608'];
const NORTH_AMERICAN_DIGIT_COUNT = 10;
const DIGIT_COUNT_RANGE = { min: 8, max: 13 };

export function getDigits(phone: string): string {
  return phone.replace(/\D/g, '');
}

/**
 * Rewrites the first number in `text` as "+44 20 7946 0000". Returns undefined unless the source
 * itself gives the calling code of `countryCode`: a local number is never completed by guesswork.
 */
export function toInternationalNumber(text: string, countryCode: string): string | undefined {
  const [firstNumber = ''] = /\d([\d\s).[\]–-]|\((?=\d+\)))*/.exec(text) ?? [];
  const groups = firstNumber
    .replace(/\D+/g, ' ')
    .trim()
    .replace(/^(011|00) ?/, '');
  for (const code of (getCountryData(countryCode as TCountryCode).phone ?? []).map(String)) {
    const isNorthAmerican = code.startsWith('1');
    const lacksPrefix = isNorthAmerican && getDigits(groups).length === NORTH_AMERICAN_DIGIT_COUNT;
    const fullNumber = lacksPrefix ? `1 ${groups}` : groups;
    const callingCode = isNorthAmerican ? '1' : code;
    if (!getDigits(fullNumber).startsWith(code) || !fullNumber.startsWith(callingCode)) continue;
    const nationalNumber = fullNumber.slice(callingCode.length).trim();
    const trunkPrefix = LEADING_ZERO_COUNTRIES.includes(countryCode) ? '' : /^0 ?/;
    const phone = `+${callingCode} ${nationalNumber.replace(trunkPrefix, '')}`;
    if (MALFORMED_NUMBERS.includes(phone)) return undefined;
    const digitCount = getDigits(phone).length;
    if (digitCount >= DIGIT_COUNT_RANGE.min && digitCount <= DIGIT_COUNT_RANGE.max) return phone;
  }
  return undefined;
}
