import sharp from 'sharp';
import type { NicheId, SampleProduct } from './types';

/** Each drawing spans 0 to 100 on its longer side and takes its main colour from `currentColor`. */
const DRAWINGS: Record<NicheId, string> = {
  bottle: `<rect x="41" y="0" width="18" height="11" rx="3" fill="#37474F"/><rect x="42" y="10" width="16" height="6" fill="#B0BEC5"/>
    <path d="M42 15h16q8 6 8 16v63q0 6-6 6H40q-6 0-6-6V31q0-10 8-16z"/><rect x="38" y="32" width="3" height="58" rx="1.5" fill="#fff" opacity=".25"/>`,
  board: `<rect x="0" y="13" width="100" height="74" rx="8"/><rect x="7" y="20" width="86" height="60" rx="6" fill="none" stroke="#000" stroke-opacity=".22" stroke-width="2"/>
    <path d="M25 24v52M42 24v52M58 24v52M75 24v52" stroke="#000" stroke-opacity=".08"/>`,
  lamp: `<rect x="16" y="93" width="44" height="7" rx="3.5"/><path d="M36 94 24 46 44 6" fill="none" stroke="currentColor" stroke-width="5" stroke-linejoin="round"/>
    <rect x="40" y="0" width="48" height="8" rx="4"/><rect x="52" y="8" width="32" height="2.5" rx="1" fill="#FFCA28"/>`,
  mat: `<path d="M14 36h68l18 36H14z"/><circle cx="20" cy="52" r="20"/><g fill="none" stroke="#000" stroke-opacity=".25" stroke-width="1.5">
    <circle cx="20" cy="52" r="19"/><circle cx="20" cy="52" r="13"/><circle cx="20" cy="52" r="7"/></g>`,
  cream: `<path d="M29 0h42l-9 84H38z"/><rect x="37" y="84" width="26" height="16" rx="3" fill="#6D4C41"/><circle cx="50" cy="36" r="9" fill="#FFB300"/>`,
};

export function drawProductImage(
  { nicheId, image }: SampleProduct,
  sidePx: number,
): Promise<Buffer> {
  const viewSide = 100 / image.fillRatio;
  const origin = (100 - viewSide) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}"
    viewBox="${origin} ${origin} ${viewSide} ${viewSide}" color="${image.productColor}" fill="currentColor">${DRAWINGS[nicheId]}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: image.backgroundColor })
    .jpeg({ quality: 90 })
    .toBuffer();
}
