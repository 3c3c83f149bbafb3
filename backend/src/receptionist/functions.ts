import type { BackendContext, FunctionGroup } from '../context';

export function createReceptionistFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
