import { buildTrip } from '../../../dev/samples/builders';
import { buildContext } from '../../../test/support/planContext';
import type { Trip } from '../../model/trip';
import { listPackingTasks } from './tasks';

function listTaskIds(overrides: Partial<Trip>) {
  return listPackingTasks(buildTrip(overrides), buildContext()).map(({ id }) => id);
}

test('a domestic weekend has one packing task', () => {
  expect(listTaskIds({ destAirport: 'EDI', returnDate: '2027-06-12' })).toEqual(['packing:pack']);
});

test('a long trip abroad adds the adapter, the forecast and the way home', () => {
  expect(listTaskIds({})).toEqual([
    'packing:adapter',
    'packing:weather',
    'packing:pack',
    'packing:repack',
  ]);
});

test('a one-way trip has no task for the way home', () => {
  expect(listTaskIds({ type: 'oneWay' })).not.toContain('packing:repack');
});
