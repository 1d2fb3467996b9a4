import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { requestConfirmation, showToast } from '../../../components/feedback/feedbackStore';
import { Sheet } from '../../../components/layout/Sheet';
import { ListRow } from '../../../components/ListRow';
import type { Trip } from '../../../model/trip';
import type { RootStackParamList } from '../../../routes';
import { deleteGeneratedFiles } from '../../../services/files';
import { useAppStore } from '../../../store/hooks';

interface TripMenuProps {
  trip: Trip;
  onClose: () => void;
}

export function TripMenu({ trip, onClose }: TripMenuProps): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { deleteTrip } = useAppStore();

  function openEditor(params: RootStackParamList['TripEditor']): void {
    onClose();
    navigation.navigate('TripEditor', params);
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this trip?',
      message: `“${trip.name}” and its flights, lists, chat and reminders will be removed from this device.`,
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    deleteTrip(trip.id);
    showToast({ message: 'Trip deleted' });
    // Cached replies and exported files record where and when the trip was.
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.getMutationCache().clear();
    deleteGeneratedFiles();
  }

  return (
    <Sheet title={trip.name} onClose={onClose}>
      <RowCard>
        <ListRow
          icon="create-outline"
          title="Edit"
          onPress={() => openEditor({ tripId: trip.id })}
        />
        <ListRow
          icon="copy-outline"
          title="Duplicate"
          detail="Same details and own items, without ticks or bookings"
          onPress={() => openEditor({ copyOfId: trip.id })}
        />
        <ListRow icon="trash-outline" title="Delete" isDestructive onPress={confirmDelete} />
      </RowCard>
    </Sheet>
  );
}
