import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AddTile } from '../../components/AddTile';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { SECTION_ICONS } from '../../components/sectionIcons';
import { useListEditor } from '../../components/useListEditor';
import { BookingSheet } from '../../flows/booking/BookingSheet';
import { ImportButton } from '../../flows/import/ImportButton';
import { useLegEditor } from '../../flows/leg/useLegEditor';
import type { Booking } from '../../model/booking';
import { SECTION_TITLES } from '../../model/section';
import { listItineraryEntries } from '../../planning/itinerary/entries';
import { getTripPhase } from '../../planning/route/tripDates';
import type { TripScreenProps } from '../../routes';
import { useUpdateTrip } from '../../store/hooks';
import { useToday } from '../../store/planContext';
import { SIZES } from '../../theme/tokens';
import { EntryRow } from './components/EntryRow';
import { listItineraryRows } from './itineraryRows';

const FIRST_SCREEN_ROW_COUNT = 4;

export function ItineraryScreen({ trip }: TripScreenProps): ReactElement {
  const today = useToday();
  const listProps = useListProps({ clearance: SIZES.tabClearance });
  const { addLeg, editLeg, legSheet } = useLegEditor(trip);
  const updateTrip = useUpdateTrip(trip.id);
  const { editItem: editBooking, sheetProps } = useListEditor<Booking, Partial<Booking>>({
    items: trip.bookings,
    updateItems: (update) =>
      updateTrip((current) => ({ ...current, bookings: update(current.bookings) })),
    removedMessage: 'Booking deleted.',
  });
  const [showsEarlier, setShowsEarlier] = useState(false);

  const fromDate = getTripPhase(trip, today) === 'underway' && !showsEarlier ? today : undefined;
  const rows = useMemo(() => listItineraryRows(trip, fromDate), [trip, fromDate]);
  const entryCount = listItineraryEntries(trip).length;
  const addAction = { label: 'Add a booking', onPress: () => editBooking({}) };

  return (
    <Screen
      title={SECTION_TITLES.Itinerary}
      overline={trip.name}
      isScrollable={false}
      addAction={entryCount > 0 ? addAction : undefined}
    >
      <FlatList
        {...listProps}
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <EntryRow {...item} onEditLeg={editLeg} onEditBooking={editBooking} />
        )}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        maxToRenderPerBatch={FIRST_SCREEN_ROW_COUNT}
        // The import sheet is rendered inside this list.
        ListHeaderComponent={
          <View className="pb-1">
            {entryCount === 0 && (
              <EmptyState
                icon={SECTION_ICONS.Itinerary}
                title="Nothing booked yet"
                description="Keep flights, beds, transfers and plans in one list that opens without a connection."
                action={addAction}
              />
            )}
            {entryCount > rows.length && (
              <Button
                variant="text"
                icon="chevron-up"
                label={`Show ${entryCount - rows.length} earlier`}
                onPress={() => setShowsEarlier(true)}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 pt-2">
            <AddTile icon="airplane-outline" label="Add a flight" onPress={addLeg} />
            <ImportButton trip={trip} />
          </View>
        }
      />
      {legSheet}
      {sheetProps && <BookingSheet {...sheetProps} initialValues={sheetProps.item} trip={trip} />}
    </Screen>
  );
}
