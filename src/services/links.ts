import { Platform } from 'react-native';

/** With the `u` flag this range matches only unpaired halves, on which encoding would throw. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
/** Zero-width and text-direction marks, which copying from a contact or a web page adds. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Arabic, Persian and Thai digits. In each block the low four bits are the value. */
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
/** A North American toll-free number that spells a word: 1-800-FLOWERS. */
const VANITY_NUMBER = /\b8(\d)\1-[A-Z\d-]{7,}/g;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** Digits and separators. Parentheses count only around digits that more digits follow. */
const NUMBER_PATTERN = /(\+[ (]*)?\d([\d ./)-]|\(\d+\)(?=[ .-]*\d))*/g;
const MIN_FULL_NUMBER_LENGTH = 7;
const MIN_SUBSCRIBER_NUMBER_LENGTH = 4;

export function createMapsUrl(address: string): string {
  const singleLine = address.trim().replace(/[\s,]*[\r\n][\s,]*/g, ', ');
  const query = encodeURIComponent(singleLine.replace(LONE_SURROGATES, ''))
    // Android's geo: scheme reads text in parentheses as a label.
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}

function toKeypadDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
  );
}

function normalizePhoneText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(NON_LATIN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DASHES, '-')
    .replace(VANITY_NUMBER, toKeypadDigits);
}

/** A slash follows an area code in "030/1234567", and separates two numbers in "112/999". */
function toDialString(candidate: string): string {
  const withoutTrunkPrefix = candidate.startsWith('+') ? candidate.replace('(0)', '') : candidate;
  const [first = '', second = ''] = withoutTrunkPrefix.replace(/[^\d+/]/g, '').split('/');
  const isAreaCode = /^[+0]/.test(first) && first.replace('+', '').length < MIN_FULL_NUMBER_LENGTH;
  return isAreaCode && second.length >= MIN_SUBSCRIBER_NUMBER_LENGTH ? first + second : first;
}

/** Dials the first full-length number in `phone`, or else its first short one, such as 112. */
export function createPhoneUrl(phone: string): string {
  const numbers = (normalizePhoneText(phone).match(NUMBER_PATTERN) ?? []).map(toDialString);
  const fullNumber = numbers.find((number) => number.length >= MIN_FULL_NUMBER_LENGTH);
  return `tel:${fullNumber ?? numbers[0] ?? ''}`;
}
