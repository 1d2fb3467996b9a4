import { getDatePart, type IsoDate } from '../../model/dates';
import { NOT_IN_DATA_MESSAGE, type Finding, type Status } from '../../model/finding';
import { isPermitValidOn, type Permit } from '../../model/passport';
import { joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getPassportName } from '../../reference/entry/nationalities';
import type { Airport } from '../../reference/places/airports';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea, getEntryCountry } from '../../reference/places/entryAreas';
import { getDifficulty, getEntryRequirement, hasRightOfEntry } from '../documents/entryRequirement';
import { findOfficialLink } from '../documents/findingParts';
import { describePermit } from '../documents/permits';
import { createRuleFinding } from '../ruleFinding';
import { addConfirmTask, type EstimatedLayover } from './connection';
import { describeEntryCause, getAreaName } from './landsideStops';
import type { BorderStop } from './layovers';
import {
  applyEntryRules,
  getTransitRequirement,
  TRANSIT_OUTCOMES,
  type PassportEntry,
  type TransitOutcome,
  type TransitRequirement,
} from './transitRequirement';

export interface Traveller extends Pick<Trip, 'passports' | 'documents'> {
  nationalities: readonly string[];
  /** The entry areas in which a journey of the trip starts or ends. */
  stayAreas: ReadonlySet<string | undefined>;
  today: IsoDate;
}

export interface TransitCheck {
  /** False for an area where the trip also stays, because Documents covers that entry. */
  mayNeedVisa: boolean;
  /** A finding that holds for every connection in the area has the same id at each. */
  findings: Finding[];
}

type Assessment = PassportEntry & { requirement: TransitRequirement };

const STATUSES: Record<TransitOutcome, Status> = {
  notNeeded: 'info',
  doubtful: 'verify',
  noRule: 'verify',
  mayBeNeeded: 'warn',
};

/** Leaves out an expired passport, unless there is no other. */
function listUsableNationalities(
  { nationalities, passports }: Traveller,
  date: IsoDate,
): readonly string[] {
  const usable = nationalities.filter((code) =>
    passports.every(({ nationality, expiryDate }) => nationality !== code || expiryDate >= date),
  );
  return usable.length > 0 ? usable : nationalities;
}

function compareAssessments(left: Assessment, right: Assessment): number {
  return (
    TRANSIT_OUTCOMES.indexOf(left.requirement.outcome) -
      TRANSIT_OUTCOMES.indexOf(right.requirement.outcome) ||
    getDifficulty(left.entry) - getDifficulty(right.entry)
  );
}

function createMissingRuleFinding(
  content: Pick<Finding, 'id' | 'title' | 'reason' | 'status'>,
  airport: Airport,
): Finding {
  return {
    ...content,
    origin: 'missing',
    reason: `${NOT_IN_DATA_MESSAGE}. ${content.reason}`,
    link: findOfficialLink(airport.countryCode),
  };
}

/** Anything but a recent rule that needs no visa becomes a confirm item. */
function createRequirementFinding(
  { id, title, taskTitle, inputs }: Record<'id' | 'title' | 'taskTitle' | 'inputs', string>,
  { outcome, reason, citation }: TransitRequirement,
  airport: Airport,
  today: IsoDate,
): Finding {
  const content = { id, title, reason, status: STATUSES[outcome] };
  const finding = citation
    ? createRuleFinding(content, citation, today)
    : createMissingRuleFinding(content, airport);
  if (finding.status === 'info') return finding;
  const milestone = outcome === 'mayBeNeeded' ? 'd60' : 'd30';
  return addConfirmTask(finding, { milestone, title: taskTitle, inputs });
}

function getTransitTitle(
  { outcome, document = 'a visa or authorisation' }: TransitRequirement,
  areaName: string,
): string {
  const titles: Record<TransitOutcome, string> = {
    notNeeded: `No transit visa expected for ${areaName}`,
    doubtful: `Check the transit rules for ${areaName}`,
    noRule: `We hold no transit visa rule for ${areaName}`,
    mayBeNeeded: `You may need ${document} to pass through ${areaName}`,
  };
  return titles[outcome];
}

function describeHeldPermission(
  permit: Permit | undefined,
  isStayArea: boolean,
): string | undefined {
  if (permit) return `Check that your ${describePermit(permit)} covers this connection.`;
  return isStayArea
    ? 'You also stay there on this trip, so check that your permission covers both.'
    : undefined;
}

function createTransitFinding(
  { airport, entryCause }: BorderStop,
  { nationality, requirement }: Assessment,
  permits: readonly Permit[],
  { stayAreas, today }: Traveller,
): Finding {
  const area = getEntryArea(airport.countryCode);
  // Airside lists differ between Schengen states, so those findings are per country.
  const scope = entryCause ? `landside:${area}` : `airside:${airport.countryCode}`;
  const name = entryCause ? getAreaName(airport) : getCountryNameInSentence(airport.countryCode);
  const permit = permits.find(({ countryCode }) => getEntryArea(countryCode) === area);
  const reason = joinSentences([
    entryCause && describeEntryCause(airport, entryCause),
    requirement.reason,
    requirement.outcome === 'mayBeNeeded' && describeHeldPermission(permit, stayAreas.has(area)),
  ]);
  const labels = {
    id: `flights:transit:${scope}:${requirement.outcome}`,
    title: getTransitTitle(requirement, name),
    taskTitle: `Confirm what you need to pass through ${name}`,
    inputs: getPassportName(nationality),
  };
  return createRequirementFinding(labels, { ...requirement, reason }, airport, today);
}

