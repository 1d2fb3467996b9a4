import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { applyForecast, buildParisWeekend, RAINY_TUESDAY } from '../../../test/support/packing';
import { updatePacking } from '../../model/packing';
import type { Trip } from '../../model/trip';
import { findClimateStation } from '../../reference/packing/climate';
import { findAirport, listAirports } from '../../reference/places/airports';
import { getExpectedConditions } from './conditions';
import { saveSnapshot } from './snapshots';
import { getTripWeather, planWeatherRequest } from './tripWeather';
import { getTypicalWeather } from './typicalWeather';

function getConditions(trip: Trip) {
  return getExpectedConditions(trip, getTripWeather(trip));
}

function listDayKinds(trip: Trip) {
  return getTripWeather(trip).days.map(({ kind }) => kind);
}

describe('climate normals', () => {
  test('cover at least 85% of large airports', () => {
    const largeAirports = listAirports().filter(({ isLarge }) => isLarge);
    const covered = largeAirports.filter((airport) => findClimateStation(airport));
    expect(covered.length / largeAirports.length).toBeGreaterThanOrEqual(0.85);
  });

  test('give each date the figures of its own month', () => {
    expect(getTypicalWeather(63.99, -22.61, { start: '2027-01-31', end: '2027-02-01' })).toEqual([
      { date: '2027-01-31', tMinC: -1, tMaxC: 3, precipProb: 56 },
      { date: '2027-02-01', tMinC: -2, tMaxC: 3, precipProb: 53 },
    ]);
  });

  test('are empty far from any airport', () => {
    expect(getTypicalWeather(-45, -130, { start: '2027-06-01', end: '2027-06-02' })).toEqual([]);
  });

  test.each([
    ['BLQ', 'Bologna'],
    ['KOA', undefined],
  ])('do not match %s to the mountain station near it', (iata, expectedName) => {
    expect(findClimateStation(findAirport(iata)!)?.name).toBe(expectedName);
  });
});

describe('planWeatherRequest', () => {
  test.each([
    ['2027-05-05', false],
    ['2027-05-06', true],
  ])('on %s, whether the forecast is due for 16 May is %s', (today, expected) => {
    expect(planWeatherRequest(buildParisWeekend(), today)?.isForecastDue).toBe(expected);
  });

  test('starts today during the trip', () => {
    expect(planWeatherRequest(buildParisWeekend(), '2027-05-17')?.dates).toEqual({
      start: '2027-05-17',
      end: '2027-05-18',
    });
  });

  test('is undefined after the trip', () => {
    expect(planWeatherRequest(buildParisWeekend(), '2027-05-19')).toBeUndefined();
  });
});

describe('snapshots', () => {
  const forecastTrip = applyForecast(buildParisWeekend());

  test('are filled out with normals when the trip grows', () => {
    expect(listDayKinds({ ...forecastTrip, returnDate: '2027-05-19' })).toEqual([
      'forecast',
      'forecast',
      'forecast',
      'typical',
    ]);
  });

  test('are not used for another destination', () => {
    expect(listDayKinds({ ...forecastTrip, destAirport: 'FCO' })).toEqual([
      'typical',
      'typical',
      'typical',
    ]);
  });

  test('are not saved when the destination changed during the request', () => {
    const trip = buildParisWeekend({ destAirport: 'FCO' });
    expect(saveSnapshot(trip, forecastTrip.packing.weather!)).toBe(trip);
  });

  test('keep the elapsed days through a refresh during the trip', () => {
    const trip = applyForecast(forecastTrip, RAINY_TUESDAY, {
      start: '2027-05-18',
      end: '2027-05-18',
    });
    expect(trip.packing.weather?.days.map(({ precipProb }) => precipProb)).toEqual([30, 30, 80]);
  });
});

describe('expected conditions', () => {
  const baliTrip = updatePacking(buildTrip({ destAirport: 'DPS' }), {
    expectedWeather: { airport: 'DPS', temperature: 'hot', isRainy: true },
  });

  test('follow the user’s answer where there is no station', () => {
    expect([...getConditions(baliTrip).keys()]).toEqual([
      'hot',
      'warm',
      'humid',
      'rain',
      'showers',
    ]);
  });

  test('prefer a snapshot to the user’s answer', () => {
    expect(getConditions(applyForecast(baliTrip)).has('hot')).toBe(false);
  });

  test('include the typical weather of the other end of an open jaw', () => {
    const trip = buildTrip({
      destAirport: 'BKK',
      departDate: '2027-01-20',
      returnDate: '2027-01-30',
      legs: [
        buildLeg({
          fromAirport: 'LHR',
          toAirport: 'BKK',
          depLocal: '2027-01-20T12:00',
          arrLocal: '2027-01-21T06:00',
        }),
        buildLeg({
          fromAirport: 'ICN',
          toAirport: 'LHR',
          depLocal: '2027-01-30T11:00',
          arrLocal: '2027-01-30T16:00',
        }),
      ],
    });
    expect(Object.fromEntries(getConditions(trip))).toMatchObject({
      hot: 'in Bangkok in January',
      freezing: 'in Seoul in January',
    });
  });
});
