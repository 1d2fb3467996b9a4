import type { IsoDate } from '../../model/dates';
import { resolveArrivalDate } from './flightTimes';
import { readSource, type Source } from './formats/readSource';
import { ImportError, MAX_SOURCE_BYTES, type ImportFailure } from './importFailure';
import { mergeReservations, preferEarlier } from './mergeReservations';
import {
  getStartDate,
  isFlight,
  omitUndefined,
  type DateOrder,
  type Reservation,
} from './reservation';

export type ReadResult =
  | { status: 'found'; reservations: Reservation[] }
  /** The source has dates such as 03/04/2027, and nothing in it says which number is the day. */
  | { status: 'ambiguous'; readings: Record<DateOrder, Reservation[]> }
  | { status: 'failed'; failure: ImportFailure };

function isIdentifiable(reservation: Reservation): boolean {
  if (!isFlight(reservation)) return Boolean(reservation.title ?? getStartDate(reservation));
  return Boolean(reservation.flightNo ?? (reservation.fromAirport && reservation.toAirport));
}

function listReservations(
  source: Source,
  today: IsoDate,
  getDateOrder: () => DateOrder,
): Reservation[] {
  const mentions = readSource(source, { referenceDate: today, getDateOrder });
  const activeMentions = mentions.filter(({ isCancelled }) => !isCancelled);
  const reservations = mergeReservations(activeMentions.filter(isIdentifiable), preferEarlier);
  if (reservations.length === 0)
    throw new ImportError(activeMentions.length < mentions.length ? 'cancelled' : 'nothingFound');
  return reservations.map((item) =>
    omitUndefined(isFlight(item) ? resolveArrivalDate(item) : item),
  );
}

/** Reads the flights and stays of a confirmation. `today` supplies a year that the source omits. */
export async function readConfirmation(source: Source, today: IsoDate): Promise<ReadResult> {
  if (source.length > MAX_SOURCE_BYTES) return { status: 'failed', failure: 'tooLarge' };
  try {
    let isOrderUnknown = false;
    const dayFirst = listReservations(source, today, () => {
      isOrderUnknown = true;
      return 'dayFirst';
    });
    const monthFirst = isOrderUnknown
      ? listReservations(source, today, () => 'monthFirst')
      : dayFirst;
    return JSON.stringify(dayFirst) === JSON.stringify(monthFirst)
      ? { status: 'found', reservations: dayFirst }
      : { status: 'ambiguous', readings: { dayFirst, monthFirst } };
  } catch (error) {
    if (error instanceof ImportError) return { status: 'failed', failure: error.failure };
    throw error;
  }
}
