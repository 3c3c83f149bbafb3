export * from './convertUnit';
export * from './formatQuantity';
export * from './parseUnit';
export * from './quantity';
export * from './roundQuantity';
