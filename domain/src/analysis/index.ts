export * from './captureReadiness';
export * from './contracts';
export * from './finding';
export * from './memberChanges';
