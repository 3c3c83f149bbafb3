import type { BackendContext, FunctionGroup } from '../context';

export function createEstimateFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
