import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isValidBarcode, parseProductInput, productReferenceSchema } from '.';

describe('parseProductInput', () => {
  it.each([
    'B0ABCDE123',
    ' b0abcde123\n',
    '\u200eB0ABCDE123',
    'ASIN \u200f : \u200e B0ABCDE123',
    'ASIN\tB0ABCDE123',
    '"B0ABCDE123",',
    'Ｂ０ＡＢＣＤＥ１２３',
  ])('reads the ASIN in %j', (text) => {
    expect(parseProductInput(text)).toStrictEqual({ kind: 'asin', asin: 'B0ABCDE123' });
  });

  it.each([
    ['https://www.amazon.co.uk/Steel-Bottle/dp/B0ABCDE123/ref=sr_1_3?psc=1', 'UK'],
    ['amazon.de/-/en/dp/B0ABCDE123', 'DE'],
    ['HTTPS://WWW.AMAZON.FR/GP/PRODUCT/b0abcde123', 'FR'],
    ['https://www.amazon.it/gp/aw/d/B0ABCDE123#reviews', 'IT'],
    ['https://www.amazon.es/dp/product/B0ABCDE123', 'ES'],
    ['https://www.amazon.com.be/dp/%E2%80%8EB0ABCDE123', 'BE'],
    [
      'https://www.amazon.de/sspa/click?ie=UTF8&url=%2FFlasche-100%25%2Fdp%2FB0ABCDE123%2Fref%3D1',
      'DE',
    ],
    ['https://www.amazon.nl/100%-katoen/dp/B0ABCDE123', 'NL'],
    ['Look at this (https://www.amazon.ie/dp/B0ABCDE123).', 'IE'],
    ['https://mail.example/?u=https%253A%252F%252Fwww.amazon.se%252Fdp%252FB0ABCDE123', 'SE'],
  ])('reads %s as a product of %s', (text, marketplace) => {
    expect(parseProductInput(text)).toEqual({ kind: 'asin', asin: 'B0ABCDE123', marketplace });
  });

  it.each([
    'https://www.amazon.com/dp/0134434420',
    'https://amazon.de.example/dp/0134434420',
    'https://not-amazon.de/dp/0134434420',
    '/dp/0134434420',
  ])('selects no marketplace for %s', (text) => {
    expect(parseProductInput(text)).toStrictEqual({ kind: 'asin', asin: '0134434420' });
  });

  it.each([
    ['Norvik Steel Bottle 750 ml https://amzn.eu/d/2Euir6I', 'https://amzn.eu/d/2Euir6I'],
    ['AMZN.TO/3xYz12a?tag=x', 'https://amzn.to/3xYz12a'],
    ['(http://a.co/d/0aBcDeF1).', 'https://a.co/d/0aBcDeF1'],
  ])('reads the short link in %j', (text, url) => {
    expect(parseProductInput(text)).toEqual({ kind: 'shortLink', url });
  });

  it.each([
    '',
    '12345',
    'headphones',
    'B0ABCDE1234',
    'https://www.amazon.de/s?k=B0ABCDE123',
    'https://www.amazon.de/dp/B0ABCDE1234',
    'https://visa.co/d/2Euir6I',
    'https://shop.example/amzn.eu/d/2Euir6I',
  ])('finds no product ID in %j', (text) => {
    expect(parseProductInput(text)).toEqual({ kind: 'invalid' });
  });

  it('returns only references that the server accepts', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom('/dp/', 'amzn.eu/d/', 'amazon.de', 'https://', 'b0abcde123', '%2F', '%', ' '),
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const { kind, asin, url } = parseProductInput(fragments.join(''));
        const reference = kind === 'asin' ? { asin } : { shortLinkUrl: url };

        expect(productReferenceSchema.safeParse({ ...reference, marketplace: 'DE' }).success).toBe(
          kind !== 'invalid',
        );
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it.each(['%', '%2', '/dp/', 'amazon.', 'asin ', ' '])('rejects 50,000 repeats of %j', (text) => {
    expect(parseProductInput(text.repeat(50_000))).toEqual({ kind: 'invalid' });
  });
});

describe('productReferenceSchema', () => {
  it.each([
    'http://amzn.eu/d/2Euir6I',
    'https://shop.example/?https://amzn.eu/d/2Euir6I',
    'https://amzn.eu@shop.example/d/2Euir6I',
  ])('refuses the short link %s', (shortLinkUrl) => {
    expect(productReferenceSchema.safeParse({ shortLinkUrl, marketplace: 'DE' }).success).toBe(
      false,
    );
  });
});

describe('isValidBarcode', () => {
  it.each(['4006381333931', '4 006381 333931', '0-36000-29145-2', '96385074'])(
    'accepts %s',
    (code) => {
      expect(isValidBarcode(code)).toBe(true);
    },
  );

  it.each(['4006381333932', '036000291453', '96385075', '', '0000', '400638133393A'])(
    'rejects %j',
    (code) => {
      expect(isValidBarcode(code)).toBe(false);
    },
  );
});
