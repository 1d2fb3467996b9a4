import { removeDuplicates } from '../../model/collections';
import type { TaskDraft } from '../../model/task';
import { formatCount, formatList } from '../../model/text';
import type { Trip } from '../../model/trip';
import { listHealthTopicRecords, type HealthTopic } from '../../reference/health/healthTopics';
import { formatCountryList } from '../../reference/places/countries';
import { memoizePlan, type PlanContext } from '../context';
import { isDomesticTrip, listStayCountries } from '../route/stays';
import { formatTripDates } from '../route/tripDates';
import { countCheckedItems, hasPolicy, listCoverageItems, listInsuranceFindings } from './coverage';
import { isResident, listMedicationFindings } from './findings';
import { getMedicationQuantity } from './medicationQuantity';
import { findYellowFeverTask } from './yellowFever';

/** Risks that justify an appointment. Hepatitis A alone would send everyone to a clinic. */
const CLINIC_TOPICS: HealthTopic[] = [
  'malaria',
  'malariaAreas',
  'yellowFever',
  'typhoid',
  'meningitis',
  'polioEntryProof',
  'measlesProof',
];

/** A longer list of medicines would crowd the timeline. */
const MAX_SUPPLY_LIST_LENGTH = 100;

function findInsuranceTask(trip: Trip, context: PlanContext): TaskDraft | undefined {
  if (isDomesticTrip(trip)) return undefined;
  if (!hasPolicy(trip)) {
    const [requirement] = listInsuranceFindings(trip, context);
    return {
      id: 'health:insurance',
      milestone: 'd60',
      title: 'Get travel insurance and save the policy',
      reason: requirement
        ? `${requirement.title}. Read what it must include before you buy.`
        : 'Cancellation cover starts only when you buy it, and treatment abroad can be costly.',
      inputs: '',
      section: 'Health',
    };
  }
  const items = listCoverageItems(trip, context);
  if (countCheckedItems(trip, items) === items.length) return undefined;
  return {
    id: 'health:coverage',
    milestone: 'd30',
    title: 'Check that your policy covers this trip',
    reason: 'A country, an activity or a condition that is left out can void a claim.',
    inputs: `${formatCountryList(listStayCountries(trip))}, ${formatTripDates(trip)}`,
    section: 'Health',
  };
}

function findClinicTask(trip: Trip, { profile }: PlanContext): TaskDraft | undefined {
  const countryCodes = listStayCountries(trip).filter(
    (code) =>
      !isResident(trip, profile, code) &&
      listHealthTopicRecords(code).some(([, topics]) =>
        topics.some((topic) => CLINIC_TOPICS.includes(topic)),
      ),
  );
  if (countryCodes.length === 0) return undefined;
  const countries = formatCountryList(countryCodes);
  return {
    id: 'health:clinic',
    milestone: 'd60',
    title: 'Book a travel clinic appointment',
    reason: `You may need vaccines or tablets for ${countries}, and some courses take weeks.`,
    inputs: countries,
    section: 'Health',
  };
}

function findSupplyTask(trip: Trip): TaskDraft | undefined {
  if (trip.medications.length === 0) return undefined;
  const supplies = formatList(
    trip.medications.map((medication) => {
      const quantity = getMedicationQuantity(trip, medication);
      return `${quantity === undefined ? 'enough' : `${formatCount(quantity, 'dose')} of`} ${medication.name}`;
    }),
  );
  const summary =
    supplies.length > MAX_SUPPLY_LIST_LENGTH
      ? `${formatCount(trip.medications.length, 'medicine')} for the whole trip`
      : supplies;
  return {
    id: 'health:medication:supply',
    milestone: 'd14',
    title: 'Get your medicines and a copy of each prescription',
    reason: `You need ${summary}. A larger supply can take time to approve.`,
    inputs: supplies,
    section: 'Health',
  };
}

/** Every task that names a medicine has an id that starts with `health:medication:`. */
export const listHealthTasks = memoizePlan((trip, context): TaskDraft[] =>
  [
    findInsuranceTask(trip, context),
    findClinicTask(trip, context),
    findYellowFeverTask(trip),
    ...removeDuplicates(listMedicationFindings(trip, context).map(({ task }) => task)),
    findSupplyTask(trip),
  ].filter((task) => task !== undefined),
);
