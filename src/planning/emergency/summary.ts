import type { SectionSummary } from '../../model/section';
import type { Trip } from '../../model/trip';
import { getCountryNameInSentence } from '../../reference/places/countries';
import type { PlanContext } from '../context';
import { getLocalNumbers } from './localNumbers';
import { listEmergencyLocations } from './locations';

export function summarizeEmergency(trip: Trip, context: PlanContext): SectionSummary {
  const [{ countryCode }] = listEmergencyLocations(trip, context);
  const country = getCountryNameInSentence(countryCode);
  const { mainCalls, missingServices, caveats } = getLocalNumbers(countryCode, context.today);
  const [call] = mainCalls;
  if (!call)
    return {
      figure: 'Ask locally',
      caption: `No number held for ${country}`,
      status: 'verify',
      badge: 'Verify',
    };
  const content = {
    figure: call.phone,
    caption: [`${call.label} in ${country}`, call.condition].filter(Boolean).join('. '),
  };
  if (caveats.length > 0 || missingServices.length > 0)
    return { ...content, status: 'verify', badge: 'Verify' };
  return context.profile.emergencyContacts.length > 0
    ? { ...content, status: 'pass', badge: 'Ready offline' }
    : { ...content, status: 'info', badge: 'Add a contact' };
}
