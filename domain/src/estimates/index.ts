export * from './contracts';
export * from './estimate';
export * from './lineItem';
