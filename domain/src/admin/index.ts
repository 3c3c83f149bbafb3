export * from './contracts';
export * from './invite';
