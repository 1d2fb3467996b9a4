import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createElement, type ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { AfterFirstFrame } from '../components/layout/AfterFirstFrame';
import { Screen } from '../components/layout/Screen';
import { SECTION_TITLES } from '../model/section';
import { type RootStackParamList, type TripScreenProps } from '../routes';
import { useIsStoreLoaded } from '../store/hooks';
import { usePlanContext } from '../store/planContext';
import { TRIP_SCREEN_GETTERS, type TripRouteName } from './tripScreens';

function TripScreen({ name, trip }: TripScreenProps & { name: TripRouteName }): ReactElement {
  return createElement(TRIP_SCREEN_GETTERS[name](), { trip });
}

/** Resolves the route's `tripId` and renders the screen that the route names. */
export function TripRoute({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, TripRouteName>): ReactElement | null {
  const trip = usePlanContext().savedTrips.find(({ id }) => id === route.params.tripId);
  const isStoreLoaded = useIsStoreLoaded();

  if (trip) {
    const screen = <TripScreen key={trip.id} name={route.name} trip={trip} />;
    if (route.name === 'Overview') return screen;
    // The push animation starts with the header, and the screen fills in while it runs.
    const header = (
      <Screen title={SECTION_TITLES[route.name]} overline={trip.name} isScrollable={false} />
    );
    return <AfterFirstFrame fallback={header}>{screen}</AfterFirstFrame>;
  }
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
