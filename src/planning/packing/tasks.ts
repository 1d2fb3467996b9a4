// SCAFFOLD: not implemented yet.
import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';

export function listPackingTasks(_trip: Trip, _context: PlanContext): TaskDraft[] {
  return [];
}
