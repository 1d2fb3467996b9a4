import { useState, type ReactElement } from 'react';
import { AddTile } from '../../../components/AddTile';
import { Button } from '../../../components/Button';
import { SectionHeading } from '../../../components/SectionHeading';
import { useListEditor } from '../../../components/useListEditor';
import type { SavedEmbassy } from '../../../model/emergency';
import type { Trip } from '../../../model/trip';
import {
  findPreferredEmbassy,
  findSavedEmbassy,
  listForeignNationalities,
  type Embassy,
} from '../../../planning/emergency/embassies';
import type { EmergencyLocation } from '../../../planning/emergency/locations';
import { createId } from '../../../services/ids';
import { useUpdateTrip } from '../../../store/hooks';
import { usePlanContext } from '../../../store/planContext';
import { ConsularHelp, MissingEmbassyNotice } from './ConsularHelp';
import { EmbassyCard } from './EmbassyCard';
import { EmbassyFinderSheet } from './EmbassyFinderSheet';
import { SavedEmbassySheet } from './SavedEmbassySheet';

interface EmbassySectionProps {
  trip: Trip;
  location: EmergencyLocation;
}

/** Renders nothing in the user's own country. */
export function EmbassySection({ trip, location }: EmbassySectionProps): ReactElement | null {
  const { profile, today } = usePlanContext();
  const updateTrip = useUpdateTrip(trip.id);
  const [isFinderOpen, setIsFinderOpen] = useState(false);
  const { editItem, sheetProps } = useListEditor<SavedEmbassy>({
    items: trip.emergency.savedEmbassies,
    updateItems: (update) =>
      updateTrip(({ emergency, ...current }) => ({
        ...current,
        emergency: { ...emergency, savedEmbassies: update(emergency.savedEmbassies) },
      })),
    removedMessage: 'Saved embassy removed.',
  });
  const { countryCode, airport } = location;
  const nationalities = listForeignNationalities(trip, profile, countryCode);
  const [mainNationality] = nationalities;
  if (!mainNationality) return null;
  const embassy = findPreferredEmbassy(trip, profile, location);
  const formSheet = sheetProps && <SavedEmbassySheet {...sheetProps} />;

  function openForm({ name = '', phone = '', address = '' }: Partial<Embassy> = {}): void {
    const id = findSavedEmbassy(trip, countryCode)?.id ?? createId();
    editItem({ id, hostCountry: countryCode, name, phone, address, savedOn: today });
  }

  return (
    <>
      <SectionHeading title="Your embassy" />
      {embassy ? (
        <EmbassyCard embassy={embassy} airportCode={airport?.iata} onSave={openForm} />
      ) : (
        <>
          <MissingEmbassyNotice />
          <AddTile label="Save your embassy’s details" onPress={openForm} />
        </>
      )}
      <Button
        variant="tonal"
        icon="search"
        label="Find an embassy"
        onPress={() => setIsFinderOpen(true)}
      />
      <ConsularHelp nationalities={nationalities} countryCode={countryCode} />
      {isFinderOpen ? (
        <EmbassyFinderSheet
          location={location}
          initialNationality={mainNationality}
          onSave={openForm}
          onClose={() => setIsFinderOpen(false)}
        >
          {formSheet}
        </EmbassyFinderSheet>
      ) : (
        formSheet
      )}
    </>
  );
}
