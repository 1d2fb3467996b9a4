import type { ClockTime, IsoDate } from '../../model/dates';

// A field is undefined when the source does not state it. No field holds a passenger's details.

export interface FlightReservation {
  type: 'flight';
  flightNo?: string;
  fromAirport?: string;
  toAirport?: string;
  depDate?: IsoDate;
  depTime?: ClockTime;
  arrDate?: IsoDate;
  arrTime?: ClockTime;
  boardingTime?: ClockTime;
  depTerminal?: string;
  arrTerminal?: string;
  confirmation?: string;
  isCancelled?: boolean;
}

export interface LodgingReservation {
  type: 'lodging';
  title?: string;
  checkInDate?: IsoDate;
  checkInTime?: ClockTime;
  checkOutDate?: IsoDate;
  checkOutTime?: ClockTime;
  address?: string;
  phone?: string;
  confirmation?: string;
  isCancelled?: boolean;
}

export type Reservation = FlightReservation | LodgingReservation;

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ReadContext {
  /** The date from which a missing year is inferred: a mail's date, or today. */
  referenceDate: IsoDate;
  /** Called for each date such as 03/04/2027 whose order the source does not settle. */
  getDateOrder: () => DateOrder;
}

export function isFlight(reservation: Reservation): reservation is FlightReservation {
  return reservation.type === 'flight';
}

export function getStartDate(reservation: Reservation): IsoDate | undefined {
  return isFlight(reservation) ? reservation.depDate : reservation.checkInDate;
}

/** Drops undefined fields, so that spreading the result cannot erase a value. */
export function omitUndefined<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Fields;
}

/** The value that all of `values` share, or undefined when they differ. */
export function findOnlyValue<Value>(values: readonly Value[]): Value | undefined {
  return values.every((value) => value === values[0]) ? values[0] : undefined;
}
