import { tokenizeText } from '@gablebid/backend/src/analysis/modelText';
import type { Citation } from '@gablebid/backend/src/generation/quantityTerms';
import type { ScopeItemAnswer } from '@gablebid/backend/src/generation/scopeAnswer';
import type { ScopeInput } from '@gablebid/backend/src/generation/scopePrompt';
import {
  convertMeasurement,
  parseDecimal,
  type Assembly,
  type InputDefinition,
  type MeasurementUnit,
} from '@gablebid/domain';
import { groupBy, intersection, maxBy } from 'es-toolkit';

/** Matches "3 pipe boots", "40 feet of ridge vent" and "6/12 pitch". */
const STATEMENT =
  /(\d+(?:[.,]\d+)*)(?:\/12)?(?: ?(sqft|square feet|squares?|feet|ft|lf|inches))?\b((?: (?!and|with)[a-z]+){0,3})/gi;

const SPOKEN_UNITS: Record<string, Exclude<MeasurementUnit, 'lf'>> = {
  sqft: 'sqft',
  'square feet': 'sqft',
  square: 'square',
  squares: 'square',
  feet: 'ft',
  ft: 'ft',
  lf: 'ft',
  inches: 'in',
};

interface Mention {
  label: string;
  unit: MeasurementUnit;
  citation: Citation;
}

function listStatements(sourceId: string, text: string): Mention[] {
  return [...text.matchAll(STATEMENT)].map(([quote, digits = '', unitWord = '', label = '']) => {
    const unit = SPOKEN_UNITS[unitWord.toLowerCase()] ?? 'count';
    return { label, unit, citation: { sourceId, quote, value: parseDecimal(digits), unit } };
  });
}

function listStems(text: string): string[] {
  return tokenizeText(text).map((word) => word.replace(/s$/, '').slice(0, 4));
}

/** The input whose label is most like the mention's; an unlabelled size goes to the required input. */
function findInput({ inputs }: Assembly, { label, unit }: Mention): InputDefinition | undefined {
  const candidates = inputs.filter(
    ({ dimension }) =>
      convertMeasurement({ value: 1, unit }, dimension === 'pitch' ? 'count' : dimension) !== null,
  );
  function getScore(input: InputDefinition): number {
    const stems = listStems(input.label);
    return intersection(stems, listStems(label)).length ** 2 / stems.length;
  }
  const bestInput = maxBy(candidates.filter(getScore), getScore);
  return bestInput ?? candidates.find(({ isRequired }) => isRequired && unit !== 'count');
}

/** A contractor's finding overrides the measurements, which are summed; otherwise the last statement holds. */
export function deriveQuantities(
  assembly: Assembly,
  { captures, measurements, findings }: ScopeInput,
): ScopeItemAnswer['quantities'] {
  const getInputName = (mention: Mention): string => findInput(assembly, mention)?.name ?? 'unused';
  const pickLastByInput = (mentions: Mention[]): Record<string, Mention[]> =>
    Object.fromEntries(mentions.map((mention) => [getInputName(mention), [mention]]));
  const measuredMentions = measurements.map(({ id, label, unit }) => ({
    label,
    unit,
    citation: { sourceId: id, quote: null, value: null, unit: null },
  }));
  const mentionsByInput = {
    ...pickLastByInput(
      captures.flatMap(({ id, transcript, caption }) => listStatements(id, transcript ?? caption)),
    ),
    ...groupBy(measuredMentions, getInputName),
    ...pickLastByInput(
      findings.flatMap(({ id, text, author }) =>
        author === 'contractor' ? listStatements(id, text) : [],
      ),
    ),
  };
  return Object.entries(mentionsByInput).map(([name, mentions]) => ({
    name,
    terms: mentions.map(({ citation }) => ({ operation: 'add', factors: [citation] })),
  }));
}
