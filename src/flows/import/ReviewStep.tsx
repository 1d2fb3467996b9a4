import {
  useCallback,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { PageBody } from '../../components/layout/PageBody';
import { useListProps } from '../../components/layout/useListProps';
import { Text } from '../../components/Text';
import { removeById, upsertById } from '../../model/collections';
import { formatCount, formatList } from '../../model/text';
import { hasCheckedBags, type Trip } from '../../model/trip';
import { mergeEntries } from '../../planning/import/applyImport';
import {
  listCompleteEntries,
  listMissingFields,
  type ReviewItem,
  type TripEntries,
} from '../../planning/import/reviewItems';
import { BookingSheet } from '../booking/BookingSheet';
import { LegSheet } from '../leg/LegSheet';
import { ReviewCard } from './ReviewCard';

const FIRST_SCREEN_ITEM_COUNT = 3;

interface ReviewStepProps {
  trip: Trip;
  items: ReviewItem[];
  onChangeItems: Dispatch<SetStateAction<ReviewItem[]>>;
  onSave: (entries: TripEntries) => void;
}

/** "2 flights and 1 stay" */
export function describeEntries({ legs, bookings }: TripEntries): string {
  return formatList([
    ...(legs.length > 0 ? [formatCount(legs.length, 'flight')] : []),
    ...(bookings.length > 0 ? [formatCount(bookings.length, 'stay')] : []),
  ]);
}

export function ReviewStep({ trip, items, onChangeItems, onSave }: ReviewStepProps): ReactElement {
  const [editedItem, setEditedItem] = useState<ReviewItem>();
  const listProps = useListProps();
  const entries = listCompleteEntries(items);
  const previewTrip = { ...trip, ...mergeEntries(trip, entries) };
  const incompleteItem = items.find((item) => listMissingFields(item).length > 0);
  const removeItem = useCallback(
    ({ id }: ReviewItem) => onChangeItems((current) => removeById(current, id)),
    [onChangeItems],
  );

  function closeForm(): void {
    setEditedItem(undefined);
  }

  function replaceItem(item: ReviewItem): void {
    onChangeItems((current) => upsertById(current, item));
    closeForm();
  }

  return (
    <PageBody
      isScrollable={false}
      footer={
        incompleteItem ? (
          <Button
            isLarge
            label="Fill in what is missing"
            onPress={() => setEditedItem(incompleteItem)}
          />
        ) : (
          <Button
            isLarge
            label={`Save ${describeEntries(entries)}`}
            onPress={() => onSave(entries)}
          />
        )
      }
    >
      <FlatList
        {...listProps}
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text>
            Compare these with your confirmation, and tap one to change it. Times are local.
          </Text>
        }
        renderItem={({ item }) => (
          <View className="pt-3">
            <ReviewCard item={item} onEdit={setEditedItem} onRemove={removeItem} />
          </View>
        )}
        initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
      />
      {editedItem && 'leg' in editedItem && (
        <LegSheet
          title="Check this flight"
          initialValues={{ ...editedItem.leg, ...editedItem.formDefaults }}
          otherLegs={removeById(previewTrip.legs, editedItem.id)}
          hasCheckedBags={hasCheckedBags(trip)}
          onSave={(leg) => replaceItem({ ...editedItem, leg, formDefaults: undefined })}
          onClose={closeForm}
        />
      )}
      {editedItem && 'booking' in editedItem && (
        <BookingSheet
          initialValues={editedItem.booking}
          // A new trip without a destination or flights cannot suggest a time zone.
          trip={trip.destAirport || previewTrip.legs.length > 0 ? previewTrip : undefined}
          onSave={(booking) => replaceItem({ ...editedItem, booking })}
          onClose={closeForm}
        />
      )}
    </PageBody>
  );
}
