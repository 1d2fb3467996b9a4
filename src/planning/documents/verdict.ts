import { findMostSevere, type Finding, type Status } from '../../model/finding';
import type { TaskDraft } from '../../model/task';
import { capitalizeFirst } from '../../model/text';
import type { Trip } from '../../model/trip';
import { memoizePlan } from '../context';
import { listYellowFeverFindings } from '../health/yellowFever';
import { getTaskState } from '../timeline/taskState';
import type { BorderPlan } from './borderPlan';
import { planDocuments, type DocumentPlan } from './documentPlan';
import type { EntryAnswer } from './entryAnswer';
import { getDifficulty } from './entryRequirement';
import { getPermissionName } from './entryWording';
import { collectTasks } from './tasks';

interface Badge {
  status: Status;
  label: string;
}

export interface Verdict {
  badge: Badge;
  sentence: string;
  /** The answer at the border that needs the most attention. */
  leadEntry?: EntryAnswer;
  /** The worst finding that is still open, from Verify upwards. */
  mainProblem?: Finding;
  /** Where a yellow fever certificate is or may be needed. */
  certificates: Finding[];
  tasks: TaskDraft[];
  nextTask?: TaskDraft;
}

function isTicked(trip: Trip, { task }: Finding): boolean {
  return task !== undefined && getTaskState(trip, task).done;
}

/**
 * A tick settles a finding, except a fail or a passport warning: only new facts change those.
 * An application that is still to be made counts as a warning.
 */
function listOpenProblems(trip: Trip, findings: Finding[], borders: BorderPlan[]): Finding[] {
  const options = borders.map(({ selected }) => selected);
  const passportFindings = options.flatMap((option) => option.passportFindings);
  const applicationIds = options.flatMap(({ entry }) =>
    entry.isApplicationNeeded ? entry.finding.id : [],
  );
  return findings.flatMap((finding): Finding | [] => {
    const { id, status } = finding;
    if (status === 'fail' || (status === 'warn' && passportFindings.includes(finding)))
      return finding;
    if (isTicked(trip, finding)) return [];
    if (applicationIds.includes(id)) return { ...finding, status: 'warn' };
    return status === 'warn' || status === 'verify' ? finding : [];
  });
}

function findLeadBorder(trip: Trip, borders: BorderPlan[]): BorderPlan | undefined {
  const getRank = ({ selected: { entry, crossing } }: BorderPlan): number => {
    const isSettled = entry.finding.status !== 'fail' && isTicked(trip, entry.finding);
    if (isSettled) return -1;
    const isCovered = crossing.permit && entry.finding.status === 'verify';
    return getDifficulty(isCovered ? { category: 'visaFree' } : crossing.requirement);
  };
  return [...borders].sort((left, right) => getRank(right) - getRank(left))[0];
}

function writeSentence(
  trip: Trip,
  plan: DocumentPlan,
  lead: BorderPlan,
  mainProblem: Finding | undefined,
): string {
  if (mainProblem?.status === 'fail') return `${mainProblem.title}.`;
  const { entry, crossing } = lead.selected;
  const isApplied = entry.isApplicationNeeded && isTicked(trip, entry.finding);
  const clause = isApplied
    ? `you have applied for your ${getPermissionName(crossing)}`
    : entry.clause;
  const passportWarning = plan.borders
    .flatMap(({ selected }) => selected.passportFindings)
    .find(({ status }) => status === 'warn');
  const isObstacle =
    !isApplied &&
    (entry.isApplicationNeeded ||
      entry.finding.status === 'warn' ||
      crossing.requirement.lapsedOn ||
      entry.finding.origin === 'missing');
  if (passportWarning) return `${passportWarning.title}${isObstacle ? `, and ${clause}` : ''}.`;
  if (isObstacle) return `${capitalizeFirst(clause)}.`;
  if (mainProblem?.status === 'warn') return `${mainProblem.title}.`;
  return `Your passport passes our checks, and ${clause}.`;
}

function getBadge(problems: Finding[]): Badge {
  const status = findMostSevere(problems)?.status ?? 'pass';
  const labels: Partial<Record<Status, string>> = {
    fail: 'Fail',
    warn: 'Action needed',
    verify: `${collectTasks(problems).length} to verify`,
  };
  return { status, label: labels[status] ?? 'Checks pass' };
}

export function getBorderBadge(trip: Trip, plan: BorderPlan): Badge {
  return getBadge(listOpenProblems(trip, plan.findings, [plan]));
}

export const getVerdict = memoizePlan((trip, context): Verdict => {
  const plan = planDocuments(trip, context);
  const certificates = listYellowFeverFindings(trip, context).filter(({ task }) => task);
  const findings = [...plan.findings, ...certificates];
  const tasks = collectTasks(findings);
  const openTasks = tasks.filter((task) => !getTaskState(trip, task).done);
  // No tick makes up for a missing passport.
  const problems =
    plan.kind === 'passportMissing' ? findings : listOpenProblems(trip, findings, plan.borders);
  const mainProblem = findMostSevere(problems);
  const lead = findLeadBorder(trip, plan.borders);
  return {
    badge: getBadge(problems),
    sentence: lead
      ? writeSentence(trip, plan, lead, mainProblem)
      : `${mainProblem?.title ?? 'This is a domestic trip, so you need no passport or visa'}.`,
    leadEntry: lead?.selected.entry,
    mainProblem,
    certificates,
    tasks,
    nextTask: openTasks.find(({ id }) => id === mainProblem?.task?.id) ?? openTasks[0],
  };
});
