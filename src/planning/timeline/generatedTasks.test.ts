import { buildTrip } from '../../../dev/samples/builders';
import { buildContext } from '../../../test/support/planContext';
import { EMPTY_PROFILE } from '../../model/profile';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { getEquivalentContext } from './generatedTasks';
import { setTaskDone } from './taskState';
import { buildTimeline } from './timeline';

function buildSavedTimeline(trip: Trip) {
  return buildTimeline(trip, buildContext({ savedTrips: [trip] }));
}

describe('getEquivalentContext', () => {
  const trip = buildTrip();

  it('reuses the previous context after a change of task state', () => {
    const previous = getEquivalentContext(buildContext({ savedTrips: [trip] }));
    const editedTrip = { ...trip, remindAll: true, tasks: [], updatedAt: '2027-01-09T00:00:00Z' };
    expect(getEquivalentContext(buildContext({ savedTrips: [editedTrip] }))).toBe(previous);
  });

  it.each<[string, Partial<PlanContext>]>([
    ['the date', { today: '2027-01-09' }],
    ['the profile', { profile: { ...EMPTY_PROFILE, homeCountry: 'JP' } }],
    ['a trip’s details', { savedTrips: [{ ...trip, returnDate: '2027-06-25' }] }],
    ['the number of trips', { savedTrips: [trip, buildTrip({ id: 'second' })] }],
  ])('returns the new context after a change of %s', (_description, changes) => {
    getEquivalentContext(buildContext({ savedTrips: [trip] }));
    const context = buildContext({ savedTrips: [trip], ...changes });
    expect(getEquivalentContext(context)).toBe(context);
  });
});

it('shows a tick although the rules are not rerun', () => {
  const trip = buildTrip();
  const [firstTask] = buildSavedTimeline(trip);
  expect(buildSavedTimeline(setTaskDone(trip, firstTask!, true))[0]).toEqual({
    ...firstTask,
    done: true,
  });
});
