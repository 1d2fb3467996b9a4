import type { Choice } from '../../components/Chips';
import { removeDuplicates } from '../../model/collections';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinDateTime,
  type IsoDate,
} from '../../model/dates';
import { FIRST_BOOKING_GROUP, type Leg } from '../../model/leg';
import { formatFlightNumber, parseFlightNumber } from '../../planning/flights/flightNumber';
import { createBookingGroup } from '../../planning/flights/legEdits';

export interface LegFormValues {
  flightNo: string;
  fromAirport: string;
  toAirport: string;
  depDate: string;
  depTime: string;
  depTerminal: string;
  arrDate: string;
  arrTime: string;
  arrTerminal: string;
  bookingGroup: string;
  bagsThrough: boolean;
  confirmation: string;
}

export function toLegFormValues(leg: Partial<Leg>): LegFormValues {
  const { depLocal = '', arrLocal = '' } = leg;
  return {
    flightNo: formatFlightNumber(leg.flightNo ?? ''),
    fromAirport: leg.fromAirport ?? '',
    toAirport: leg.toAirport ?? '',
    depDate: getDatePart(depLocal),
    depTime: getTimePart(depLocal),
    depTerminal: leg.depTerminal ?? '',
    arrDate: getDatePart(arrLocal || depLocal),
    arrTime: getTimePart(arrLocal),
    arrTerminal: leg.arrTerminal ?? '',
    bookingGroup: leg.bookingGroup ?? FIRST_BOOKING_GROUP,
    bagsThrough: leg.bagsThrough ?? true,
    confirmation: leg.confirmation ?? '',
  };
}

export function toLegFields(values: LegFormValues): Omit<Leg, 'id'> {
  const { fromAirport, toAirport, bookingGroup, bagsThrough } = values;
  return {
    fromAirport,
    toAirport,
    bookingGroup,
    bagsThrough,
    flightNo: parseFlightNumber(values.flightNo)?.flightNo ?? '',
    depLocal: joinDateTime(values.depDate, values.depTime),
    arrLocal: joinDateTime(values.arrDate, values.arrTime),
    depTerminal: values.depTerminal.trim() || undefined,
    arrTerminal: values.arrTerminal.trim() || undefined,
    confirmation: values.confirmation.trim() || undefined,
  };
}

/** The arrival date for a new `depDate`, with the same days between them as in `initialValues`. */
export function shiftArrivalDate(initialValues: LegFormValues, depDate: IsoDate): IsoDate {
  if (!initialValues.depDate) return initialValues.arrDate || depDate;
  return addDays(depDate, countDaysBetween(initialValues.depDate, initialValues.arrDate));
}

/** Swaps in the new group's confirmation number, unless the user typed one of their own. */
export function changeBookingGroup(
  values: LegFormValues,
  bookingGroup: string,
  otherLegs: readonly Partial<Leg>[],
): Partial<LegFormValues> {
  function getConfirmation(group: string): string {
    const leg = otherLegs.find((other) => other.bookingGroup === group && other.confirmation);
    return leg?.confirmation ?? '';
  }
  const isInherited = ['', getConfirmation(values.bookingGroup)].includes(values.confirmation);
  return isInherited
    ? { bookingGroup, confirmation: getConfirmation(bookingGroup) }
    : { bookingGroup };
}

/** Names each booking of `otherLegs` by its first flight, and adds one for this leg alone. */
export function listBookingChoices(
  initialGroup: string,
  otherLegs: readonly Partial<Leg>[],
): Choice<string>[] {
  const groups = removeDuplicates(otherLegs.flatMap(({ bookingGroup }) => bookingGroup ?? []));
  const sharedChoices = groups.map((group) => {
    const leg = otherLegs.find(({ bookingGroup }) => bookingGroup === group);
    const flight =
      formatFlightNumber(leg?.flightNo ?? '') || `${leg?.fromAirport}–${leg?.toAirport}`;
    return { value: group, label: `Booked with ${flight}` };
  });
  const ownGroup = groups.includes(initialGroup) ? createBookingGroup(groups) : initialGroup;
  return [...sharedChoices, { value: ownGroup, label: 'Separate ticket' }];
}
