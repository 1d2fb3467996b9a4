import { buildTrip } from '../../dev/samples/builders';
import { buildPassports } from '../support/documents';
import {
  createTripInEditor,
  expect,
  getButton,
  getVisibleText,
  openApp,
  openSection,
  test,
} from './support/app';

const DOCUMENTS_PATH = '/trips/trip-1/documents';

test('acceptance 2: a passport that expires four months after the return gets a cited warning', async ({
  page,
}) => {
  await openApp(page);
  await createTripInEditor(page, { issueDate: '2017-10-20', expiryDate: '2027-10-20' });
  await openSection(page, 'Documents');

  const warning = page.getByRole('group', {
    name: 'Your passport has less than six months to spare',
  });
  await expect(warning.getByText('Warning', { exact: true })).toBeVisible();
  await expect(warning.getByRole('link')).toHaveAccessibleName(
    'Source: UK government travel advice. Reviewed 22 Aug 2026 · official text',
  );
});

test('acceptance 3: a passport issued eleven years before a Schengen trip fails the ten-year rule', async ({
  page,
}) => {
  await openApp(page);
  await createTripInEditor(page, { to: 'CDG', issueDate: '2016-06-10', expiryDate: '2028-03-10' });
  await openSection(page, 'Documents');

  const failure = page.getByRole('group', {
    name: 'Your passport breaks the ten-year rule for France',
  });
  await expect(failure.getByText('Fail', { exact: true })).toBeVisible();
  await expect(failure.getByRole('link')).toHaveAccessibleName(
    /European Union. Reviewed 22 Aug 2026/,
  );
});

test("a dual citizen's choice of passport survives a reload", async ({ page }) => {
  await openApp(page, {
    trips: [buildTrip({ destAirport: 'JFK', passports: buildPassports('GB', 'US') })],
    path: DOCUMENTS_PATH,
  });
  await expect(page.getByRole('radio', { name: /^US passport.*Recommended/ })).toBeChecked();

  await page.getByRole('radio', { name: /^British passport/ }).click();
  await page.reload();

  await expect(
    getVisibleText(page, 'You need your US passport for the United States.'),
  ).toBeVisible();
  await expect(page.getByText('ESTA')).toHaveCount(0);
});

test('recording a visa replaces the application with a check', async ({ page }) => {
  await openApp(page, { trips: [buildTrip({ destAirport: 'DEL' })], path: DOCUMENTS_PATH });
  await expect(page.getByRole('checkbox', { name: /^Apply for your e-visa/ })).toBeVisible();

  await getButton(page, 'Add a visa or permit').click();
  await page.getByLabel('Valid until').fill('2030-05-01');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('checkbox', { name: 'Check that your visa for India covers this trip' }),
  ).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Apply for/ })).toHaveCount(0);
});

test('the Schengen bar counts another saved trip', async ({ page }) => {
  const springTrip = buildTrip({
    id: 'trip-2',
    destAirport: 'AGP',
    departDate: '2027-02-01',
    returnDate: '2027-04-25',
  });
  await openApp(page, {
    trips: [buildTrip({ destAirport: 'FCO' }), springTrip],
    path: DOCUMENTS_PATH,
  });

  await expect(
    getVisibleText(page, 'You go over your 90 Schengen days on 16 Jun 2027.'),
  ).toBeVisible();
  await expect(getVisibleText(page, /84 days from your other saved trips/)).toBeVisible();
});
