export * from './assemblies';
export type { Assembly } from './assembly';
export * from './calculateTakeoff';
export type { ScopeChanges } from './editing/compareTakeoffs';
export * from './editing/recalculateLines';
export * from './inputs/convertMeasurement';
export {
  DIMENSION_UNITS,
  type InputDefinition,
  type InputDimension,
} from './inputs/inputDefinition';
export * from './listAssemblyLines';
export * from './types';
export * from './editing/listOptionalChanges';
export * from './form/listFormFields';
export { parseInputText } from './form/parseInputText';
export * from './form/scopeItemForm';
export { SHARED_SECTION } from './lines/buildLine';
export { getSectionName } from './lines/expandScopeItem';
export * from './searchAssemblies';
export * from './editing/calculatePriceChange';
export { requantifyLine } from './editing/buildNextLine';
export { getLineIdentity } from './editing/pairLines';
