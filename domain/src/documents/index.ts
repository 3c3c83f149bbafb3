export * from './contracts';
export * from './projectDocument';
