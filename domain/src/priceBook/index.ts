export * from './priceItem';
