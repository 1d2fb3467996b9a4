import type { Finding } from '../../model/finding';
import type { TaskDraft } from '../../model/task';
import type { Addition, Estimate } from './estimate';
import type { Layover } from './layovers';

export const TIGHT_LABEL = 'Tight — confirm';

export type ConnectionFlag = Addition | 'overnight' | 'immigration' | 'transitVisa';

export const FLAG_LABELS: Record<ConnectionFlag, string> = {
  separateTickets: 'Separate tickets',
  terminalChange: 'Terminal change',
  airportChange: 'Airport change',
  bagsNotThrough: 'Bags to collect',
  overnight: 'Overnight',
  immigration: 'Immigration',
  transitVisa: 'Possible transit visa',
};

export interface EstimatedLayover extends Layover {
  /** Built from the route alone ("DEL-FRA-MUC"), so that ticks survive a change of dates. */
  id: string;
  city: string;
  estimate: Estimate | undefined;
}

/** A layover checked for one traveller. */
export interface Connection extends EstimatedLayover {
  flags: ConnectionFlag[];
  findings: Finding[];
}

/** Makes `finding` a confirm item, which the timeline lists under the same id. */
export function addConfirmTask(
  finding: Finding,
  task: Pick<TaskDraft, 'milestone' | 'title' | 'inputs'>,
): Finding {
  const { id, reason, link, citation } = finding;
  const url = link?.url ?? citation?.sourceUrl;
  return { ...finding, task: { ...task, id, reason, url, section: 'Connections' } };
}

export function listConfirmTasks(findings: readonly Finding[]): TaskDraft[] {
  return findings.flatMap(({ task }) => task ?? []);
}
