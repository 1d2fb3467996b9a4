import { buildTrip } from '../../../dev/samples/builders';
import { parseLeg } from '../../../test/support/legs';
import { findDateChange } from './flightDates';
import { findFlightAirline, parseFlightNumber } from './flightNumber';
import { suggestNextLeg } from './legSuggestions';
import { findDurationProblem, getFlightMinutes, suggestArrivalDate } from './legTimes';
import { compareTerminals } from './terminals';

describe('flight numbers', () => {
  test.each([
    ['ba 5', 'BA5', 'British Airways'],
    ['BA005', 'BA5', 'British Airways'],
    [' BA-0005 ', 'BA5', 'British Airways'],
    ['U2 8724', 'U28724', 'easyJet'],
    ['EZY8724', 'U28724', 'easyJet'],
    ['6e 21', '6E21', 'IndiGo'],
    ['LH 400a', 'LH400A', 'Lufthansa'],
    ['ZZ101', 'ZZ101', undefined],
  ])('reads "%s" as %s', (text, flightNo, airlineName) => {
    expect(parseFlightNumber(text)?.flightNo).toBe(flightNo);
    expect(findFlightAirline(text)?.name).toBe(airlineName);
  });

  test.each(['', 'BA', '8724', 'BA0', 'BA12345', 'British Airways'])('rejects "%s"', (text) => {
    expect(parseFlightNumber(text)).toBeUndefined();
  });
});

test.each([
  ['T5', '5', 'same'],
  ['Terminal 2e', 't-2E', 'same'],
  ['North Terminal', 'N', 'same'],
  ['01', '1', 'same'],
  ['2E', '2F', 'different'],
  ['North', 'South', 'different'],
  [' ', '5', 'unknown'],
])('terminals "%s" and "%s" are %s', (left, right, expected) => {
  expect(compareTerminals(left, right)).toBe(expected);
});

describe('flight times', () => {
  test.each([
    ['YVR 01-20T10:00 SEA 01-20T09:55', 55],
    ['AKL 06-10T10:00 HNL 06-09T20:45', 525],
    ['LHR 06-10T10:00 QQQ 06-10T12:00', undefined],
  ])('%s takes %s minutes', (text, expected) => {
    expect(getFlightMinutes(parseLeg(text))).toBe(expected);
  });

  test.each([
    ['JFK 06-10T19:30 LHR 06-10T07:35', '2027-06-11'],
    ['LAX 06-10T22:30 SYD 06-10T06:30', '2027-06-12'],
    ['AKL 06-10T10:00 HNL 06-10T20:45', '2027-06-09'],
    ['LHR 06-10T10:00 EDI 06-10T11:25', undefined],
  ])('the suggested arrival date for %s is %s', (text, expected) => {
    expect(suggestArrivalDate(parseLeg(text))).toBe(expected);
  });

  test.each([
    ['LHR 06-10T10:00 JFK 06-10T07:00', 'short'],
    ['LHR 06-10T10:00 EDI 06-10T23:25', 'long'],
  ])('queries %s as %s', (text, word) => {
    expect(findDurationProblem(parseLeg(text))?.reason).toContain(word);
  });

  test.each([
    'YVR 01-20T10:00 SEA 01-20T09:55',
    'HEL 06-10T17:40 HND 06-11T13:50',
    'LHR 06-10T20:50 SYD 06-12T05:10',
  ])('accepts the duration of %s', (text) => {
    expect(findDurationProblem(parseLeg(text))).toBeUndefined();
  });
});

const TO_HUB = parseLeg('LHR 06-10T10:20 HEL 06-10T15:15');
const TO_DESTINATION = parseLeg('HEL 06-10T17:40 HND 06-11T13:50');
const BACK_TO_HUB = parseLeg('HND 06-20T21:50 HEL 06-21T04:40');
const BACK_HOME = parseLeg('HEL 06-21T08:00 LHR 06-21T09:10');

describe('suggestNextLeg', () => {
  test.each([
    ['starts from the trip', [], 'LHR', 'HND', '2027-06-10'],
    ['continues where and when the last leg ended', [TO_HUB], 'HEL', 'HND', '2027-06-10T15:15'],
    [
      'reverses the last leg for the way home',
      [TO_HUB, TO_DESTINATION],
      'HND',
      'HEL',
      '2027-06-20',
    ],
    [
      'retraces the way out',
      [TO_HUB, TO_DESTINATION, BACK_TO_HUB],
      'HEL',
      'LHR',
      '2027-06-21T04:40',
    ],
    ['offers the way out after the way home', [BACK_TO_HUB, BACK_HOME], 'LHR', 'HND', '2027-06-10'],
  ])('%s', (_title, legs, fromAirport, toAirport, depLocal) => {
    expect(suggestNextLeg(buildTrip({ legs }))).toMatchObject({ fromAirport, toAirport, depLocal });
  });

  test('suggests no way home on a one-way trip', () => {
    const trip = buildTrip({ type: 'oneWay', legs: [TO_HUB, TO_DESTINATION] });

    expect(suggestNextLeg(trip).toAirport).toBeUndefined();
  });
});

describe('findDateChange', () => {
  const julyFlight = parseLeg('LHR 07-01T10:00 HND 07-02T07:00');

  test.each(['2027-06-20', '2027-06-21'])('accepts %s for an overnight way home', (returnDate) => {
    expect(
      findDateChange(buildTrip({ returnDate, legs: [BACK_TO_HUB, BACK_HOME] })),
    ).toBeUndefined();
  });

  test('takes the return date from the way home', () => {
    const trip = buildTrip({ returnDate: '2027-06-25', legs: [BACK_TO_HUB, BACK_HOME] });

    expect(findDateChange(trip)).toEqual({ departDate: '2027-06-10', returnDate: '2027-06-20' });
  });

  test('keeps the length of a trip whose departure moves past its return', () => {
    expect(findDateChange(buildTrip({ legs: [julyFlight] }))).toEqual({
      departDate: '2027-07-01',
      returnDate: '2027-07-11',
    });
  });

  test('never gives a one-way trip a return date', () => {
    expect(findDateChange(buildTrip({ type: 'oneWay', legs: [julyFlight] }))).toStrictEqual({
      departDate: '2027-07-01',
    });
  });

  test('does not take the first leg home for the way out', () => {
    expect(findDateChange(buildTrip({ legs: [BACK_TO_HUB] }))).toBeUndefined();
  });
});
