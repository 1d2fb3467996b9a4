import { buildTrip } from '../../dev/samples/builders';
import { expect, getVisibleText, openApp, test } from './support/app';

const DEVELOPMENT_MARKERS = ['devReminders', 'simulateTap', 'sample-tokyo', 'Tokyo in June'];

test('the production bundle holds no stand-in or sample data', async ({ page }) => {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\/_expo\/static\/js\//),
    openApp(page),
  ]);

  const bundle = await bundleResponse.text();

  expect(bundle).toContain('No trips yet');
  expect(DEVELOPMENT_MARKERS.filter((marker) => bundle.includes(marker))).toEqual([]);
});

test('the production browser build says that reminders need the phone app', async ({ page }) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1/timeline' });

  await expect(getVisibleText(page, 'Reminders need the phone app')).toBeVisible();
});
