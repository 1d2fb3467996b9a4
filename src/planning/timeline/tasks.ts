import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { formatCountryList } from '../../reference/places/countries';
import { isDomesticTrip, listStayCountries } from '../route/stays';
import { countTripDays } from '../route/tripDates';

const MIN_DAYS_FOR_HOME_CARE = 7;

function createLodgingTask(trip: Trip): TaskDraft {
  const city = getCityName(trip.destAirport);
  return {
    id: 'timeline:lodging',
    milestone: 'd30',
    title: `Arrange where you will stay in ${city}`,
    reason: 'Add it to your itinerary, and the address is there without a connection.',
    inputs: city,
    section: 'Itinerary',
  };
}

const HOME_CARE_TASK: TaskDraft = {
  id: 'timeline:homeCare',
  milestone: 'd14',
  title: 'Arrange care for pets, plants and post',
  reason: 'You are away for a week or more, and whoever helps will want notice.',
  inputs: '',
};

function listInternationalTasks(trip: Trip): TaskDraft[] {
  const countries = formatCountryList(listStayCountries(trip));
  const tasks: TaskDraft[] = [
    {
      id: 'timeline:travelAdvice',
      milestone: 'd60',
      title: `Read your government’s travel advice for ${countries}`,
      reason: 'Read it before you pay for more. Travelling against that advice can void insurance.',
      inputs: countries,
      section: 'Documents',
    },
    {
      id: 'timeline:offlineMaps',
      milestone: 'd3',
      title: 'Download offline maps',
      reason: 'Your maps app can then find your first address before you have a connection.',
      inputs: countries,
      section: 'Itinerary',
    },
    {
      id: 'timeline:arrivalMessage',
      milestone: 'arrival',
      title: 'Tell someone at home that you have arrived',
      reason: 'They then know where you are, and which number reaches you.',
      inputs: '',
      section: 'Emergency',
    },
  ];
  if (trip.activities.includes('driving'))
    tasks.push({
      id: 'timeline:drivingPermit',
      milestone: 'd30',
      title: 'Check whether you need an international driving permit',
      reason:
        'Some countries and hire firms ask for one. You get it where your licence was issued.',
      inputs: countries,
    });
  return tasks;
}

/** The tasks that belong to no other subject. */
export function listGeneralTasks(trip: Trip): TaskDraft[] {
  const dayCount = countTripDays(trip);
  const hasLodging = trip.bookings.some(({ type }) => type === 'lodging');
  const tasks = isDomesticTrip(trip) ? [] : listInternationalTasks(trip);
  if (dayCount > 1 && !hasLodging) tasks.push(createLodgingTask(trip));
  if (trip.type === 'return' && dayCount >= MIN_DAYS_FOR_HOME_CARE) tasks.push(HOME_CARE_TASK);
  return tasks;
}
