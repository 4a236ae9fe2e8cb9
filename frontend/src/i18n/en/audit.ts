export const audit = {
  fields: {
    title: 'Title',
    highlights: 'Item Highlights',
    bullets: 'Bullet points',
    description: 'Description',
    searchTerms: 'Search terms',
    images: 'Images',
    reviews: 'Reviews',
    productSafety: 'Product safety',
  },
  severities: { high: 'Serious', medium: 'Important', low: 'Minor' },
  bases: { policy: 'Amazon rule', law: 'Law', advice: 'Advice' },
  termReason: 'In {{listingCount}} of {{competitorCount}} similar listings',
  rules: {
    titleTooLong: { label: 'Title too long' },
    bulletsTooFew: { label: 'Too few bullet points' },
    imagesTooFew: { label: 'Too few images' },
    promotionalClaim: { label: 'Promotional wording' },
  },
};
