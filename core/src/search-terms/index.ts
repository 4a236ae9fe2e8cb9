export * from './buildSearchTerms';
export * from './competitorTerms';
export * from './mainSearchTerm';
export * from './prohibitedWords';
