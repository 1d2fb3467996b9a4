import type { Activity } from '../../model/activities';
import type { Finding } from '../../model/finding';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import { formatCountryList, getCountryNameInSentence } from '../../reference/places/countries';
import { memoizePlan } from '../context';
import { findInsuranceRequirement } from '../documents/insuranceRequirement';
import { listTicketChanges } from '../emergency/tripFlights';
import { isDomesticTrip, listStayCountries, listTransitCountries } from '../route/stays';
import { countTripDays, formatTripDates } from '../route/tripDates';
import { createRuleFinding } from '../ruleFinding';

export interface CoverageItem {
  /** Includes the facts that were checked, so that a tick lapses when they change. */
  id: string;
  title: string;
  detail: string;
}

const ACTIVITY_COVER: Partial<Record<Activity, Omit<CoverageItem, 'id'>>> = {
  winterSports: {
    title: 'Winter sports',
    detail: 'Usually an extra. Ask about off-piste, mountain rescue and equipment.',
  },
  diving: { title: 'Diving', detail: 'Check the depth limit and treatment in a pressure chamber.' },
  climbing: { title: 'Climbing', detail: 'Often excluded. Ask about rescue by helicopter.' },
  hiking: { title: 'Hiking', detail: 'Check the altitude limit, and search and rescue.' },
  surfing: { title: 'Surfing', detail: 'Check that water sports and your board are included.' },
  cycling: { title: 'Cycling', detail: 'Off-road riding and the bike itself are often extras.' },
  safari: { title: 'Safari', detail: 'Ask about evacuation by air from remote places.' },
  cruise: { title: 'Cruise', detail: 'Care on board and evacuation at sea are usually extras.' },
  driving: { title: 'Driving', detail: 'Check the hire car’s excess. Mopeds are often excluded.' },
  business: {
    title: 'Business travel',
    detail: 'A holiday policy may exclude work and its equipment.',
  },
  photography: { title: 'Camera equipment', detail: 'Check the limit for a single item.' },
  golf: { title: 'Golf clubs', detail: 'Sports equipment is often outside the baggage cover.' },
};

export function hasPolicy({ insurance }: Trip): boolean {
  return insurance.insurer !== '';
}

/** Cover that a destination makes compulsory. It does not bind that country's own citizens. */
export const listInsuranceFindings = memoizePlan((trip, { today }): Finding[] => {
  if (isDomesticTrip(trip)) return [];
  return listStayCountries(trip).flatMap((countryCode) => {
    const isCitizen = trip.passports.some(({ nationality }) => nationality === countryCode);
    const requirement = isCitizen ? undefined : findInsuranceRequirement(countryCode);
    if (!requirement) return [];
    return createRuleFinding(
      {
        id: `required:${countryCode}`,
        status: 'verify',
        title: `Cover required by ${getCountryNameInSentence(countryCode)}`,
        reason: requirement.text,
      },
      requirement.citation,
      today,
    );
  });
});

function getPeriodItem(trip: Trip): CoverageItem {
  if (!trip.returnDate)
    return { id: 'oneWay', title: 'A one-way trip', detail: 'Many policies need a return ticket.' };
  return {
    id: `dates:${trip.departDate}:${trip.returnDate}`,
    title: 'The whole trip',
    detail: `${formatTripDates(trip)}, ${formatCount(countTripDays(trip), 'day')}. Annual policies limit the length of each trip.`,
  };
}

function listInternationalItems(trip: Trip): CoverageItem[] {
  const countryCodes = [...listStayCountries(trip), ...listTransitCountries(trip)];
  return [
    {
      id: `countries:${[...countryCodes].sort().join('-')}`,
      title: `Valid in ${formatCountryList(countryCodes)}`,
      detail: 'Travel against your government’s advice is usually excluded.',
    },
    {
      id: 'medical',
      title: 'Emergency treatment',
      detail: 'Check the limit, and whether the insurer pays hospitals directly.',
    },
    {
      id: 'repatriation',
      title: 'Getting you home',
      detail: 'Medical evacuation and repatriation are often the largest bills.',
    },
  ];
}

export const listCoverageItems = memoizePlan((trip, context): CoverageItem[] => {
  const { hasChildren, hasCompanions } = trip.preferences;
  const hasCondition = trip.medications.length > 0 || context.profile.medicalCard.conditions !== '';
  const items: (CoverageItem | false)[] = [
    ...listInsuranceFindings(trip, context).map(({ id, title }) => ({
      id,
      title,
      detail: 'Carry the certificate, as you may have to show it.',
    })),
    ...(isDomesticTrip(trip) ? [] : listInternationalItems(trip)),
    getPeriodItem(trip),
    hasCondition && {
      id: 'conditions',
      title: 'Existing conditions',
      detail: 'Declare each condition and medicine, or a claim can be refused.',
    },
    ...trip.activities.map(
      (id) => ACTIVITY_COVER[id] !== undefined && { id, ...ACTIVITY_COVER[id] },
    ),
    {
      id: 'cancellation',
      title: 'Cancellation and delay',
      detail: 'The limit should match what you have paid in advance.',
    },
    listTicketChanges(trip).length > 0 && {
      id: 'missedConnection',
      title: 'A missed connection',
      detail: 'You connect on separate tickets, which many policies exclude.',
    },
    {
      id: 'baggage',
      title: 'Bags and belongings',
      detail: 'Check the limits for phones and cash.',
    },
    (hasChildren || hasCompanions) && {
      id: 'companions',
      title: 'Everyone travelling',
      detail: 'Each person must be named on a policy.',
    },
  ];
  return items.filter((item) => item !== false);
});

export function countCheckedItems({ insurance }: Trip, items: readonly CoverageItem[]): number {
  return items.filter(({ id }) => insurance.coverage.includes(id)).length;
}
