import type { BackendContext, FunctionGroup } from '../context';

export function createAnalysisFunctions(_context: BackendContext): FunctionGroup {
  return {};
}
