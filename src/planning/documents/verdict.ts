import { findMostSevere, type Finding, type Status } from '../../model/finding';
import type { TaskDraft } from '../../model/task';
import { capitalizeFirst } from '../../model/text';
import type { Trip } from '../../model/trip';
import { memoizePlan } from '../context';
import { listYellowFeverFindings } from '../health/yellowFever';
import { getTaskState } from '../timeline/taskState';
import type { BorderPlan } from './borderPlan';
import { planDocuments } from './documentPlan';
import { getDifficulty } from './entryRequirement';
import { getPermissionName } from './entryWording';
import type { PassportOption } from './passportChoice';
import { collectTasks, isTicked } from './tasks';

const NEED_PREFIX = 'you need ';

interface Badge {
  status: Status;
  label: string;
}

export interface Verdict {
  badge: Badge;
  sentence: string;
  /** The passport in use at the border that needs the most attention. */
  leadOption?: PassportOption;
  /** The worst finding that is still open, from Verify upwards. */
  mainProblem?: Finding;
  /** Where a yellow fever certificate is or may be needed. */
  certificates: Finding[];
  tasks: TaskDraft[];
  nextTask?: TaskDraft;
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
    if (applicationIds.includes(id))
      return { ...finding, status: 'warn', reason: finding.task?.reason ?? finding.reason };
    return status === 'warn' || status === 'verify' ? finding : [];
  });
}

/** True while something other than the passport itself could stop the user at this border. */
function isObstacle(
  trip: Trip,
  { entry, crossing: { requirement, permit } }: PassportOption,
): boolean {
  const { finding, isApplicationNeeded } = entry;
  const isUnsettled =
    !permit && (requirement.lapsedOn !== undefined || requirement.category === 'unknown');
  if (finding.status === 'fail') return true;
  return (
    !isTicked(trip, finding) && (isApplicationNeeded || isUnsettled || finding.status === 'warn')
  );
}

/** "you need a visa for India and an e-visa for Vietnam" */
function describeObstacles([first, ...others]: PassportOption[]): string | undefined {
  const [second] = others;
  if (!first || !second) return first?.entry.clause;
  if (others.length > 1)
    return `${first.entry.clause}, and ${others.length} more borders need attention`;
  const sharesVerb = [first, second].every(({ entry }) => entry.clause.startsWith(NEED_PREFIX));
  return sharesVerb
    ? `${first.entry.clause} and ${second.entry.clause.slice(NEED_PREFIX.length)}`
    : `${first.entry.clause}, and ${second.entry.clause}`;
}

/** `options` are the passports in use, hardest border first. */
function writeSentence(
  trip: Trip,
  options: PassportOption[],
  mainProblem: Finding | undefined,
): string {
  const [hardest] = options;
  if (!hardest) return mainProblem?.title ?? 'This is a domestic trip, with no border to cross';
  if (mainProblem?.status === 'fail') return mainProblem.title;

  const passportWarning = options
    .flatMap(({ passportFindings }) => passportFindings)
    .find(({ status }) => status === 'warn');
  const obstacles = describeObstacles(options.filter((option) => isObstacle(trip, option)));
  if (passportWarning || obstacles)
    return capitalizeFirst([passportWarning?.title, obstacles].filter(Boolean).join(', and '));
  if (mainProblem?.status === 'warn') return mainProblem.title;

  const { entry, crossing } = hardest;
  const clause = entry.isApplicationNeeded
    ? `you have applied for your ${getPermissionName(crossing)}`
    : entry.clause;
  return `Your passport passes our checks, and ${clause}`;
}

function getBadge(problems: Finding[]): Badge {
  const status = findMostSevere(problems)?.status ?? 'pass';
  const labels: Partial<Record<Status, string>> = {
    fail: 'Fail',
    warn: 'Attention',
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
  const options = plan.borders
    .map(({ selected }) => selected)
    .sort(
      (left, right) =>
        getDifficulty(right.crossing.requirement) - getDifficulty(left.crossing.requirement),
    );
  return {
    badge: getBadge(problems),
    sentence: `${writeSentence(trip, options, mainProblem)}.`,
    leadOption: options.find((option) => isObstacle(trip, option)) ?? options[0],
    mainProblem,
    certificates,
    tasks,
    nextTask: openTasks.find(({ id }) => id === mainProblem?.task?.id) ?? openTasks[0],
  };
});
