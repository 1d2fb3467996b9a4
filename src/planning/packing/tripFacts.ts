import { ACTIVITY_LABELS } from '../../model/activities';
import { countMinutesBetween, MINUTES_PER_HOUR } from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import type { Profile } from '../../model/profile';
import { formatCount } from '../../model/text';
import { hasCheckedBags, type Trip } from '../../model/trip';
import { listHealthTopicRecords, type HealthTopic } from '../../reference/health/healthTopics';
import { findAirport } from '../../reference/places/airports';
import { findCountry } from '../../reference/places/countries';
import { getHomeCurrency } from '../money/rates';
import { isDomesticTrip, listStayCountries, listStays } from '../route/stays';
import { resolveLeg } from '../route/timedLegs';
import { countTripDays, isTripLengthAssumed } from '../route/tripDates';
import { CONDITION_LABELS, type ExpectedConditions } from '../weather/conditions';
import { MAX_CLOTHING_DAYS } from './laundry';

const LONG_FLIGHT_MINUTES = 6 * MINUTES_PER_HOUR;
/** About six hours in the air. */
const LONG_FLIGHT_KM = 4500;
export const SEVERAL_DAYS = 5;
const MOSQUITO_TOPICS: HealthTopic[] = ['malaria', 'malariaAreas', 'dengue', 'zika'];
const TROPIC_LATITUDE = 23.5;

/** The facts that catalogue conditions may name, besides activities and weather conditions. */
export const TRIP_FACT_NAMES = [
  'always',
  'overnight',
  'severalDays',
  'overWeek',
  'overTwoWeeks',
  'international',
  'foreignCurrency',
  'longFlight',
  'checkedBag',
  'carryOnOnly',
  'children',
  'companions',
  'assistance',
  'medication',
  'mosquitoes',
] as const;

/** The facts that hold for a trip, each with the sentence that explains an item to the user. */
export type TripFacts = Map<string, string>;

function hasLongFlight(trip: Trip): boolean {
  const origin = findAirport(trip.originAirport);
  const destination = findAirport(trip.destAirport);
  if (origin && destination && getDistanceKm(origin, destination) >= LONG_FLIGHT_KM) return true;
  return trip.legs
    .map(resolveLeg)
    .some(
      ({ departure, arrival }) => countMinutesBetween(departure, arrival) >= LONG_FLIGHT_MINUTES,
    );
}

/** The advice covers whole countries. Outside the tropics the risk is seasonal, so weather decides. */
function hasMosquitoRisk(trip: Trip): boolean {
  return listStays(trip)
    .filter(({ airport }) => Math.abs(airport.lat) <= TROPIC_LATITUDE)
    .flatMap(({ airport }) => listHealthTopicRecords(airport.countryCode))
    .some(([, topics]) => topics.some((topic) => MOSQUITO_TOPICS.includes(topic)));
}

export function collectTripFacts(
  trip: Trip,
  profile: Profile,
  conditions: ExpectedConditions,
): TripFacts {
  const { hasChildren, hasCompanions, needsAssistance } = trip.preferences;
  const homeCurrency = getHomeCurrency(trip, profile);
  const tripDays = countTripDays(trip);
  const length = `${isTripLengthAssumed(trip) ? 'We assume you' : 'You'} are away for ${formatCount(tripDays, 'day')}.`;
  const reasons: Record<(typeof TRIP_FACT_NAMES)[number], string | false> = {
    always: 'Useful on every trip.',
    overnight: tripDays > 1 && length,
    severalDays: tripDays >= SEVERAL_DAYS && length,
    overWeek: tripDays > MAX_CLOTHING_DAYS && length,
    overTwoWeeks: tripDays > 2 * MAX_CLOTHING_DAYS && length,
    international: !isDomesticTrip(trip) && 'You are going abroad.',
    foreignCurrency:
      listStayCountries(trip).some((code) => findCountry(code)?.currency !== homeCurrency) &&
      'The currency differs from yours.',
    longFlight: hasLongFlight(trip) && 'You have a long flight.',
    checkedBag: hasCheckedBags(trip) && 'You are checking a bag.',
    carryOnOnly: !hasCheckedBags(trip) && 'You are flying with carry-on only.',
    children: hasChildren && 'You are travelling with children.',
    companions: hasCompanions && 'You are travelling with others.',
    assistance: needsAssistance && 'You need assistance at the airport.',
    medication: trip.medications.length > 0 && 'You are taking medicine with you.',
    mosquitoes: hasMosquitoRisk(trip) && 'Mosquitoes can carry disease in parts of the country.',
  };

  const facts: TripFacts = new Map();
  for (const [name, reason] of Object.entries(reasons)) if (reason) facts.set(name, reason);
  for (const activity of trip.activities)
    facts.set(activity, `${ACTIVITY_LABELS[activity]} is one of your activities.`);
  for (const [condition, timing] of conditions)
    facts.set(condition, `${CONDITION_LABELS[condition]} is likely ${timing}.`);
  return facts;
}
