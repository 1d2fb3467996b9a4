import type { ReactElement } from 'react';
import { AddTile } from '../../../components/AddTile';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useListEditor } from '../../../components/useListEditor';
import { formatDate } from '../../../model/dateFormat';
import type { Permit } from '../../../model/passport';
import { capitalizeFirst } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import { describePermit } from '../../../planning/documents/permits';
import { createId } from '../../../services/ids';
import { useUpdateTrip } from '../../../store/hooks';
import { PermitSheet } from './PermitSheet';

export function PermitsSection({ trip }: { trip: Trip }): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const { permits } = trip.documents;
  const { editItem, sheetProps } = useListEditor<Permit>({
    items: permits,
    updateItems: (update) =>
      updateTrip(({ documents, ...current }) => ({
        ...current,
        documents: { ...documents, permits: update(documents.permits) },
      })),
    removedMessage: 'Visa or permit removed.',
  });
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
              onPress={() => editItem(permit)}
            />
          ))}
        </RowCard>
      )}
      <AddTile
        label="Add a visa or permit"
        onPress={() => editItem({ id: createId(), kind: 'visa', countryCode: trip.destCountry })}
      />
      {sheetProps && <PermitSheet {...sheetProps} />}
    </>
  );
}
