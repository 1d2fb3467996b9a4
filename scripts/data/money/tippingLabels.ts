import type { TippingRecord } from '../../../src/reference/money/customs';

const ROUND_UP = 'Round up';
const NO_TIP = 'No tip';
const AGREED_FARE = 'No tip on an agreed fare';
const TEN = 'About 10%';
const TEN_UNLESS_BILLED = 'About 10%, unless service is on the bill';
const FIFTEEN_UNLESS_BILLED = '10–15%, unless service is on the bill';
const SERVICE_ADDED = 'Service is often added; anything more is up to you';
const SMALL_CHANGE = 'Small change, or 5–10% in smart places';

/** Model-labelled. The first column lists the countries that share the row, separated by spaces. */
export const TIPPING_LABELS: TippingRecord[] = [
  // The Americas
  ['US', 'expected', '18–22% before tax', '15–20%'],
  ['CA', 'expected', '15–20% before tax', '10–15%'],
  ['PR VI BS TC KY BM VG', 'expected', '15–20%, unless service is on the bill', '10–15%'],
  ['MX', 'expected', '10–15%', ROUND_UP],
  ['AG AI AW BB BQ CW DM GD JM KN LC SX VC', 'usual', FIFTEEN_UNLESS_BILLED, TEN],
  ['BZ TT GY', 'usual', FIFTEEN_UNLESS_BILLED, AGREED_FARE],
  ['DO', 'usual', 'Up to 10% on top of the 10% on the bill', AGREED_FARE],
  ['CU GT HN NI PA SV SR PE', 'usual', TEN_UNLESS_BILLED, AGREED_FARE],
  ['CR EC', 'optional', '10% service is usually on the bill', ROUND_UP],
  ['BR CL CO', 'usual', 'A voluntary 10% is usually on the bill', ROUND_UP],
  ['AR UY', 'usual', 'About 10%, best in cash', ROUND_UP],
  ['BO PY', 'optional', SMALL_CHANGE, NO_TIP],

  // Europe
  ['GB IE GI JE GG IM', 'usual', FIFTEEN_UNLESS_BILLED, ROUND_UP],
  [
    'FR MC BE LU CH LI GP MQ GF RE BL',
    'optional',
    'Service is included; round up if pleased',
    ROUND_UP,
  ],
  ['DE AT', 'usual', '5–10%; say the total as you pay', ROUND_UP],
  ['IT SM VA', 'optional', 'A few euros; a cover charge is common', ROUND_UP],
  ['ES PT NL AD SI EE', 'optional', 'Round up, or 5–10% if pleased', ROUND_UP],
  ['GR CY MT HR ME AL BA MK XK MD LV LT', 'usual', '5–10%', ROUND_UP],
  ['PL CZ SK RO BG RS UA RU BY', 'usual', TEN, ROUND_UP],
  ['HU', 'usual', FIFTEEN_UNLESS_BILLED, TEN],
  ['SE NO', 'optional', 'Round up, or 5–10% if pleased', NO_TIP],
  ['DK FI IS FO GL AX', 'rare', 'Service is included', NO_TIP],
  ['TR', 'usual', 'About 10%, best in cash', ROUND_UP],

  // The Middle East and Africa
  ['AE QA SA BH KW LB', 'usual', FIFTEEN_UNLESS_BILLED, ROUND_UP],
  ['IL', 'expected', '10–15%', NO_TIP],
  ['JO MA TN', 'usual', TEN_UNLESS_BILLED, ROUND_UP],
  ['EG', 'expected', 'About 10% in cash, on top of any service charge', ROUND_UP],
  ['OM MU SC', 'optional', SERVICE_ADDED, AGREED_FARE],
  ['ZA', 'expected', '10–15%', TEN],
  ['NA BW ZW ZM KE TZ UG MZ SZ LS', 'usual', TEN_UNLESS_BILLED, ROUND_UP],
  ['DZ GH NG SN CI CM ET RW MG MW CV GM', 'optional', SMALL_CHANGE, AGREED_FARE],

  // Asia and the Pacific
  ['JP', 'rare', 'No tip; it may be handed back', NO_TIP],
  ['KR CN BN', 'rare', NO_TIP, NO_TIP],
  ['SG MY TW MO', 'rare', '10% service is often on the bill', NO_TIP],
  ['HK', 'optional', '10% service is usually on the bill', ROUND_UP],
  ['TH VN KH LA MM MN BD', 'optional', SMALL_CHANGE, ROUND_UP],
  ['ID PH', 'optional', '5–10%, unless service is on the bill', ROUND_UP],
  ['IN PK NP', 'usual', '5–10%, unless service is on the bill', ROUND_UP],
  ['LK', 'usual', TEN_UNLESS_BILLED, ROUND_UP],
  ['MV BT GE AM AZ KZ KG UZ TJ', 'optional', SERVICE_ADDED, AGREED_FARE],
  ['AU NZ', 'optional', 'Up to 10% for very good service', ROUND_UP],
  ['GU MP', 'usual', FIFTEEN_UNLESS_BILLED, TEN],
  ['FJ WS TO VU CK PF NC PG SB', 'rare', NO_TIP, NO_TIP],
];
