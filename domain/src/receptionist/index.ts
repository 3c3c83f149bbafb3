export * from './contracts';
export * from './lead';
export * from './receptionistConfig';
