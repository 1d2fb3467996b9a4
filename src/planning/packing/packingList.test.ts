import fc from 'fast-check';
import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import {
  buildParisWeekend,
  getEntry,
  listEntries,
  listItemNames,
  checkItem,
} from '../../../test/support/packing';
import { buildContext } from '../../../test/support/planContext';
import { ACTIVITIES } from '../../model/activities';
import { addDays } from '../../model/dates';
import { DEFAULT_PREFERENCES } from '../../model/preferences';
import type { Trip } from '../../model/trip';
import { listCatalogueItems } from '../../reference/packing/catalogue';
import { classifyEntries, formatQuantity } from './packingList';
import { getPackingPlan } from './packingPlan';

const METFORMIN = { id: 'm1', name: 'Metformin', dosesPerDay: 2, bufferDays: 3, restricted: false };

const tripArbitrary = fc
  .record({
    destAirport: fc.constantFrom('KEF', 'BKK', 'SYD', 'CUZ', 'DXB', 'EDI', 'DPS', 'JFK'),
    dayOffset: fc.nat(364),
    nightCount: fc.nat(40),
    activities: fc.subarray(ACTIVITIES),
    luggagePlan: fc.constantFrom('carryOnOnly', 'checked', 'mixed'),
    hasChildren: fc.boolean(),
  })
  .map(({ dayOffset, nightCount, hasChildren, ...fields }) =>
    buildTrip({
      ...fields,
      departDate: addDays('2027-02-01', dayOffset),
      returnDate: addDays('2027-02-01', dayOffset + nightCount),
      preferences: { ...DEFAULT_PREFERENCES, hasChildren },
    }),
  );

function assertForAnyTrip(checkTrip: (trip: Trip) => void) {
  fc.assert(fc.property(tripArbitrary, checkTrip), { numRuns: 50 });
}

describe('the catalogue', () => {
  test('has at least 200 items', () => {
    expect(listCatalogueItems().length).toBeGreaterThanOrEqual(200);
  });

  test.each(ACTIVITIES)('adds something for %s', (activity) => {
    const baseNames = listItemNames(buildParisWeekend());
    const names = listItemNames(buildParisWeekend({ activities: [activity] }));
    expect(names.filter((name) => !baseNames.includes(name))).not.toEqual([]);
  });

  test('gives a city weekend about 30 lines', () => {
    const lineCount = listEntries(buildParisWeekend({ activities: ['sightseeing'] })).length;
    expect(Math.abs(lineCount - 30)).toBeLessThanOrEqual(4);
  });
});

describe.each<{ title: string; fields: Partial<Trip>; included: string[]; excluded: string[] }>([
  {
    title: 'Reykjavik in January',
    fields: { destAirport: 'KEF', departDate: '2027-01-21', returnDate: '2027-01-25' },
    included: [
      'Waterproof winter coat',
      'Waterproof winter boots',
      'Thermal tops',
      'Gloves',
      'Swimsuit',
    ],
    excluded: ['Shorts', 'Sunscreen', 'Compact umbrella', 'Light jacket'],
  },
  {
    title: 'Bangkok in August with carry-on only',
    fields: {
      destAirport: 'BKK',
      departDate: '2027-08-05',
      returnDate: '2027-08-15',
      luggagePlan: 'carryOnOnly',
    },
    included: ['Shorts', 'Insect repellent', 'Sunscreen', 'Rain poncho', 'Clear bag for liquids'],
    excluded: ['Jumper', 'Warm hat', 'Change of clothes'],
  },
  {
    title: 'Sydney in July',
    fields: { destAirport: 'SYD', departDate: '2027-07-05', returnDate: '2027-07-18' },
    included: ['Jumper', 'Light jacket', 'Plug adapter (type I)', 'Neck pillow'],
    excluded: ['Shorts', 'Sandals', 'Thermal tops'],
  },
  {
    title: 'three weeks of hiking in Peru',
    fields: {
      destAirport: 'LIM',
      departDate: '2027-06-01',
      returnDate: '2027-06-21',
      activities: ['hiking'],
    },
    included: [
      'Hiking boots',
      'Down jacket',
      'Rain jacket',
      'Water purification tablets',
      'Travel washing line',
    ],
    excluded: ['Tent', 'Smart shoes', 'Compact umbrella'],
  },
  {
    title: 'a two-day business trip',
    fields: {
      destAirport: 'FRA',
      departDate: '2027-03-09',
      returnDate: '2027-03-10',
      activities: ['business'],
    },
    included: ['Laptop', 'Suit or work outfit', 'Smart shoes', 'Warm coat'],
    excluded: ['Laundry bag', 'Swimsuit', 'Neck pillow', 'Day bag'],
  },
])('the offline list for $title', ({ fields, included, excluded }) => {
  test('has what the trip needs', () => {
    expect(listItemNames(buildTrip(fields))).toEqual(expect.arrayContaining(included));
  });

  test('leaves out what it does not', () => {
    expect(listItemNames(buildTrip(fields)).filter((name) => excluded.includes(name))).toEqual([]);
  });
});

