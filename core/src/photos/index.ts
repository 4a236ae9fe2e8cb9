export * from './jobs';
export * from './limits';
