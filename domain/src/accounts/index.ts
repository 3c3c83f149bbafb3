export * from './contracts';
export * from './member';
export * from './organization';
