export * from './detectChanges';
export * from './observation';
export * from './readings';
export * from './snapshots';
export * from './updateAlert';
export * from './watchList';
