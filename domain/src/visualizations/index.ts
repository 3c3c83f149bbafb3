export * from './contracts';
export * from './visualization';
