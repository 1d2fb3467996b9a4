import fc from 'fast-check';
import { listPassportCountries } from '../../reference/entry/visaMatrix';
import { listCountries } from '../../reference/places/countries';
import { getEntryRequirement } from './entryRequirement';

const DATE = '2027-06-10';

function summarizeRequirement(nationality: string, destination: string, circumstances = {}) {
  const { category, scheme, maxStayDays } = getEntryRequirement(
    nationality,
    destination,
    DATE,
    circumstances,
  );
  return [scheme ?? category, maxStayDays].filter(Boolean).join(' ');
}

describe.each<[string, [nationalities: string, destination: string, expected: string][]]>([
  [
    'named schemes',
    [
      ['DE FR US', 'GB', 'UK ETA 180'],
      ['GB JP', 'US', 'ESTA 90'],
      ['GB FR', 'CA', 'Canada eTA 180'],
      ['GB DE PL', 'AU', 'eVisitor 90'],
      ['US JP', 'AU', 'Australian ETA 90'],
      ['US DE', 'NZ', 'NZeTA 90'],
      ['GB', 'NZ', 'NZeTA 180'],
      ['GB DE', 'KE', 'Kenya eTA'],
      ['US DE', 'IL', 'ETA-IL 90'],
      ['MY', 'KR', 'K-ETA'],
      ['US AU CA', 'BR', 'eVisa 90'],
    ],
  ],
  [
    'Thailand after the 60-day waiver',
    [
      ['GB US CA AU IN', 'TH', 'visaFree 30'],
      ['MU SC', 'TH', 'visaFree 15'],
      ['AZ BY RS', 'TH', 'visaOnArrival 15'],
      ['KR PE', 'TH', 'visaFree 90'],
      ['KH MM', 'TH', 'visaFree 14'],
      ['MX CO MA', 'TH', 'eVisa'],
    ],
  ],
  [
    'complete lists',
    [
      ['NI LC', 'GB', 'visa'],
      ['NI LC KN VC', 'IE', 'visa'],
      ['VU NR IN', 'FR', 'visa 90'],
      ['KW', 'NZ', 'visa'],
      ['SS', 'SG', 'visa'],
      ['MN US', 'CN', 'visa'],
      ['IE CH', 'KR', 'K-ETA 90'],
      ['BF LA PS SY IR NG CU VE ZW', 'US', 'restricted'],
      ['RU', 'EE', 'restricted'],
    ],
  ],
  [
    'exceptions to the lists',
    [
      ['FM MH PW', 'US', 'visaFree'],
      ['CA', 'US', 'visaFree 180'],
      ['US', 'CA', 'visaFree 180'],
      ['AU', 'NZ', 'visaFree'],
      ['NZ', 'AU', 'visaFree'],
      ['IE', 'GB', 'freeMovement'],
      ['GB CH', 'IE', 'freeMovement'],
      ['BN', 'JP', 'visaFree 30'],
      ['TH', 'JP', 'visaFree 15'],
      ['ID QA', 'JP', 'visa waiver registration'],
    ],
  ],
  [
    'lists with no stay length',
    [
      ['MU', 'CN', 'visaFree 60'],
      ['JP', 'IE', 'visaFree 90'],
      ['CA', 'KR', 'visaFree 180'],
    ],
  ],
  [
    'matrix cells that government advice corrects',
    [
      ['GB CA', 'CN', 'visaFree 30'],
      ['GB CA US AU FR IN', 'SC', 'authorisation 90'],
      ['GB CA US AU DE', 'LK', 'Sri Lanka ETA 30'],
      ['GB CA US', 'MZ', 'Mozambique ETA 30'],
      ['CA GB US', 'MW', 'visaOnArrival 90'],
      ['CA GB', 'AE', 'visaOnArrival 90'],
      ['CA GB AU', 'RW', 'visaOnArrival 30'],
      ['GB CA US AU', 'PE', 'visaFree 90'],
      ['GB CA US DE', 'KG', 'visaFree 30'],
      ['GB CA', 'OM', 'visaFree 14'],
      ['GB FR', 'CI', 'eVisa'],
      ['US', 'BZ', 'visaFree 30'],
      ['US AU', 'SG', 'visaFree 90'],
      ['US', 'KP', 'restricted'],
    ],
  ],
  [
    'changes after the matrix was copied',
    [
      ['AU', 'TR', 'visaFree 90'],
      ['US', 'UZ', 'visaFree 30'],
      ['BR', 'MX', 'eVisa'],
    ],
  ],
  [
    'territories',
    [
      ['GB', 'PR', 'ESTA 90'],
      ['US', 'GU', 'citizen'],
      ['DE', 'JE', 'UK ETA 180'],
      ['DE', 'MQ', 'freeMovement'],
      ['DE', 'PF', 'visaFree'],
      ['GB', 'BM', 'visaFree 180'],
      ['IN', 'BM', 'unknown'],
      ['CN', 'HK', 'visa'],
      ['PR', 'GB', 'UK ETA 180'],
    ],
  ],
])('%s', (_topic, rows) => {
  test.each(rows)('%s to %s is %s', (nationalities, destination, expected) => {
    for (const nationality of nationalities.split(' '))
      expect(summarizeRequirement(nationality, destination)).toBe(expected);
  });
});

