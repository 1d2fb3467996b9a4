import type { Finding } from '../../model/finding';
import type { TravellerPassport } from '../../model/passport';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import type { Border } from './borders';
import { createCrossing, listNationalities, type Crossing } from './crossing';
import { answerEntry } from './entryAnswer';
import { getPermissionName } from './entryWording';
import { createDocumentTask, describeTravel, findOfficialLink } from './findingParts';
import { listArrivalCardFindings, listEuropeanSystemFindings } from './formalities';
import { checkPassport, getPassportStatus } from './passportChecks';
import {
  findChosenNationality,
  findDualCitizenFinding,
  recommendPassport,
  type PassportOption,
  type Recommendation,
} from './passportChoice';
import { listProofFindings } from './proofs';
import { findSchengenDays, type SchengenDays } from './schengenDays';

interface Formalities {
  schengenDays?: SchengenDays;
  arrivalCards: Finding[];
  europeanSystems: Finding[];
  proofs: Finding[];
}

export interface BorderPlan extends Formalities {
  border: Border;
  /** One for each passport, in the order entered. */
  options: PassportOption[];
  /** Set for dual citizens. */
  recommendation?: Recommendation;
  /** The user's choice, or else the recommended passport. Everything below follows it. */
  selected: PassportOption;
  dualCitizenRule?: Finding;
  /** Every finding of this border. Each Verify item among them has a task. */
  findings: Finding[];
}

function assessPassport(
  trip: Trip,
  border: Border,
  passport: TravellerPassport,
  { today }: PlanContext,
): PassportOption {
  const crossing = createCrossing(
    { trip, today, border, nationality: passport.nationality },
    listNationalities(trip),
  );
  const passportFindings = checkPassport(crossing, passport);
  const passportStatus = getPassportStatus(passportFindings);
  return { passport, crossing, entry: answerEntry(crossing), passportFindings, passportStatus };
}

/** One look at the official page settles a border's doubts, so they share one task. */
function addVerifyTask(finding: Finding, crossing: Crossing): Finding {
  if (finding.status !== 'verify' || finding.task) return finding;
  const { border, requirement } = crossing;
  const task = createDocumentTask(`verify:${border.area}`, {
    milestone: requirement.lapsedOn || requirement.category === 'unknown' ? 'd60' : 'd30',
    title: requirement.lapsedOn
      ? `Check whether you need a ${getPermissionName(crossing)} for ${border.nameInSentence}`
      : `Confirm the entry rules for ${border.nameInSentence}`,
    reason: requirement.lapsedOn
      ? 'The waiver that we know of ends before you arrive.'
      : 'We hold no recent official text for the items marked Verify.',
    inputs: describeTravel(crossing),
    url: finding.citation?.sourceUrl ?? findOfficialLink(border.countryCode)?.url,
  });
  return { ...finding, task };
}

function planFormalities(crossing: Crossing, { savedTrips }: PlanContext): Formalities {
  // They would only distract from a restriction.
  if (crossing.requirement.category === 'restricted' && !crossing.permit)
    return { arrivalCards: [], europeanSystems: [], proofs: [] };
  return {
    schengenDays: findSchengenDays(crossing, savedTrips),
    arrivalCards: listArrivalCardFindings(crossing),
    europeanSystems: listEuropeanSystemFindings(crossing),
    proofs: listProofFindings(crossing),
  };
}

/** Undefined while the trip has no passport. */
export function planBorder(
  trip: Trip,
  border: Border,
  context: PlanContext,
): BorderPlan | undefined {
  const options = trip.passports.map((passport) => assessPassport(trip, border, passport, context));
  const [first, second] = options;
  if (!first) return undefined;
  const recommendation = second && recommendPassport(first, second);
  const chosenNationality = findChosenNationality(trip, border.area);
  const selected =
    options.find(({ passport }) => passport.nationality === chosenNationality) ??
    recommendation?.option ??
    first;

  const { crossing } = selected;
  const dualCitizenRule = findDualCitizenFinding(crossing, listNationalities(trip));
  const formalities = planFormalities(crossing, context);
  const { schengenDays, arrivalCards, europeanSystems, proofs } = formalities;
  const findings = [
    ...selected.passportFindings,
    selected.entry.finding,
    dualCitizenRule,
    schengenDays?.finding,
    ...arrivalCards,
    ...europeanSystems,
    ...proofs,
  ].flatMap((finding) => (finding ? addVerifyTask(finding, crossing) : []));
  return { border, options, recommendation, selected, dualCitizenRule, ...formalities, findings };
}
