export { addAlias, removeAlias } from './aliases';
export * from './applyPriceItem';
export * from './createPriceMatcher';
export { inferItemKind, isInstalledPrice } from './indexedItem';
export * from './priceTakeoffLines';
export * from './resolveItemUnit';
export * from './types';
