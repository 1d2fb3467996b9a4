import type { Page } from '@playwright/test';
import { buildPassport, buildTrip } from '../../dev/samples/builders';
import type { Section } from '../../src/model/section';
import type { Trip } from '../../src/model/trip';
import { parseLeg } from '../support/legs';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openSection,
  pickFromLookup,
  test,
} from './support/app';

const VIA_LONDON_TRIP = buildTrip({
  name: 'New York',
  type: 'oneWay',
  originAirport: 'DEL',
  destAirport: 'JFK',
  passports: [buildPassport({ nationality: 'IN' })],
  legs: [parseLeg('DEL 06-10T03:15 LHR 06-10T08:20'), parseLeg('LHR 06-10T11:20 JFK 06-10T14:15')],
});

async function openTripSection(page: Page, trip: Trip, section: Section) {
  await openApp(page, { trips: [trip], path: `/trips/${trip.id}` });
  await openSection(page, section);
}

async function enterTimes(page: Page, departure: string, arrival: string) {
  await page.getByLabel('Departure time').fill(departure);
  await page.getByLabel('Arrival time').fill(arrival);
}

async function saveOption(page: Page, label: string, price: string) {
  await page.getByLabel('Name', { exact: true }).fill(label);
  await page.getByLabel('Total price').fill(price);
  await getButton(page, 'Save option').click();
}

test('acceptance 4: a 70-minute layover on separate tickets is tight', async ({ page }) => {
  const trip = buildTrip({ name: 'Denver', originAirport: 'BOS', destAirport: 'DEN' });
  await openTripSection(page, trip, 'Connections');

  await getButton(page, 'Add a flight').click();
  await pickFromLookup(page, 'To', 'ORD');
  await enterTimes(page, '08:00', '09:45');
  await getButton(page, 'Save flight').click();
  await getButton(page, 'Add the next flight').click();
  await enterTimes(page, '10:55', '12:35');
  await page.getByRole('radio', { name: 'Separate ticket' }).click();
  await getButton(page, 'Save flight').click();

  await expect(getVisibleText(page, 'Tight — confirm')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Known from your entries' })).toContainText(
    '70 minutes',
  );
  await expect(page.getByRole('group', { name: 'Estimate' })).toContainText('120 minutes');
  await expect(getVisibleText(page, 'Separate tickets in Chicago')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(/safe/i);
});

test('a ticked confirm item lowers the count on the overview', async ({ page }) => {
  await openTripSection(page, VIA_LONDON_TRIP, 'Connections');
  await expect(getVisibleText(page, '2 to confirm in London')).toBeVisible();

  await page.getByRole('checkbox', { name: /pass through the United Kingdom/ }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Connections')).toContainText('1 to confirm');
});

test('a compared option becomes the trip’s flights', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openTripSection(page, VIA_LONDON_TRIP, 'Compare');
  await getButton(page, 'Add an option').click();
  await pickFromLookup(page, 'Currency', 'EUR');
  await saveOption(page, 'Via London', '680');
  await getButton(page, 'Add a second option to compare').click();
  await saveOption(page, 'Nonstop', '820');
  await getButton(page, 'Add flights').click();
  await getButton(page, 'Add the flight out').click();
  await enterTimes(page, '02:20', '08:10');
  await getButton(page, 'Save flight').click();
  await getButton(page, 'Back to the comparison').click();
  await expect(
    getVisibleText(page, 'Saves 140 EUR, takes 5 h 10 longer, and needs a transit visa check'),
  ).toBeVisible();

  await getButton(page, 'Choose Nonstop').click();
  await getButton(page, 'Use these flights').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Connections')).toContainText('Direct');
});
