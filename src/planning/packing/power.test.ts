import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { EMPTY_PROFILE } from '../../model/profile';
import { findAdapterNeed, listPowerChecks } from './power';

test.each([
  ['LHR', 'HND', 'none', 'lower'],
  ['JFK', 'CDG', 'none', 'higher'],
  ['LHR', 'DUB', 'all', 'same'],
  ['FRA', 'CDG', 'all', 'same'],
  ['FRA', 'ZRH', 'somePlugs', 'same'],
  ['JFK', 'HND', 'somePlugs', 'same'],
  ['LHR', 'MLE', 'someSockets', 'same'],
  ['FRA', 'GRU', 'somePlugs', 'varies'],
  ['DEL', 'LHR', 'none', 'same'],
  ['LHR', 'PLS', 'unknown', 'unknown'],
])(
  'from %s to %s the plug fit is %s and the voltage is %s',
  (originAirport, destAirport, plugFit, voltageMatch) => {
    expect(listPowerChecks(buildTrip({ originAirport, destAirport }), EMPTY_PROFILE)).toMatchObject(
      [{ plugFit, voltageMatch }],
    );
  },
);

test('a domestic trip has no check', () => {
  expect(
    listPowerChecks(buildTrip({ originAirport: 'JFK', destAirport: 'SJU' }), EMPTY_PROFILE),
  ).toEqual([]);
});

test('the profile’s home country overrides the origin', () => {
  const checks = listPowerChecks(buildTrip({ destAirport: 'DUB' }), {
    ...EMPTY_PROFILE,
    homeCountry: 'US',
  });
  expect(checks).toMatchObject([{ plugFit: 'none', voltageMatch: 'higher' }]);
});

test('the adapter covers every stay', () => {
  const legs = [
    buildLeg({
      fromAirport: 'ICN',
      toAirport: 'LHR',
      depLocal: '2027-06-20T11:00',
      arrLocal: '2027-06-20T17:00',
    }),
  ];
  expect(findAdapterNeed(listPowerChecks(buildTrip({ legs }), EMPTY_PROFILE))).toMatchObject({
    socketTypes: ['A', 'C', 'F'],
    reason: 'Your plugs do not fit the sockets in Japan and South Korea.',
  });
});
