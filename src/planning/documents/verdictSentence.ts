import type { Finding } from '../../model/finding';
import { capitalizeFirst } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getDifficulty } from './entryRequirement';
import { describeApplication, describeVisaFreeEntry } from './entryWording';
import type { PassportOption } from './passportChoice';
import { isTaskDone } from './tasks';

const MAX_NAMED_BORDERS = 2;
const NEED_PREFIX = 'you need ';

/** True while something other than the passport itself could stop the user at this border. */
function isEntryUnresolved(trip: Trip, { entry, crossing }: PassportOption): boolean {
  const { finding, isApplicationNeeded } = entry;
  const { requirement, permit } = crossing;
  if (finding.status === 'fail') return true;
  if (isTaskDone(trip, finding)) return false;
  const isRuleUnknown = requirement.lapsedOn !== undefined || requirement.category === 'unknown';
  return isApplicationNeeded || finding.status === 'warn' || (isRuleUnknown && !permit);
}

/** The most difficult first. */
export function listUnresolvedEntries(trip: Trip, options: PassportOption[]): PassportOption[] {
  return options
    .filter((option) => isEntryUnresolved(trip, option))
    .sort(
      (left, right) =>
        getDifficulty(right.crossing.requirement) - getDifficulty(left.crossing.requirement),
    );
}

/** "you need a visa for India and an e-visa for Vietnam" */
function joinUnresolvedClauses(clauses: string[]): string {
  const [first, second] = clauses;
  if (clauses.length > MAX_NAMED_BORDERS)
    return `${first}, and ${clauses.length - 1} more borders need attention`;
  return second && clauses.every((clause) => clause.startsWith(NEED_PREFIX))
    ? `${first} and ${second.slice(NEED_PREFIX.length)}`
    : clauses.join(', and ');
}

function describeResolvedEntry({ entry, crossing }: PassportOption): string {
  return entry.isApplicationNeeded
    ? `you have applied for your ${describeApplication(crossing)}`
    : entry.clause;
}

/** Leaves out a connection that has no task. */
function listResolvedClauses(options: PassportOption[]): string[] {
  const namedOptions = options.filter(
    ({ crossing, entry }) => !crossing.border.connectionReason || entry.finding.task,
  );
  if (namedOptions.length > MAX_NAMED_BORDERS)
    return [`we see nothing left to apply for at your ${options.length} borders`];
  const crossings = namedOptions.map(({ crossing }) => crossing);
  const isVisaFree = crossings.every(
    ({ requirement, permit }) =>
      requirement.category === 'visaFree' && !requirement.lapsedOn && !permit,
  );
  return isVisaFree ? [describeVisaFreeEntry(crossings)] : namedOptions.map(describeResolvedEntry);
}

/** `options` are the passports in use, the destination's first. The result has no full stop. */
export function describeVerdict(
  trip: Trip,
  options: PassportOption[],
  airsideVisas: Finding[],
  mainProblem: Finding | undefined,
): string {
  const [destination] = options;
  if (!destination) return mainProblem?.title ?? 'This is a domestic trip, with no border to cross';
  if (mainProblem?.status === 'fail') return mainProblem.title;

  const unresolvedText = joinUnresolvedClauses([
    ...listUnresolvedEntries(trip, options).map(({ entry }) => entry.clause),
    ...airsideVisas
      .filter((finding) => !isTaskDone(trip, finding))
      .map(({ title }) => title.replace(/^You/, 'you')),
  ]);
  const passportWarning = options
    .flatMap(({ passportFindings }) => passportFindings)
    .find(({ status }) => status === 'warn');
  if (passportWarning)
    return unresolvedText
      ? `${passportWarning.title}, and ${unresolvedText}`
      : passportWarning.title;
  if (isEntryUnresolved(trip, destination)) return capitalizeFirst(unresolvedText);
  if (unresolvedText)
    return capitalizeFirst(`${describeResolvedEntry(destination)}, but ${unresolvedText}`);
  if (mainProblem?.status === 'warn') return mainProblem.title;
  const clauses = ['Your passport passes our checks', ...listResolvedClauses(options)];
  return `${clauses.slice(0, -1).join(', ')}, and ${clauses.at(-1)}`;
}
