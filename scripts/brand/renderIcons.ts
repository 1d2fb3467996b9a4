import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTES } from '../../src/theme/tokens';
import { getLaunchOptions } from '../web/chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const { header, sky, 'on-header': markColor } = PALETTES.light;
const SKY_GRADIENT = `linear-gradient(20deg, ${sky}, ${header} 75%)`;

interface IconSpec {
  fileName: string;
  size: number;
  /** The mark's share of the image width, in percent. */
  markPercent: number;
  background: string;
  cornerPercent: number;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markPercent: 68, background: SKY_GRADIENT, cornerPercent: 0 },
  // Android masks everything outside the central 61% circle.
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    markPercent: 46,
    background: 'none',
    cornerPercent: 0,
  },
  { fileName: 'splash-icon.png', size: 512, markPercent: 80, background: 'none', cornerPercent: 0 },
  {
    fileName: 'notification-icon.png',
    size: 96,
    markPercent: 100,
    background: 'none',
    cornerPercent: 0,
  },
  {
    fileName: 'favicon.png',
    size: 96,
    markPercent: 76,
    background: SKY_GRADIENT,
    cornerPercent: 22,
  },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, size, markPercent, background, cornerPercent } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center }
        div { color: ${markColor}; background: ${background}; border-radius: ${cornerPercent}% }
        svg { width: ${markPercent}% }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
