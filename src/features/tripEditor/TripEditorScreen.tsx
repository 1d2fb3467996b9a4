import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AfterFirstFrame } from '../../components/layout/AfterFirstFrame';
import { Screen } from '../../components/layout/Screen';
import type { RootStackParamList } from '../../routes';
import { useIsStoreLoaded, useTrip, useTrips } from '../../store/hooks';
import { TripForm } from './components/TripForm';

export function TripEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'TripEditor'>): ReactElement {
  const { tripId, copyOfId } = route.params ?? {};
  const editedTrip = useTrip(tripId);
  const copiedTrip = useTrip(copyOfId);
  const hasLoadedTrips = useTrips().length > 0;
  const isStoreLoaded = useIsStoreLoaded();
  const header = <Screen title={tripId ? 'Edit trip' : 'New trip'} isScrollable={false} />;

  // The form reads its initial values once, and they may come from a trip that is still loading.
  const hasSourceTrip = (tripId ?? copyOfId) ? Boolean(editedTrip ?? copiedTrip) : hasLoadedTrips;
  if (!hasSourceTrip && !isStoreLoaded) return header;
  return (
    <AfterFirstFrame fallback={header}>
      <TripForm editedTrip={editedTrip} copiedTrip={copiedTrip} />
    </AfterFirstFrame>
  );
}
