import type { EntryRule } from '../../../src/reference/entry/entryRules';
import type { CodeList, EntryTerms } from '../../../src/reference/entry/entryTerms';

interface ListVariant extends Partial<
  Pick<EntryRule, 'nationalities' | 'secondNationalities' | 'requiredPermit'>
> {
  terms: Partial<EntryTerms>;
}

interface ListNote {
  validFrom?: string;
  /** Overrides for everyone on the list. */
  terms?: Partial<EntryTerms>;
  /** Overrides for some travellers, in order of precedence. */
  variants?: ListVariant[];
  /** Marks the destination's lists as complete: the terms for passports on none of them. */
  unlisted?: { terms: EntryTerms; except?: CodeList };
}

const BIOMETRIC_ONLY = { condition: 'This holds only for a biometric passport.' };
const ID_NUMBER_ONLY = {
  condition: 'This holds only if the passport shows your personal ID number.',
};
const THAI_RULE_CHANGE_DATE = '2026-09-15';
const VISA: EntryTerms = { category: 'visa' };

/** Model-labelled: each nationality list's free-text note as structured facts, by list id. */
export const LIST_NOTES: Record<string, ListNote> = {
  'schengen-visa-exempt': {
    variants: [{ nationalities: 'AL BA GE MD ME MK RS UA XK', terms: BIOMETRIC_ONLY }],
    unlisted: { terms: { category: 'visa', maxStayDays: 90 } },
  },
  'ru-baltic-entry-ban': {
    terms: {
      condition:
        'Estonia, Latvia and Lithuania refuse Russian tourists, even with a Schengen visa.',
      bindsVisaHolders: true,
    },
  },
  'uk-eta': { variants: [{ nationalities: 'TW', terms: ID_NUMBER_ONLY }] },
  'ca-eta': {
    variants: [
      { nationalities: 'RO', terms: BIOMETRIC_ONLY },
      { nationalities: 'TW', terms: ID_NUMBER_ONLY },
    ],
    unlisted: { terms: VISA, except: 'US' },
  },
  'ca-eta-conditional': {
    terms: {
      condition:
        'An eTA is enough by air if you hold a valid US non-immigrant visa, or held a Canadian visitor visa in the last 10 years.',
    },
    variants: [
      {
        requiredPermit: { countryCode: 'US', kind: 'visa' },
        terms: {
          category: 'authorisation',
          condition: 'This holds for air travel, and only if your US visa is a non-immigrant one.',
        },
      },
    ],
  },
  'us-esta': {
    terms: {
      condition:
        'It takes a biometric passport. You need a visa instead if you have been to Cuba since January 2021, or to Iran, Iraq, Libya, North Korea, Somalia, Sudan, Syria or Yemen since March 2011.',
    },
    variants: [
      {
        secondNationalities: 'CU IQ IR KP SD SY',
        terms: {
          category: 'visa',
          maxStayDays: undefined,
          condition:
            'Dual nationals of Cuba, Iran, Iraq, North Korea, Sudan or Syria cannot use ESTA.',
        },
      },
    ],
    unlisted: { terms: VISA, except: 'CA FM MH PW' },
  },
  'us-visas-suspended': {
    validFrom: '2026-01-01',
    terms: {
      condition:
        'New visas are suspended, with few exceptions. A visa that was valid on 1 Jan 2026 is not affected.',
    },
  },
  'us-visitor-visas-suspended': {
    validFrom: '2026-01-01',
    terms: {
      condition:
        'New visitor visas are suspended. A visa that was valid on 1 Jan 2026 is not affected.',
    },
  },
  'au-evisitor': { terms: { scheme: 'eVisitor' } },
  'au-eta': {
    terms: { scheme: 'Australian ETA', condition: 'You apply in the Australian ETA app.' },
    unlisted: { terms: VISA, except: 'NZ' },
  },
  'nz-nzeta': {
    variants: [
      {
        nationalities: 'KW',
        terms: {
          category: 'visa',
          verifyNote: "Our sources differ: the newer one says that Kuwait's waiver is suspended.",
        },
      },
    ],
    unlisted: { terms: VISA, except: 'AU' },
  },
  'th-30': {
    validFrom: THAI_RULE_CHANGE_DATE,
    terms: { condition: 'It is for tourism only, and replaced the 60-day waiver on 15 Sep 2026.' },
    unlisted: { terms: { category: 'eVisa' } },
  },
  'th-15': { validFrom: THAI_RULE_CHANGE_DATE },
  'th-voa': { validFrom: THAI_RULE_CHANGE_DATE },
  'th-bilateral-other': {
    validFrom: THAI_RULE_CHANGE_DATE,
    terms: {
      isStayUnconfirmed: true,
      verifyNote:
        'The 60-day waiver ended on 15 Sep 2026. Your stay is now set by an agreement between the two countries, and may be shorter.',
    },
    variants: [
      {
        nationalities: 'KH MM',
        terms: { maxStayDays: 14, isStayUnconfirmed: undefined, verifyNote: undefined },
      },
    ],
  },
  'cn-unilateral': { unlisted: { terms: VISA, except: 'HK MO TW' } },
  'cn-mutual': {
    variants: [
      {
        nationalities: 'EC',
        terms: { verifyNote: 'One of our sources reports a limit on this waiver for Ecuador.' },
      },
    ],
  },
  'jp-visa-exempt': {
    terms: { maxStayDays: 90 },
    variants: [
      { nationalities: 'BN', terms: { maxStayDays: 30 } },
      { nationalities: 'TH', terms: { maxStayDays: 15, ...BIOMETRIC_ONLY } },
      { nationalities: 'AE BR ME PA PE PY RS', terms: BIOMETRIC_ONLY },
      {
        nationalities: 'ID QA',
        terms: {
          category: 'authorisation',
          scheme: 'visa waiver registration',
          maxStayDays: undefined,
          condition: 'Register your passport with a Japanese embassy or consulate, or get a visa.',
        },
      },
    ],
    unlisted: { terms: VISA },
  },
  'ie-visa-exempt': { unlisted: { terms: VISA } },
  'sg-visa': { unlisted: { terms: { category: 'visaFree' } } },
};
