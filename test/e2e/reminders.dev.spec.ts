import type { Page } from '@playwright/test';
import { buildTrip } from '../../dev/samples/builders';
import { expect, getButton, getVisibleText, openApp, test } from './support/app';

const ADVICE_TITLE = 'Read your government’s travel advice for Japan';
const BELL = { name: `Remind me: ${ADVICE_TITLE}` };

/** Chromium denies every permission that `grantPermissions` omits. */
async function openTimeline(page: Page, grantedPermissions: string[]) {
  await page.context().grantPermissions(grantedPermissions);
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1/timeline' });
}

function listScheduled(page: Page) {
  return page.evaluate(() => [...devReminders.scheduled.values()]);
}

test('acceptance 8: with permission denied, a reminder shows a banner and schedules nothing', async ({
  page,
}) => {
  await openTimeline(page, []);

  await page.getByRole('switch', BELL).click();

  await expect(getVisibleText(page, 'Notifications are off for Runup')).toBeInViewport();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await page.clock.runFor(5000);
  expect(await page.evaluate(() => devReminders.calls)).toEqual([]);
});

test('with permission granted, a reminder is scheduled for 09:00 at the origin', async ({
  page,
}) => {
  await openTimeline(page, ['notifications']);

  await page.getByRole('switch', BELL).click();

  await expect
    .poll(() => listScheduled(page))
    .toMatchObject([{ title: ADVICE_TITLE, fireAt: Date.parse('2027-04-11T09:00+01:00') }]);
});

test('the trip’s switch schedules every task', async ({ page }) => {
  await openTimeline(page, ['notifications']);
  const progress = await getVisibleText(page, /^0 of \d+ done$/).innerText();
  const taskCount = Number(progress.split(' ')[2]);

  await page.getByLabel('Remind me of every task').click();

  await expect.poll(() => listScheduled(page)).toHaveLength(taskCount);
});

test('a tapped reminder opens its task, which leads to its screen', async ({ page }) => {
  await openApp(page, { trips: [buildTrip()] });
  await expect(getButton(page, 'New trip')).toBeVisible();

  await page.evaluate(() => devReminders.simulateTap({ tripId: 'trip-1', taskId: 'money:bank' }));
  await page
    .getByRole('group', { name: 'Your reminder' })
    .getByRole('button', { name: /^Money: Tell your bank/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Money' })).toBeVisible();
});
