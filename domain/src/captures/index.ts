export * from './capture';
export * from './captureFiles';
export * from './contracts';
export * from './measurement';
export * from './measurementForm';
export * from './parseMeasurement';
export * from './photoEdit';
export * from './recordings';