test.each([
  ['RS', 'DE', /biometric/],
  ['RO', 'CA', /biometric/],
  ['BR', 'JP', /biometric/],
  ['TW', 'GB', /personal ID number/],
  ['TW', 'CA', /personal ID number/],
  ['GB', 'US', /Cuba since January 2021/],
  ['MX', 'CA', /valid US non-immigrant visa/],
  ['NG', 'US', /valid on 1 Jan 2026/],
  ['GB', 'TH', /tourism only/],
  ['US', 'AU', /ETA app/],
  ['DE', 'ES', /identity card/],
])('%s to %s states the condition %s', (nationality, destination, expected) => {
  expect(getEntryRequirement(nationality, destination, DATE).condition).toMatch(expected);
});

test.each([
  ['DE', 'AR', /Passport Index table alone/],
  ['CN', 'TH', /may be shorter/],
  ['EC', 'CN', /Ecuador/],
  ['KW', 'NZ', /sources differ/],
  ['RU', 'FI', /other states may have bans/],
  ['CN', 'TR', /news report/],
  ['HK', 'CN', /Mainland Travel Permit/],
  ['US', 'RE', /this is the rule for France/],
])('%s to %s is uncertain because of %s', (nationality, destination, expected) => {
  expect(getEntryRequirement(nationality, destination, DATE).verifyNote).toMatch(expected);
});

test('a temporary suspension is a caveat and not a standing rule', () => {
  expect(getEntryRequirement('UG', 'AE', DATE)).toMatchObject({
    category: 'eVisa',
    verifyNote: expect.stringContaining('suspended'),
  });
});

test.each([
  ['GB', 'CN', '2026-12-31', '2027-01-01'],
  ['US', 'KR', '2026-12-31', '2027-01-01'],
  ['GB', 'MN', '2026-12-31', '2027-01-01'],
  ['CN', 'PH', '2027-01-15', '2027-01-16'],
])('the waiver for %s to %s lapses after %s', (nationality, destination, endDate, nextDate) => {
  expect(getEntryRequirement(nationality, destination, endDate).lapsedOn).toBeUndefined();
  expect(getEntryRequirement(nationality, destination, nextDate).lapsedOn).toBe(endDate);
});

test('a rule does not apply before its start date', () => {
  expect(getEntryRequirement('GB', 'TH', '2026-09-14').maxStayDays).toBe(60);
});

test.each(['CU', 'IR', 'IQ', 'KP', 'SD', 'SY'])(
  'a second nationality of %s rules out ESTA',
  (code) => {
    expect(summarizeRequirement('GB', 'US', { nationalities: ['GB', code] })).toBe('visa');
  },
);

test.each([
  ['BR', 'visa', '2030-01-01', 'Canada eTA 180'],
  ['BR', 'visa', '2027-06-09', 'visa'],
  ['IN', 'visa', '2030-01-01', 'visa'],
  ['IN', 'residence', undefined, 'visaFree'],
])('%s to Canada with a US %s until %s is %s', (nationality, kind, expiryDate, expected) => {
  const permits = [{ id: 'permit-1', countryCode: 'US', kind, expiryDate }];
  expect(summarizeRequirement(nationality, 'CA', { permits })).toBe(expected);
});

test.each([
  ['US', 90, 'ESTA 90'],
  ['US', 91, 'visa'],
  ['VN', 46, 'eVisa 90'],
  ['VN', 91, 'visa'],
  ['IE', 400, 'freeMovement'],
])('a British stay in %s of %i days takes %s', (destination, stayDays, expected) => {
  expect(summarizeRequirement('GB', destination, { stayDays })).toBe(expected);
});

test('an answer never has a longest stay that is shorter than the stay', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...listPassportCountries()),
      fc.constantFrom(...listCountries()),
      fc.integer({ min: 1, max: 400 }),
      (nationality, { code }, stayDays) => {
        const { maxStayDays = Infinity } = getEntryRequirement(nationality, code, DATE, {
          stayDays,
        });
        expect(maxStayDays).toBeGreaterThanOrEqual(stayDays);
      },
    ),
  );
});

test('all 199 passports have a cited answer for the other 198 countries', () => {
  const codes = listPassportCountries();
  const answers = codes.flatMap((nationality) =>
    codes.map((destination) => getEntryRequirement(nationality, destination, DATE)),
  );
  expect(answers.filter(({ citation }) => citation)).toHaveLength(199 * 198);
});
