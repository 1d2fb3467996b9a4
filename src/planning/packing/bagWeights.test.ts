import fc from 'fast-check';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { buildParisWeekend, getEntry } from '../../../test/support/packing';
import { buildContext } from '../../../test/support/planContext';
import { ACTIVITIES } from '../../model/activities';
import { updatePacking } from '../../model/packing';
import type { Trip } from '../../model/trip';
import { describeCabinAllowance, getAllowanceG, setBagWeights } from './allowance';
import { getBagLoads, hasTooManyLiquids, isOverweight } from './bagWeights';
import { addItem, applyWeightAdvice, updateItem } from './itemEdits';
import { adviseOnWeight, describeWeightAdvice } from './weightAdvice';

const BOOKS = { name: 'Books', category: 'other', bag: 'carry', qty: 3, unitWeightG: 400 } as const;

function getLoads(trip: Trip) {
  return getBagLoads(trip, buildContext());
}

function getCarryGainG(trip: Trip) {
  return getLoads(trip).carry.totalG - getLoads(buildTrip()).carry.totalG;
}

function buildLegs(...flightNumbers: string[]) {
  return flightNumbers.map((flightNo) =>
    buildLeg({
      flightNo,
      fromAirport: 'LHR',
      toAirport: 'HND',
      depLocal: '2027-06-10T10:00',
      arrLocal: '2027-06-11T07:00',
    }),
  );
}

function setCarryExcess(trip: Trip, excessG: number) {
  return updatePacking(trip, { cabinAllowanceG: getLoads(trip).carry.totalG - excessG });
}

describe('a bag’s weight', () => {
  test('counts quantities', () => {
    expect(getCarryGainG(addItem(buildTrip(), 'books', BOOKS))).toBe(1200);
  });

  test('leaves out the one unit that is worn', () => {
    expect(getCarryGainG(addItem(buildTrip(), 'books', { ...BOOKS, isWorn: true }))).toBe(800);
  });

  test('counts the bag itself', () => {
    expect(getCarryGainG(updatePacking(buildTrip(), { emptyWeightsG: { carry: 2500 } }))).toBe(
      1000,
    );
  });
});

describe('the cabin allowance', () => {
  test.each([
    [[], 7000],
    [['BA5'], 12_000],
    [['BA5', 'LH716', 'JL44'], 8000],
  ])('for the flights %j is %d g', (flightNumbers, expectedG) => {
    expect(getAllowanceG(buildTrip({ legs: buildLegs(...flightNumbers) }), 'carry')).toBe(
      expectedG,
    );
  });

  test('cites the airline’s page with its date', () => {
    expect(
      describeCabinAllowance(buildTrip({ legs: buildLegs('LH716') }), 'metric').citation,
    ).toMatchObject({
      sourceUrl: 'https://www.lufthansa.com/de/en/carry-on-baggage',
      reviewedOn: '2026-11-26',
    });
  });

  test.each([
    ['keeps the user’s figure', 10_000, 10_000],
    ['follows the airline when the user kept the suggestion', 7000, 8000],
  ])('%s after a flight is added', (_title, allowanceG, expectedG) => {
    const trip = setBagWeights(buildTrip(), 'carry', { allowanceG, emptyWeightG: 2000 });
    expect(getAllowanceG({ ...trip, legs: buildLegs('LH716') }, 'carry')).toBe(expectedG);
  });
});

describe('advice for a bag that is over', () => {
  test('names what to move', () => {
    const { carry, checked } = getLoads(setCarryExcess(buildTrip({ activities: ['hiking'] }), 900));
    expect(describeWeightAdvice(adviseOnWeight(carry, checked))).toBe(
      'Move the hiking boots to your checked bag.',
    );
  });

  test('names what to wear when there is no other bag', () => {
    const trip = setCarryExcess(
      buildTrip({ activities: ['hiking'], luggagePlan: 'carryOnOnly' }),
      800,
    );
    expect(describeWeightAdvice(adviseOnWeight(getLoads(trip).carry, undefined))).toBe(
      'Wear the hiking boots and down jacket on the flight, and pack the walking shoes.',
    );
  });

  test('when followed, overfills neither bag unless it says to take less', () => {
    const allowanceKg = fc.integer({ min: 5, max: 30 });
    fc.assert(
      fc.property(
        fc.subarray(ACTIVITIES, { maxLength: 4 }),
        allowanceKg,
        fc.integer({ min: 50, max: 3000 }),
        (activities, checkedKg, excessG) => {
          const trip = setCarryExcess(buildTrip({ activities, allowanceKg: checkedKg }), excessG);
          const before = getLoads(trip);
          const advice = adviseOnWeight(before.carry, before.checked);
          const after = getLoads(applyWeightAdvice(trip, 'carry', advice));
          expect(isOverweight(after.carry)).toBe(advice.toReconsider.length > 0);
          expect(after.checked.excessG).toBeLessThanOrEqual(Math.max(0, before.checked.excessG));
        },
      ),
      { numRuns: 60 },
    );
  });
});

test.each([
  [9, false],
  [10, true],
])('whether %d liquids are too many for the cabin is %s', (qty, expected) => {
  const weekend = buildParisWeekend();
  const trip = updateItem(weekend, getEntry(weekend, 'Toothpaste'), { qty });
  expect(hasTooManyLiquids(getLoads(trip).carry)).toBe(expected);
});

test('the list for Bangkok in August fits a 7 kg carry-on', () => {
  const trip = buildTrip({
    destAirport: 'BKK',
    departDate: '2027-08-05',
    returnDate: '2027-08-15',
    luggagePlan: 'carryOnOnly',
  });
  expect(isOverweight(getLoads(trip).carry)).toBe(false);
});
