import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSegmenter } from '@shelfgrade/backend/src/adapters/segmentation/segmenter';
import { measureMainImage } from '@shelfgrade/backend/src/checks/measureMainImage';
import { composeMainImage } from '@shelfgrade/backend/src/photos/composeImages';
import { cutOutProduct } from '@shelfgrade/backend/src/photos/cut-out/cutOutProduct';
import { normalizePhoto } from '@shelfgrade/backend/src/photos/jpeg';
import sharp from 'sharp';
import { readJsonLines } from './readJsonLines';

const OUTPUT_DIRECTORY = 'output/evaluation/photos';
const CELL_SIDE_PX = 400;
const COLUMN_COUNT = 4;

async function writeContactSheet(jpegs, path) {
  const cells = await Promise.all(
    jpegs.map(async (jpeg, index) => ({
      input: await sharp(jpeg)
        .resize(CELL_SIDE_PX - 4, CELL_SIDE_PX - 4, { fit: 'inside' })
        .toBuffer(),
      left: (index % COLUMN_COUNT) * CELL_SIDE_PX,
      top: Math.floor(index / COLUMN_COUNT) * CELL_SIDE_PX,
    })),
  );
  const height = Math.ceil(jpegs.length / COLUMN_COUNT) * CELL_SIDE_PX;
  await sharp({
    create: { width: COLUMN_COUNT * CELL_SIDE_PX, height, channels: 3, background: 'grey' },
  })
    .composite(cells)
    .toFile(path);
}

export default async function evaluatePhotos(dataDirectory) {
  const segmenter = createSegmenter(
    process.env.SEGMENTATION_MODEL_PATH ?? join(dataDirectory, 'models/u2netp-fp16.onnx'),
  );
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const results = [];
  for (const { file } of readJsonLines(dataDirectory, 'photos/index.jsonl')) {
    const photo = await normalizePhoto(readFileSync(join(dataDirectory, 'photos', file)));
    const startMs = performance.now();
    const { product, warnings } = await cutOutProduct(segmenter, photo);
    const mainImage = await composeMainImage(product);
    const durationMs = performance.now() - startMs;
    writeFileSync(join(OUTPUT_DIRECTORY, file), mainImage);
    results.push({
      file,
      photo,
      mainImage,
      warnings,
      durationMs,
      ...(await measureMainImage(mainImage)),
    });
  }
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1000);
  const slowestSeconds = Math.max(...results.slice(1).map((result) => result.durationMs)) / 1000;
  const sheetPath = join(OUTPUT_DIRECTORY, 'contact-sheet.png');
  await writeContactSheet(
    results.flatMap(({ photo, mainImage }) => [photo, mainImage]),
    sheetPath,
  );

  return [
    ...results.map(({ file, widthPx, hasWhiteBackground, fillRatio, warnings }) => ({
      measure: file,
      result: [`${widthPx} px`, `fill ${fillRatio}`, ...warnings].join(', '),
      target: 'white, 1,600 px, fill 0.85',
      isMet: hasWhiteBackground && widthPx >= 1600 && fillRatio >= 0.85,
    })),
    {
      measure: 'Slowest warm cut-out',
      result: `${slowestSeconds.toFixed(1)} s`,
      target: 'under 6 s',
      isMet: slowestSeconds < 6,
    },
    {
      measure: 'Peak memory of the process',
      result: `${peakMemoryMb} MB`,
      target: 'under 1,500 MB',
      isMet: peakMemoryMb < 1500,
    },
    { measure: 'Contact sheet, to judge by eye', result: sheetPath },
  ];
}
