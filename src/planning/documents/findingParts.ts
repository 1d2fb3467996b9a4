import { NOT_IN_DATA_MESSAGE, type Finding, type Link } from '../../model/finding';
import type { TaskDraft } from '../../model/task';
import { getPassportName } from '../../reference/entry/nationalities';
import { findOfficialPage } from '../../reference/entry/portals';
import { formatTripDates } from '../route/tripDates';
import type { Crossing } from './crossing';

/** A labelled value, shown as one row. */
export interface Fact {
  label: string;
  value: string;
}

export function createDocumentTask(
  key: string,
  fields: Omit<TaskDraft, 'id' | 'section'>,
): TaskDraft {
  return { id: `documents:${key}`, section: 'Documents', ...fields };
}

/** The `inputs` of a task that holds for one passport on these dates only. */
export function describeTravel({ trip, nationality }: Crossing): string {
  return `${getPassportName(nationality)}, ${formatTripDates(trip)}`;
}

export function findOfficialLink(countryCode: string): Link | undefined {
  const page = findOfficialPage(countryCode);
  return page && { label: `Check: ${page.sourceName}`, url: page.sourceUrl };
}

export function createMissingFinding(id: string, title: string, countryCode: string): Finding {
  const link = findOfficialLink(countryCode);
  return { id, origin: 'missing', status: 'verify', title, reason: NOT_IN_DATA_MESSAGE, link };
}
