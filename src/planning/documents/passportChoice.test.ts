import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildPassports, planDestination } from '../../../test/support/documents';
import { listPassportSteps, setPassportChoice } from './passportChoice';

test.each([
  ['FCO', 'DE', 'IT', /citizen/],
  ['FCO', 'GB', 'IE', /free movement/],
  ['LHR', 'US', 'IE', /free movement/],
  ['GRU', 'US', 'GB', /less paperwork/],
  ['JFK', 'IR', 'GB', /restricted/],
  ['HKG', 'US', 'GB', /longer stay/],
  ['PEK', 'GB', 'SG', /less paperwork/],
])('for %s, %s gives way to %s in either order', (destAirport, other, expected, reason) => {
  for (const passports of [buildPassports(other, expected), buildPassports(expected, other)]) {
    const { recommendation } = planDestination({ originAirport: 'DXB', destAirport, passports });
    expect(recommendation.option.passport.nationality).toBe(expected);
    expect(recommendation.reason).toMatch(reason);
  }
});

test.each([
  ['MAD', 'GB'],
  ['DUB', 'IE'],
])('with an expired Irish passport, %s is entered on %s', (destAirport, expected) => {
  const passports = [
    buildPassport({ nationality: 'IE', expiryDate: '2027-01-01' }),
    buildPassport(),
  ];
  expect(planDestination({ destAirport, passports }).selected.passport.nationality).toBe(expected);
});

test('a British-Iranian needs a visa for the US', () => {
  expect(
    planDestination({ destAirport: 'JFK', passports: buildPassports('GB', 'IR') }).selected.entry
      .label,
  ).toBe('Visa');
});

test('the checks follow the chosen passport', () => {
  const trip = buildTrip({
    destAirport: 'FCO',
    passports: [buildPassport({ expiryDate: '2027-08-01' }), buildPassport({ nationality: 'IE' })],
  });
  expect(planDestination(setPassportChoice(trip, 'SCHENGEN', 'GB')).selected).toMatchObject({
    passportStatus: 'fail',
    entry: { label: 'Visa-free' },
  });
});

test.each([
  ['JFK', 'US', 'US', 'You need your US passport for the United States'],
  ['LHR', 'GB', 'GB', 'You need your British passport for the United Kingdom'],
  ['LHR', 'GB', 'IE', 'You need your Irish passport for the United Kingdom'],
])(
  'at %s (%s) a %s citizen is offered no authorisation on another passport',
  (destAirport, area, nationality, title) => {
    const trip = buildTrip({
      originAirport: 'FCO',
      destAirport,
      passports: buildPassports('IT', nationality),
    });
    const { finding, isApplicationNeeded } = planDestination(setPassportChoice(trip, area, 'IT'))
      .selected.entry;
    expect([finding.title, finding.status, finding.link, isApplicationNeeded]).toEqual([
      title,
      'warn',
      undefined,
      false,
    ]);
  },
);

test('a choice of a passport that is no longer on the trip is ignored', () => {
  const trip = setPassportChoice(buildTrip(), 'JP', 'US');
  expect(planDestination(trip).selected.passport.nationality).toBe('GB');
});

test('says which passport to show at each desk', () => {
  const { selected } = planDestination({
    originAirport: 'JFK',
    destAirport: 'FCO',
    passports: buildPassports('US', 'IT'),
  });
  expect(listPassportSteps(selected)).toEqual([
    { label: 'At check-in', value: 'Italian passport' },
    { label: 'Leaving the United States', value: 'US passport' },
    { label: 'Entering and leaving Italy', value: 'Italian passport' },
    { label: 'Flight home and arrival', value: 'US passport' },
  ]);
});
