import type { Profile } from '../../model/profile';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';

export interface MedicalCardEntry {
  label: 'Allergies' | 'Conditions' | 'Blood group' | 'Medicines' | 'Contacts';
  lines: string[];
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
      lines: trip.medications.map(
        ({ name, dosesPerDay }) => `${name}, ${formatCount(dosesPerDay, 'dose')} a day`,
      ),
    },
    {
      label: 'Contacts',
      lines: profile.emergencyContacts.map(({ name, phone }) => `${name}: ${phone}`),
    },
  ];
  return entries.filter(({ lines }) => lines.some(Boolean));
}
