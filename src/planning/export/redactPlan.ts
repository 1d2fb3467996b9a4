import { EMPTY_MEDICAL_CARD } from '../../model/emergency';
import type { PackingItem } from '../../model/packing';
import type { Profile } from '../../model/profile';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { MEDICATION_ID_PREFIX } from '../packing/tripSuggestions';
import { buildTimeline, type TimelineTask } from '../timeline/timeline';
import { PRIVATE_DETAILS, type PrivateDetail } from './exportOptions';
import { getPassportDateFilter } from './passportDates';
import { createMedicalDetector, createReferenceMasker, type TextFilter } from './privateText';

const PRESCRIPTIONS_ITEM_ID = 'prescriptions-or-doctors-letter';

/** The only input of an export. Rules run on the redacted trip, so they cannot repeat a secret. */
export interface RedactedPlan {
  /** Keeps its passport dates, because the checks need them. */
  trip: Trip;
  context: PlanContext;
  tasks: TimelineTask[];
  excludedDetails: PrivateDetail[];
}

interface UserData {
  trip: Trip;
  profile: Profile;
}

/** Notes are a booking's `notes` and the `reason` of a task that the user added. */
function filterNotes(trip: Trip, filter: TextFilter): Trip {
  return {
    ...trip,
    bookings: trip.bookings.map((booking) => ({
      ...booking,
      notes: booking.notes && filter(booking.notes),
    })),
    tasks: trip.tasks.map((task) =>
      task.source === 'user' ? { ...task, reason: filter(task.reason) } : task,
    ),
  };
}

/**
 * People also paste a reference into a title, a note or the name of a hotline. Phone numbers are
 * left alone: a short numeric reference can occur in one by chance.
 */
function maskReferences({ trip, profile }: UserData, references: string[]): UserData {
  const mask = createReferenceMasker(references);
  const maskNames = <Item extends { name: string }>(items: Item[]): Item[] =>
    items.map((item) => ({ ...item, name: mask(item.name) }));
  const { bookings, tasks, packing, insurance, emergency } = filterNotes(trip, mask);
  return {
    trip: {
      ...trip,
      name: mask(trip.name),
      bookings: bookings.map((booking) => ({
        ...booking,
        title: mask(booking.title),
        address: booking.address && mask(booking.address),
      })),
      tasks: tasks.map((task) => ({ ...task, title: mask(task.title) })),
      packing: { ...packing, items: maskNames(packing.items) },
      insurance: { ...insurance, insurer: mask(insurance.insurer) },
      emergency: { ...emergency, airlineHotlines: maskNames(emergency.airlineHotlines) },
    },
    profile: {
      ...profile,
      emergencyContacts: maskNames(profile.emergencyContacts),
      cardHotlines: maskNames(profile.cardHotlines),
    },
  };
}

function removeConfirmations({ trip, profile }: UserData): UserData {
  const references = [...trip.legs, ...trip.bookings].flatMap((item) => item.confirmation ?? []);
  const legs = trip.legs.map((leg) => ({ ...leg, confirmation: undefined }));
  const bookings = trip.bookings.map((booking) => ({ ...booking, confirmation: undefined }));
  return maskReferences({ trip: { ...trip, legs, bookings }, profile }, references);
}

function removePolicyRef({ trip, profile }: UserData): UserData {
  const insurance = { ...trip.insurance, policyRef: '' };
  return maskReferences({ trip: { ...trip, insurance }, profile }, [trip.insurance.policyRef]);
}

function removeNotes({ trip, profile }: UserData): UserData {
  return { trip: filterNotes(trip, () => ''), profile };
}

function removeMedicalDetails({ trip, profile }: UserData): UserData {
  const isMedical = createMedicalDetector(trip.medications, profile.medicalCard);
  const isMedicalItem = ({ id, source, category, name }: PackingItem): boolean =>
    source === 'user'
      ? category === 'health' || isMedical(name)
      : id.startsWith(MEDICATION_ID_PREFIX) || id === PRESCRIPTIONS_ITEM_ID;
  const { bookings, tasks, packing } = filterNotes(trip, (text) =>
    text
      .split('\n')
      .filter((line) => !isMedical(line))
      .join('\n'),
  );
  return {
    trip: {
      ...trip,
      medications: [],
      bookings,
      tasks: tasks.filter(({ title }) => !isMedical(title)),
      packing: { ...packing, items: packing.items.filter((item) => !isMedicalItem(item)) },
    },
    profile: { ...profile, medicalCard: EMPTY_MEDICAL_CARD },
  };
}

const REDACTORS: Record<PrivateDetail, (data: UserData) => UserData> = {
  confirmations: removeConfirmations,
  notes: removeNotes,
  policyRef: removePolicyRef,
  medical: removeMedicalDetails,
};

export function redactPlan(
  fullTrip: Trip,
  fullContext: PlanContext,
  includedDetails: readonly PrivateDetail[],
): RedactedPlan {
  const excludedDetails = PRIVATE_DETAILS.filter((detail) => !includedDetails.includes(detail));
  const { trip, profile } = excludedDetails.reduce((data, detail) => REDACTORS[detail](data), {
    trip: fullTrip,
    profile: fullContext.profile,
  });
  const context = { ...fullContext, profile };

  // Redaction can change a task's inputs and so reopen it. The ticks come from the full trip.
  const fullTasks = new Map(buildTimeline(fullTrip, fullContext).map((task) => [task.id, task]));
  const removePassportDates = getPassportDateFilter(trip, context);
  const tasks = buildTimeline(trip, context).map((task) => {
    const { done, isLate } = fullTasks.get(task.id) ?? task;
    return { ...task, done, isLate, reason: removePassportDates(task.reason) };
  });
  return { trip, context, tasks, excludedDetails };
}
