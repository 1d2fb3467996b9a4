import fc from 'fast-check';
import { PRIVATE_TRIP_SUMMARY } from '../../../test/support/askFixtures';
import { TEST_TODAY } from '../../../test/support/planContext';
import { listAirports } from '../../reference/places/airports';
import { listCountries } from '../../reference/places/countries';
import { listFacts } from './facts';

function getFactText(overrides = {}) {
  const facts = listFacts({ ...PRIVATE_TRIP_SUMMARY, ...overrides }, TEST_TODAY);
  return facts.map(({ text }) => text).join('\n');
}

function buildSummaryLeg(from, to, date = '2027-06-10') {
  return { from, to, dep: `${date}T09:00`, arr: `${date}T16:00` };
}

test('gives the entry rule without any flights', () => {
  expect(getFactText({ destination: 'JFK', legs: [] })).toContain('ESTA');
});

test('gives the arrival card on top of the entry rule', () => {
  expect(getFactText({ destination: 'BKK', legs: [] })).toMatch(/arrival card/i);
});

test('gives the entry rule when only the flight home is entered', () => {
  const legs = [buildSummaryLeg('HND', 'LHR', '2027-06-20')];

  expect(getFactText({ legs })).toContain('no visa for Japan');
});

test('gives ID advice and no entry rule for a domestic flight', () => {
  const text = getFactText({ destination: 'JFK', legs: [buildSummaryLeg('LAX', 'JFK')] });

  expect(text).toContain('domestic flight');
  expect(text).not.toContain('You need an ESTA');
});

test('calls a connection estimate the best case, and claims nothing about terminals', () => {
  expect(getFactText()).toContain('Add 60 minutes for separate tickets');
  expect(getFactText()).not.toContain('not entered');
});

test('does not rule out a yellow fever certificate while the origin is unknown', () => {
  expect(getFactText()).toContain('No yellow fever certificate');
  expect(getFactText({ destination: 'BKK', legs: [] })).not.toContain('No yellow fever');
});

test('any valid summary gives facts whose sources are web URLs', () => {
  const airports = fc.constantFrom('QQQ', ...listAirports().map(({ iata }) => iata));
  const countries = fc.constantFrom('QQ', ...listCountries().map(({ code }) => code));
  const times = fc.constantFrom('2027-06-10T09:00', '2027-06-10T23:30', '9999-12-31T00:00');
  const summaries = fc.record({
    destination: airports,
    departDate: fc.constantFrom('1900-01-01', '2027-06-10'),
    returnDate: fc.constantFrom(undefined, '2027-06-10', '9999-12-31'),
    nationalities: fc.array(countries, { maxLength: 2 }),
    legs: fc.array(fc.record({ from: airports, to: airports, dep: times, arr: times })),
  });

  fc.assert(
    fc.property(summaries, (summary) => {
      const urls = listFacts(summary, TEST_TODAY).flatMap(({ source }) => source?.url ?? []);
      expect(urls.filter((url) => !/^https?:\/\/\S+$/.test(url))).toEqual([]);
    }),
  );
});
