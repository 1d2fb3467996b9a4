import { removeDuplicates } from '../../model/collections';
import { formatDate } from '../../model/dateFormat';
import { formatList, joinSentences } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { Units } from '../../model/units';
import { getCityName } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import { listStays } from '../route/stays';
import { formatTripDates } from '../route/tripDates';
import type { DocumentGroup, PlanDocument } from './documentModel';
import {
  EXPORT_SECTION_TITLES,
  EXPORT_SECTIONS,
  formatPrivateDetails,
  type ExportSection,
} from './exportOptions';
import type { RedactedPlan } from './redactPlan';
import { listConnectionGroups, listDocumentGroups, listHealthGroups } from './sections/checks';
import { listEmergencyGroups, listPlaybookGroups } from './sections/emergency';
import { listDepartureGroups, listItineraryGroups } from './sections/itinerary';
import { listMoneyGroups, listPackingGroups, listTaskGroups } from './sections/preparation';
import { listSummaryGroups } from './sections/summary';

type GroupBuilder = (plan: RedactedPlan, units: Units) => DocumentGroup[];

const GROUP_BUILDERS: Record<ExportSection, GroupBuilder> = {
  itinerary: listItineraryGroups,
  documents: listDocumentGroups,
  connections: listConnectionGroups,
  departureDay: listDepartureGroups,
  tasks: listTaskGroups,
  packing: listPackingGroups,
  health: listHealthGroups,
  money: listMoneyGroups,
  emergency: listEmergencyGroups,
  playbooks: listPlaybookGroups,
};

/** "London to Tokyo (Japan) and Seoul (South Korea)" */
function formatRoute(trip: Trip): string {
  const places = listStays(trip).map(
    ({ airport }) => `${airport.city} (${getCountryName(airport.countryCode)})`,
  );
  return `${getCityName(trip.originAirport)} to ${formatList(removeDuplicates(places))}`;
}

function formatFootnote({ context, excludedDetails }: RedactedPlan): string {
  return joinSentences([
    `Made with Runup on ${formatDate(context.today)}. All times are local.`,
    'Rules change: check anything marked Verify with its source.',
    excludedDetails.length > 0 &&
      `This copy leaves out the ${formatPrivateDetails(excludedDetails)}.`,
    'Passport dates are never shown.',
  ]);
}

/** A section that has nothing to show is left out. */
export function buildPlanDocument(
  plan: RedactedPlan,
  sections: readonly ExportSection[],
  units: Units,
): PlanDocument {
  const { trip, context } = plan;
  const travellerName = context.profile.name.trim();
  return {
    overline: travellerName ? `Trip plan for ${travellerName}` : 'Trip plan',
    title: trip.name,
    subtitle: `${formatRoute(trip)}\n${formatTripDates(trip)}`,
    summary: listSummaryGroups(plan),
    footnote: formatFootnote(plan),
    sections: EXPORT_SECTIONS.filter((section) => sections.includes(section))
      .map((section) => ({
        title: EXPORT_SECTION_TITLES[section],
        // The card can then be printed and carried on its own.
        startsNewPage: section === 'emergency',
        groups: GROUP_BUILDERS[section](plan, units).filter(({ rows }) => rows.length > 0),
      }))
      .filter(({ groups }) => groups.length > 0),
  };
}
