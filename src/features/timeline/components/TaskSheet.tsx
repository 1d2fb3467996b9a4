import type { ReactElement } from 'react';
import { object, string } from 'yup';
import type { Choice } from '../../../components/Chips';
import { showToast } from '../../../components/feedback/feedbackStore';
import { createDateRule } from '../../../components/fields/dateRule';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormSheet } from '../../../components/layout/FormSheet';
import { RemoveButton } from '../../../components/RemoveButton';
import { removeById } from '../../../model/collections';
import { formatDayMonth, formatWeekdayDate } from '../../../model/dateFormat';
import type { IsoDate } from '../../../model/dates';
import type { Milestone, Task } from '../../../model/task';
import type { Trip } from '../../../model/trip';
import {
  findMilestoneForDate,
  getMilestoneDates,
  listMilestones,
  MILESTONE_LABELS,
} from '../../../planning/timeline/milestones';
import { findStoredTask, saveTask } from '../../../planning/timeline/taskState';
import { useUpdateTrip } from '../../../store/hooks';
import { useToday } from '../../../store/planContext';

type Timing = Milestone | 'date';

interface TaskFormValues {
  title: string;
  reason: string;
  timing: Timing;
  dueDate: string;
}

const taskFormSchema = object({
  title: string().trim().required('Say what needs doing.'),
  dueDate: string().when('timing', {
    is: 'date',
    then: () => createDateRule().required('Choose a date.'),
  }),
});

function listTimingChoices(trip: Trip): Choice<Timing>[] {
  const dates = getMilestoneDates(trip);
  const milestoneChoices = listMilestones(trip).map((milestone) => ({
    value: milestone,
    label: `${MILESTONE_LABELS[milestone]} · ${formatDayMonth(dates[milestone])}`,
  }));
  return [...milestoneChoices, { value: 'date', label: 'On a date I choose' }];
}

/** A new task starts at the next milestone, so that it is not late when it is added. */
function getInitialValues(trip: Trip, task: Task | undefined, today: IsoDate): TaskFormValues {
  if (task) {
    const { title, reason, milestone, dueDate } = task;
    return { title, reason, timing: dueDate ? 'date' : milestone, dueDate: dueDate ?? today };
  }
  const dates = getMilestoneDates(trip);
  const nextMilestone = listMilestones(trip).find((milestone) => dates[milestone] >= today);
  return { title: '', reason: '', timing: nextMilestone ?? 'date', dueDate: today };
}

interface TaskSheetProps {
  trip: Trip;
  /** The form adds a task when the trip has none with this id. */
  taskId: string;
  onClose: () => void;
}

export function TaskSheet({ trip, taskId, onClose }: TaskSheetProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const storedTask = findStoredTask(trip, taskId);
  const form = useForm({
    initialValues: getInitialValues(trip, storedTask, useToday()),
    schema: taskFormSchema,
    onSubmit: submitTask,
  });

  function submitTask({ title, reason, timing, dueDate }: TaskFormValues): void {
    const task: Task = {
      id: taskId,
      source: 'user',
      inputs: '',
      done: false,
      ...storedTask,
      title: title.trim(),
      reason: reason.trim(),
      milestone: timing === 'date' ? findMilestoneForDate(trip, dueDate) : timing,
      dueDate: timing === 'date' ? dueDate : undefined,
    };
    if (!updateTrip((current) => saveTask(current, task))) return;
    onClose();
    const date = task.dueDate ?? getMilestoneDates(trip)[task.milestone];
    showToast({ message: `Task saved for ${formatWeekdayDate(date)}` });
  }

  function deleteTask(task: Task): void {
    updateTrip((current) => ({ ...current, tasks: removeById(current.tasks, task.id) }));
    onClose();
    showToast({
      message: 'Task deleted',
      action: { label: 'Undo', onPress: () => updateTrip((current) => saveTask(current, task)) },
    });
  }

  return (
    <FormSheet
      title={storedTask ? 'Edit task' : 'New task'}
      submitLabel="Save task"
      form={form}
      onClose={onClose}
    >
      <TextField label="Task" placeholder="Book the airport car park" {...form.bind('title')} />
      <SelectField
        label="When"
        hint={
          form.values.timing === 'date' ? undefined : 'Moves with the trip if its dates change.'
        }
        choices={listTimingChoices(trip)}
        {...form.bind('timing')}
      />
      {form.values.timing === 'date' && (
        <DateTimeField mode="date" label="Date" {...form.bind('dueDate')} />
      )}
      <TextField multiline label="Note (optional)" {...form.bind('reason')} />
      {storedTask && <RemoveButton label="Delete task" onPress={() => deleteTask(storedTask)} />}
    </FormSheet>
  );
}
