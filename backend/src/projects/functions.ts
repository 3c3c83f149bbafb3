import type { BackendContext, FunctionGroup } from '../context';

export function createProjectFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
