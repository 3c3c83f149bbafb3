import type { BackendContext, FunctionGroup } from '../context';

export function createAdminFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
