// Regenerates the icon and splash images in src/assets: npx tsx scripts/renderAppIcons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { DIAL_CENTER, DIAL_VIEW_BOX_SIZE } from '../src/theme/dialGeometry';
import { ARTWORK } from './appIconArtwork';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets');

// The arc is open at the bottom, so its visual centre is above its geometric centre.
const VISUAL_CENTER_Y = DIAL_CENTER - 9;
const IOS_DIAL_SCALE = 0.76;
// An adaptive icon is 108 dp wide, and launchers may mask all but a central 66 dp circle.
const ADAPTIVE_DIAL_SCALE = 0.47;

type ImageSpec = {
  fileName: string;
  pixelSize: number;
  /** The width of the dial's view box as a fraction of the image's width. */
  dialScale: number;
  layers: string[];
  cornerRadius?: number;
};

const IMAGE_SPECS: ImageSpec[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    dialScale: IOS_DIAL_SCALE,
    layers: [ARTWORK.background, ARTWORK.iconDial],
  },
  {
    fileName: 'adaptive-icon-background.png',
    pixelSize: 432,
    dialScale: ADAPTIVE_DIAL_SCALE,
    layers: [ARTWORK.background],
  },
  {
    fileName: 'adaptive-icon-foreground.png',
    pixelSize: 1024,
    dialScale: ADAPTIVE_DIAL_SCALE,
    layers: [ARTWORK.iconDial],
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    pixelSize: 1024,
    dialScale: ADAPTIVE_DIAL_SCALE,
    layers: [ARTWORK.monochromeDial],
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    dialScale: 0.94,
    layers: [ARTWORK.monochromeDial],
  },
  {
    fileName: 'splash-light.png',
    pixelSize: 1024,
    dialScale: 1,
    layers: [ARTWORK.lightSplash],
  },
  { fileName: 'splash-dark.png', pixelSize: 1024, dialScale: 1, layers: [ARTWORK.darkSplash] },
  {
    fileName: 'favicon.png',
    pixelSize: 96,
    dialScale: 0.82,
    layers: [ARTWORK.background, ARTWORK.iconDial],
    cornerRadius: 22,
  },
];

function buildHtml({ dialScale, layers, cornerRadius = 0 }: ImageSpec): string {
  const size = DIAL_VIEW_BOX_SIZE / dialScale;
  const viewBox = `${DIAL_CENTER - size / 2} ${VISUAL_CENTER_Y - size / 2} ${size} ${size}`;
  return `
    <body style="margin: 0">
      <svg viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round"
        style="display: block; border-radius: ${cornerRadius}px">${layers.join('')}</svg>
    </body>`;
}

async function renderAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of IMAGE_SPECS) {
      await page.setViewportSize({ width: spec.pixelSize, height: spec.pixelSize });
      await page.setContent(buildHtml(spec));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, spec.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderAppIcons();
