import sharp from 'sharp';
import { expect, it } from 'vitest';
import { measureMainImage } from './measureMainImage';

const NARROW_PRODUCT = '<rect x="400" y="50" width="200" height="900" fill="#335"/>';

function drawImage(shapes, background = '#FFFFFF', width = 1000) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="1000"><rect width="100%" height="100%" fill="${background}"/>${shapes}</svg>`,
    ),
  );
}

async function measureJpeg(image) {
  return measureMainImage(await image.jpeg().toBuffer());
}

it('measures the fill of a narrow product along its longer side', async () => {
  expect(await measureJpeg(drawImage(NARROW_PRODUCT))).toEqual({
    widthPx: 1000,
    heightPx: 1000,
    hasWhiteBackground: true,
    fillRatio: expect.closeTo(0.9, 1),
  });
});

it('measures a small, pale product', async () => {
  const { fillRatio } = await measureJpeg(
    drawImage('<circle cx="500" cy="500" r="250" fill="#EEE"/>'),
  );

  expect(fillRatio).toBeCloseTo(0.5, 1);
});

it.each(['#FAFAFA', '#FFFFF0', '#88AACC'])('does not take %s for white', async (background) => {
  expect((await measureJpeg(drawImage(NARROW_PRODUCT, background))).hasWhiteBackground).toBe(false);
});

it('accepts a product that touches every edge of a trimmed image', async () => {
  const image = drawImage('<rect width="700" height="1000" rx="40" fill="#A64"/>', '#FFFFFF', 700);

  expect(await measureJpeg(image)).toEqual({
    widthPx: 700,
    heightPx: 1000,
    hasWhiteBackground: true,
    fillRatio: 1,
  });
});

it('does not take a white sky for a white background', async () => {
  expect(
    (await measureJpeg(drawImage('<rect y="300" width="1000" height="700" fill="#484"/>')))
      .hasWhiteBackground,
  ).toBe(false);
});

it('reads a transparent greyscale PNG as Amazon shows it, on white', async () => {
  const bytes = await drawImage(NARROW_PRODUCT, 'none').toColourspace('b-w').png().toBuffer();

  expect(await measureMainImage(bytes)).toMatchObject({
    hasWhiteBackground: true,
    fillRatio: expect.closeTo(0.9, 1),
  });
});

it('rejects bytes that are not an image', async () => {
  await expect(measureMainImage(Buffer.from('<html></html>'))).rejects.toThrow(
    'unsupported image format',
  );
});