describe('for any trip', () => {
  test('every item has a reason', () => {
    assertForAnyTrip((trip) =>
      expect(listEntries(trip).filter(({ reason }) => !reason)).toEqual([]),
    );
  });

  test('clothing is capped at seven', () => {
    assertForAnyTrip((trip) =>
      expect(
        listEntries(trip).filter(({ category, qty }) => category === 'clothing' && qty > 7),
      ).toEqual([]),
    );
  });

  test('nothing is in a bag that it is barred from', () => {
    const barredPlacements = { carry: 'holdOnly', checked: 'cabinOnly' };
    assertForAnyTrip((trip) =>
      expect(
        listEntries(trip).filter(({ bag, placement }) => placement === barredPlacements[bag]),
      ).toEqual([]),
    );
  });

  test('exactly one pair of shoes is worn', () => {
    assertForAnyTrip((trip) =>
      expect(
        listEntries(trip).filter(({ category, isWorn }) => category === 'shoes' && isWorn),
      ).toHaveLength(1),
    );
  });
});

describe('the luggage plan', () => {
  test('carry-on only names the blades and poles that it leaves off', () => {
    const trip = buildTrip({ activities: ['hiking'], luggagePlan: 'carryOnOnly' });
    const { refused } = classifyEntries(trip, buildContext());
    expect(refused.map(({ name }) => name)).toEqual(['Trekking poles', 'Penknife']);
  });

  test.each(['checked', 'mixed'] as const)(
    '%s keeps a change of clothes in the cabin',
    (luggagePlan) => {
      expect(getEntry(buildTrip({ luggagePlan }), 'Change of clothes').bag).toBe('carry');
    },
  );
});

describe('documents', () => {
  test('a domestic trip has photo ID and nothing for abroad', () => {
    const names = listItemNames(buildTrip({ destAirport: 'EDI' }));
    expect(names.filter((name) => /ID|passport|adapter|cash/i.test(name))).toEqual(['Photo ID']);
  });

  test('a dual citizen packs both passports', () => {
    const passports = [buildPassport(), buildPassport({ nationality: 'IT', isPrimary: false })];
    expect(listItemNames(buildTrip({ passports })).slice(0, 2)).toEqual([
      'British passport',
      'Italian passport',
    ]);
  });

  test.each<[string, Partial<Trip>]>([
    ['ESTA for the United States', { destAirport: 'JFK' }],
    ['eVisitor for Australia', { destAirport: 'SYD' }],
    ['Kenya eTA', { destAirport: 'NBO' }],
    ['Proof of onward travel', { destAirport: 'BKK', type: 'oneWay' }],
    ['Passport', { originAirport: 'JFK', destAirport: 'LAX' }],
    [
      'Residence permit for the United Kingdom',
      {
        passports: [buildPassport({ nationality: 'IN' })],
        documents: {
          passportChoices: [],
          permits: [{ id: 'p1', kind: 'residence', countryCode: 'GB' }],
        },
      },
    ],
  ])('"%s" is listed when the trip needs it', (expectedName, overrides) => {
    expect(listItemNames(buildTrip(overrides))).toContain(expectedName);
  });

  test('an online arrival card is not an item', () => {
    expect(listItemNames(buildTrip({ destAirport: 'BKK' })).join()).not.toMatch(/arrival card/i);
  });

  test('a yellow fever certificate is listed only where a border asks for it', () => {
    expect(listItemNames(buildTrip({ destAirport: 'ACC' }))).toContain('Yellow fever certificate');
    expect(listItemNames(buildTrip())).not.toContain('Yellow fever certificate');
  });
});

describe('medicines', () => {
  test('go in the cabin with their doses', () => {
    const trip = buildTrip({ returnDate: '2027-06-19', medications: [METFORMIN] });
    expect(getEntry(trip, 'Metformin')).toMatchObject({
      qty: 26,
      bag: 'carry',
      isMedication: true,
    });
  });

  test('have no quantity while a one-way trip has no length', () => {
    const trip = buildTrip({ type: 'oneWay', medications: [METFORMIN] });
    expect(formatQuantity(getEntry(trip, 'Metformin'))).toBe('Doses not set');
  });
});

describe('a tick', () => {
  const trip = buildTrip();

  test('does not generate the suggestions again', () => {
    const plan = getPackingPlan(trip, buildContext({ savedTrips: [trip] }));
    const ticked = { ...checkItem(trip, 'Phone'), updatedAt: 'later' };
    expect(getPackingPlan(ticked, buildContext({ savedTrips: [ticked] }))).toBe(plan);
  });

  test('replaces only its own entry', () => {
    const entriesBefore = listEntries(trip);
    const replaced = listEntries(checkItem(trip, 'Phone')).filter(
      (entry) => !entriesBefore.includes(entry),
    );
    expect(replaced.map(({ name }) => name)).toEqual(['Phone']);
  });
});

test('a tropical stay with no climate station still gets insect repellent', () => {
  expect(listItemNames(buildTrip({ destAirport: 'DPS' }))).toContain('Insect repellent');
});

test('a business day trip packs no second outfit', () => {
  const trip = buildTrip({
    destAirport: 'AMS',
    returnDate: '2027-06-10',
    activities: ['business'],
  });
  expect(listItemNames(trip).filter((name) => /suit|smart shoes|laptop$/i.test(name))).toEqual([
    'Laptop',
  ]);
});
