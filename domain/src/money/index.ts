export * from './calculateLineTotal';
export * from './calculateTotals';
export * from './formatMoney';
