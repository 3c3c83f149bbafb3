export * from './assemblies';
export type { Assembly } from './assembly';
export * from './calculateTakeoff';
export * from './editing/calculatePriceChange';
export type { ScopeChanges } from './editing/compareTakeoffs';
export * from './editing/deriveScopeChanges';
export * from './editing/recalculateLines';
export * from './editing/reconcileLines';
export * from './form/listFormFields';
export { parseInputText } from './form/parseInputText';
export * from './form/scopeItemForm';
export * from './inputs/convertMeasurement';
export {
  DIMENSION_UNITS,
  type InputDefinition,
  type InputDimension,
} from './inputs/inputDefinition';
export { SHARED_SECTION } from './lines/buildLine';
export { getSectionName } from './lines/expandScopeItem';
export * from './listAssemblyLines';
export * from './searchAssemblies';
export * from './types';
