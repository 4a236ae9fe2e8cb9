export * from './briefing';
export * from './goals';
export * from './messages';
export * from './parseDateInput';
export * from './profit';
export * from './sales';
export * from './voiceActivity';
