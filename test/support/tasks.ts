import type { Task } from '../../src/model/task';

export function buildUserTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'user-task',
    milestone: 'd7',
    title: 'Book the kennel',
    reason: '',
    inputs: '',
    source: 'user',
    done: false,
    ...overrides,
  };
}
