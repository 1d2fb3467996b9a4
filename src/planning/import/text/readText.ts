import type { ReadContext, Reservation } from '../reservation';
import { readFlights } from './readFlights';
import { readLodgings } from './readLodgings';
import { tokenize } from './tokenize';

/** The one reader of ordinary confirmation text. It knows labels and values, but no sender. */
export function readText(text: string, context: ReadContext): Reservation[] {
  const lines = tokenize(text, context);
  const flights = readFlights(lines, context);
  return [...flights, ...readLodgings(lines, flights)];
}
