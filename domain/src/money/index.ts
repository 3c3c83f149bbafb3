export * from './calculateTotals';
export * from './formatMoney';
