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
function hasAirlineHotline(trip: Trip, airlineName: string): boolean {
  const airlineWords = ` ${normalizeText(airlineName)} `;
  return trip.emergency.airlineHotlines.some(({ name }) => {
    const hotlineWords = ` ${normalizeText(name)} `;
    return hotlineWords.includes(airlineWords) || airlineWords.includes(hotlineWords);
  });
}

/** No open source lists airlines' numbers, so the user is asked for each airline in turn. */
export function findAirlineWithoutHotline(trip: Trip): string | undefined {
  const names = trip.legs.flatMap(({ flightNo }) => findFlightAirline(flightNo)?.name ?? []);
  return names.find((name) => !hasAirlineHotline(trip, name));
}
