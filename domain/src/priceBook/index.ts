export * from './priceItem';
export * from './priceItemSearch';
