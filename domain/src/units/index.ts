export * from './convertUnit';
export * from './parseUnit';
export * from './quantity';
export * from './roundQuantity';
