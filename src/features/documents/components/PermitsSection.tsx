import { useState, type ReactElement } from 'react';
import { AddTile } from '../../../components/AddTile';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatDate } from '../../../model/dateFormat';
import type { Permit } from '../../../model/passport';
import { capitalizeFirst } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import { describePermit } from '../../../planning/documents/permits';
import { createId } from '../../../services/ids';
import { PermitSheet } from './PermitSheet';

export function PermitsSection({ trip }: { trip: Trip }): ReactElement {
  const [editedPermit, setEditedPermit] = useState<Permit>();
  const { permits } = trip.documents;
  return (
    <>
      <SectionHeading
        title="Visas and permits you hold"
        hint="They can change the answer here and at your connections."
      />
      {permits.length > 0 && (
        <RowCard>
          {permits.map((permit) => (
            <ListRow
              key={permit.id}
              icon="ribbon-outline"
              title={capitalizeFirst(describePermit(permit))}
              detail={permit.expiryDate ? `Expiry ${formatDate(permit.expiryDate)}` : 'No end date'}
              onPress={() => setEditedPermit(permit)}
            />
          ))}
        </RowCard>
      )}
      <AddTile
        label="Add a visa or permit"
        onPress={() =>
          setEditedPermit({ id: createId(), kind: 'visa', countryCode: trip.destCountry })
        }
      />
      {editedPermit && (
        <PermitSheet trip={trip} permit={editedPermit} onClose={() => setEditedPermit(undefined)} />
      )}
    </>
  );
}
