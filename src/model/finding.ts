import { formatDate } from './dateFormat';
import type { IsoDate } from './dates';
import type { TaskDraft } from './task';

export const NOT_IN_DATA_MESSAGE = 'Not in our data — check official source';

/** In ascending severity. */
const STATUSES = ['neutral', 'pass', 'info', 'verify', 'warn', 'fail'] as const;
export type Status = (typeof STATUSES)[number];

export interface Citation {
  sourceUrl: string;
  /** The publisher of `sourceUrl` as the user reads it: "UK government travel advice". */
  sourceName: string;
  /** The date of the source copy or, when `isAgeUnknown`, the day that the copy was read. */
  reviewedOn: IsoDate;
  isAgeUnknown?: boolean;
  basis: 'official' | 'secondHand';
}

export interface Link {
  label: string;
  url: string;
}

interface FindingContent {
  id: string;
  status: Status;
  title: string;
  reason: string;
  /** A page to act on, such as an application portal. */
  link?: Link;
  /** Makes the finding tickable. The timeline lists the same task. */
  task?: TaskDraft;
}

/** The result of any check. The union makes a citation mandatory for a finding about a rule. */
export type Finding = FindingContent &
  (
    | { origin: 'rule'; citation: Citation }
    | { origin: 'entered' | 'estimate' | 'guidance' | 'missing'; citation?: undefined }
  );

export function getSeverity(status: Status): number {
  return STATUSES.indexOf(status);
}

/** Returns the first of the items that have the highest severity. */
export function findMostSevere<Item extends { status: Status }>(
  items: readonly Item[],
): Item | undefined {
  let worst: Item | undefined;
  for (const item of items) {
    if (!worst || getSeverity(item.status) > getSeverity(worst.status)) worst = item;
  }
  return worst;
}

/** "Reviewed 22 Aug 2026 · official text" */
export function describeCitation({ reviewedOn, isAgeUnknown, basis }: Citation): string {
  const age = isAgeUnknown ? ', age of the copy unknown' : '';
  const basisLabel = basis === 'official' ? 'official text' : 'second-hand';
  return `Reviewed ${formatDate(reviewedOn)}${age} · ${basisLabel}`;
}
