export * from './aiRequest';
