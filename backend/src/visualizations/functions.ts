import type { BackendContext, FunctionGroup } from '../context';

export function createVisualizationFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
