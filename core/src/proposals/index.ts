export * from './changes';
export * from './proposal';
