import {
  applyAutomaticFixes,
  auditListing,
  getListingText,
  MIN_BULLET_COUNT,
  RECOMMENDED_BULLET_COUNT,
  validateGeneratedListing,
} from '@shelfgrade/core/audit';
import { listingSchema, type Listing } from '@shelfgrade/core/listing';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { splitSentences } from '@shelfgrade/core/text';
import { z } from 'zod';
import type { SampleText } from '../../seed/catalog';
import type { AiOutputs } from './aiOutputs';
import { SAMPLE_REWRITES } from './sampleRewrites';

const requestSchema = z.object({ listing: listingSchema });

/** Returns the fixed rewrite of a sample product, unless edits have removed one of its facts. */
function findSampleRewrite(listing: Listing): Required<SampleText> | undefined {
  const { language } = MARKETPLACE_DETAILS[listing.marketplace];
  const hasSameProduct = ({ title }: SampleText): boolean =>
    title
      .toLowerCase()
      .split(/[ ,]+/)
      .slice(0, 3)
      .every((word) => listing.title.toLowerCase().includes(word));
  return SAMPLE_REWRITES.flatMap((rewrites) => (language ? [rewrites[language]] : [])).find(
    (text) =>
      hasSameProduct(text) &&
      validateGeneratedListing({ ...listing, ...text }, getListingText(listing)).length === 0,
  );
}

/** Applies the mechanical fixes and drops each phrase that a serious finding still quotes. */
function createMechanicalRewrite(source: Listing): Required<SampleText> {
  const listing = applyAutomaticFixes(source);
  const isCompliant = (text: string): boolean =>
    auditListing({ ...listing, bullets: [text] }).findings.every(
      ({ field, quotes, severity }) =>
        field !== 'bullets' || quotes.length === 0 || severity === 'low',
    );
  const [name = '', ...titlePhrases] = listing.title.split(', ');
  const highlights = (listing.highlights ?? '').split(', ').filter(isCompliant);
  const sentences = splitSentences(listing.description ?? '')
    .map(({ text }) => text)
    .filter(isCompliant);
  const bullets = (listing.bullets ?? []).filter((bullet) => bullet !== '' && isCompliant(bullet));
  const bulletCount = Math.min(
    Math.max(bullets.length, MIN_BULLET_COUNT),
    RECOMMENDED_BULLET_COUNT,
  );
  const title = [name, ...titlePhrases.filter(isCompliant)];
  const rewrite = applyAutomaticFixes({
    ...listing,
    title: title.join(', '),
    highlights: highlights.join(', '),
    bullets: [...bullets, ...sentences, ...highlights, ...title]
      .filter(Boolean)
      .slice(0, bulletCount),
    description: sentences.join(' ') || `${[name, ...bullets].join('. ')}.`,
  });
  return { highlights: '', bullets: [], description: '', searchTerms: '', ...rewrite };
}

export const checkOutputs: AiOutputs = {
  listing_rewrite: (data) => {
    const { listing } = requestSchema.parse(data);
    return findSampleRewrite(listing) ?? createMechanicalRewrite(listing);
  },
};
