import { screen, within } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { enterText, pickAirport, pickDateTime } from '../../../test/support/fields';
import { parseLeg } from '../../../test/support/legs';
import { pressControl, renderSection } from '../../../test/support/renderApp';

const FLIGHT_OUT = parseLeg('LHR 06-10T10:00 HND 06-11T07:00', { depTerminal: '5' });
const TIGHT_TRIP = buildTrip({
  originAirport: 'BOS',
  destAirport: 'DEN',
  legs: [
    parseLeg('BOS 06-10T08:00 ORD 06-10T09:45'),
    parseLeg('ORD 06-10T10:55 DEN 06-10T12:35', { bookingGroup: 'B' }),
  ],
});

async function openNewLegForm(trip = buildTrip()) {
  const app = await renderSection('Connections', trip);
  await pressControl('Add a flight');
  return app;
}

async function openStoredLegForm() {
  const app = await renderSection('Connections', buildTrip({ legs: [FLIGHT_OUT] }));
  await pressControl(/^Edit flight LHR to HND/);
  return app;
}

async function enterTimes(departure: string, arrival: string) {
  await pickDateTime('Departure time', departure);
  await pickDateTime('Arrival time', arrival);
}

describe('leg form', () => {
  test('names the airline of a loosely typed flight number', async () => {
    await openNewLegForm();

    await enterText('Flight number', 'ba005');

    expect(screen.getByText('British Airways · BA 5')).toBeOnTheScreen();
  });

  test('offers the next day for an arrival before take-off', async () => {
    const { readStoredTrips } = await openNewLegForm();
    await enterTimes('10:00', '07:00');

    await pressControl('Arrive the next day, Fri 11 Jun');
    await pressControl('Save flight');

    expect(readStoredTrips()[0]?.legs).toMatchObject([
      { depLocal: '2027-06-10T10:00', arrLocal: '2027-06-11T07:00' },
    ]);
  });

  test('refuses an arrival before take-off', async () => {
    const { readStoredTrips } = await openNewLegForm();
    await enterTimes('10:00', '07:00');

    await pressControl('Save flight');

    expect(screen.getByText('The arrival must be after take-off.')).toBeOnTheScreen();
    expect(readStoredTrips()[0]?.legs).toEqual([]);
  });

  test('refuses a time that the clocks skip', async () => {
    await openNewLegForm(buildTrip({ departDate: '2027-03-28' }));
    await enterTimes('01:30', '23:30');

    await pressControl('Save flight');

    expect(screen.getByText(/There is no 01:30 in London on 28 Mar/)).toBeOnTheScreen();
  });

  test('saves a duration that does not fit the distance only after confirmation', async () => {
    const { readStoredTrips } = await openNewLegForm();
    await enterTimes('10:00', '21:00');
    await pressControl('Save flight');
    expect(readStoredTrips()[0]?.legs).toHaveLength(0);

    await pressControl('Save anyway');

    expect(readStoredTrips()[0]?.legs).toHaveLength(1);
  });

  test('moves the arrival date with the departure date', async () => {
    await openStoredLegForm();

    await pickDateTime('Departure date', '2027-06-12');

    expect(screen.getByLabelText('Arrival date, 13 Jun 2027')).toBeOnTheScreen();
  });

  test('keeps an arrival date that was entered before the departure date', async () => {
    await openNewLegForm();
    await pickDateTime('Arrival date', '2027-06-13');

    await pickDateTime('Departure date', '2027-06-12');

    expect(screen.getByLabelText('Arrival date, 13 Jun 2027')).toBeOnTheScreen();
  });

  test('clears the stored terminal when the airport changes', async () => {
    await openStoredLegForm();

    await pickAirport('From', 'LGW');

    expect(screen.getByLabelText('Departure terminal')).toHaveDisplayValue('');
  });

  test('hides the bags switch on a carry-on trip', async () => {
    await openNewLegForm(buildTrip({ luggagePlan: 'carryOnOnly' }));

    expect(screen.queryByLabelText('Bags checked through')).toBeNull();
  });

  test('restores a removed leg on undo', async () => {
    const { readStoredTrips } = await openStoredLegForm();
    await pressControl('Remove flight');
    expect(readStoredTrips()[0]?.legs).toEqual([]);

    await pressControl('Undo');

    expect(readStoredTrips()[0]?.legs).toEqual([FLIGHT_OUT]);
  });
});

test('updates the trip’s dates from its flights', async () => {
  const { readStoredTrips } = await renderSection(
    'Connections',
    buildTrip({ departDate: '2027-06-08', legs: [FLIGHT_OUT] }),
  );

  await pressControl('Update the trip’s dates');

  expect(readStoredTrips()[0]?.departDate).toBe('2027-06-10');
});

test('marks an arrival on the previous day', async () => {
  await renderSection(
    'Connections',
    buildTrip({ legs: [parseLeg('AKL 06-10T10:00 HNL 06-09T20:45')] }),
  );

  expect(screen.getByText('−1 day')).toBeOnTheScreen();
});

test('shows entered facts apart from the estimate', async () => {
  await renderSection('Connections', TIGHT_TRIP);

  expect(
    within(screen.getByLabelText('Known from your entries')).getByText('70 minutes'),
  ).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Estimate')).getByText('120 minutes')).toBeOnTheScreen();
});
