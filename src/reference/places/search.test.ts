import { listAirports } from './airports';
import { searchAirports } from './searchAirports';
import { searchCountries } from './searchCountries';

test.each([
  ['lhr', ['LHR']],
  ['london', ['LHR', 'LGW']],
  ['LON', ['LHR', 'LGW']],
  ['  Heathrow Airport ', ['LHR']],
  ['london canada', ['YXU']],
  ['sao paulo', ['GRU']],
  ['München', ['MUC']],
  ['muenchen', ['MUC']],
  ['milano', ['MXP']],
  ['new york', ['JFK', 'EWR', 'LGA']],
  ['bali', ['DPS']],
  ['bangkok', ['BKK', 'DMK']],
  ['uk', ['LHR']],
  ['ivory coast', ['ABJ']],
  ['DJT', ['PBI']],
])('the airport query "%s" starts with %j', (query, expectedCodes) => {
  const codes = searchAirports(query).map(({ iata }) => iata);

  expect(codes.slice(0, expectedCodes.length)).toEqual(expectedCodes);
});

test('every large airport is the first result for its own code', () => {
  const misses = listAirports().filter(
    ({ iata, isLarge }) => isLarge && searchAirports(iata)[0]?.iata !== iata,
  );

  expect(misses).toEqual([]);
});

test.each([
  ['uk', 'GB'],
  ['U.K.', 'GB'],
  ['british', 'GB'],
  ['ivory coast', 'CI'],
  ["cote d'ivoire", 'CI'],
  ['Deutschland', 'DE'],
  ['japanese', 'JP'],
  ['nigerian', 'NG'],
  ['turkey', 'TR'],
])('the country query "%s" starts with %s', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});
