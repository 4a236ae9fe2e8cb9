export * from './parseDecimal';
