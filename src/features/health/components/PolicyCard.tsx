import type { ReactElement } from 'react';
import { AddTile } from '../../../components/AddTile';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { dialNumber } from '../../../components/openLink';
import { hasPolicy } from '../../../planning/health/coverage';
import type { TripScreenProps } from '../../../routes';

export function PolicyCard({
  trip,
  onEdit,
}: TripScreenProps & { onEdit: () => void }): ReactElement {
  const { insurer, policyRef, assistancePhone } = trip.insurance;
  if (!hasPolicy(trip)) return <AddTile label="Add your policy" onPress={onEdit} />;
  return (
    <RowCard>
      <ListRow
        icon="shield-checkmark-outline"
        title={insurer}
        detail={policyRef ? `Policy ${policyRef}` : 'No policy number yet'}
        actionIcon="create-outline"
        onPress={onEdit}
      />
      <ListRow
        icon="headset-outline"
        title="Assistance line"
        detail={assistancePhone || 'Add the number to call in an emergency'}
        actionIcon={assistancePhone ? 'call-outline' : 'add'}
        onPress={assistancePhone ? () => dialNumber(assistancePhone) : onEdit}
      />
    </RowCard>
  );
}
