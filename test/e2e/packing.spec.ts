import type { Page } from '@playwright/test';
import { buildParisWeekend } from '../support/packing';
import { expect, getButton, getVisibleText, openApp, openSection, test } from './support/app';

const PARIS_WEEKEND = buildParisWeekend({ luggagePlan: 'carryOnOnly' });
const DRAG_STEP_COUNT = 12;

async function openPacking(page: Page, today?: string) {
  await openApp(page, { trips: [PARIS_WEEKEND], today });
  await getButton(page, PARIS_WEEKEND.name).click();
  await openSection(page, 'Packing');
  await expect(getItem(page, 'Passport')).toBeVisible();
  await expect(getButton(page, 'Refresh weather')).toBeEnabled();
}

function getItem(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

function listFirstItemNames(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((items) => items.slice(0, 2).map((item) => item.getAttribute('aria-label')));
}

/** The points from the first item's drag handle to the second item's. */
async function getDragPath(page: Page) {
  const handles = page.getByTestId('drag-handle');
  const [from, to] = [await handles.nth(0).boundingBox(), await handles.nth(1).boundingBox()];
  return listPathPoints(from!.x + from!.width / 2, from!.y + from!.height / 2, to!.y - from!.y);
}

function listPathPoints(x: number, startY: number, distance: number) {
  return Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, step) => ({
    x,
    y: startY + (distance * step) / DRAG_STEP_COUNT,
  }));
}

function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

async function dragByTouch(page: Page, points: { x: number; y: number }[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
    await waitForFrame(page);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the first weather request follows opening Packing and holds only a place and dates', async ({
  page,
}) => {
  const queries: string[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/weather') queries.push(url.search);
  });
  await openApp(page, { trips: [PARIS_WEEKEND], today: '2027-05-10' });
  await getButton(page, PARIS_WEEKEND.name).click();
  await expect(getButton(page, 'Packing')).toBeVisible();
  expect(queries).toEqual([]);

  await openSection(page, 'Packing');
  await expect(getVisibleText(page, 'Forecast, updated 10 May 2027.')).toBeVisible();
  expect(queries).toEqual(['?kind=forecast&lat=49.01&lon=2.55&start=2027-05-16&end=2027-05-18']);
});

test('the last snapshot stays, with its date, when the device goes offline', async ({ page }) => {
  await openPacking(page);
  await page.context().setOffline(true);
  await getButton(page, 'Refresh weather').click();
  await expect(
    getVisibleText(page, 'You are offline. Same dates in recent years, updated 8 Jan 2027.'),
  ).toBeVisible();
});

test('a tick and an order set with the mouse survive a reload', async ({ page }) => {
  await openPacking(page);
  await getItem(page, 'Passport').click();
  for (const [index, { x, y }] of (await getDragPath(page)).entries()) {
    await page.mouse.move(x, y);
    if (index === 0) await page.mouse.down();
    await waitForFrame(page);
  }
  await page.mouse.up();
  await expect.poll(() => listFirstItemNames(page)).toEqual(['Tickets and bookings', 'Passport']);

  await page.reload();
  await expect(getItem(page, 'Passport')).toBeChecked();
  expect(await listFirstItemNames(page)).toEqual(['Tickets and bookings', 'Passport']);
});

test('a touch on the handle drags the item', async ({ page }) => {
  await openPacking(page);
  await dragByTouch(page, await getDragPath(page));
  await expect.poll(() => listFirstItemNames(page)).toEqual(['Tickets and bookings', 'Passport']);
});

test('a swipe beside the handles scrolls the list, also after a tap on a handle', async ({
  page,
}) => {
  await openPacking(page);
  await page.getByTestId('drag-handle').first().tap();
  await waitForFrame(page);
  await dragByTouch(page, listPathPoints(150, 700, -500));
  await expect(getButton(page, 'Refresh weather')).not.toBeInViewport();
  expect(await listFirstItemNames(page)).toEqual(['Passport', 'Tickets and bookings']);
});
