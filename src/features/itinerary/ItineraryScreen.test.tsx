import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { buildTrip } from '../../../dev/samples/builders';
import { buildBookedTrip, FLIGHT_OUT, HOTEL, TOUR } from '../../../test/support/bookedTrip';
import { enterText, pickDateTime } from '../../../test/support/fields';
import { pressControl, renderSection } from '../../../test/support/renderApp';
import type { Booking } from '../../model/booking';
import { LIMITS } from '../../model/limits';
import { createMapsUrl } from '../../services/links';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openBookingForm(booking: Booking) {
  const app = await renderSection('Itinerary', buildTrip({ bookings: [booking] }));
  await pressControl(new RegExp(`^Edit ${booking.title}`));
  return app;
}

async function addLodging() {
  await pressControl('Add a booking');
  await enterText('Name', ' Ryokan Sawa ');
  await pickDateTime('Check-in date', '2027-06-11');
  await pickDateTime('Check-out date', '2027-06-14');
  await pressControl('Save booking');
}

describe('shortcuts', () => {
  test.each([HOTEL.confirmation, FLIGHT_OUT.confirmation])('copies %s', async (confirmation) => {
    await renderSection('Itinerary', buildBookedTrip());
    await pressControl(`Copy, ${confirmation}`);
    expect(setStringAsync).toHaveBeenCalledWith(confirmation);
  });

  test('dials a phone number', async () => {
    await renderSection('Itinerary', buildBookedTrip());
    await pressControl(`Call, ${HOTEL.phone}`);
    expect(openURL).toHaveBeenCalledWith('tel:+442079460123');
  });

  test('opens an address in the maps app', async () => {
    await renderSection('Itinerary', buildBookedTrip());
    await pressControl(`Map, ${HOTEL.address}`);
    expect(openURL).toHaveBeenCalledWith(createMapsUrl(HOTEL.address!));
  });
});

describe('booking form', () => {
  test('adds a lodging in the destination’s zone', async () => {
    const { readStoredTrips } = await renderSection('Itinerary', buildTrip());

    await addLodging();

    expect(readStoredTrips()[0]?.bookings).toMatchObject([
      { title: 'Ryokan Sawa', start: '2027-06-11', end: '2027-06-14', zone: 'Asia/Tokyo' },
    ]);
  });

  test('changes only the edited field', async () => {
    const { readStoredTrips } = await openBookingForm(HOTEL);

    await enterText('Name', 'Hotel Sakura');
    await pressControl('Save booking');

    expect(readStoredTrips()[0]?.bookings).toEqual([{ ...HOTEL, title: 'Hotel Sakura' }]);
  });

  test('restores a deleted booking on undo', async () => {
    const { readStoredTrips } = await openBookingForm(HOTEL);
    await pressControl('Delete booking');
    expect(readStoredTrips()[0]?.bookings).toEqual([]);

    await pressControl('Undo');

    expect(readStoredTrips()[0]?.bookings).toEqual([HOTEL]);
  });

  test.each<[string, Partial<Booking>]>([
    ['Check-out cannot be before check-in.', { type: 'lodging', end: '2027-06-12' }],
    ['That is before the start. If it ends later, set the date.', { end: '2027-06-13T01:00' }],
    [
      'The clocks go forward that night and skip this time.',
      { start: '2027-03-28T01:30', zone: 'Europe/London' },
    ],
    ['Enter a number to dial.', { phone: 'ask at the desk' }],
  ])('refuses with "%s"', async (message, fields) => {
    await openBookingForm({ ...TOUR, ...fields });

    await pressControl('Save booking');

    expect(screen.getByText(message)).toBeTruthy();
  });

  test('accepts a transfer that arrives at an earlier clock time in another zone', async () => {
    const { readStoredTrips } = await openBookingForm({
      ...TOUR,
      type: 'transfer',
      end: '2027-06-13T06:10',
      zone: 'Europe/Madrid',
    });

    await pressControl(/^Time zone on arrival/);
    await enterText('Nearest city', 'Faro');
    await pressControl(/^FAO/);
    await pressControl('Save booking');

    expect(readStoredTrips()[0]?.bookings).toMatchObject([{ endZone: 'Europe/Lisbon' }]);
  });

  test('stays open when the trip has no room for another booking', async () => {
    const bookings = Array.from({ length: LIMITS.bookingCount }, (_, index) => ({
      ...TOUR,
      id: `tour-${index}`,
    }));
    await renderSection('Itinerary', buildTrip({ bookings }));

    await addLodging();

    expect(screen.getByText(/up to 300 bookings/)).toBeTruthy();
    expect(screen.getByDisplayValue('Ryokan Sawa')).toBeTruthy();
  });
});

test('folds finished entries during the trip but keeps tonight’s bed', async () => {
  await renderSection('Itinerary', buildBookedTrip(), { today: '2027-06-15' });
  expect(screen.getByText(HOTEL.address!)).toBeTruthy();
  expect(screen.queryByText(TOUR.title)).toBeNull();

  await pressControl('Show 2 earlier');

  expect(screen.getByText(TOUR.title)).toBeTruthy();
});
