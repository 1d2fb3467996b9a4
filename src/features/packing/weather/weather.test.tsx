import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setSwitch } from '../../../../test/support/fields';
import { matchLabelStart } from '../../../../test/support/labels';
import {
  applyForecast,
  buildParisWeekend,
  buildWeatherDays,
  listItemNames,
  RAINY_TUESDAY,
} from '../../../../test/support/packing';
import { buildRemoteServices } from '../../../../test/support/remoteServices';
import { pressControl, renderApp, renderSection } from '../../../../test/support/renderApp';
import { updatePacking } from '../../../model/packing';
import { RemoteError, type Attribution, type WeatherSource } from '../../../services/remote';

const RAIN_BANNER = 'Rain now likely on Tuesday: added a rain jacket';
const openedTrip = updatePacking(buildParisWeekend(), { hasBeenOpened: true });

/** Six days before the trip, with a source that answers every request with rain on Tuesday. */
function createRainyOptions(attribution: Attribution = { isSample: false }) {
  const getWeather: jest.MockedFunction<WeatherSource['forecast']> = jest.fn(
    async (_lat, _lon, dates) => ({
      ...attribution,
      days: buildWeatherDays(dates, RAINY_TUESDAY),
    }),
  );
  const remote = buildRemoteServices({ weather: { forecast: getWeather, historical: getWeather } });
  return { getWeather, options: { today: '2027-05-10', services: { remote } } };
}

async function enterForeground() {
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
}

describe('with no weather service', () => {
  test('the chart is labelled as typical and names its station', async () => {
    await renderSection('Packing', buildParisWeekend({ destAirport: 'HND' }));
    expect(
      screen.getByText('Typical for May at Tokyo, 16 km from the airport. Not a forecast.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Sun 16 May, typical for the month: low 15°C, high 24°C, 33% chance of rain',
      ),
    ).toBeOnTheScreen();
  });

  test('the user is asked what to expect where no station is near', async () => {
    const { readStoredTrips } = await renderSection(
      'Packing',
      buildParisWeekend({ destAirport: 'DPS' }),
    );
    await pressControl('Hot');
    await setSwitch('Rain is likely', true);
    expect(listItemNames(readStoredTrips()[0]!)).toEqual(
      expect.arrayContaining(['Sun hat', 'Rain poncho']),
    );
  });
});

describe('opening Packing', () => {
  test('shows a banner for a changed list until it is dismissed', async () => {
    await renderSection('Packing', buildParisWeekend(), createRainyOptions().options);
    await screen.findByText(RAIN_BANNER);
    await pressControl('Got it');
    expect(screen.queryByText(RAIN_BANNER)).toBeNull();
  });

  test('shows the credit and says that the data is a sample', async () => {
    const credit = { label: 'Weather data by Example', url: 'https://example.org' };
    await renderSection(
      'Packing',
      buildParisWeekend(),
      createRainyOptions({ isSample: true, credit }).options,
    );
    expect(await screen.findByRole('link', { name: credit.label })).toBeOnTheScreen();
    expect(screen.getByText('Sample data, not real weather.')).toBeOnTheScreen();
  });

  test('keeps the last snapshot and its date when the request fails', async () => {
    const { getWeather, options } = createRainyOptions();
    getWeather.mockRejectedValue(new RemoteError('unreachable'));
    await renderSection('Packing', applyForecast(buildParisWeekend()), options);
    const expectedText = 'The weather could not be updated. Forecast, updated 8 May 2027.';
    expect(await screen.findByText(expectedText, {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  test('sends nothing while the switch in Settings is off', async () => {
    const { getWeather, options } = createRainyOptions();
    await renderSection('Packing', openedTrip, { ...options, settings: { fetchWeather: false } });
    await enterForeground();
    expect(screen.getByText(/^Weather updates are off in Settings/)).toBeOnTheScreen();
    expect(getWeather).not.toHaveBeenCalled();
  });
});

describe('returning to the foreground', () => {
  test('refreshes a near trip, and its overview tile shows the change', async () => {
    const { getWeather, options } = createRainyOptions();
    getWeather.mockImplementationOnce(async (_lat, _lon, dates) => ({
      isSample: false,
      days: buildWeatherDays(dates),
    }));
    const { readStoredTrips } = await renderApp({ ...options, trips: [openedTrip] });
    await waitFor(() => expect(readStoredTrips()[0]?.packing.weather).toBeDefined());
    await pressControl(matchLabelStart(openedTrip.name));
    expect(screen.queryByText('Weather changed')).toBeNull();
    await enterForeground();
    expect(await screen.findByText('Rain now likely on Tuesday')).toBeOnTheScreen();
  });

  test.each([
    ['whose list was never opened', buildParisWeekend(), '2027-05-10'],
    ['that is eleven days away', openedTrip, '2027-05-05'],
    ['that has ended', openedTrip, '2027-05-19'],
  ])('sends nothing for a trip %s', async (_title, trip, today) => {
    const { getWeather, options } = createRainyOptions();
    await renderApp({ ...options, today, trips: [trip] });
    await enterForeground();
    expect(getWeather).not.toHaveBeenCalled();
  });
});
