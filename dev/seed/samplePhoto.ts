import { BOTTLE_PRODUCTS } from './catalog/bottleProducts';
import { drawProductImage } from './catalog/productImage';

/** Draws a bottle on a plain background, as a stand-in for a seller's photo. */
export function drawSamplePhoto({
  sidePx = 1_200,
  fillRatio = 0.75,
  backgroundColor = '#D9C7A8',
} = {}): Promise<Buffer> {
  const [product] = BOTTLE_PRODUCTS;
  if (!product) {
    throw new Error('BOTTLE_PRODUCTS is empty');
  }
  return drawProductImage(
    { ...product, image: { sidePx, fillRatio, backgroundColor, productColor: '#1565C0' } },
    sidePx,
  );
}
