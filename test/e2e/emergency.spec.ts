import { buildTrip } from '../../dev/samples/builders';
import { buildBookedTrip, HOTEL } from '../support/bookedTrip';
import { CONTACT, HOTLINE_PHONE, POLICY } from '../support/healthFixtures';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openSection,
  pickFromLookup,
  test,
} from './support/app';

test('acceptance 11: Emergency and Itinerary open fully offline, neither opened before', async ({
  page,
  context,
}) => {
  await openApp(page, {
    trips: [{ ...buildBookedTrip(), insurance: POLICY }],
    profile: {
      emergencyContacts: [CONTACT],
      medicalCard: { allergies: 'Penicillin', conditions: '', bloodGroup: '' },
    },
  });
  await expect(getButton(page, 'Tokyo in June')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await getButton(page, 'Tokyo in June').click();

  await openSection(page, 'Emergency');
  await expect(getButton(page, 'Call 119')).toBeVisible();
  await expect(getButton(page, POLICY.insurer)).toContainText(POLICY.assistancePhone);
  await expect(getButton(page, CONTACT.name)).toContainText(CONTACT.phone);
  await expect(getVisibleText(page, 'Embassy of the United Kingdom, Tokyo')).toBeVisible();
  await expect(getVisibleText(page, 'Penicillin')).toBeVisible();
  await getButton(page, 'Lost passport').click();
  await expect(getVisibleText(page, 'emergency travel document')).toBeVisible();

  await getButton(page, 'Back').click();
  await openSection(page, 'Itinerary');
  await expect(getVisibleText(page, 'HND')).toBeVisible();
  await expect(getVisibleText(page, HOTEL.title)).toBeVisible();
});

test('Emergency is one tap from Today during a trip', async ({ page }) => {
  await openApp(page, { trips: [buildTrip()], today: '2027-06-12', path: '/today' });
  await getButton(page, 'Emergency').click();
  await expect(getButton(page, 'Call 110')).toBeInViewport();
});

test('an embassy found for another nationality can be saved and survives a reload', async ({
  page,
}) => {
  await openApp(page, { trips: [buildTrip()], path: '/trips/trip-1/emergency' });
  await getButton(page, 'Find an embassy').click();
  await pickFromLookup(page, 'Nationality', 'IE', 'irish');
  await getButton(page, 'Save, Embassy of Ireland').click();
  await page.getByRole('textbox', { name: 'Phone' }).fill(HOTLINE_PHONE);
  await getButton(page, 'Save embassy').click();
  await expect(getVisibleText(page, 'Saved by you on 8 Jan 2027')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Phone')).toContainText(HOTLINE_PHONE);
});
