import { buildTrip } from '../../../dev/samples/builders';
import { buildOpenJawTrip } from '../../../dev/samples/sampleTrips';
import { buildContext } from '../../../test/support/planContext';
import { summarizeMoney } from './summary';

test.each([
  ['GBP', 'Nothing to exchange', buildTrip({ destAirport: 'EDI' })],
  ['JPY', 'Japanese Yen', buildTrip()],
  ['2', 'Currencies: JPY and KRW', buildOpenJawTrip('2027-06-10')],
])('the money tile reads "%s, %s"', (figure, caption, trip) => {
  expect(summarizeMoney(trip, buildContext())).toMatchObject({ figure, caption });
});
