export * from './captureReadiness';
export * from './contracts';
export * from './finding';
export * from './generatedWork';
export * from './memberChanges';
