import { buildTrip } from '../../../dev/samples/builders';
import { buildUserTask } from '../../../test/support/tasks';
import type { TaskDraft } from '../../model/task';
import { getTaskState, setTaskDone, setTaskReminder, setTripReminders } from './taskState';

const draft: TaskDraft = {
  id: 'documents:verify',
  milestone: 'd30',
  title: 'Check the entry rules',
  reason: 'They can change.',
  inputs: 'British passport',
};
const changedDraft = { ...draft, inputs: 'Irish passport' };
const checkedTrip = setTaskDone(buildTrip(), draft, true);

describe('ticks', () => {
  it('reports an untouched task as open', () => {
    expect(getTaskState(buildTrip(), draft)).toEqual({ done: false });
  });

  it('keeps a tick when only the wording changes', () => {
    expect(getTaskState(checkedTrip, { ...draft, title: 'Reworded' })).toEqual({ done: true });
  });

  it('reopens a task whose inputs changed and says why', () => {
    expect(getTaskState(checkedTrip, changedDraft)).toEqual({
      done: false,
      reopenedReason: 'Reopened because the trip changed. You ticked it for: British passport.',
    });
  });

  it('closes a reopened task when it is ticked again', () => {
    expect(getTaskState(setTaskDone(checkedTrip, changedDraft, true), changedDraft)).toEqual({
      done: true,
    });
  });

  it('stores no derived field', () => {
    const derivedTask = { ...draft, isLate: true, remind: true };
    expect(setTaskDone(buildTrip(), derivedTask, true).tasks).toEqual([
      { ...draft, source: 'auto', done: true },
    ]);
  });

  it('stops storing a generated task once it is unticked', () => {
    expect(setTaskDone(checkedTrip, draft, false).tasks).toEqual([]);
  });

  it('keeps a user task when it is unticked', () => {
    const task = buildUserTask({ done: true });
    expect(setTaskDone(buildTrip({ tasks: [task] }), task, false).tasks).toEqual([
      { ...task, done: false },
    ]);
  });
});

describe('reminder switches', () => {
  it('keeps a task’s switch across a tick and an untick', () => {
    const trip = setTaskDone(setTaskReminder(buildTrip(), draft, true), draft, true);
    expect(setTaskDone(trip, draft, false).tasks[0]?.remind).toBe(true);
  });

  it('leaves a reopened task open when its switch changes', () => {
    expect(getTaskState(setTaskReminder(checkedTrip, changedDraft, true), changedDraft).done).toBe(
      false,
    );
  });

  it('clears each task’s switch but not its tick when the trip’s switch changes', () => {
    const trip = setTripReminders(setTaskReminder(checkedTrip, draft, true), false);
    expect(trip.tasks).toEqual(checkedTrip.tasks);
  });
});
