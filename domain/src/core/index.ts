export * from './fields';
export * from './limits';
export * from './storedDocument';
export * from './trades';
