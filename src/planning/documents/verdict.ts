import { findMostSevere, type Finding, type Status } from '../../model/finding';
import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { memoizePlan } from '../context';
import { listAirsideVisaFindings } from '../flights/findings';
import { listYellowFeverFindings } from '../health/yellowFever';
import { getTaskState } from '../timeline/taskState';
import type { BorderPlan } from './borderPlan';
import { planDocuments } from './documentPlan';
import type { PassportOption } from './passportChoice';
import { collectTasks, isTaskDone } from './tasks';
import { describeVerdict, listUnresolvedEntries } from './verdictSentence';

interface Badge {
  status: Status;
  label: string;
}

export interface Verdict {
  badge: Badge;
  sentence: string;
  /** The passport in use at the most difficult unresolved border, or else at the destination. */
  leadOption?: PassportOption;
  /** The worst finding that is still open, from Verify upwards. */
  mainProblem?: Finding;
  /** Where a yellow fever certificate is or may be needed. */
  certificates: Finding[];
  /** Where a connection may need a visa or authorisation although it crosses no border. */
  airsideVisas: Finding[];
  tasks: TaskDraft[];
  nextTask?: TaskDraft;
}

/**
 * A tick settles a finding, except a fail or a passport warning: only new facts change those.
 * An open application counts as a warning, also when its source makes it a Verify item.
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
    if (isTaskDone(trip, finding)) return [];
    if (applicationIds.includes(id))
      return { ...finding, status: 'warn', reason: finding.task?.reason ?? finding.reason };
    return status === 'warn' || status === 'verify' ? finding : [];
  });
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
  const airsideVisas = listAirsideVisaFindings(trip, context);
  const findings = [...plan.findings, ...airsideVisas, ...certificates];
  const tasks = collectTasks(findings);
  const openTasks = tasks.filter((task) => !getTaskState(trip, task).done);
  // No tick makes up for a missing passport.
  const problems =
    plan.kind === 'passportMissing' ? findings : listOpenProblems(trip, findings, plan.borders);
  const mainProblem = findMostSevere(problems);
  const options = plan.borders.map(({ selected }) => selected);
  return {
    badge: getBadge(problems),
    sentence: `${describeVerdict(trip, options, airsideVisas, mainProblem)}.`,
    leadOption: listUnresolvedEntries(trip, options)[0] ?? options[0],
    mainProblem,
    certificates,
    airsideVisas,
    tasks,
    nextTask: openTasks.find(({ id }) => id === mainProblem?.task?.id) ?? openTasks[0],
  };
});
