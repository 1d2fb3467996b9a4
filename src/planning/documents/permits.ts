import type { Permit } from '../../model/passport';
import { compareStrings } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea, type EntryArea } from '../../reference/places/entryAreas';

const NO_EXPIRY = '9999-12-31';

const PERMIT_KIND_NAMES: Record<Permit['kind'], string> = {
  visa: 'visa',
  residence: 'residence permit',
};

/** "residence permit for Germany" */
export function describePermit({ kind, countryCode }: Permit): string {
  return `${PERMIT_KIND_NAMES[kind]} for ${getCountryNameInSentence(countryCode)}`;
}

/** The permit for `area` that expires last. It may have expired. */
export function findPermit(trip: Trip, area: EntryArea): Permit | undefined {
  return trip.documents.permits
    .filter(({ countryCode }) => getEntryArea(countryCode) === area)
    .sort((left, right) =>
      compareStrings(left.expiryDate ?? NO_EXPIRY, right.expiryDate ?? NO_EXPIRY),
    )
    .at(-1);
}

/** Replaces any other permit of the same kind and country, which also bounds the list. */
