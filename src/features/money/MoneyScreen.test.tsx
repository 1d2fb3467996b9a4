import { screen } from '@testing-library/react-native';
import { enterText } from '../../../test/support/fields';
import { buildMoneyTrip, FETCHED_RATE, MANUAL_RATE } from '../../../test/support/moneyTrips';
import { buildRemoteServices } from '../../../test/support/remoteServices';
import { pressControl, renderSection } from '../../../test/support/renderApp';
import type { RateReply } from '../../services/remote';

const CREDIT = { label: 'Rates by Example Bank', url: 'https://example.com' };

async function renderWithRateSource(fetchRates: boolean, reply: Partial<RateReply> = {}) {
  const getRate = jest.fn(async () => ({
    rate: '200',
    date: '2027-01-07',
    isSample: false,
    ...reply,
  }));
  const app = await renderSection('Money', buildMoneyTrip(), {
    settings: { fetchRates },
    services: { remote: buildRemoteServices({ rates: { getRate } }) },
  });
  return { ...app, getRate };
}

describe('the converter', () => {
  const trip = buildMoneyTrip({ manualRates: [MANUAL_RATE] });

  it.each([
    ['JPY', '1 200', 'GBP', '6.32'],
    ['GBP', '12,50', 'JPY', '2375'],
  ])('converts %s %s to %s', async (from, text, to, expected) => {
    await renderSection('Money', trip);

    await enterText(`Amount in ${from}`, text);

    expect(screen.getByLabelText(`Amount in ${to}`)).toHaveDisplayValue(expected);
  });

  it('shows how an ambiguous amount was parsed', async () => {
    await renderSection('Money', trip);

    await enterText('Amount in GBP', '1,250');

    expect(screen.getByText('Read as 1,250.00 GBP')).toBeVisible();
  });

  it('stores a manual rate with its pair and date', async () => {
    const app = await renderSection('Money', trip);

    await enterText('1 JPY in GBP', '0,005');

    expect(app.readStoredTrips()[0]?.money.manualRates).toEqual([
      { base: 'JPY', quote: 'GBP', rate: '0.005', date: '2027-01-08' },
    ]);
  });

  it('keeps the stored rate while the typed one is invalid', async () => {
    const app = await renderSection('Money', trip);

    await enterText('1 GBP in JPY', '19o');

    expect(screen.getByText(/^Enter an amount in figures/)).toBeVisible();
    expect(app.readStoredTrips()[0]?.money.manualRates).toEqual([MANUAL_RATE]);
  });
});

describe('reference rates', () => {
  it('are not requested until fetching is turned on', async () => {
    const { getRate } = await renderWithRateSource(false);
    await pressControl('Reference rate');
    expect(getRate).not.toHaveBeenCalled();

    await pressControl('Turn on fetched rates');

    expect(await screen.findByText('1 GBP = 200 JPY')).toBeVisible();
    expect(getRate.mock.calls).toEqual([['GBP', 'JPY']]);
  });

  it('show their date and credit', async () => {
    await renderWithRateSource(true, { credit: CREDIT });

    expect(await screen.findByText('Reference rate of 7 Jan 2027')).toBeVisible();
    expect(screen.getByRole('link', { name: CREDIT.label })).toBeVisible();
  });

  it('say when they are samples', async () => {
    await renderWithRateSource(true, { isSample: true });

    expect(await screen.findByText(/^Sample reference rate .* not a real one$/)).toBeVisible();
  });

  it.each([
    ['the manual rate', [MANUAL_RATE], 'Your rate, entered 2 Jan 2027'],
    ['the last fetched rate', [], 'Reference rate of 7 Jan 2027'],
  ])('fall back to %s when the request fails', async (_description, manualRates, expected) => {
    const trip = buildMoneyTrip({
      rateSource: 'fetched',
      manualRates,
      fetchedRates: [FETCHED_RATE],
    });
    await renderSection('Money', trip, {
      settings: { fetchRates: true },
      services: { remote: buildRemoteServices() },
    });

    await screen.findByText('Could not fetch a reference rate', {}, { timeout: 10_000 });

    expect(screen.getByText(expected)).toBeVisible();
  });
});

it('recommends the cheapest of the entered SIM prices', async () => {
  await renderSection('Money', buildMoneyTrip());

  await pressControl('Data use and prices');
  await enterText('Roaming, per day', '1,50');
  await enterText('eSIM, whole trip', '25');

  expect(screen.getByLabelText('Roaming, 16.50 GBP in all, Suggested')).toBeVisible();
});
