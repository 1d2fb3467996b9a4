import { buildTrip } from '../../dev/samples/builders';
import {
  createTripInEditor,
  expect,
  getButton,
  getVisibleText,
  openApp,
  test,
} from './support/app';

test('acceptance 1: a fresh install shows the empty state and Create', async ({ page }) => {
  await openApp(page);

  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  await expect(getButton(page, 'Create a trip')).toBeVisible();
});

test('acceptance 5: a renamed one-way trip stays one-way with the same airports', async ({
  page,
}) => {
  await openApp(page);
  await createTripInEditor(page, { returnDate: '' });

  await getButton(page, 'Edit trip').click();
  await page.getByLabel('Trip name').fill('Moving to Japan');
  await getButton(page, 'Save trip').click();

  await expect(page.getByRole('heading', { name: 'Moving to Japan' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'LHR → HND' })).toBeVisible();
  await expect(getVisibleText(page, '10 Jun 2027 · One-way')).toBeVisible();
  await getButton(page, 'Edit trip').click();
  await expect(page.getByRole('radio', { name: 'One-way' })).toBeChecked();
  await expect(page.getByLabel('Return date')).toHaveCount(0);
});

test('a reload keeps a new trip and the open screen', async ({ page }) => {
  await openApp(page);
  await createTripInEditor(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Tokyo in June' })).toBeVisible();
});

test('the browser back button returns to the trips list', async ({ page }) => {
  await openApp(page, { trips: [buildTrip()] });
  await getButton(page, 'Tokyo in June').click();
  await expect(page).toHaveURL(/trips\/trip-1$/);

  await page.goBack();

  await expect(page.getByRole('radio', { name: 'Upcoming · 1' })).toBeVisible();
});
