import { findMostSevere } from '../../model/finding';
import type { Medication } from '../../model/health';
import type { Trip } from '../../model/trip';
import { getCountryName } from '../../reference/places/countries';
import type { PlanContext } from '../context';
import { describeQuantityFormula, getMedicationQuantity } from '../health/medicationQuantity';
import { listYellowFeverFindings } from '../health/yellowFever';
import { isDomesticTrip } from '../route/stays';
import type { Suggestion } from './catalogueSuggestions';
import { findAdapterNeed, type PowerCheck } from './power';

export const MEDICATION_ID_PREFIX = 'medication:';

const WEIGHTS_G = { passport: 40, paper: 10, dose: 2, adapter: 80 };

type UnorderedSuggestion = Omit<Suggestion, 'order'>;

function createDocument(
  fields: Pick<Suggestion, 'id' | 'name' | 'reason' | 'note'>,
  unitWeightG: number = WEIGHTS_G.paper,
): UnorderedSuggestion {
  return { ...fields, category: 'documents', qty: 1, unitWeightG, placement: 'cabinOnly' };
}

function listIdentityDocuments(trip: Trip): UnorderedSuggestion[] {
  if (isDomesticTrip(trip)) {
    const reason = 'Airlines and airports may ask for it on a domestic flight.';
    return [createDocument({ id: 'document:photo-id', name: 'Photo ID', reason })];
  }
  const reason = 'You are going abroad.';
  if (trip.passports.length < 2)
    return [
      createDocument({ id: 'document:passport', name: 'Passport', reason }, WEIGHTS_G.passport),
    ];
  return trip.passports.map(({ nationality }, index) =>
    createDocument(
      {
        id: index === 0 ? 'document:passport' : 'document:second-passport',
        name: `Passport (${getCountryName(nationality)})`,
        reason,
        note: 'Carry both. Documents says which to show where.',
      },
      WEIGHTS_G.passport,
    ),
  );
}

function listCertificates(trip: Trip, context: PlanContext): UnorderedSuggestion[] {
  const finding = findMostSevere(listYellowFeverFindings(trip, context));
  if (!finding?.task) return [];
  const name = 'Yellow fever certificate';
  return [createDocument({ id: 'document:yellow-fever', name, reason: `${finding.title}.` })];
}

function suggestMedication(trip: Trip, medication: Medication): UnorderedSuggestion {
  const doseCount = getMedicationQuantity(trip, medication);
  return {
    id: MEDICATION_ID_PREFIX + medication.id,
    name: medication.name,
    category: 'health',
    qty: doseCount ?? 0,
    unitWeightG: WEIGHTS_G.dose,
    placement: 'cabinOnly',
    reason:
      doseCount === undefined
        ? 'Set the days to plan for to get the number of doses.'
        : `From your medicines: ${describeQuantityFormula(trip, medication)}.`,
    note: 'Keep it in its labelled packaging.',
  };
}

function listAdapters(powerChecks: readonly PowerCheck[]): UnorderedSuggestion[] {
  const need = findAdapterNeed(powerChecks);
  if (!need) return [];
  const { socketTypes, reason } = need;
  const isUniversal = socketTypes.length === 0 || socketTypes.length > 2;
  return [
    {
      // Another destination may need another adapter, so the tick belongs to the socket types.
      id: `adapter:${socketTypes.join('')}`,
      name: isUniversal ? 'Universal plug adapter' : `Plug adapter (type ${socketTypes.join('/')})`,
      category: 'electronics',
      qty: 1,
      unitWeightG: WEIGHTS_G.adapter,
      placement: 'cabin',
      reason,
    },
  ];
}

/** The documents, medicines and adapter of this trip. They sort before the catalogue's items. */
export function listTripSuggestions(
  trip: Trip,
  context: PlanContext,
  powerChecks: readonly PowerCheck[],
): Suggestion[] {
  return [
    ...listIdentityDocuments(trip),
    ...listCertificates(trip, context),
    ...trip.medications.map((medication) => suggestMedication(trip, medication)),
    ...listAdapters(powerChecks),
  ].map((suggestion, index, suggestions) => ({ ...suggestion, order: index - suggestions.length }));
}
