import { buildTrip } from '../../dev/samples/builders';
import { expect, getButton, getVisibleText, openApp, pickFromLookup, test } from './support/app';

const MONEY_SCREEN = { trips: [buildTrip()], path: '/trips/trip-1/money' };

test('a manual rate survives a reload and converts', async ({ page }) => {
  await openApp(page, MONEY_SCREEN);
  await page.getByLabel('1 GBP in JPY').fill('190,5');

  await page.reload();
  await page.getByLabel('Amount in JPY').fill('1 200');

  await expect(page.getByLabel('Amount in GBP')).toHaveValue('6.30');
});

test('a reference rate for a chosen pair comes from the API', async ({ page }) => {
  await openApp(page, MONEY_SCREEN);
  await getButton(page, 'Change currencies').click();
  await pickFromLookup(page, 'Home currency', 'EUR', 'france');

  await page.getByRole('radio', { name: 'Reference rate' }).click();
  await getButton(page, 'Turn on fetched rates').click();

  await expect(getVisibleText(page, '1 EUR = 162.4 JPY')).toBeVisible();
  await expect(getVisibleText(page, /^Sample reference rate of/)).toBeVisible();
});

test('a SIM step ticked in Money is ticked in Today', async ({ page }) => {
  await openApp(page, { ...MONEY_SCREEN, today: '2027-06-10' });
  const task = page.getByRole('checkbox', { name: 'Switch mobile data to your eSIM' });
  await page.getByRole('radio', { name: /^eSIM/ }).click();
  await task.click();

  await page.goto('/today');
  await getButton(page, 'Late').click();

  await expect(task).toBeChecked();
});

test.describe('in a locale with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('a rate with three decimals keeps its value after a reload', async ({ page }) => {
    await openApp(page, { ...MONEY_SCREEN, trips: [buildTrip({ destAirport: 'CDG' })] });
    await page.getByLabel('1 GBP in EUR').fill('1,175');

    await page.reload();

    await expect(page.getByLabel('1 GBP in EUR')).toHaveValue('1,175');
    await expect(getVisibleText(page, '1 GBP = 1.175 EUR')).toBeVisible();
  });
});
