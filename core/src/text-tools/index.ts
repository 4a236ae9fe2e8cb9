export * from './categoryCheck';
export * from './indexCheck';
export * from './shoppingAiCheck';
export * from './sources';
export * from './textCheck';
