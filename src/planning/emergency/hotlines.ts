import { removeDuplicates } from '../../model/collections';
import type { Contact } from '../../model/emergency';
import { normalizeText } from '../../model/text';
import type { Trip } from '../../model/trip';
import { findFlightAirline } from '../flights/flightNumber';

export function findInsurerHotline({ insurance }: Trip): Contact | undefined {
  if (!insurance.assistancePhone) return undefined;
  return {
    id: 'insurer',
    name: insurance.insurer || 'Your insurer',
    phone: insurance.assistancePhone,
  };
}

/** Matches on the name, in either direction, so that "Emirates UK desk" serves for "Emirates". */
export function findAirlineHotline(trip: Trip, airlineName: string): Contact | undefined {
  const airlineWords = ` ${normalizeText(airlineName)} `;
  return trip.emergency.airlineHotlines.find(({ name }) => {
    const hotlineWords = ` ${normalizeText(name)} `;
    return hotlineWords.includes(airlineWords) || airlineWords.includes(hotlineWords);
  });
}

/** No open source lists airlines' numbers, so the user is asked for each of these. */
export function listAirlinesWithoutHotline(trip: Trip): string[] {
  const names = trip.legs.flatMap(({ flightNo }) => findFlightAirline(flightNo)?.name ?? []);
  return removeDuplicates(names).filter((name) => !findAirlineHotline(trip, name));
}
