import fc from 'fast-check';
import {
  buildParisWeekend,
  getEntry,
  listEntries,
  listItemNames,
  checkItem,
} from '../../../test/support/packing';
import { addDays } from '../../model/dates';
import { tripSchema, type Trip } from '../../model/trip';
import {
  addItem,
  arrangeGroup,
  removeItem,
  restoreItem,
  setItemsPacked,
  updateItem,
} from './itemEdits';
import { isRefusedInCabin } from './packingList';

const KITE = { name: 'Kite', category: 'other', bag: 'checked', qty: 1, unitWeightG: 300 } as const;
const weekend = addItem(buildParisWeekend(), 'kite', KITE);

function extendToFourDays(trip: Trip) {
  return { ...trip, returnDate: '2027-05-19' };
}

function listDocuments(trip: Trip) {
  return listEntries(trip).filter(({ category }) => category === 'documents');
}

test('moving the dates to any season keeps every tick and custom item', () => {
  const packedTrip = setItemsPacked(weekend, listEntries(weekend), true);
  const expectedNames = listItemNames(weekend).sort();
  fc.assert(
    fc.property(fc.nat(364), (dayOffset) => {
      const moved = {
        ...packedTrip,
        departDate: addDays('2027-05-16', dayOffset),
        returnDate: addDays('2027-05-18', dayOffset),
      };
      const packedEntries = listEntries(moved).filter(({ packed }) => packed);
      expect(packedEntries.map(({ name }) => name).sort()).toEqual(expectedNames);
    }),
    { numRuns: 30 },
  );
});

test('a ticked item reopens, and says why, when its quantity rises', () => {
  expect(getEntry(extendToFourDays(checkItem(weekend, 'Underwear')), 'Underwear')).toMatchObject({
    qty: 4,
    packed: false,
    reopenedReason: 'Reopened because the trip changed: pack 1 more.',
  });
});

test('a reopened item can be ticked again', () => {
  const reopened = extendToFourDays(checkItem(weekend, 'Underwear'));
  expect(getEntry(checkItem(reopened, 'Underwear'), 'Underwear').packed).toBe(true);
});

test('saving a reopened item does not tick it', () => {
  const reopened = extendToFourDays(checkItem(weekend, 'Underwear'));
  const saved = updateItem(reopened, getEntry(reopened, 'Underwear'), { qty: 4, unitWeightG: 50 });
  expect(getEntry(saved, 'Underwear').packed).toBe(false);
});

test('a ticked item stays ticked when its quantity falls', () => {
  const shortened = { ...checkItem(weekend, 'Underwear'), returnDate: '2027-05-17' };
  expect(getEntry(shortened, 'Underwear')).toMatchObject({ qty: 2, packed: true });
});

test('an edited field is kept while the others follow the trip', () => {
  const edited = updateItem(weekend, getEntry(weekend, 'Socks'), { bag: 'carry', qty: 3 });
  expect(getEntry(extendToFourDays(edited), 'Socks')).toMatchObject({ bag: 'carry', qty: 4 });
});

test('a power bank cannot be moved to the hold', () => {
  const edited = updateItem(weekend, getEntry(weekend, 'Power bank'), { bag: 'checked' });
  expect(getEntry(edited, 'Power bank').bag).toBe('carry');
});

test('a custom item in the hold moves to the cabin when the trip becomes carry-on only', () => {
  expect(getEntry({ ...weekend, luggagePlan: 'carryOnOnly' }, 'Kite').bag).toBe('carry');
});

test('a packed blade is flagged, not dropped, when the trip becomes carry-on only', () => {
  const trip = checkItem({ ...weekend, activities: ['camping'] }, 'Penknife');
  expect(isRefusedInCabin(getEntry({ ...trip, luggagePlan: 'carryOnOnly' }, 'Penknife'))).toBe(
    true,
  );
});

test('unticking keeps an item that was packed and is no longer suggested', () => {
  const trip = {
    ...checkItem({ ...weekend, activities: ['swimming'] }, 'Goggles'),
    activities: [],
  };
  expect(listItemNames(setItemsPacked(trip, [getEntry(trip, 'Goggles')], false))).toContain(
    'Goggles',
  );
});

test('a removed suggestion stays removed when the trip changes', () => {
  const trip = removeItem(weekend, getEntry(weekend, 'Razor'));
  expect(listItemNames(extendToFourDays(trip))).not.toContain('Razor');
});

test.each(['Razor', 'Kite'])('restoring %s reverses its removal', (name) => {
  const trip = checkItem(weekend, name);
  const entry = getEntry(trip, name);
  expect(listEntries(restoreItem(removeItem(trip, entry), entry))).toEqual(listEntries(trip));
});

test('a group takes any order and keeps it when a medicine is added', () => {
  const newYorkTrip = buildParisWeekend({ destAirport: 'JFK' });
  const documents = listDocuments(newYorkTrip);
  const medications = [
    { id: 'm1', name: 'Metformin', dosesPerDay: 1, bufferDays: 0, restricted: false },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(documents, { minLength: documents.length }), (shuffled) => {
      const trip = { ...arrangeGroup(newYorkTrip, 'documents', shuffled), medications };
      const expectedIds = shuffled.map(({ id }) => id);
      const ids = listDocuments(trip).map(({ id }) => id);
      expect(ids.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
    }),
    { numRuns: 50 },
  );
});

test('ticked items pass the storage schema', () => {
  const trip = setItemsPacked(weekend, listEntries(weekend), true);
  expect(tripSchema.isValidSync(JSON.parse(JSON.stringify(trip)), { strict: true })).toBe(true);
});
