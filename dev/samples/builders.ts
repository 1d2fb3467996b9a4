import type { Booking } from '../../src/model/booking';
import type { Leg } from '../../src/model/leg';
import type { TravellerPassport } from '../../src/model/passport';
import { DEFAULT_PREFERENCES } from '../../src/model/preferences';
import { createTrip, type Trip } from '../../src/model/trip';
import { findAirport } from '../../src/reference/places/airports';

export function buildPassport(overrides: Partial<TravellerPassport> = {}): TravellerPassport {
  const nationality = overrides.nationality ?? 'GB';
  return {
    id: nationality,
    nationality,
    issueDate: '2024-03-01',
    expiryDate: '2034-03-01',
    isPrimary: true,
    ...overrides,
  };
}

export function buildLeg(
  fields: Pick<Leg, 'fromAirport' | 'toAirport' | 'depLocal' | 'arrLocal'> & Partial<Leg>,
): Leg {
  return {
    id: `${fields.fromAirport}-${fields.depLocal}`,
    flightNo: '',
    bookingGroup: 'A',
    bagsThrough: true,
    ...fields,
  };
}

/** London to Tokyo, 10 to 20 June 2027, on a British passport, unless overridden. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const destAirport = overrides.destAirport ?? 'HND';
  const trip = createTrip(
    'trip-1',
    {
      name: 'Tokyo in June',
      type: 'return',
      originAirport: 'LHR',
      destAirport,
      destCountry: findAirport(destAirport)?.countryCode ?? '',
      departDate: '2027-06-10',
      returnDate: overrides.type === 'oneWay' ? undefined : '2027-06-20',
      passports: [buildPassport()],
      activities: [],
      luggagePlan: 'mixed',
      allowanceKg: 23,
      preferences: DEFAULT_PREFERENCES,
    },
    Date.UTC(2027, 0, 8),
  );
  return { ...trip, ...overrides };
}

/** A lodging in Tokyo, unless overridden. */
export function buildBooking(fields: Pick<Booking, 'title' | 'start'> & Partial<Booking>): Booking {
  return { id: `booking-${fields.title}`, type: 'lodging', zone: 'Asia/Tokyo', ...fields };
}
