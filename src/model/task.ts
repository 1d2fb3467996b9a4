import { object, type InferType } from 'yup';
import { booleanField, createEnumField, dateField, textField } from './schemaFields';
import { SECTIONS } from './section';

export const MILESTONES = [
  'd60',
  'd30',
  'd14',
  'd7',
  'd3',
  'd1',
  'd0',
  'arrival',
  'preReturn',
] as const;
export type Milestone = (typeof MILESTONES)[number];

const taskDraftSchema = object({
  /** A stable key such as `documents:apply:US`. Screens that use the same id share one tick. */
  id: textField,
  milestone: createEnumField(MILESTONES),
  title: textField,
  reason: textField,
  /**
   * The facts that the task depends on, in the user's words: "British passport, 10–20 Jun 2027".
   * A done task reopens when this changes. Empty for a task that never reopens.
   */
  inputs: textField,
  /** Overrides the milestone's date, for example with the day an arrival card opens. */
  dueDate: dateField.optional(),
  section: createEnumField(SECTIONS).optional(),
  url: textField.optional(),
});
/** A task as a planning rule generates it, without user state. */
export type TaskDraft = InferType<typeof taskDraftSchema>;

export const taskSchema = taskDraftSchema.shape({
  source: createEnumField(['auto', 'user']),
  done: booleanField,
  /** Undefined until the task's own switch is set; the trip's `remindAll` applies until then. */
  remind: booleanField.optional(),
});
/** A task that the user added, ticked or changed. Untouched generated tasks are not stored. */
export type Task = InferType<typeof taskSchema>;
