import { buildTrip } from '../../../dev/samples/builders';
import { buildSampleTrips } from '../../../dev/samples/sampleTrips';
import { buildMedication } from '../../../test/support/healthFixtures';
import { buildContext, TEST_TODAY } from '../../../test/support/planContext';
import { groupBy } from '../../model/collections';
import { listAirports } from '../../reference/places/airports';
import { summarizePlan } from '../overview/sectionSummaries';
import { buildTimeline } from './timeline';

/** About four lines on a phone. */
const MAX_REASON_LENGTH = 160;
/** Any rule can gain this sentence as its source ages, so it is not counted. */
const OUTDATED_SOURCE_NOTE = ' Verify: our source is more than a year old.';

const context = buildContext();
const medications = ['Co-codamol 30/500', 'Ritalin', 'Sertraline', 'Levothyroxine'].map((name) =>
  buildMedication(name),
);
const airportsByCountry = groupBy(listAirports(), ({ countryCode }) => countryCode);
const trips = [
  ...buildSampleTrips(TEST_TODAY),
  ...[...airportsByCountry.values()].map(([{ iata }]) =>
    buildTrip({ destAirport: iata, medications }),
  ),
];

function listLongReasons(items: { reason: string }[]) {
  return items
    .map(({ reason }) => reason.replace(OUTDATED_SOURCE_NOTE, ''))
    .filter(({ length }) => length > MAX_REASON_LENGTH);
}

test('every task has a short reason, for a trip to any country', () => {
  expect(listLongReasons(trips.flatMap((trip) => buildTimeline(trip, context)))).toEqual([]);
});

test('every overview alert has a short reason, for a trip to any country', () => {
  const summaries = trips.flatMap((trip) => Object.values(summarizePlan(trip, context)));
  expect(listLongReasons(summaries.flatMap(({ alert }) => alert ?? []))).toEqual([]);
});
