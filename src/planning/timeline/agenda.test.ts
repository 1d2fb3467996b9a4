import { buildTrip } from '../../../dev/samples/builders';
import { buildContext } from '../../../test/support/planContext';
import { buildUserTask } from '../../../test/support/tasks';
import { removeDuplicates } from '../../model/collections';
import { buildAgenda, listActiveTrips } from './agenda';

const juneTrip = buildTrip({ id: 'june' });
const julyTrip = buildTrip({ id: 'july', departDate: '2027-07-10', returnDate: '2027-07-20' });
const pastTrip = buildTrip({ id: 'past', departDate: '2026-03-01', returnDate: '2026-03-05' });

describe('buildAgenda', () => {
  it('lists the late tasks of every trip that has not ended, oldest first', () => {
    const context = buildContext({
      today: '2027-06-01',
      savedTrips: [pastTrip, julyTrip, juneTrip],
    });
    expect(removeDuplicates(buildAgenda(context).lateTasks.map(({ tripId }) => tripId))).toEqual([
      'june',
      'july',
    ]);
  });

  describe('with tasks on and around the last day of the week', () => {
    const dueDates = ['2027-01-08', '2027-01-14', '2027-01-15', '2027-01-16'];
    const tasks = dueDates.map((dueDate) => buildUserTask({ id: dueDate, dueDate }));
    const agenda = buildAgenda(buildContext({ savedTrips: [buildTrip({ tasks })] }));

    it('counts seven days from today as this week', () => {
      expect(agenda.openThisWeekCount).toBe(2);
    });

    it('lists only the first date after this week', () => {
      expect([...agenda.tasksByDate.keys()]).toEqual(['2027-01-08', '2027-01-14', '2027-01-15']);
    });
  });

  it('lists yesterday’s after-landing task under today', () => {
    const trip = buildTrip({ tasks: [buildUserTask({ milestone: 'arrival' })] });
    const { tasksByDate } = buildAgenda(buildContext({ today: '2027-06-11', savedTrips: [trip] }));
    expect(tasksByDate.get('2027-06-11')?.map(({ id }) => id)).toContain('user-task');
  });
});

describe('listActiveTrips', () => {
  it.each([
    ['2027-06-08', 0],
    ['2027-06-09', 1],
    ['2027-06-20', 1],
    ['2027-06-21', 0],
  ])('on %s has %i trips', (today, expected) => {
    expect(listActiveTrips(buildContext({ today, savedTrips: [juneTrip] }))).toHaveLength(expected);
  });
});
