export * from './contracts';
export * from './mediaKey';
