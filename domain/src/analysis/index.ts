export * from './contracts';
export * from './finding';
