import type { Medication } from '../../model/health';
import type { Profile } from '../../model/profile';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getMedicationQuantity } from '../health/medicationQuantity';

export interface MedicalCardEntry {
  label: 'Allergies' | 'Conditions' | 'Blood group' | 'Medicines' | 'Contacts';
  lines: string[];
}

/** "Metformin, 2 doses a day (26 for this trip)" */
function describeMedication(trip: Trip, medication: Medication): string {
  const dosage = `${medication.name}, ${formatCount(medication.dosesPerDay, 'dose')} a day`;
  const quantity = getMedicationQuantity(trip, medication);
  return quantity === undefined ? dosage : `${dosage} (${quantity} for this trip)`;
}

/** In the order that a first responder needs. A blank field is left out, never shown as "none". */
export function listMedicalCardEntries(trip: Trip, profile: Profile): MedicalCardEntry[] {
  const { allergies, conditions, bloodGroup } = profile.medicalCard;
  const entries: MedicalCardEntry[] = [
    { label: 'Allergies', lines: [allergies] },
    { label: 'Conditions', lines: [conditions] },
    { label: 'Blood group', lines: [bloodGroup] },
    {
      label: 'Medicines',
      lines: trip.medications.map((medication) => describeMedication(trip, medication)),
    },
    {
      label: 'Contacts',
      lines: profile.emergencyContacts.map(({ name, phone }) => `${name}: ${phone}`),
    },
  ];
  return entries.filter(({ lines }) => lines.some(Boolean));
}
