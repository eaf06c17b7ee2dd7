import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from './findChromium';
import { buildArcPath, buildRadialPath, buildSequence } from '../components/figures/parts/geometry';
import { darkPalette, lightPalette } from '../consts/palette';

type IconAsset = {
  fileName: string;
  pixelSize: number;
  /** The mark's diameter as a fraction of `pixelSize`. */
  markScale: number;
  color: string;
  bandColor?: string;
  background?: string;
  /** Omits the number and the ticks, which are illegible at 24 dp. */
  isSimplified?: boolean;
};

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');
const FONT_PATH = require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
const CENTER = { x: 0, y: 0 };
const WHITE = lightPalette.card;

// Android masks an adaptive icon to a circle of 66/108 of its size, and a splash icon to 2/3.
const ICON_ASSETS: IconAsset[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    markScale: 0.76,
    color: WHITE,
    background: lightPalette.onPrimary,
  },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, markScale: 0.5, color: WHITE },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 1024,
    markScale: 0.5,
    color: WHITE,
    bandColor: WHITE,
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    markScale: 0.92,
    color: WHITE,
    bandColor: WHITE,
    isSimplified: true,
  },
  { fileName: 'splash-light.png', pixelSize: 1024, markScale: 0.66, color: lightPalette.text },
  { fileName: 'splash-dark.png', pixelSize: 1024, markScale: 0.66, color: darkPalette.text },
];

/** Maps a `reading` of 0 to 100 onto the 240° arc, in degrees clockwise from the x axis. */
function getReadingAngle(reading: number): number {
  return 150 + reading * 2.4;
}

/** Returns the gauge mark, 100 units in diameter, as an SVG document. */
function buildMarkSvg(asset: IconAsset): string {
  const { color, bandColor = lightPalette.primary, isSimplified, markScale } = asset;
  const arcWidth = isSimplified ? 12 : 10;
  const radius = 50 - arcWidth / 2;
  const viewSize = 100 / markScale;
  // The arc is open at the bottom, so its center sits below the center of the image.
  const offsetY = isSimplified ? 11 : 3;

  const buildArc = (start: number, end: number, stroke: string, lineCap: string): string => {
    const pathData = buildArcPath(CENTER, radius, getReadingAngle(start), getReadingAngle(end));
    return `<path d="${pathData}" stroke="${stroke}" stroke-width="${arcWidth}" stroke-linecap="${lineCap}"/>`;
  };
  const majorTicks = buildRadialPath(CENTER, buildSequence(0, 20, 6).map(getReadingAngle), 29, 34);
  const minorTicks = buildRadialPath(
    CENTER,
    buildSequence(10, 20, 4).map(getReadingAngle),
    32.5,
    34,
  );
  const details = `
    <path d="${majorTicks}${minorTicks}" stroke="${color}" stroke-width="2.4" stroke-linecap="round" opacity="0.7"/>
    <text y="43" text-anchor="middle" font-family="Poppins" font-size="26" fill="${color}">608</text>`;

  return `
    <svg viewBox="${-viewSize / 2} ${-viewSize / 2 - offsetY} ${viewSize} ${viewSize}" fill="none">
      ${buildArc(0, 40, color, 'round')}${buildArc(20, 79.2, color, 'butt')}
      ${buildArc(80.8, 95, bandColor, 'butt')}${buildArc(90, 100, bandColor, 'round')}
      ${isSimplified ? '' : details}
      <path d="M0 -4L32 0L0 4Z" transform="rotate(${getReadingAngle(isSimplified ? 70 : 90)})"
        fill="${bandColor}" stroke="${bandColor}" stroke-width="2.4" stroke-linejoin="round"/>
      <circle r="${arcWidth - 2}" fill="${bandColor}"/>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  const fontData = readFileSync(FONT_PATH, 'base64');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const asset of ICON_ASSETS) {
      await page.setViewportSize({ width: asset.pixelSize, height: asset.pixelSize });
      await page.setContent(`
        <style>
          @font-face { font-family: Poppins; src: url(data:font/ttf;base64,${fontData}); }
          body { margin: 0; background: ${asset.background ?? 'transparent'}; }
          svg { display: block; }
        </style>
        ${buildMarkSvg(asset)}`);
      await page.evaluate('document.fonts.ready');
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, asset.fileName),
        omitBackground: !asset.background,
      });
      console.log(`Rendered assets/${asset.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
