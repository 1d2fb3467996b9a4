import fc from 'fast-check';
import { buildPassport } from '../../../dev/samples/builders';
import { buildFlights, planDestination } from '../../../test/support/documents';
import { addDays } from '../../model/dates';
import { getSeverity, NOT_IN_DATA_MESSAGE } from '../../model/finding';
import { listPassportCountries } from '../../reference/entry/visaMatrix';
import { listAirports } from '../../reference/places/airports';

/** The trip is 10 to 20 June 2027 unless overridden. */
function assessPassport(destAirport: string, passport: object, trip = {}) {
  return planDestination({ destAirport, passports: [buildPassport(passport)], ...trip }).selected;
}

function findCheck(option: ReturnType<typeof assessPassport>, key: string) {
  return option.passportFindings.find(({ id }) => id.includes(key));
}

test.each([
  ['GB', 'HND', '2027-12-20', 'pass'],
  ['GB', 'HND', '2027-12-19', 'warn'],
  ['GB', 'HND', '2027-06-20', 'warn'],
  ['GB', 'HND', '2027-06-19', 'fail'],
  ['GB', 'CDG', '2027-09-20', 'warn'],
  ['GB', 'CDG', '2027-09-19', 'fail'],
  ['GB', 'BKK', '2027-12-10', 'warn'],
  ['GB', 'BKK', '2027-12-09', 'fail'],
  ['GB', 'IST', '2027-11-07', 'warn'],
  ['GB', 'IST', '2027-11-06', 'fail'],
  ['GB', 'DUB', '2027-06-20', 'pass'],
  ['GB', 'JFK', '2027-10-20', 'warn'],
  ['CN', 'JFK', '2027-10-20', 'fail'],
  ['GB', 'TPE', '2027-10-20', 'fail'],
  ['US', 'TPE', '2027-10-20', 'warn'],
])('%s to %s with expiry %s is a %s', (nationality, destAirport, expiryDate, expected) => {
  expect(assessPassport(destAirport, { nationality, expiryDate }).passportStatus).toBe(expected);
});

test.each([
  ['CDG', '2017-06-09', 'fail'],
  ['CDG', '2017-06-10', 'warn'],
  ['CDG', '2017-06-12', 'warn'],
  ['CDG', '2017-06-13', 'pass'],
  ['LCA', '2017-06-09', 'warn'],
  ['RUN', '2017-06-09', 'pass'],
  ['LYR', '2017-06-09', 'pass'],
])('a British passport for %s issued on %s is a %s', (destAirport, issueDate, expected) => {
  expect(assessPassport(destAirport, { issueDate, expiryDate: '2028-03-01' }).passportStatus).toBe(
    expected,
  );
});

test('the ten-year rule uses the day of arrival when Schengen comes later in the trip', () => {
  const legs = buildFlights(
    'LHR IST 2027-06-10T09:00 2027-06-10T15:00',
    'IST ATH 2027-06-17T09:00 2027-06-17T10:30',
  );
  expect(assessPassport('ATH', { issueDate: '2017-06-15' }, { legs }).passportStatus).toBe('fail');
});

test('a passport must last until the flight home lands', () => {
  const legs = buildFlights('JFK LHR 2027-06-20T21:00 2027-06-21T09:00');
  expect(assessPassport('JFK', { expiryDate: '2027-06-20' }, { legs }).passportStatus).toBe('fail');
});

test("the six-month warning cites the destination's page", () => {
  expect(
    findCheck(assessPassport('HND', { expiryDate: '2027-10-20' }), 'six-months').citation,
  ).toMatchObject({
    sourceUrl: 'https://www.gov.uk/foreign-travel-advice/japan/entry-requirements',
    reviewedOn: '2026-08-22',
  });
});

test.each([
  ['sources that differ', 'GB', 'GRU', /by British advice, or the whole stay by Canadian advice/],
  ['the way through Schengen', 'GB', 'LYR', /mainland Norway/],
  ['blank pages', 'GB', 'JNB', /at least 2 blank pages/],
  ['a lapsed concession', 'GB', 'PUJ', /announced only until 31 Dec 2026/],
  ['advice for other passports', 'DE', 'BKK', /rule for British and Canadian passports/],
])("the destination's rule names %s", (_topic, nationality, destAirport, expected) => {
  expect(findCheck(assessPassport(destAirport, { nationality }), 'expiry').reason).toMatch(
    expected,
  );
});

test('a destination with no passport rule says so', () => {
  expect(findCheck(assessPassport('FAE', {}), 'passport-rule').reason).toBe(NOT_IN_DATA_MESSAGE);
});

test('a free mover is told that the rules for foreigners do not apply', () => {
  expect(assessPassport('MAD', { nationality: 'IE' }).passportFindings).toMatchObject([
    { status: 'pass', reason: expect.stringContaining('do not apply to you') },
  ]);
});

test('a one-way trip to Schengen asks to verify the three months', () => {
  expect(findCheck(assessPassport('FCO', {}, { type: 'oneWay' }), 'schengen-exit')).toMatchObject({
    status: 'verify',
    title: 'Verify: three months beyond the day you leave',
  });
});

test('a later expiry date never gives a worse result', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...listPassportCountries()),
      fc.constantFrom(...listAirports().slice(0, 500)),
      fc.nat(250),
      fc.nat(100),
      (nationality, { iata }, validDays, extraDays) => {
        const [earlier, later] = [validDays, validDays + extraDays].map((dayCount) => {
          const passport = { nationality, expiryDate: addDays('2027-06-01', dayCount) };
          return getSeverity(assessPassport(iata, passport, { originAirport: '' }).passportStatus);
        });
        expect(later).toBeLessThanOrEqual(earlier);
      },
    ),
  );
});
