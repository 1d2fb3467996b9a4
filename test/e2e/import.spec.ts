import type { Page } from '@playwright/test';
import { buildTrip } from '../../dev/samples/builders';
import { getFixturePath, readFixture } from '../support/confirmations';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openSection,
  pickFromLookup,
  test,
} from './support/app';

const CONNECTION = readFixture('labelled-connection.txt').toString();
const TRIP = buildTrip({ departDate: '2027-06-14' });

async function submitText(page: Page, text: string) {
  await page.getByLabel('Or paste the text here').fill(text);
  await getButton(page, 'Read the text').click();
}

async function importConnection(page: Page, text = CONNECTION) {
  await getButton(page, 'Add from a confirmation').click();
  await submitText(page, text);
  await getButton(page, 'Save 2 flights').click();
}

test('a pasted confirmation leads to a connection check, offline', async ({ page, context }) => {
  await openApp(page, { trips: [TRIP], path: `/trips/${TRIP.id}/connections` });
  await expect(getVisibleText(page, 'No flights yet')).toBeVisible();
  await context.setOffline(true);

  await importConnection(page);

  await expect(getVisibleText(page, 'Tight — confirm')).toBeVisible();
});

test('importing a changed confirmation updates its flights', async ({ page }) => {
  await openApp(page, { trips: [TRIP], path: `/trips/${TRIP.id}/connections` });
  await importConnection(page);

  await importConnection(page, CONNECTION.replace('06:30', '06:10'));

  const firstFlight = page.getByRole('button', { name: /^Edit flight LHR to FRA/ });
  await expect(firstFlight).toHaveCount(1);
  await expect(firstFlight).toContainText('06:10');
});

test('a new trip from a confirmation needs only the passport', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New trip').click();
  await getButton(page, 'Start from a confirmation').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(getFixturePath('mail-with-attachment.eml'));
  await getButton(page, 'Save 1 flight and 1 stay').click();

  await pickFromLookup(page, 'Nationality', 'GB');
  await page.getByLabel('Date of issue').fill('2024-03-01');
  await page.getByLabel('Date of expiry').fill('2034-03-01');
  await getButton(page, 'Save trip').click();

  await expect(page.getByRole('heading', { name: 'LHR → CDG' })).toBeVisible();
  await openSection(page, 'Itinerary');
  await expect(getVisibleText(page, 'Hôtel Exemple')).toBeVisible();
});

test('flights imported into a Compare option stay out of the trip', async ({ page }) => {
  const option = {
    id: 'option-1',
    label: 'Via Frankfurt',
    price: '',
    currency: 'GBP',
    chosen: false,
    legs: [],
  };
  await openApp(page, { trips: [{ ...TRIP, options: [option] }], path: `/trips/${TRIP.id}` });
  await openSection(page, 'Compare');
  await getButton(page, 'Add flights').click();

  await importConnection(page);

  await expect(page.getByRole('button', { name: /^Edit flight LHR to FRA/ })).toBeVisible();
  await getButton(page, 'Back to the comparison').click();
  await page.goBack();
  await openSection(page, 'Connections');
  await expect(getVisibleText(page, 'No flights yet')).toBeVisible();
});
