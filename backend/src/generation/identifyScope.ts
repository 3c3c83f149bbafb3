import {
  findAssembly,
  markAsGenerated,
  type EstimateContent,
  type StoredScopeItem,
  type Trade,
} from '@gablebid/domain';
import { lowerCase, pick, uniqBy } from 'es-toolkit';

import { assignScopeItemIds, type ScopeItemCandidate } from './assignScopeItemIds';
import { listDeletedWork } from './deletedWork';
import { listCitedIds } from './quantityTerms';
import { resolveCustomLine, type CustomLine } from './resolveCustomLine';
import { resolveScopeItem } from './resolveScopeItem';
import { scopeAnswerSchema, type CustomLineAnswer, type ScopeItemAnswer } from './scopeAnswer';
import { SCOPE_INSTRUCTIONS, type ScopeInput } from './scopePrompt';
import type { AiContext } from '../ai/runAiRequest';
import type { CaptureImage } from '../analysis/modelImages';
import { buildModelSources } from '../analysis/modelSources';
import type { Jobsite } from '../analysis/readJobsite';

export interface Scope {
  scopeItems: StoredScopeItem[];
  customLines: CustomLine[];
}

interface ScopeSources {
  jobsite: Jobsite;
  images: CaptureImage[];
  previous: EstimateContent | null;
}

/** An assembly that is not in the catalog still names work, which must not be dropped. */
function convertToCustomLine(
  { assemblyId, section, isOptional, quantities }: ScopeItemAnswer,
  trade: Trade,
): CustomLineAnswer {
  const sourceIds = listCitedIds(quantities.flatMap(({ terms }) => terms));
  return {
    description: lowerCase(assemblyId),
    section,
    trade,
    kind: 'task',
    isOptional,
    sourceIds,
    unit: 'job',
    terms: [],
  };
}

/** Asks the model what work is needed, and keeps only the values that its sources support. */
export async function identifyScope(
  { languageModel, signal }: Pick<AiContext, 'languageModel' | 'signal'>,
  { jobsite, images, previous }: ScopeSources,
): Promise<Scope> {
  const { input: jobsiteInput, sourcesById } = buildModelSources(jobsite);
  // Deleted work is listed too, so that it keeps the id or wording by which it is recognized.
  const deletedWork = listDeletedWork(previous);
  const previousItems = [
    ...Object.values(previous?.estimate.scopeItems ?? {}),
    ...deletedWork.scopeItems,
  ];
  const previousLines = [
    ...(previous?.lineItems ?? []).filter(({ scopeItemId }) => !scopeItemId),
    ...deletedWork.customLines,
  ];
  const input: ScopeInput = {
    ...jobsiteInput,
    previousScopeItems: previousItems.map((item) =>
      pick(item, ['id', 'assemblyId', 'section', 'product']),
    ),
    previousCustomLines: previousLines.map(({ description }) => description),
  };
  const answer = await languageModel.generateObject({
    taskName: 'estimate_scope',
    instructions: SCOPE_INSTRUCTIONS,
    input,
    images,
    outputSchema: scopeAnswerSchema,
    signal,
  });

  const evidence = { sourcesById, imageSourceIds: new Set(images.map(({ sourceId }) => sourceId)) };
  const candidates: ScopeItemCandidate[] = [];
  // A model that repeats an entry must not double the bill.
  const lineAnswers = uniqBy(answer.customLines, (line) => JSON.stringify(line));
  for (const itemAnswer of uniqBy(answer.scopeItems, (item) => JSON.stringify(item))) {
    const assembly = findAssembly(itemAnswer.assemblyId);
    if (assembly) {
      candidates.push({
        scopeItem: resolveScopeItem(assembly, itemAnswer, evidence),
        previousId: itemAnswer.previousId,
      });
    } else lineAnswers.push(convertToCustomLine(itemAnswer, jobsite.project.trade));
  }
  return {
    scopeItems: assignScopeItemIds(candidates, previousItems).map(markAsGenerated),
    customLines: lineAnswers
      .map((line) => resolveCustomLine(line, evidence))
      .filter(({ description }) => description),
  };
}
