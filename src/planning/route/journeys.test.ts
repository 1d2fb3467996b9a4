import { buildTrip } from '../../../dev/samples/builders';
import { parseLeg } from '../../../test/support/legs';
import { findHomeboundJourney, isSameCity, splitJourneys } from './journeys';
import { isDomesticTrip, listStays, listTransitCountries } from './stays';

function parseLegs(...texts: string[]) {
  return texts.map((text) => parseLeg(text));
}

function listJourneyRoutes(texts: string[], destAirport?: string) {
  return splitJourneys(parseLegs(...texts), destAirport).map(
    ({ first, last }) => `${first.leg.fromAirport}-${last.leg.toAirport}`,
  );
}

test.each([
  ['LHR', 'STN', true],
  ['SFO', 'OAK', true],
  ['PPT', 'MOZ', false],
  ['HKG', 'SZX', false],
  ['PDX', 'PWM', false],
])('%s and %s serve one city: %s', (left, right, expected) => {
  expect(isSameCity(left, right)).toBe(expected);
});

describe('splitJourneys', () => {
  test.each([
    ['06-11T12:00', ['LHR-FCO']],
    ['06-11T12:01', ['LHR-FRA', 'FRA-FCO']],
  ])('splits only at a gap over 24 hours (onward at %s)', (departure, expected) => {
    expect(
      listJourneyRoutes(['LHR 06-10T09:30 FRA 06-10T12:00', `FRA ${departure} FCO 06-11T14:00`]),
    ).toEqual(expected);
  });

  test('splits at another airport of the destination city', () => {
    expect(
      listJourneyRoutes(
        ['LHR 06-10T07:00 ORY 06-10T09:15', 'CDG 06-10T19:00 MAN 06-10T19:30'],
        'CDG',
      ),
    ).toEqual(['LHR-ORY', 'CDG-MAN']);
  });

  test.each(['AMS', 'BRU'])('turns a day trip home by way of %s at the far end', (hub) => {
    const legs = [
      'EDI 06-10T06:00 AMS 06-10T08:30',
      'AMS 06-10T09:30 MUC 06-10T11:00',
      `MUC 06-10T18:00 ${hub} 06-10T19:30`,
      `${hub} 06-10T21:00 EDI 06-10T21:30`,
    ];

    expect(listJourneyRoutes(legs)).toEqual(['EDI-MUC', 'MUC-EDI']);
  });

  test('sorts by instants across the date line', () => {
    expect(
      listJourneyRoutes(['HNL 06-09T23:00 LAX 06-10T07:30', 'AKL 06-10T10:00 HNL 06-09T20:45']),
    ).toEqual(['AKL-LAX']);
  });
});

describe('findHomeboundJourney', () => {
  test('accepts another airport of the home country', () => {
    const legs = parseLegs('LHR 06-10T10:00 HND 06-11T07:00', 'HND 06-20T09:00 MAN 06-20T15:30');

    expect(findHomeboundJourney(buildTrip({ legs }))?.first.leg).toBe(legs[1]);
  });

  test('does not take a domestic way out for the way home', () => {
    const legs = parseLegs('LHR 06-10T10:00 GLA 06-10T11:25');

    expect(findHomeboundJourney(buildTrip({ destAirport: 'INV', legs }))).toBeUndefined();
  });
});

describe('listStays', () => {
  function describeStays(...texts: string[]) {
    return listStays(buildTrip({ legs: parseLegs(...texts) })).map(
      ({ airport, startDate, endDate }) => [airport.iata, startDate, endDate],
    );
  }

  test('uses the trip’s dates when there are no flights', () => {
    expect(describeStays()).toEqual([['HND', '2027-06-10', '2027-06-20']]);
  });

  test('lists both ends of an open jaw', () => {
    expect(
      describeStays('LHR 06-10T10:00 HND 06-11T07:00', 'ICN 06-20T10:50 LHR 06-20T16:30'),
    ).toEqual([
      ['HND', '2027-06-11', '2027-06-20'],
      ['ICN', '2027-06-11', '2027-06-20'],
    ]);
  });

  test('never ends a stay before it starts', () => {
    expect(describeStays('LHR 07-01T10:00 HND 07-02T07:00')).toEqual([
      ['HND', '2027-07-02', '2027-07-02'],
    ]);
  });

  test('puts the destination after a stop that the flights reach first', () => {
    expect(describeStays('LHR 06-10T10:20 ICN 06-11T07:00').map(([iata]) => iata)).toEqual([
      'ICN',
      'HND',
    ]);
  });
});

test('a domestic trip that connects abroad is not domestic', () => {
  const legs = parseLegs('BOS 06-10T08:00 YYZ 06-10T10:00', 'YYZ 06-10T12:00 SEA 06-10T14:00');
  const trip = buildTrip({ originAirport: 'BOS', destAirport: 'SEA', legs });

  expect(listTransitCountries(trip)).toEqual(['CA']);
  expect(isDomesticTrip(trip)).toBe(false);
});
