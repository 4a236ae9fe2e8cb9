export * from './demand';
export * from './estimateFees';
export * from './marketCheck';
export * from './priceBand';
export { findMode } from './statistics';
