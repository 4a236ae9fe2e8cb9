import { auditListing } from '@shelfgrade/core/audit';
import { MARKETPLACES } from '@shelfgrade/core/marketplaces';
import { expect, it } from 'vitest';
import { photoOutputs } from '../../../dev/mock-server/ai/photoOutputs';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { writeListing } from './writeListing';

const { context } = await (await setUpTestBackend()).createUser();

/** Writes a listing with a model that answers with the stand-in's output, changed by `change`. */
function writeChangedListing(change, { marketplace = 'UK', facts = { brand: 'Quellwerk' } } = {}) {
  const generateObject = async ({ data }) => {
    const { product } = photoOutputs.photo_listing(data);
    return {
      product: change && { ...product, ...change, text: { ...product.text, ...change.text } },
    };
  };
  return writeListing({ ...context, ai: { generateObject } }, Buffer.alloc(0), {
    marketplace,
    facts,
  });
}

it.each(MARKETPLACES)('writes a listing without a serious finding for %s', async (marketplace) => {
  const { listing } = await writeChangedListing({}, { marketplace });

  expect(auditListing(listing).findings.filter(({ severity }) => severity === 'high')).toEqual([]);
});

it("applies the audit's automatic fixes", async () => {
  const { listing } = await writeChangedListing({
    text: { title: 'Quellwerk Water Bottle with Screw Cap, Blue!' },
  });

  expect(listing.title).toBe('Quellwerk Water Bottle with Screw Cap, Blue');
});

it.each([
  ['an invented number', { text: { highlights: 'Holds 750 ml' } }],
  ['an invented material', { text: { highlights: 'Stainless steel body' } }],
  ['an invented number on the image', { benefits: ['Slim', 'Light', 'Cold for 24 hours'] }],
  [
    'a benefit that does not fit the image',
    { benefits: ['Slim', 'Light', 'Very long '.repeat(5)] },
  ],
  [
    'three bullets',
    {
      text: {
        bullets: ['Slim shape: fits a bag', 'Screw cap: twists off', 'Flat base: stands up'],
      },
    },
  ],
])('rejects %s', async (_, change) => {
  await expect(writeChangedListing(change)).rejects.toThrow('aiOutputRejected');
});

it('accepts facts given in another language, and asks only for the others', async () => {
  const facts = { brand: 'Quellwerk', material: 'Edelstahl', size: '750 ml' };

  const { missingFacts } = await writeChangedListing(
    { text: { highlights: 'Stainless steel body' } },
    { facts },
  );

  expect(missingFacts).toEqual(['care']);
});

it('fails when the model sees no product', async () => {
  await expect(writeChangedListing(null)).rejects.toThrow('photoWithoutProduct');
});
