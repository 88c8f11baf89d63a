// Renders assets/logo.svg as the app icons and the splash image.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { lightColors } from '../src/constants/theme';
import { getChromiumLaunchOptions } from './chromium';

const GRADIENT = `background: linear-gradient(160deg, ${lightColors.headerStart}, ${lightColors.headerEnd})`;
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

// Android crops an adaptive icon to a circle of 61% of its width.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.76, style: GRADIENT },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.54, style: '' },
  { fileName: 'monochrome-icon.png', size: 1024, logoScale: 0.54, style: WHITE_SILHOUETTE },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1, style: WHITE_SILHOUETTE },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.9, style: '' },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'base64');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, logoScale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; ${style}">
        <img width="${size * logoScale}" src="data:image/svg+xml;base64,${logo}">
      </body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
