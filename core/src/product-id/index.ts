export * from './barcode';
export * from './parseProductInput';
export * from './productReference';
