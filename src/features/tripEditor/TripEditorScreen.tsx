import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootStackParamList } from '../../routes';
import { useIsStoreLoaded, useTrip } from '../../store/hooks';
import { TripForm } from './components/TripForm';

export function TripEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'TripEditor'>): ReactElement | null {
  const editedTrip = useTrip(route.params?.tripId);
  const copiedTrip = useTrip(route.params?.copyOfId);
  // The form reads its initial values once, and they may come from a past trip.
  return useIsStoreLoaded() ? <TripForm editedTrip={editedTrip} copiedTrip={copiedTrip} /> : null;
}
