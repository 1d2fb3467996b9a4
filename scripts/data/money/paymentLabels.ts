import type { PaymentHabit } from '../../../src/reference/money/customs';

/** Model-labelled. Country codes are separated by spaces. */
export const COUNTRIES_BY_HABIT: Record<PaymentHabit, string[]> = {
  cards: [
    'AX BE CH CZ DK EE ES FI FO FR GB GG GI HU IE IM IS JE LI LT LU LV MC NL NO PL SE SI SJ',
    'AE AU BH BM BR CA CL IL KR KW KY NZ PR QA SA SG US ZA',
  ],
  mixed: [
    'AD AT BG CY DE GR HR IT MD ME MK MT PT RO RS SK SM TR UA',
    'AG AR AW BB BS BZ CO CR CW DO JM LC MX PA PE SX TT UY',
    'BN BQ CK GD GF GP GU KN MQ NC RE TC VC VG VI',
    'AM AZ CN FJ GE HK ID IN JO JP KZ MN MO MV MY OM PF TH TW',
    'BW KE MU NA RW SC',
  ],
  cash: [
    'AL BA XK BO EC GT GY HN NI PY SR SV',
    'BD BT IQ KG KH LA LB LK MM NP PG PH PK TJ TO UZ VN VU WS',
    'AO BF BI BJ CD CF CG DJ GA GN GQ GW KI KM LR ML MR NE SB SL ST TD TG TL',
    'CI CM CV DZ EG ET GH GM MA MG MW MZ NG SN TN TZ UG ZM ZW',
  ],
  cashOnly: ['AF CU IR KP RU SD SY YE'],
};

/** Model-labelled. Each note lists the countries that it applies to. */
export const PAYMENT_NOTES: [countryCodes: string, note: string][] = [
  ['CU DZ ET IN MA NP TN', 'Taking its currency in or out is restricted, so exchange money there.'],
  ['AW BB BM BS BZ CR CW KH KY LB MV SX ZW', 'US dollars are widely accepted too.'],
  ['PA', 'The banknotes in use are US dollars, at one to one.'],
  ['CN', 'Most people pay with Alipay or WeChat Pay. Link your card to one before you go.'],
  ['CY', 'The north of the island uses the Turkish lira.'],
];
