import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildSampleTrips } from '../../dev/samples/sampleTrips';
import { getLaunchOptions, PHONE_CONTEXT } from '../web/chromium';
import { exportApp } from '../web/exportApp';
import { seedPage } from '../web/seedPage';
import { serveWebExport } from '../web/staticServer';

const PORT = 4190;
const TODAY = '2027-01-08';
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/screenshots');
/** Long enough for a virtualized list to fill the screen. */
const RENDER_DELAY_MS = 1000;

const SCREENSHOTS = [
  { name: 'trips', urlPath: '/', colorScheme: 'light' },
  { name: 'overview', urlPath: '/trips/sample-new-york', colorScheme: 'light' },
  { name: 'documents', urlPath: '/trips/sample-bangkok/documents', colorScheme: 'light' },
  { name: 'connections', urlPath: '/trips/sample-bangkok/connections', colorScheme: 'light' },
  { name: 'packing', urlPath: '/trips/sample-tokyo/packing', colorScheme: 'dark' },
] as const;

async function takeScreenshots(): Promise<void> {
  const server = serveWebExport(
    exportApp({ project: '.', platform: 'web', outputName: 'screenshots' }),
    PORT,
  );
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, urlPath, colorScheme } of SCREENSHOTS) {
    const page = await browser.newPage({ ...PHONE_CONTEXT, colorScheme, deviceScaleFactor: 2 });
    await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
    await seedPage(page, { trips: buildSampleTrips(TODAY) });
    await page.goto(`http://127.0.0.1:${PORT}${urlPath}`);
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  }
  await browser.close();
  server.close();
}

void takeScreenshots();
