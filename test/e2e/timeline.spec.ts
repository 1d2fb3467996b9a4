import { buildTrip } from '../../dev/samples/builders';
import { buildUserTask } from '../support/tasks';
import { expect, getButton, openApp, openSection, test } from './support/app';

const ADVICE_TASK = { name: /^Read your government’s travel advice/ };

test.beforeEach(async ({ page }) => {
  // A second task keeps the milestone unfinished, and so expanded.
  const trip = buildTrip({ tasks: [buildUserTask({ milestone: 'd60', title: 'Ask for leave' })] });
  await openApp(page, { trips: [trip], path: '/trips/trip-1' });
  await openSection(page, 'Timeline');
  await page.getByRole('checkbox', ADVICE_TASK).click();
});

test('a tick survives a reload', async ({ page }) => {
  await page.reload();

  await expect(page.getByRole('checkbox', ADVICE_TASK)).toBeChecked();
});

test('moving the trip’s dates keeps a tick and an added task', async ({ page }) => {
  await getButton(page, 'Add a task').click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Book the kennel');
  await getButton(page, 'Save task').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit trip').click();
  await page.getByLabel('Departure date').fill('2027-07-01');
  await page.getByLabel('Return date').fill('2027-07-11');
  await getButton(page, 'Save trip').click();
  await openSection(page, 'Timeline');

  await expect(getButton(page, '60 days before')).toContainText('Sun 2 May');
  await expect(page.getByRole('checkbox', ADVICE_TASK)).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Book the kennel' })).toBeVisible();
});