/** The entry area in the id of a landside transit finding. Undefined for any other id. */
export function findLandsideArea(findingId: string): string | undefined {
  return /^flights:transit:landside:(\w+)/.exec(findingId)?.[1];
}

export function isAirsideVisaFinding({ id, status }: Finding): boolean {
  return id.startsWith('flights:transit:airside:') && status === STATUSES.mayBeNeeded;
}

function createExemptionFinding(
  { nationality, requirement: { exemption } }: Assessment,
  airport: Airport,
  permits: readonly Permit[],
): Finding | undefined {
  if (!exemption) return undefined;
  const permit = permits.find(({ kind, countryCode }) =>
    exemption.exemptPermits?.[kind].includes(getEntryCountry(countryCode)),
  );
  return {
    id: `flights:exemption:${exemption.id}`,
    status: 'verify',
    origin: 'rule',
    citation: exemption.citation,
    title: permit
      ? `Your ${describePermit(permit)} may exempt you in ${airport.city}`
      : `Transit visa exemptions in ${airport.city}`,
    reason: joinSentences([exemption.text, exemption.nationalityNotes?.[nationality]]),
  };
}

/** The first airline can treat the stop as the destination, and check its entry rules. */
function createStopEntryFinding(
  passport: PassportEntry,
  airport: Airport,
  today: IsoDate,
): Finding {
  const requirement = applyEntryRules(passport);
  const name = getAreaName(airport);
  const labels = {
    id: `flights:stopEntry:${getEntryArea(airport.countryCode)}`,
    title: `Entry rules for ${name} may apply too`,
    taskTitle: `Confirm whether you must be able to enter ${name}`,
    inputs: getPassportName(passport.nationality),
  };
  const reason = `On separate tickets the first airline can treat ${airport.city} as your destination. ${requirement.reason}`;
  return createRequirementFinding(labels, { ...requirement, reason }, airport, today);
}

function createNoPassportFinding(airport: Airport): Finding {
  return {
    id: `flights:noPassport:${getEntryArea(airport.countryCode)}`,
    status: 'warn',
    origin: 'missing',
    title: `This route passes through ${getAreaName(airport)}`,
    reason: 'Add your passport to the trip, so that we can check the transit rules.',
  };
}

export function createRepeatTransitFinding(airport: Airport, layoverId: string): Finding {
  return {
    id: `flights:repeatTransit:${layoverId}:${airport.iata}`,
    status: 'info',
    origin: 'guidance',
    title: `You pass through ${getAreaName(airport)} again in ${airport.city}`,
    reason: 'Check that any visa or authorisation for the earlier connection also covers this one.',
  };
}

/** Checks an area that a journey passes through, on the chosen or else the easiest passport. */
export function checkTransit(
  stop: BorderStop,
  layover: EstimatedLayover,
  traveller: Traveller,
): TransitCheck {
  const { airport, entryCause } = stop;
  const { nationalities, documents, stayAreas, today } = traveller;
  const area = getEntryArea(airport.countryCode);
  const date = getDatePart(layover.arriving.leg.arrLocal);
  const permits = documents.permits.filter((permit) => isPermitValidOn(permit, date));
  const passports = listUsableNationalities(traveller, date).map((nationality) => ({
    nationality,
    entry: getEntryRequirement(nationality, airport.countryCode, date, { nationalities, permits }),
  }));
  if (passports.some(({ entry }) => hasRightOfEntry(entry.category)))
    return { mayNeedVisa: false, findings: [] };

  const assessments = passports
    .map((passport) => ({
      ...passport,
      requirement: getTransitRequirement(stop, passport, layover),
    }))
    .sort(compareAssessments);
  const choice = documents.passportChoices.find(({ entryArea }) => entryArea === area);
  const assessment =
    assessments.find(({ nationality }) => nationality === choice?.nationality) ?? assessments[0];
  if (!assessment) return { mayNeedVisa: false, findings: [createNoPassportFinding(airport)] };

  const needsEntryRules = layover.hasSeparateTickets && !entryCause;
  const findings = [
    createTransitFinding(stop, assessment, permits, traveller),
    createExemptionFinding(assessment, airport, permits),
    needsEntryRules ? createStopEntryFinding(assessment, airport, today) : undefined,
  ];
  return {
    mayNeedVisa: assessment.requirement.outcome === 'mayBeNeeded' && !stayAreas.has(area),
    findings: findings.filter((finding) => finding !== undefined),
  };
}
