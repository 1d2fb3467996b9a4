import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { buildSampleTrips } from '../../dev/samples/sampleTrips';
import { SECTIONS } from '../../src/model/section';
import { TEST_TODAY } from '../support/planContext';
import { expect, getButton, openApp, readSettledScreen, test } from './support/app';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 48;
const RAW_TEXT =
  /\d{4}-\d{2}-\d{2}|(?<![\d.,])1 (days|tasks|items|nights|flights)|undefined|NaN|\[object|\b[a-z]{3,}[A-Z][a-z]+\b/;

interface ScreenState {
  path: string;
  /** Labels of the buttons that lead to the state. */
  presses?: string[];
  options?: Parameters<typeof openApp>[1];
}

const SCREEN_STATES: ScreenState[] = [
  { path: '/', options: { trips: [] } },
  { path: '/' },
  { path: '/', presses: ['Options for Japan and Korea', 'Delete'] },
  { path: '/today', options: { today: '2027-03-14' } },
  { path: '/settings' },
  { path: '/sources' },
  { path: '/edit', presses: ['Activities', 'Luggage', 'Flying preferences', 'Save trip'] },
  { path: '/edit', presses: ['To'] },
  { path: '/trips/sample-tokyo' },
  ...SECTIONS.map((section) => ({ path: `/trips/sample-tokyo/${section.toLowerCase()}` })),
  { path: '/trips/sample-tokyo/ask', options: { settings: { askEnabled: true } } },
  { path: '/trips/sample-tokyo/itinerary', presses: ['Add a booking'] },
  { path: '/trips/sample-rome/documents' },
  { path: '/trips/sample-rome/connections', presses: ['Add a flight'] },
  { path: '/trips/sample-bangkok/documents' },
  { path: '/trips/sample-bangkok/connections' },
  { path: '/trips/sample-new-york/compare' },
];

async function listAxeViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Leaves out native switches, because their whole row is the touch target. */
function listSmallTargets(page: Page) {
  return page
    .locator(
      '[role=button], [role=link], [role=checkbox], [role=radio], [role=tab], input:not([role=switch])',
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

test.use({ viewport: { width: 320, height: 1600 } });

for (const { path, presses = [], options = {} } of SCREEN_STATES) {
  const stateName = [path, ...presses, ...Object.keys(options)].join(' > ');

  test(`${stateName} meets the accessibility baseline`, async ({ page }) => {
    await openApp(page, { trips: buildSampleTrips(TEST_TODAY), path, ...options });
    for (const label of presses) await getButton(page, label).click();
    await readSettledScreen(page);

    expect.soft(await listAxeViolations(page, 'light')).toEqual([]);
    expect.soft(await listAxeViolations(page, 'dark')).toEqual([]);
    expect.soft(await listSmallTargets(page)).toEqual([]);
    expect.soft(RAW_TEXT.exec(await page.locator('body').innerText())?.[0]).toBeUndefined();
  });
}
