import { useState, type ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { PolicySheet } from '../../../flows/insurance/PolicySheet';
import {
  findAirlineWithoutHotline,
  findInsurerHotline,
} from '../../../planning/emergency/hotlines';
import type { TripScreenProps } from '../../../routes';
import { useAppStore, useProfile, useUpdateTrip } from '../../../store/hooks';
import { useContactRows } from '../useContactRows';
import { CallRow } from './CallRow';

function InsurerRow({ trip, onEdit }: TripScreenProps & { onEdit: () => void }): ReactElement {
  const icon = 'shield-checkmark-outline';
  const hotline = findInsurerHotline(trip);
  const { policyRef } = trip.insurance;
  if (!hotline)
    return (
      <ListRow icon={icon} title="Add your insurer’s line" actionIcon="add" onPress={onEdit} />
    );
  return (
    <CallRow
      icon={icon}
      name={hotline.name}
      phone={hotline.phone}
      note={policyRef && `Policy ${policyRef}`}
      onEdit={onEdit}
    />
  );
}

export function HotlinesSection({ trip }: TripScreenProps): ReactElement {
  const profile = useProfile();
  const { updateProfile } = useAppStore();
  const updateTrip = useUpdateTrip(trip.id);
  const [isEditingPolicy, setIsEditingPolicy] = useState(false);
  const airlines = useContactRows('airline', trip.emergency.airlineHotlines, (update) =>
    updateTrip(({ emergency, ...current }) => ({
      ...current,
      emergency: { ...emergency, airlineHotlines: update(emergency.airlineHotlines) },
    })),
  );
  const cards = useContactRows('card', profile.cardHotlines, (update) =>
    updateProfile((current) => ({ ...current, cardHotlines: update(current.cardHotlines) })),
  );
  const people = useContactRows('person', profile.emergencyContacts, (update) =>
    updateProfile((current) => ({
      ...current,
      emergencyContacts: update(current.emergencyContacts),
    })),
  );
  const airlineName = findAirlineWithoutHotline(trip);

  return (
    <>
      <SectionHeading title="Hotlines" />
      <RowCard>
        <InsurerRow trip={trip} onEdit={() => setIsEditingPolicy(true)} />
        {airlines.callRows}
        {cards.callRows}
        {airlines.renderAddRow(
          airlineName ? `Add a number for ${airlineName}` : 'Add an airline hotline',
          airlineName,
        )}
        {cards.renderAddRow('Add a card hotline')}
      </RowCard>
      <SectionHeading title="People to call" />
      <RowCard>
        {people.callRows}
        {people.renderAddRow('Add a contact')}
      </RowCard>
      {isEditingPolicy && <PolicySheet trip={trip} onClose={() => setIsEditingPolicy(false)} />}
      {airlines.sheet}
      {cards.sheet}
      {people.sheet}
    </>
  );
}
