import type { BackendContext, FunctionGroup } from '../context';

export function createCaptureFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
