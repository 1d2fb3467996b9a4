import { groupBy } from '../../model/collections';
import { createLazy } from '../../model/memoize';
import { normalizeText } from '../../model/text';
import { listAirlines, type Airline } from '../flights/airlines';

function getShortName(normalizedName: string): string {
  return normalizedName.replace(/ (?:air ?lines?|airways)$/, '');
}

const getAirlinesByShortName = createLazy(() =>
  groupBy(listAirlines(), ({ name }) => getShortName(normalizeText(name))),
);

/** Finds "delta" and "delta air lines" alike. Undefined for a name that several airlines share. */
export function findAirlineByName(normalizedName: string): Airline | undefined {
  const airlines = getAirlinesByShortName().get(getShortName(normalizedName));
  return airlines?.length === 1 ? airlines[0] : undefined;
}
