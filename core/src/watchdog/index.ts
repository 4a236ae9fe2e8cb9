export * from './detectChanges';
export * from './observation';
export * from './updateAlert';
