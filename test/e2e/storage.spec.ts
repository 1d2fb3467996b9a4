import type { Page } from '@playwright/test';
import { buildTrip } from '../../dev/samples/builders';
import { buildOpenJawTrip } from '../../dev/samples/sampleTrips';
import { SECTION_TITLES, SECTIONS } from '../../src/model/section';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openSection,
  readSettledScreen,
  test,
} from './support/app';

async function renameOpenTrip(page: Page, name: string) {
  await getButton(page, 'Edit trip').click();
  await page.getByLabel('Trip name').fill(name);
  await getButton(page, 'Save trip').click();
}

async function readEveryScreen(page: Page, tripId: string) {
  await page.goto(`/trips/${tripId}`);
  await expect(getButton(page, 'Edit trip')).toBeVisible();
  const snapshots = { Overview: await readSettledScreen(page) };
  for (const section of SECTIONS) {
    await openSection(page, section);
    await expect(
      page.getByRole('heading', { name: SECTION_TITLES[section], level: 1 }),
    ).toBeVisible();
    snapshots[section] = await readSettledScreen(page);
    await getButton(page, 'Back').click();
  }
  return snapshots;
}

test('backup, delete all and restore give back the same plan on every screen', async ({ page }) => {
  const trip = buildOpenJawTrip('2027-03-13');
  await openApp(page, {
    trips: [trip],
    settings: { fetchWeather: false },
    profile: { name: 'Traveller' },
    path: `/trips/${trip.id}`,
  });
  for (const section of ['Packing', 'Timeline'] as const) {
    await openSection(page, section);
    await page.getByRole('checkbox').first().click();
    await getButton(page, 'Back').click();
  }
  const expectedScreens = await readEveryScreen(page, trip.id);

  await page.goto('/settings');
  await getButton(page, 'Save a backup').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save backup file').click(),
  ]);
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Restore from a backup').click(),
  ]);
  await fileChooser.setFiles(await download.path());
  await getButton(page, 'Restore').click();
  await expect(getVisibleText(page, 'Backup restored')).toBeVisible();

  expect(await readEveryScreen(page, trip.id)).toEqual(expectedScreens);
});

test('two tabs keep each other’s edits', async ({ page, context }) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1' });
  const secondTab = await context.newPage();
  await secondTab.goto('/trips/trip-1/timeline');

  await secondTab.getByRole('checkbox').first().click();
  await renameOpenTrip(page, 'Renamed');

  await expect(getVisibleText(secondTab, 'Renamed')).toBeVisible();
  await openSection(page, 'Timeline');
  await expect(page.getByRole('checkbox').first()).toBeChecked();
});

test('full storage is reported while the edit stays on screen', async ({ page }) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1' });
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // Over the quota. The next pass tries half the length.
      }
    }
  });

  await renameOpenTrip(page, 'A name that needs more room than is left');

  await expect(getVisibleText(page, /^Storage is full/)).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'A name that needs more room than is left' }),
  ).toBeVisible();
});

test('unsaved form text survives the page being closed', async ({ page }) => {
  await openApp(page, { path: '/edit' });
  await page.getByLabel('Trip name').fill('Half typed');

  await page.reload();

  await expect(page.getByLabel('Trip name')).toHaveValue('Half typed');
});
