import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { RadioChips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/layout/HeroHeader';
import { useListProps } from '../../components/layout/useListProps';
import { groupBy } from '../../model/collections';
import type { Trip } from '../../model/trip';
import { getTripPhase } from '../../planning/route/tripDates';
import { useIsStoreLoaded } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { SIZES } from '../../theme/tokens';
import { FirstTripIntro } from './components/FirstTripIntro';
import { TripCard } from './components/TripCard';
import { TripMenu } from './components/TripMenu';
import { TripsHeader } from './components/TripsHeader';
import { UnreadableNotice } from './components/UnreadableNotice';

type TripGroup = 'upcoming' | 'past';

export function TripsScreen(): ReactElement {
  const navigation = useNavigation();
  const { savedTrips, today } = usePlanContext();
  const isStoreLoaded = useIsStoreLoaded();
  const listProps = useListProps({ clearance: SIZES.tabClearance, isFullWidth: true });
  const [group, setGroup] = useState<TripGroup>('upcoming');
  const [menuTrip, setMenuTrip] = useState<Trip>();

  const tripsByGroup = groupBy(savedTrips, (trip): TripGroup =>
    getTripPhase(trip, today) === 'past' ? 'past' : 'upcoming',
  );
  const upcomingTrips = tripsByGroup.get('upcoming') ?? [];
  const pastTrips = [...(tripsByGroup.get('past') ?? [])].reverse();
  const createAction = { label: 'Create a trip', onPress: () => navigation.navigate('TripEditor') };

  function renderEmptyState(): ReactElement {
    if (savedTrips.length === 0) return <FirstTripIntro createAction={createAction} />;
    if (group === 'past')
      return (
        <EmptyState
          icon="time-outline"
          title="No past trips"
          description="A trip moves here the day after it ends."
        />
      );
    return (
      <EmptyState
        icon="airplane-outline"
        title="Nothing coming up"
        description="Your next trip starts with the passport and home airport of your last one."
        action={createAction}
      />
    );
  }

  return (
    <HeroScreen>
      <FlatList
        {...listProps}
        data={group === 'past' ? pastTrips : upcomingTrips}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TripCard trip={item} onOpenMenu={setMenuTrip} />}
        initialNumToRender={4}
        ListHeaderComponent={
          <>
            <TripsHeader nextTrip={upcomingTrips[0]} />
            <View className="-mt-3 gap-2 px-gutter pb-2">
              <UnreadableNotice />
              {savedTrips.length > 0 && (
                <RadioChips
                  label="Trips to show"
                  value={group}
                  onChange={setGroup}
                  choices={[
                    { value: 'upcoming', label: `Upcoming · ${upcomingTrips.length}` },
                    { value: 'past', label: isStoreLoaded ? `Past · ${pastTrips.length}` : 'Past' },
                  ]}
                />
              )}
            </View>
          </>
        }
        ListEmptyComponent={
          <View className="px-gutter">{isStoreLoaded && renderEmptyState()}</View>
        }
      />
      {menuTrip && <TripMenu trip={menuTrip} onClose={() => setMenuTrip(undefined)} />}
    </HeroScreen>
  );
}
