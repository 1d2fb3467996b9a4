import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createElement, type ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import type { RootStackParamList } from '../routes';
import { useIsStoreLoaded } from '../store/hooks';
import { usePlanContext } from '../store/planContext';
import { TRIP_SCREEN_GETTERS, type TripRouteName } from './tripScreens';

/** Resolves the route's `tripId` and renders the screen that the route names. */
export function TripRoute({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, TripRouteName>): ReactElement | null {
  const trip = usePlanContext().savedTrips.find(({ id }) => id === route.params.tripId);
  const isStoreLoaded = useIsStoreLoaded();

  if (trip) return createElement(TRIP_SCREEN_GETTERS[route.name](), { key: trip.id, trip });
  if (!isStoreLoaded) return null;
  return (
    <Screen title="Trip not found">
      <EmptyState
        icon="briefcase-outline"
        title="This trip is not on this device"
        description="It may have been deleted."
        action={{ label: 'See your trips', onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
