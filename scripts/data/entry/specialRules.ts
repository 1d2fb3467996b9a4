import type { Citation } from '../../../src/model/finding';
import { findOwnAdvice } from '../../../src/reference/entry/entryAdvice';
import type { EntryRule } from '../../../src/reference/entry/entryRules';
import {
  hasCode,
  type CodeList,
  type EntryCategory,
  type EntryTerms,
} from '../../../src/reference/entry/entryTerms';
import {
  findMatrixTerms,
  listPassportCountries,
  VISA_MATRIX_DATE,
} from '../../../src/reference/entry/visaMatrix';
import { citeAdvice, citeSource } from './citations';
import { getList, type NationalityList } from './listRules';
import { FREE_MOVEMENT_CODES, OUTERMOST_REGION_CODES, SCHENGEN_CODES } from './regions';

const FREE_MOVEMENT_SOURCE = {
  url: 'http://europa.eu/youreurope/citizens/travel/entry-exit/eu-citizen/index_en.htm',
  copyDate: null,
  basis: 'official-copy',
};

const OTHER_PASSPORTS_NOTE =
  'We read this in advice for other passports, and take it to apply to yours too.';

function selectPassports(isSelected: (code: string) => boolean): CodeList {
  return listPassportCountries().filter(isSelected).join(' ');
}

function selectByMatrix(destination: string, category: EntryCategory, days?: number): CodeList {
  return selectPassports((code) => {
    const terms = findMatrixTerms(code, destination);
    return terms?.category === category && (days === undefined || terms.maxStayDays === days);
  });
}

/** A rule that one government's advice states for its own passport. */
function createAdviceRule(audience: string, destination: string, terms: EntryTerms): EntryRule {
  return {
    id: `${destination.toLowerCase()}-advice`,
    destinations: destination,
    nationalities: audience,
    terms,
    citation: citeAdvice(audience, destination),
  };
}

/** Applies a correction in the UK advice to `nationalities` that have no advice of their own. */
function extendUkAdvice(
  destination: string,
  nationalities: CodeList,
  terms: EntryTerms,
): EntryRule {
  return {
    ...createAdviceRule('GB', destination, { verifyNote: OTHER_PASSPORTS_NOTE, ...terms }),
    nationalities: selectPassports(
      (code) => hasCode(nationalities, code) && !findOwnAdvice(code, destination)?.entry,
    ),
  };
}

function createExpiringWaiverRules(destination: string): EntryRule[] {
  const terms: EntryTerms = { category: 'visaFree', maxStayDays: 30 };
  const waivedCodes = selectByMatrix(destination, 'visaFree', 30);
  const similarCodes = selectPassports(
    (code) => hasCode(`${FREE_MOVEMENT_CODES} AU MC NZ`, code) && hasCode(waivedCodes, code),
  );
  return [
    createAdviceRule('GB', destination, { ...terms, validUntil: '2026-12-31' }),
    extendUkAdvice(destination, similarCodes, {
      ...terms,
      verifyNote:
        'For British passports this waiver was announced only until 31 Dec 2026. Check that yours still has it.',
    }),
  ];
}

function createGibraltarRules(): EntryRule[] {
  const verifyNote =
    'Gibraltar aligned its entry rules with Schengen in July 2026, so this is the Schengen answer.';
  return [
    extendUkAdvice('GI', FREE_MOVEMENT_CODES, { category: 'freeMovement', verifyNote }),
    extendUkAdvice('GI', selectByMatrix('ES', 'visaFree', 90), {
      category: 'visaFree',
      maxStayDays: 90,
      verifyNote,
    }),
    extendUkAdvice('GI', selectByMatrix('ES', 'visa'), { category: 'visa', verifyNote }),
  ];
}

function createFreeStampRules(): EntryRule[] {
  const terms: EntryTerms = { category: 'visaOnArrival', isFreeStamp: true };
  return [
    createAdviceRule('GB', 'AE', { ...terms, maxStayDays: 90 }),
    createAdviceRule('CA', 'AE', { ...terms, maxStayDays: 90 }),
    createAdviceRule('AU', 'AE', {
      ...terms,
      verifyNote: 'Only the advice for other passports says that it is free.',
    }),
    createAdviceRule('GB', 'TO', { ...terms, maxStayDays: 30 }),
  ];
}

/** What covers a stay over the usual limit, where that is less than an embassy visa. */
function createLongerStayRules(): EntryRule[] {
  return [
    {
      ...createAdviceRule('CA', 'TH', {
        category: 'eVisa',
        condition: 'Choose a type that covers your whole stay.',
      }),
      nationalities: selectPassports((code) => code !== 'TH'),
    },
    {
      ...createAdviceRule('CA', 'VN', { category: 'eVisa', maxStayDays: 90 }),
      nationalities: selectByMatrix('VN', 'visaFree'),
    },
    createAdviceRule('GB', 'MG', { category: 'visaOnArrival', maxStayDays: 60 }),
    createAdviceRule('CA', 'MG', { category: 'visaOnArrival', maxStayDays: 60 }),
  ].map((rule) => ({ ...rule, isForLongerStay: true }));
}

