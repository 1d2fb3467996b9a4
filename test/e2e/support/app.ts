import { test as baseTest, expect, type Page } from '@playwright/test';
import type { SeedData } from '../../../dev/samples/storageEntries';
import { seedPage } from '../../../scripts/web/seedPage';
import { SECTION_TITLES, type Section } from '../../../src/model/section';
import { matchLabelStart } from '../../support/labels';
import { TEST_TODAY } from '../../support/planContext';

const LOOPBACK_URL = /^(http:\/\/(127\.0\.0\.1|localhost):|blob:|data:)/;

/** Fails any test during which the page throws or contacts an outside host. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.message}`));
    await page.context().route(
      (url) => !LOOPBACK_URL.test(url.href),
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

export async function openApp(
  page: Page,
  {
    path = '/',
    today = TEST_TODAY,
    ...seedData
  }: SeedData & { path?: string; today?: string } = {},
) {
  await page.clock.setSystemTime(new Date(`${today}T12:00:00Z`));
  await seedPage(page, seedData);
  await page.goto(path);
}

/** Covered screens stay in the DOM, so text queries must skip hidden matches. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Matches a button by its label, ignoring any detail after a comma. */
export function getButton(page: Page, label: string) {
  return page.getByRole('button', { name: matchLabelStart(label) }).last();
}

export async function openSection(page: Page, section: Section) {
  await getButton(page, SECTION_TITLES[section]).click();
}

/** Types into a lookup and picks the row that has `code`. */
export async function pickFromLookup(page: Page, fieldLabel: string, code: string, query = code) {
  await getButton(page, fieldLabel).click();
  await page
    .getByRole('dialog', { name: fieldLabel, exact: true })
    .getByRole('textbox')
    .fill(query);
  await getButton(page, code).click();
}

const DEFAULT_TRIP_INPUT = {
  from: 'LHR',
  to: 'HND',
  departDate: '2027-06-10',
  returnDate: '2027-06-20',
  nationality: 'GB',
  issueDate: '2024-03-01',
  expiryDate: '2034-03-01',
};

/** Creates a trip through the editor and ends on its overview. An empty `returnDate` is one-way. */
export async function createTripInEditor(
  page: Page,
  overrides: Partial<typeof DEFAULT_TRIP_INPUT> = {},
) {
  const input = { ...DEFAULT_TRIP_INPUT, ...overrides };
  await getButton(page, 'New trip').click();
  await pickFromLookup(page, 'From', input.from);
  await pickFromLookup(page, 'To', input.to);
  await page.getByLabel('Departure date').fill(input.departDate);
  if (input.returnDate) await page.getByLabel('Return date').fill(input.returnDate);
  else await page.getByRole('radio', { name: 'One-way' }).click();
  await pickFromLookup(page, 'Nationality', input.nationality);
  await page.getByLabel('Date of issue').fill(input.issueDate);
  await page.getByLabel('Date of expiry').fill(input.expiryDate);
  await getButton(page, 'Save trip').click();
  await expect(getButton(page, 'Edit trip')).toBeVisible();
}

/** Waits until virtualized lists have stopped adding rows. */
export async function readSettledScreen(page: Page) {
  await page.getByRole('heading').first().waitFor();
  let snapshot = '';
  await expect
    .poll(
      async () => {
        const previousSnapshot = snapshot;
        snapshot = await page.locator('body').ariaSnapshot();
        return snapshot === previousSnapshot;
      },
      { intervals: [700] },
    )
    .toBe(true);
  return snapshot;
}
