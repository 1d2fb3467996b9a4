import { capitalizeFirst } from '../../../src/model/text';
import type { EntryNotice, NoticeKind } from '../../../src/reference/entry/entryNotices';
import { getPassportName } from '../../../src/reference/entry/nationalities';
import { getCountryNameInSentence } from '../../../src/reference/places/countries';
import { ADVICE_SOURCES } from '../advice';
import { readJson, writeDataset } from '../files';
import { citeAdvice, citeSource, SECONDARY_SOURCE, type Provenance } from './citations';
import { getList, readNationalityLists } from './listRules';
import { SCHENGEN_CODES } from './regions';

interface SourceNotice extends Provenance {
  id: string;
  destinations: string[];
}

const ETIAS_TEXT =
  'Visa-free visitors will need an ETIAS authorisation once the scheme starts. When we last checked it was not running and had no start date.';

/** Our wording of the source's notices, by id. */
const SOURCE_NOTICES: Record<string, [kind: NoticeKind, text: string]> = {
  'schengen-passport': [
    'schengenPassport',
    'The Schengen area asks for a passport issued less than 10 years before you arrive and valid for 3 months after you leave.',
  ],
  'etias-latest': ['etias', ETIAS_TEXT],
  'dual-gb': [
    'dualCitizen',
    'British dual citizens cannot get a UK ETA or visa. Use a British or Irish passport, or one that holds a certificate of entitlement.',
  ],
};

type AdviceNotice = [destination: string, audience: string, text: string];

/** Model-labelled from the advice written for `audience`. */
const INSURANCE_NOTICES: AdviceNotice[] = [
  ['BN', 'CA', 'Brunei asks visitors for proof of medical insurance that covers the whole stay.'],
  ['BY', 'GB', 'Belarus asks visitors for proof of medical insurance worth at least EUR 10,000.'],
  ['CU', 'CA', 'Cuba asks visitors for proof of medical insurance on entry.'],
  ['EC', 'GB', 'Foreign tourists need travel health insurance to enter the Galapagos Islands.'],
  ['FK', 'CA', 'The Falkland Islands ask visitors for proof of full travel and medical insurance.'],
  [
    'GE',
    'GB',
    'Georgia asks tourists for health and accident insurance of at least GEL 30,000 for the whole stay.',
  ],
  [
    'QA',
    'CA',
    'Qatar asks for health insurance that its health ministry recognises. UK advice says so only for stays over 30 days.',
  ],
  [
    'SH',
    'GB',
    'St Helena asks visitors for medical insurance that covers evacuation to GBP 175,000.',
  ],
  [
    'TZ',
    'GB',
    "Visitors to Zanzibar must buy the Zanzibar Insurance Corporation's policy, whatever other cover they have.",
  ],
];

/** Model-labelled: countries whose dual citizens must use its passport, by the advice's audience. */
const OWN_PASSPORT_COUNTRIES = { GB: 'AU CL CO IR PL ZA', CA: 'AO BR GE NG RU US VE', US: 'TW' };

function listDualCitizenNotices(): AdviceNotice[] {
  const notices = Object.entries(OWN_PASSPORT_COUNTRIES).flatMap(([audience, codes]) =>
    codes.split(' ').map((code): AdviceNotice => {
      const country = capitalizeFirst(getCountryNameInSentence(code));
      return [
        code,
        audience,
        `${country} requires dual citizens to use their ${getPassportName(code)} at its border.`,
      ];
    }),
  );
  return [
    ...notices,
    ['TH', 'CA', 'Dual citizens must leave Thailand on the passport they entered with.'],
  ];
}

function createAdviceNotices(kind: NoticeKind, notices: AdviceNotice[]): EntryNotice[] {
  return notices.map(([destinations, audience, text]) => ({
    kind,
    destinations,
    text,
    citation: citeAdvice(audience, destinations),
  }));
}

export function importNotices(sourceDirectory: string): void {
  const sixMonthList = getList(readNationalityLists(sourceDirectory), 'us-six-month-club');
  const sourceNotices = readJson<SourceNotice[]>(sourceDirectory, 'entry/notices.json');
  const records: EntryNotice[] = [
    ...sourceNotices.flatMap((notice) => {
      const wording = SOURCE_NOTICES[notice.id];
      if (!wording) return [];
      const [kind, text] = wording;
      return {
        kind,
        destinations: notice.destinations.join(' '),
        text,
        citation: citeSource(notice),
      };
    }),
    {
      kind: 'passportValidity',
      destinations: 'GU MP US',
      exemptNationalities: sixMonthList.nationalities.join(' '),
      text: 'Some passports are exempt, and a newer list of them exists that we do not hold.',
      validity: ['exit', 6, 'month'],
      citation: citeSource(sixMonthList),
    },
    {
      kind: 'passportValidity',
      destinations: 'SJ',
      text: 'To go by way of mainland Norway, you must meet the Schengen rules as well.',
      validity: ['exit', 0, 'day'],
      citation: citeAdvice('CA', 'NO'),
    },
    {
      kind: 'stayLimit',
      destinations: `${SCHENGEN_CODES} GI MC`,
      text: 'Visitors may spend 90 days in any 180 across the whole Schengen area.',
      citation: citeAdvice('GB', 'FR'),
    },
    {
      kind: 'ees',
      destinations: `${SCHENGEN_CODES} GI`,
      text: 'Expect to give fingerprints and a photo at the border. There is no fee and nothing to do beforehand, but allow for longer queues both ways.',
      citation: citeAdvice('GB', 'FR'),
    },
    ...createAdviceNotices('etias', [['GI', 'GB', ETIAS_TEXT]]),
    ...createAdviceNotices('dualCitizen', listDualCitizenNotices()),
    ...createAdviceNotices('insurance', INSURANCE_NOTICES),
  ];
  writeDataset('entry/entryNotices.json', {
    title: 'Schengen rules, dual citizenship and compulsory insurance',
    sources: [ADVICE_SOURCES.uk, ADVICE_SOURCES.ca, ADVICE_SOURCES.us, SECONDARY_SOURCE],
    records,
  });
}
