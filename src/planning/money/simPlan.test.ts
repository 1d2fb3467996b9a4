import { buildLeg } from '../../../dev/samples/builders';
import { buildMoneyTrip } from '../../../test/support/moneyTrips';
import { buildContext } from '../../../test/support/planContext';
import type { MoneyPlan } from '../../model/moneyPlan';
import type { Trip } from '../../model/trip';
import { planSim } from './simPlan';

const BERLIN_TO_PARIS = { originAirport: 'BER', destAirport: 'CDG' };

function getSimPlan(overrides: Partial<Trip>, money: Partial<MoneyPlan> = {}) {
  return planSim(buildMoneyTrip(money, overrides), buildContext());
}

function buildPrices(prices: Partial<MoneyPlan['simPrices']>) {
  return { simPrices: { eSIM: '', roaming: '', localSIM: '', ...prices } };
}

function buildHomeboundLeg(fromAirport: string, toAirport: string) {
  return buildLeg({
    fromAirport,
    toAirport,
    depLocal: '2027-06-20T10:00',
    arrLocal: '2027-06-20T16:00',
  });
}

describe('planSim', () => {
  it.each<[string, Partial<Trip>, Partial<MoneyPlan>, string]>([
    ['eleven days in Japan', {}, {}, 'eSIM'],
    ['a weekend', { returnDate: '2027-06-12' }, {}, 'roaming'],
    ['a weekend of heavy use', { returnDate: '2027-06-12' }, { dataUse: 'heavy' }, 'eSIM'],
    ['six weeks in one country', { returnDate: '2027-07-22' }, {}, 'localSIM'],
    ['eleven days of heavy use', {}, { dataUse: 'heavy' }, 'localSIM'],
    ['Berlin to Paris', BERLIN_TO_PARIS, {}, 'roaming'],
    ['London to Paris', { destAirport: 'CDG' }, {}, 'eSIM'],
    ['half a year within the EU', { ...BERLIN_TO_PARIS, returnDate: '2027-12-10' }, {}, 'localSIM'],
    ['a plan that includes roaming', {}, buildPrices({ roaming: '0' }), 'roaming'],
    ['a single entered price', {}, buildPrices({ roaming: '8' }), 'eSIM'],
    ['a cheaper local SIM', {}, buildPrices({ eSIM: '25', localSIM: '9' }), 'localSIM'],
    [
      'an EU trip on a plan that charges',
      BERLIN_TO_PARIS,
      buildPrices({ roaming: '2', eSIM: '9' }),
      'eSIM',
    ],
  ])('recommends the expected option for %s', (_description, overrides, money, expected) => {
    expect(getSimPlan(overrides, money)?.recommendation.option).toBe(expected);
  });

  it('multiplies roaming by days and a local SIM by countries', () => {
    const prices = buildPrices({ roaming: '2.1', eSIM: '20', localSIM: '12' });
    const simPlan = getSimPlan({ legs: [buildHomeboundLeg('ICN', 'LHR')] }, prices);
    expect(simPlan?.costs).toEqual({ roaming: '23.1', eSIM: '20', localSIM: '24' });
  });

  it('names the stay that EU roaming does not cover', () => {
    const simPlan = getSimPlan({ ...BERLIN_TO_PARIS, legs: [buildHomeboundLeg('ZRH', 'BER')] });
    expect(simPlan?.recommendation.reason).toContain(
      'covers part of this trip, but not Switzerland',
    );
  });

  it.each([
    ['LHR', 'EDI'],
    ['JFK', 'SJU'],
  ])('gives no advice for the domestic trip %s to %s', (originAirport, destAirport) => {
    expect(getSimPlan({ originAirport, destAirport })).toBeUndefined();
  });
});
