import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { SeedData } from '../../dev/samples/storageEntries';
import { buildBookedTrip, HOTEL, TOUR } from '../support/bookedTrip';
import { expect, getButton, openApp, test } from './support/app';
import { printToPageTexts } from './support/pdf';

const CONTACT = { id: 'contact', name: 'Next of kin', phone: '+44 20 7946 0999' };

/** Headless Chromium has no print dialog, so a frame that asks for one is marked instead. */
async function openExport(page: Page, seedData: SeedData = {}) {
  await page.addInitScript(() => {
    window.print = () => window.frameElement?.setAttribute('data-printed', '');
  });
  await openApp(page, { trips: [buildBookedTrip()], ...seedData, path: '/trips/trip-1/export' });
}

/** Renders the document that the app sent to print as a PDF, and returns the text of each page. */
async function printPages(page: Page) {
  await getButton(page, 'Print or save as PDF').click();
  const html = await page.locator('iframe[data-printed]').getAttribute('srcdoc');
  return printToPageTexts(page.context(), html ?? '');
}

test('acceptance 12: the PDF holds the itinerary, the tasks and the emergency card', async ({
  page,
}) => {
  await openExport(page);

  const text = (await printPages(page)).join(' ');

  expect(text).toMatch(/Itinerary .*London to Tokyo · BA 5 .*Hotel Kagura .*Fish market tour/);
  expect(text).toMatch(/Tasks .*Check in online .*Leave home at 06:30/);
  expect(text).toMatch(
    /Emergency card Japan .*119 Ambulance .*110 Police .*Reviewed \d+ \w+ \d{4}/,
  );
});

test('page one gives where, when, whom to call, the flights and the beds', async ({ page }) => {
  await openExport(page, { profile: { emergencyContacts: [CONTACT] } });

  const [pageOne] = await printPages(page);

  for (const expected of ['Tokyo (Japan)', '10–20 Jun 2027', CONTACT.phone, 'BA 6', HOTEL.phone])
    expect(pageOne).toContain(expected);
  expect(pageOne).not.toContain(TOUR.title);
});

test('only the private details that are switched on reach the PDF', async ({ page }) => {
  const question = { id: 'question', text: 'Can I take my parrot?', sources: [], createdAt: '' };
  await openExport(page, { chats: { 'trip-1': [{ ...question, role: 'user' }] } });
  await getButton(page, 'Private details').click();
  await page.getByRole('switch', { name: 'Notes' }).click();

  const text = (await printPages(page)).join(' ');

  expect(text).toContain(HOTEL.notes);
  expect(text).not.toMatch(/48213377|QX7P2L|parrot|Mar 2034/);
});

test('markup prints as text, and no row splits across pages', async ({ page }) => {
  const bookings = Array.from({ length: 40 }, (_, index) => ({
    ...TOUR,
    id: `tour-${index}`,
    title: `<b>Экскурсия ${index}</b>`,
    address: `${'Street\n'.repeat(index % 5)}Postcode ${index}`,
  }));
  await openExport(page, { trips: [buildBookedTrip({ bookings })] });

  const pages = await printPages(page);

  const firstLines = pages.map((text) => text.match(/(?<=<b>Экскурсия )\d+/g) ?? []);
  const lastLines = pages.map((text) => text.match(/(?<=Postcode )\d+/g) ?? []);
  expect(firstLines.flat()).toHaveLength(bookings.length);
  expect(lastLines).toEqual(firstLines);
});

test('the calendar file downloads under the trip’s name', async ({ page }) => {
  await openExport(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Calendar file').click(),
  ]);

  expect(download.suggestedFilename()).toBe('Tokyo in June.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270610T090000Z');
});
