import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import type { OverlayOptions } from 'sharp';
import { createProductLayer, drawOnWhiteSquare, IMAGE_SIDE_PX } from './composeImages';
import { encodeJpeg } from './jpeg';
import { renderRaster, type Raster } from './raster';

const FONT_FILE = '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
const FONT = 'Inter SemiBold 56';
const INK_COLOR = '#1F2933';
const PANEL_COLOR = '#F1F3F5';
const PRODUCT_BOX = { left: 60, top: 140, width: 680, height: 1_320 };
const PANEL_LEFT_PX = 800;
const BADGE_CENTER_X_PX = 900;
const TEXT_LEFT_PX = 980;
const TEXT_WIDTH_PX = 580;
const ROW_HEIGHT_PX = 320;

/** sharp parses text as Pango markup. */
function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function createPanelLayer(rowCenters: number[]): OverlayOptions {
  const badges = rowCenters.map(
    (centerY) => `<g transform="translate(${BADGE_CENTER_X_PX} ${centerY})">
      <circle r="46" fill="${INK_COLOR}"/>
      <path d="M-20 1-6 15 21-14" fill="none" stroke="white" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
    </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIDE_PX}" height="${IMAGE_SIDE_PX}">
    <rect x="${PANEL_LEFT_PX}" width="100%" height="100%" fill="${PANEL_COLOR}"/>${badges.join('')}
  </svg>`;
  return { input: Buffer.from(svg) };
}

async function createTextLayer(text: string, centerY: number): Promise<OverlayOptions> {
  const { default: sharp } = await import('sharp');
  // The function's working directory holds its node_modules.
  const fontfile = createRequire(resolve('package.json')).resolve(FONT_FILE);
  const markup = `<span foreground="${INK_COLOR}">${escapeMarkup(text)}</span>`;
  const { data, ...raw } = await renderRaster(
    sharp({
      text: {
        text: markup,
        font: FONT,
        fontfile,
        width: TEXT_WIDTH_PX,
        wrap: 'word-char',
        rgba: true,
      },
    }),
  );
  return { input: data, raw, left: TEXT_LEFT_PX, top: Math.round(centerY - raw.height / 2) };
}

/** Sets the product beside up to four short `benefits`. */
export async function composeFeatureImage(product: Raster, benefits: string[]): Promise<Buffer> {
  const rows = benefits.map((text, index) => ({
    text,
    centerY: IMAGE_SIDE_PX / 2 + (index - (benefits.length - 1) / 2) * ROW_HEIGHT_PX,
  }));
  const layers = await Promise.all([
    createPanelLayer(rows.map((row) => row.centerY)),
    createProductLayer(product, PRODUCT_BOX),
    ...rows.map(({ text, centerY }) => createTextLayer(text, centerY)),
  ]);
  return encodeJpeg(await drawOnWhiteSquare(IMAGE_SIDE_PX, layers));
}
