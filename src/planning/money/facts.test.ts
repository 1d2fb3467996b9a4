import { buildMoneyTrip, MANUAL_RATE } from '../../../test/support/moneyTrips';
import { buildContext } from '../../../test/support/planContext';
import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import { EMPTY_PROFILE } from '../../model/profile';
import type { Trip } from '../../model/trip';
import { listMoneyFacts } from './facts';

function getFactsByLabel(trip: Trip, context = buildContext()) {
  return Object.fromEntries(
    listMoneyFacts(trip, context).map(({ label, value }) => [label, value]),
  );
}

describe('listMoneyFacts', () => {
  it('describes a filled-in plan', () => {
    const trip = buildMoneyTrip({
      manualRates: [MANUAL_RATE],
      cashAmount: '200',
      simChoice: 'eSIM',
    });
    expect(getFactsByLabel(trip)).toMatchObject({
      Currency: 'Japanese Yen (JPY)',
      Rate: '1 GBP = 190 JPY. Your rate, entered 2 Jan 2027.',
      Cash: '200.00 GBP, about 38,000 JPY. 18.18 GBP a day for 11 days.',
      'Tipping in Japan (general guidance)': expect.stringContaining('Not the custom'),
      'Mobile data': 'eSIM, about 8 GB.',
    });
  });

  it('keeps cash in the currency it was entered in when the home currency changes', () => {
    const trip = buildMoneyTrip({ cashAmount: '200', budgetCurrency: 'GBP' });
    const context = buildContext({ profile: { ...EMPTY_PROFILE, homeCurrency: 'INR' } });
    expect(getFactsByLabel(trip, context).Cash).toMatch(/^200.00 GBP/);
  });

  it('is empty for a domestic trip', () => {
    expect(getFactsByLabel(buildMoneyTrip({}, { destAirport: 'EDI' }))).toEqual({});
  });

  it('says when the data lacks a country', () => {
    const facts = getFactsByLabel(buildMoneyTrip({}, { destAirport: 'NDJ' }));
    expect(facts['Tipping in Chad (general guidance)']).toContain(NOT_IN_DATA_MESSAGE);
  });
});
