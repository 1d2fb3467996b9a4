import type { TripSummary } from '../../model/chat';
import type { IsoDate } from '../../model/dates';
import type { Citation, Finding, Link, Status } from '../../model/finding';
import { DEFAULT_PREFERENCES } from '../../model/preferences';
import { EMPTY_PROFILE } from '../../model/profile';
import { createTrip, type Trip } from '../../model/trip';
import { findAirport } from '../../reference/places/airports';
import { getCountryNameInSentence } from '../../reference/places/countries';
import type { PlanContext } from '../context';
import { findOfficialLink } from '../documents/findingParts';
import { listRuleFindings } from '../documents/findings';
import { checkDomesticTrip } from '../documents/homeChecks';
import { ADDED_MINUTES } from '../flights/estimate';
import { listConnectionFindings } from '../flights/findings';
import { listHealthFindings } from '../health/findings';
import { isSameCity, listJourneys } from '../route/journeys';
import { isDomesticTrip, listStayCountries } from '../route/stays';

/** Bounds the prompt. Each subject has its own limit, so that none can displace another. */
const MAX_FINDINGS_PER_SUBJECT = 30;

/** A finding as the model receives and cites it. */
export interface AskFact {
  id: string;
  status: Status;
  text: string;
  source?: Link;
  citation?: Citation;
}

/** The summary has no origin. Empty when the legs do not reveal it either. */
function inferOriginAirport({ destination, returnDate, legs }: TripSummary): string {
  const [firstLeg] = legs;
  if (!firstLeg) return '';
  const isHomeboundOnly = returnDate !== undefined && isSameCity(firstLeg.from, destination);
  return isHomeboundOnly ? (legs.at(-1) ?? firstLeg).to : firstLeg.from;
}

/** Assumes one ticket and through-checked bags, which the summary does not state. */
function createTripFromSummary(summary: TripSummary): Trip {
  const { destination, departDate, returnDate } = summary;
  const trip = createTrip(
    'summary',
    {
      name: '',
      type: returnDate ? 'return' : 'oneWay',
      originAirport: inferOriginAirport(summary),
      destAirport: destination,
      destCountry: findAirport(destination)?.countryCode ?? '',
      departDate,
      returnDate,
      passports: [],
      activities: [],
      luggagePlan: 'mixed',
      allowanceKg: 0,
      preferences: DEFAULT_PREFERENCES,
    },
    0,
  );
  const legs = summary.legs.map(({ from, to, dep, arr }, index) => ({
    id: String(index),
    flightNo: '',
    fromAirport: from,
    toAirport: to,
    depLocal: dep,
    arrLocal: arr,
    bookingGroup: 'A',
    bagsThrough: true,
  }));
  return { ...trip, legs };
}

function listOfficialPageFindings(trip: Trip): Finding[] {
  return listStayCountries(trip).flatMap((countryCode): Finding[] => {
    const link = findOfficialLink(countryCode);
    if (!link) return [];
    const title = `Where to confirm the entry rules of ${getCountryNameInSentence(countryCode)}`;
    const id = `ask:official-page:${countryCode}`;
    return [{ id, origin: 'guidance', status: 'info', title, reason: `${link.label}.`, link }];
  });
}

const ESTIMATE_CAVEAT: Finding = {
  id: 'ask:estimate-caveat',
  origin: 'estimate',
  status: 'verify',
  title: 'These connection estimates are the best case',
  reason: `Add ${ADDED_MINUTES.separateTickets} minutes for separate tickets, ${ADDED_MINUTES.terminalChange} for a change of terminal and ${ADDED_MINUTES.bagsNotThrough} for collecting bags. Collecting bags can also mean entering the country.`,
};

function listSummaryConnectionFindings(
  trip: Trip,
  context: PlanContext,
  nationalities: string[],
): Finding[] {
  const findings = listConnectionFindings(trip, context, nationalities);
  // "A terminal is not entered" would be false for a user who entered it: the summary omits it.
  const knownFindings = findings.filter(({ id }) => !id.startsWith('flights:terminals:'));
  const hasConnection = listJourneys(trip).some(({ legs }) => legs.length > 1);
  return hasConnection ? [ESTIMATE_CAVEAT, ...knownFindings] : knownFindings;
}

/** A pass such as "no yellow fever certificate needed" depends on where the trip starts. */
function listSummaryHealthFindings(
  trip: Trip,
  context: PlanContext,
  nationalities: string[],
): Finding[] {
  const isOriginKnown = trip.originAirport !== '';
  // Health notes read only the nationality, to tell a visitor from a resident.
  const passports = nationalities.map((nationality) => ({
    id: nationality,
    nationality,
    issueDate: '',
    expiryDate: '',
    isPrimary: false,
  }));
  return listHealthFindings({ ...trip, passports }, context).filter(
    ({ status }) => isOriginKnown || status !== 'pass',
  );
}

function toFactContent({ status, title, reason, citation, link }: Finding): Omit<AskFact, 'id'> {
  const source = citation ? { label: citation.sourceName, url: citation.sourceUrl } : link;
  return { status, text: `${title}\n${reason}`, source, citation };
}

/** Runs the checks behind the app's screens on what a trip summary reveals. */
export function listFacts(summary: TripSummary, today: IsoDate): AskFact[] {
  if (!findAirport(summary.destination)) return [];
  const trip = createTripFromSummary(summary);
  const context: PlanContext = { today, profile: EMPTY_PROFILE, savedTrips: [] };
  const findingsBySubject = [
    listRuleFindings(trip, summary.nationalities, context),
    isDomesticTrip(trip) ? [checkDomesticTrip(trip)] : [],
    listSummaryConnectionFindings(trip, context, summary.nationalities),
    listSummaryHealthFindings(trip, context, summary.nationalities),
    listOfficialPageFindings(trip),
  ];
  const contents = findingsBySubject
    .flatMap((findings) => findings.slice(0, MAX_FINDINGS_PER_SUBJECT))
    .map(toFactContent);
  // Both nationalities of a dual citizen can give the same finding.
  const contentsByText = new Map(contents.map((content) => [content.text, content]));
  return [...contentsByText.values()].map((content, index) => ({
    ...content,
    id: `fact-${index + 1}`,
  }));
}
