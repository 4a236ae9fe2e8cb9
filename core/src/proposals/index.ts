export * from './listingEdit';
export * from './proposal';
