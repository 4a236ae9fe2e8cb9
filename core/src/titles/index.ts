export * from './brand';
export * from './colours';
export { getNounClass } from './nouns';
export * from './phrases';
export * from './productType';
export * from './quantities';
export * from './repeatedWords';
export * from './splitTitle';
