import { buildTrip } from '../../dev/samples/builders';
import { buildBookedTrip, HOTEL } from '../support/bookedTrip';
import { expect, getButton, getVisibleText, openApp, openSection, test } from './support/app';

test('acceptance 6: a 10:00 flight with lead times of 120 and 45 means leaving at 07:15', async ({
  page,
}) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1' });
  await openSection(page, 'DepartureDay');
  await getButton(page, 'Add a flight').click();
  await page.getByLabel('Departure time').fill('10:00');
  await page.getByLabel('Arrival date').fill('2027-06-11');
  await page.getByLabel('Arrival time').fill('07:50');
  await getButton(page, 'Save flight').click();

  await page.getByLabel('Arrive before, min').fill('120');
  await page.getByLabel('Home to airport, min').fill('45');

  await expect(page.getByRole('group', { name: /^Leave home/ })).toContainText('07:15');
  await page.reload();
  await expect(page.getByRole('group', { name: /^Leave home/ })).toContainText('07:15');
});

test('a stay added offline shows its check-in and its check-out', async ({ page, context }) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1' });
  await expect(getButton(page, 'Itinerary')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await openSection(page, 'Itinerary');

  await getButton(page, 'Add a booking').click();
  await page.getByLabel('Name', { exact: true }).fill('Ryokan Sawa');
  await page.getByLabel('Check-in date').fill('2027-06-11');
  await page.getByLabel('Check-out date').fill('2027-06-14');
  await page.getByLabel('Check-out time').fill('10:00');
  await getButton(page, 'Save booking').click();

  await expect(getButton(page, 'Edit Ryokan Sawa, Check in, 3 nights')).toBeVisible();
  await expect(getButton(page, 'Edit Ryokan Sawa, Check out, By 10:00 Tokyo time')).toBeVisible();
});

test('a tap copies a confirmation number', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { trips: [buildBookedTrip()], path: '/trips/trip-1/itinerary' });

  await getButton(page, `Copy, ${HOTEL.confirmation}`).click();

  await expect(getVisibleText(page, 'Confirmation number copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(HOTEL.confirmation);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('days and times stay local to the trip', async ({ page }) => {
      await openApp(page, { trips: [buildBookedTrip()], path: '/trips/trip-1' });
      await expect(getButton(page, 'Departure day, 06:30, Leave home, Thu 10 Jun')).toBeVisible();

      await openSection(page, 'Itinerary');

      await expect(page.getByRole('heading', { level: 2 })).toHaveText([
        'Thu 10 Jun',
        'Fri 11 Jun',
        'Sun 13 Jun',
        'Sun 20 Jun',
      ]);
    });
  });
}
