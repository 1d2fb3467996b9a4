import { buildTrip } from '../../dev/samples/builders';
import { buildMedication } from '../support/healthFixtures';
import { expect, getButton, getVisibleText, openApp, openSection, test } from './support/app';

test('acceptance 7: 10 days at 2 doses a day with 3 buffer days shows 26 doses', async ({
  page,
}) => {
  const trip = buildTrip({ departDate: '2027-06-01', returnDate: '2027-06-10' });
  await openApp(page, { trips: [trip], path: '/trips/trip-1' });
  await openSection(page, 'Health');
  await getButton(page, 'Add a medicine').click();
  await page.getByLabel('Name and strength').fill('Metformin');
  await page.getByLabel('Doses a day').fill('2');
  await page.getByLabel('Spare days, days').fill('3');
  await getButton(page, 'Save medicine').click();

  await expect(getButton(page, 'Metformin')).toContainText('26 doses');
  await page.reload();
  await expect(getButton(page, 'Metformin')).toContainText('2 a day × (10 days + 3 spare)');
});

test('a banned medicine is flagged on the screen and on the overview', async ({ page }) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1' });
  await openSection(page, 'Health');
  await getButton(page, 'Add a medicine').click();
  await page.getByLabel('Name and strength').fill('ADDERALL XR 20mg');
  await getButton(page, 'Save medicine').click();

  await expect(getVisibleText(page, 'Amphetamine medicines are banned')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Insurance & health')).toContainText('Medicine banned');
});

test('a one-way trip gets a quantity once it has days to plan for', async ({ page }) => {
  const trip = buildTrip({ type: 'oneWay', medications: [buildMedication('Metformin')] });
  await openApp(page, { trips: [trip], path: '/trips/trip-1' });
  await openSection(page, 'Health');
  await getButton(page, 'Set the days to plan for').click();
  await page.getByRole('textbox', { name: 'Days to plan for' }).fill('20');
  await getButton(page, 'Save trip').click();

  await expect(getButton(page, 'Metformin')).toContainText('23 doses');
});
