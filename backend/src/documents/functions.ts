import type { BackendContext, FunctionGroup } from '../context';

export function createDocumentFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
