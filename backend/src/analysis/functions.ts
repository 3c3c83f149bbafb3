import { analyzeCaptures } from './analyzeCaptures';
import { defineAiCallable } from '../ai/defineAiCallable';
import type { BackendContext, FunctionGroup } from '../context';
import { generateEstimate } from '../generation/generateEstimate';

export function createAnalysisFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineAiCallable(context, 'analyzeCaptures', analyzeCaptures),
    ...defineAiCallable(context, 'generateEstimate', generateEstimate),
  };
}
