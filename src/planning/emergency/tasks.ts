import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { formatCountryList } from '../../reference/places/countries';
import type { PlanContext } from '../context';
import { isDomesticTrip, listStayCountries } from '../route/stays';
import { findSavedEmbassy, isOwnCountry, listNationalities } from './embassies';

/** Each task is listed only until the details that it asks for are saved. */
export function listEmergencyTasks(trip: Trip, { profile }: PlanContext): TaskDraft[] {
  const tasks: TaskDraft[] = [];
  if (profile.emergencyContacts.length === 0) {
    tasks.push({
      id: 'emergency:contact',
      milestone: 'd7',
      title: 'Add an emergency contact',
      reason: 'Whoever helps you will need someone to call. It is kept for all your trips.',
      inputs: '',
      section: 'Emergency',
    });
  }
  const nationalities = listNationalities(trip, profile);
  const countryCodes = listStayCountries(trip).filter(
    (code) =>
      !nationalities.some((nationality) => isOwnCountry(nationality, code)) &&
      !findSavedEmbassy(trip, code),
  );
  if (countryCodes.length > 0 && !isDomesticTrip(trip)) {
    tasks.push({
      id: 'emergency:embassy',
      milestone: 'd7',
      title: 'Confirm and save your embassy’s details',
      reason: `Our list for ${formatCountryList(countryCodes)} may be out of date, and you could need it with no connection.`,
      inputs: formatCountryList(listStayCountries(trip)),
      section: 'Emergency',
    });
  }
  return tasks;
}
