import type { AnalysisAnswer } from '@gablebid/backend/src/analysis/analysisPrompt';
import type { JobsiteInput } from '@gablebid/backend/src/analysis/modelSources';
import { formatMeasuredValue, type FindingCategory } from '@gablebid/domain';
import { compact } from 'es-toolkit';

import type { Responders } from './responders';
import { respondWithScope } from './scopeResponder';

const CATEGORY_KEYWORDS: [FindingCategory, RegExp][] = [
  ['issue', /crack|missing|leak|\brot|peel|worn|scuff|damage|dried|broken|dead|clog|hole/i],
  ['material', /shingles|vent|eggshell|satin|vinyl|cedar|tile|mulch|paver|laminate/i],
  ['area', /\d|room|kitchen|ceiling|siding|fence|lawn/i],
];

/** One finding for each measurement, and for each sentence that has a keyword. Images are ignored. */
function respondWithFindings({ captures, measurements }: JobsiteInput): AnalysisAnswer {
  const statedFindings = captures.flatMap(({ id, caption, transcript }) =>
    compact([caption, ...(transcript?.split(/(?<=[.!?])\s+/) ?? [])]).flatMap((text) => {
      const category = CATEGORY_KEYWORDS.find(([, pattern]) => pattern.test(text))?.[0];
      return category ? { category, text, sourceIds: [id] } : [];
    }),
  );
  const measuredFindings = measurements.map((measurement) => ({
    category: 'area' as const,
    text: `${measurement.label}: ${formatMeasuredValue(measurement)}`,
    sourceIds: [measurement.id],
  }));
  return { findings: [...statedFindings, ...measuredFindings] };
}

export const analysisResponders: Responders = {
  jobsite_analysis: respondWithFindings,
  estimate_scope: respondWithScope,
};
