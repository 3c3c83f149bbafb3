export * from './capture';
export * from './contracts';
export * from './measurement';
