import { useState, type ReactElement } from 'react';
import { showToast } from '../../components/feedback/feedbackStore';
import { BookingSheet } from '../../flows/booking/BookingSheet';
import type { Booking } from '../../model/booking';
import { removeById, upsertById } from '../../model/collections';
import type { Trip } from '../../model/trip';
import { useUpdateTrip } from '../../store/hooks';

interface BookingEditor {
  addBooking: () => void;
  /** Keeps its identity between renders. */
  editBooking: (booking: Booking) => void;
  /** The open form, or null. */
  bookingSheet: ReactElement | null;
}

export function useBookingEditor(trip: Trip): BookingEditor {
  const updateTrip = useUpdateTrip(trip.id);
  const [draft, setDraft] = useState<Partial<Booking>>();
  const storedBooking = trip.bookings.find(({ id }) => id === draft?.id);

  function storeBooking(booking: Booking): boolean {
    return updateTrip((current) => ({
      ...current,
      bookings: upsertById(current.bookings, booking),
    }));
  }

  function handleSave(booking: Booking): void {
    if (storeBooking(booking)) setDraft(undefined);
  }

  function deleteBooking(booking: Booking): void {
    updateTrip((current) => ({ ...current, bookings: removeById(current.bookings, booking.id) }));
    setDraft(undefined);
    showToast({
      message: 'Booking deleted.',
      action: { label: 'Undo', onPress: () => storeBooking(booking) },
    });
  }

  return {
    addBooking: () => setDraft({}),
    editBooking: setDraft,
    bookingSheet: draft ? (
      <BookingSheet
        initialValues={draft}
        trip={trip}
        onSave={handleSave}
        onDelete={storedBooking && (() => deleteBooking(storedBooking))}
        onClose={() => setDraft(undefined)}
      />
    ) : null,
  };
}
