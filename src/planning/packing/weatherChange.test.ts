import {
  applyForecast,
  buildParisWeekend,
  getEntry,
  RAINY_TUESDAY,
  checkItem,
} from '../../../test/support/packing';
import { buildContext } from '../../../test/support/planContext';
import type { Trip } from '../../model/trip';
import { dismissWeatherChange } from '../weather/snapshots';
import { summarizePacking } from './summary';
import { findWeatherChange } from './weatherChange';

const RAIN_ADDED = 'Rain now likely on Tuesday: added a rain jacket';
const dryTrip = applyForecast(buildParisWeekend());
const rainyTrip = applyForecast(dryTrip, RAINY_TUESDAY);

function getChange(trip: Trip) {
  return findWeatherChange(trip, buildContext())?.description;
}

test('names the change and the added item', () => {
  expect(getChange(rainyTrip)).toBe(RAIN_ADDED);
});

test('names a removed item', () => {
  expect(getChange(applyForecast(dismissWeatherChange(rainyTrip)))).toBe(
    'Rain no longer likely: removed a rain jacket',
  );
});

test('names only the strongest of related conditions', () => {
  const trip = applyForecast(dryTrip, { '2027-05-17': { tMaxC: 31 } });
  expect(getChange(trip)).toMatch(/^Hot weather now likely on Monday: added sunscreen, /);
});

test('says nothing when the figures shift without changing the list', () => {
  expect(getChange(applyForecast(dryTrip, { '2027-05-17': { tMaxC: 17 } }))).toBeUndefined();
});

test('an unread change survives another refresh', () => {
  expect(getChange(applyForecast(rainyTrip, RAINY_TUESDAY))).toBe(RAIN_ADDED);
});

test('an unread change disappears when the weather changes back', () => {
  expect(getChange(applyForecast(rainyTrip))).toBeUndefined();
});

test('moving the trip to another season is not a weather change', () => {
  expect(
    getChange({ ...dryTrip, departDate: '2027-12-05', returnDate: '2027-12-07' }),
  ).toBeUndefined();
});

test('the overview tile shows the change', () => {
  expect(summarizePacking(rainyTrip, buildContext())).toMatchObject({
    caption: 'Rain now likely on Tuesday',
    badge: 'Weather changed',
    alert: { reason: RAIN_ADDED },
  });
});

describe('a packed item that the weather no longer calls for', () => {
  const trip = applyForecast(dismissWeatherChange(checkItem(rainyTrip, 'Rain jacket')));

  test('stays packed', () => {
    expect(getEntry(trip, 'Rain jacket').packed).toBe(true);
  });

  test('is not reported as removed', () => {
    expect(getChange(trip)).toBeUndefined();
  });

  test('is not reported as added when the rain returns', () => {
    expect(getChange(applyForecast(dismissWeatherChange(trip), RAINY_TUESDAY))).toBeUndefined();
  });
});
