import type { Booking } from '../../src/model/booking';

/** A lodging in Tokyo, unless overridden. */
export function buildBooking(fields: Pick<Booking, 'title' | 'start'> & Partial<Booking>): Booking {
  return { id: `booking-${fields.title}`, type: 'lodging', zone: 'Asia/Tokyo', ...fields };
}
