import { Hono } from 'hono';
import { findSampleProduct } from '../../seed/catalog';
import { drawProductImage } from '../../seed/catalog/productImage';

/** Redirect targets by short link. The last three never reach a product. */
const SHORT_LINKS: Record<string, string> = {
  'amzn.eu/d/bottle1': 'https://www.amazon.de/dp/B0ABCDE123?ref_=cm_sw_r',
  'amzn.eu/d/board01': 'https://www.amazon.co.uk/dp/B0BOARD001',
  'amzn.to/bottle2': 'https://amzn.eu/d/bottle1',
  'amzn.eu/d/landing': 'https://www.amazon.de/deals',
  'amzn.eu/d/foreign': 'https://shop.example/dp/B0ABCDE123',
  'amzn.eu/d/loop001': 'https://amzn.eu/d/loop001',
};

/** Amazon outside its API: the image host and the short-link hosts. */
export function createStorefrontRoutes(): Hono {
  const imagesByPath = new Map<string, Promise<Buffer>>();
  return new Hono()
    .get('/amazon/images/:asin/:sidePx{[0-9]{2,4}}/:fileName', async (context) => {
      const product = findSampleProduct(context.req.param('asin'));
      if (!product) {
        return context.notFound();
      }
      const image =
        imagesByPath.get(context.req.path) ??
        drawProductImage(product, Number(context.req.param('sidePx')));
      imagesByPath.set(context.req.path, image);
      return context.body(new Uint8Array(await image), 200, { 'content-type': 'image/jpeg' });
    })
    .get('/amazon/hosts/:link{.+}', (context) => {
      const target = SHORT_LINKS[context.req.param('link')];
      return target ? context.redirect(target, 301) : context.notFound();
    });
}
