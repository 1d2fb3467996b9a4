import type { Finding } from '../../model/finding';
import type { Trip } from '../../model/trip';
import { memoizePlan, type PlanContext } from '../context';
import type { BorderPlan } from './borderPlan';
import { listBorders } from './borders';
import { createCrossing } from './crossing';
import { mergeFindings, planDocuments } from './documentPlan';
import { answerEntry, type EntryAnswer } from './entryAnswer';
import { hasRightOfEntry } from './entryRequirement';
import { listArrivalCardFindings, listEuropeanSystemFindings } from './formalities';
import { describePassportRule } from './passportChecks';
import { findDualCitizenFinding, listPassportSteps } from './passportChoice';
import { listProofFindings } from './proofs';
import { isTaskDone } from './tasks';

function describePassportSteps({ border, selected }: BorderPlan): Finding {
  return {
    id: `documents:passport-steps:${border.area}`,
    origin: 'guidance',
    status: 'info',
    title: `Which passport to show for ${border.nameInSentence}`,
    reason: listPassportSteps(selected)
      .map(({ label, value }) => `${label}: ${value}.`)
      .join(' '),
  };
}

/** An application stops being a warning once its task is done. */
export function getEntryFinding(
  trip: Trip,
  { finding, isApplicationNeeded }: EntryAnswer,
): Finding {
  return isApplicationNeeded && isTaskDone(trip, finding)
    ? { ...finding, status: 'info' }
    : finding;
}

/** Everything on the Documents screen except yellow fever, which belongs to the health findings. */
export const listDocumentFindings = memoizePlan((trip, context): Finding[] => {
  const { findings, borders } = planDocuments(trip, context);
  const dualBorders = borders.filter(({ recommendation }) => recommendation);
  const currentFindings = findings.map((finding) => {
    const entry = borders.find(({ selected }) => selected.entry.finding === finding)?.selected
      .entry;
    return entry ? getEntryFinding(trip, entry) : finding;
  });
  return [...currentFindings, ...dualBorders.map(describePassportSteps)];
});

/** The checks of the passport in use at each border. */
export const listPassportFindings = memoizePlan((trip, context): Finding[] =>
  mergeFindings(
    planDocuments(trip, context).borders.flatMap(({ selected }) => selected.passportFindings),
  ),
);

/** The rules that apply at each border. Reads nothing from `trip.passports`. */
export function listRuleFindings(
  trip: Trip,
  nationalities: string[],
  { today }: PlanContext,
): Finding[] {
  return listBorders(trip)
    .flatMap((border) =>
      nationalities.map((nationality) =>
        createCrossing({ trip, today, border, nationality }, nationalities),
      ),
    )
    .filter(({ entitledNationality }) => !entitledNationality)
    .flatMap((crossing) => [
      answerEntry(crossing).finding,
      hasRightOfEntry(crossing.requirement.category) ? undefined : describePassportRule(crossing),
      findDualCitizenFinding(crossing, nationalities),
      ...listArrivalCardFindings(crossing),
      ...listEuropeanSystemFindings(crossing),
      ...listProofFindings(crossing),
    ])
    .filter((finding) => finding !== undefined);
}
