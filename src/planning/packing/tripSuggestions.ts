import type { Medication } from '../../model/health';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { describeQuantityFormula, getMedicationQuantity } from '../health/medicationQuantity';
import type { Suggestion, UnorderedSuggestion } from './catalogueSuggestions';
import { listDocumentSuggestions } from './documentSuggestions';
import { findAdapterNeed, type PowerCheck } from './power';

export const MEDICATION_ID_PREFIX = 'medication:';

const FIRST_ORDER = -1000;
const DOSE_WEIGHT_G = 2;
const ADAPTER_WEIGHT_G = 80;

function suggestMedication(trip: Trip, medication: Medication): UnorderedSuggestion {
  const doseCount = getMedicationQuantity(trip, medication);
  return {
    id: MEDICATION_ID_PREFIX + medication.id,
    name: medication.name,
    category: 'health',
    qty: doseCount ?? 0,
    unitWeightG: DOSE_WEIGHT_G,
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
      unitWeightG: ADAPTER_WEIGHT_G,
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
  const groups = [
    listDocumentSuggestions(trip, context),
    trip.medications.map((medication) => suggestMedication(trip, medication)),
    listAdapters(powerChecks),
  ];
  // Each group is numbered on its own, so that a new medicine does not renumber the documents.
  return groups.flatMap((group) =>
    group.map((suggestion, index) => ({ ...suggestion, order: FIRST_ORDER + index })),
  );
}
