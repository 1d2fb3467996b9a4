import { buildTrip } from '../../../dev/samples/builders';
import { buildFlights } from '../../../test/support/documents';
import { buildContext } from '../../../test/support/planContext';
import { getFlightCheck } from './flightCheck';
import { listFlightTasks } from './tasks';

const context = buildContext();

function buildBagCollectionTrip(viaAirport: string) {
  const legs = buildFlights(
    `LHR ${viaAirport} 2027-06-10T01:00 2027-06-10T18:00`,
    `${viaAirport} HND 2027-06-10T23:00 2027-06-11T12:00`,
  );
  return buildTrip({ legs: legs.map((leg) => ({ ...leg, bagsThrough: false })) });
}

function isTransitItem({ id }: { id: string }) {
  return id.startsWith('flights:transit:');
}

test.each([
  ['DXB', 'info', 'No transit visa expected for the United Arab Emirates'],
  ['DPS', 'warn', 'You may need a visa on arrival to pass through Indonesia'],
])('collecting bags at %s on a British passport is %s', (viaAirport, status, title) => {
  const { findings } = getFlightCheck(buildBagCollectionTrip(viaAirport), context);
  expect(findings.find(isTransitItem)).toMatchObject({ status, title });
});

test('a visa on arrival that has a document task gets no second task', () => {
  expect(listFlightTasks(buildBagCollectionTrip('DPS'), context).filter(isTransitItem)).toEqual([]);
});
