export * from './auditBasis';
export * from './checkHistory';
export * from './contracts';
export * from './listing-text/parseListingText';
export * from './listingDraft';
export * from './listingFields';
export * from './listingForm';
export * from './quoteExcerpts';
