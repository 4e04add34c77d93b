/** Renders the app's mark to the committed icon and splash images. */
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './browser';

type IconFile = {
  path: string;
  size: number;
  color: string;
  markScale: number;
  background?: string;
};

const LIGHT = '#E4DFFF';
const GRADIENT = 'linear-gradient(135deg, #2B16A3, #0E0930)';

const ICON_FILES: IconFile[] = [
  {
    path: 'assets/images/icon.png',
    size: 1024,
    color: LIGHT,
    markScale: 1.06,
    background: GRADIENT,
  },
  { path: 'assets/images/adaptive-icon.png', size: 1024, color: LIGHT, markScale: 0.6 },
  { path: 'assets/images/splash-light.png', size: 512, color: '#14085C', markScale: 1 },
  { path: 'assets/images/splash-dark.png', size: 512, color: '#7560FF', markScale: 1 },
  {
    path: 'assets/images/favicon.png',
    size: 64,
    color: LIGHT,
    markScale: 1.2,
    background: GRADIENT,
  },
  {
    path: 'public/icons/icon-192.png',
    size: 192,
    color: LIGHT,
    markScale: 1.06,
    background: GRADIENT,
  },
  {
    path: 'public/icons/icon-512.png',
    size: 512,
    color: LIGHT,
    markScale: 1.06,
    background: GRADIENT,
  },
];

function buildIconPage({ color, markScale, background = 'none' }: IconFile): string {
  return `<body style="margin: 0; height: 100vh; overflow: hidden; background: ${background}">
    <svg viewBox="0 0 40 40" style="scale: ${markScale}" stroke="${color}" stroke-width="1.3" stroke-linejoin="round" stroke-linecap="round">
      <path d="M20 1v7M20 32v7M20 8l10.39 6v12L20 32 9.61 26V14z" fill="none" />
      <path d="M20 15l4.33 2.5v5L20 25l-4.33-2.5v-5z" fill="${color}" />
    </svg>
  </body>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const icon of ICON_FILES) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildIconPage(icon));
    await page.screenshot({ path: icon.path, omitBackground: !icon.background });
  }
  await browser.close();
}

void drawIcons();