/** Rules that take precedence over the nationality lists. */
export function createPriorityRules(lists: NationalityList[]): EntryRule[] {
  const citeList = (listId: string): Citation => citeSource(getList(lists, listId));
  const commonTravelArea: EntryTerms = {
    category: 'freeMovement',
    condition: 'This is the Common Travel Area. Airlines still ask for ID, so take your passport.',
  };
  return [
    {
      id: 'eea-free-movement',
      destinations: `${FREE_MOVEMENT_CODES} ${OUTERMOST_REGION_CODES}`,
      nationalities: getList(lists, 'eea-free-movement').nationalities.join(' '),
      terms: {
        category: 'freeMovement',
        condition: 'A valid national identity card will also do.',
      },
      citation: citeSource(FREE_MOVEMENT_SOURCE),
    },
    createAdviceRule('GB', 'IE', commonTravelArea),
    {
      id: 'common-travel-area',
      destinations: 'GB',
      nationalities: 'IE',
      terms: commonTravelArea,
      citation: citeList('uk-eta'),
    },
    {
      id: 'ca-us-residents',
      destinations: 'CA',
      nationalities: selectPassports((code) => !hasCode('CA US', code)),
      requiredPermit: { countryCode: 'US', kind: 'residence' },
      terms: {
        category: 'visaFree',
        condition: 'This holds only for US permanent residents, so carry your green card.',
      },
      citation: citeList('ca-eta'),
    },
    {
      id: 'ru-schengen',
      destinations: selectPassports(
        (code) => hasCode(SCHENGEN_CODES, code) && !hasCode('EE LT LV', code),
      ),
      nationalities: 'RU',
      terms: {
        category: 'visa',
        maxStayDays: 90,
        verifyNote:
          'Estonia, Latvia and Lithuania refuse Russian tourists, and other states may have bans that we do not hold.',
      },
      citation: citeList('schengen-visa-exempt'),
    },
  ];
}

/** Model-labelled: facts in the travel advice that need more than a category and a length. */
export function createAdviceRules(): EntryRule[] {
  return [
    ...createExpiringWaiverRules('BY'),
    ...createExpiringWaiverRules('MN'),
    ...createGibraltarRules(),
    ...createFreeStampRules(),
    ...createLongerStayRules(),
    {
      id: 'cn-travel-permit',
      destinations: 'CN',
      nationalities: 'HK MO TW',
      terms: {
        category: 'visaFree',
        verifyNote:
          'That is from the unofficial Passport Index table alone. Residents normally enter on a Mainland Travel Permit, not a passport, so check that you have one.',
      },
      citation: { ...citeAdvice('GB', 'CN'), reviewedOn: VISA_MATRIX_DATE, basis: 'secondHand' },
    },
    createAdviceRule('GB', 'UA', {
      category: 'visaFree',
      maxStayDays: 90,
      validUntil: '2027-01-30',
    }),
    createAdviceRule('GB', 'KN', { category: 'authorisation', maxStayDays: 180 }),
    createAdviceRule('GB', 'SH', {
      category: 'visaOnArrival',
      maxStayDays: 183,
      condition: 'That is for St Helena. Ascension needs a visa in advance.',
    }),
    createAdviceRule('US', 'KP', {
      category: 'restricted',
      condition: 'A US passport is not valid for North Korea without a special validation.',
    }),
    createAdviceRule('US', 'CU', {
      category: 'eVisa',
      verifyNote: 'US law bans tourist travel to Cuba. Your trip must fit a licensed category.',
    }),
    {
      ...createAdviceRule('US', 'DK', { category: 'visaFree', maxStayDays: 90 }),
      destinations: 'FO',
    },
    {
      ...createAdviceRule('GB', 'IN', {
        category: 'visa',
        condition:
          'Pakistani dual nationals must apply on the Pakistani passport, and wait longer.',
      }),
      nationalities: selectPassports((code) => !hasCode('IN PK', code)),
      secondNationalities: 'PK',
    },
    extendUkAdvice('SC', selectByMatrix('SC', 'visaFree'), { category: 'authorisation' }),
    extendUkAdvice('LK', selectByMatrix('LK', 'visaOnArrival'), { category: 'authorisation' }),
    extendUkAdvice('MZ', selectByMatrix('MZ', 'visaFree', 30), { category: 'authorisation' }),
    extendUkAdvice('MW', selectByMatrix('MW', 'visaFree', 30), { category: 'visaOnArrival' }),
    extendUkAdvice('CI', selectByMatrix('CI', 'authorisation'), { category: 'eVisa' }),
    extendUkAdvice('PG', selectByMatrix('PG', 'authorisation'), { category: 'eVisa' }),
    extendUkAdvice('KG', selectByMatrix('KG', 'visaFree', 60), {
      category: 'visaFree',
      maxStayDays: 30,
    }),
  ];
}
