export * from './findSafetyReports';
export { HAZARDS, type Hazard } from './hazards';
export * from './isSafetyIncident';
