import { isMemberAuthored, type Quantity } from '@gablebid/domain';

import { listStatedNumbers } from './listStatedNumbers';
import type { Citation } from './quantityTerms';
import type { ModelSources, Source } from '../analysis/modelSources';
import { normalizeText } from '../analysis/modelText';

/** Allows 10.33 for "10 feet 4". */
const VALUE_TOLERANCE = 0.01;

const SQUARE_FEET = /sq(?:uare)?\W*f(?:ee|oo)?t/i;

/** What the model was given, against which its citations are checked. */
export interface Evidence extends Pick<ModelSources, 'sourcesById'> {
  /** Ids of the captures that had an image in the request. */
  imageSourceIds: ReadonlySet<string>;
}

export interface VerifiedQuantity extends Quantity {
  isEstimated: boolean;
}

function containsQuote(source: Exclude<Source, { type: 'measurement' }>, quote: string): boolean {
  const texts =
    source.type === 'finding'
      ? [source.finding.text]
      : [source.capture.caption, source.capture.transcript];
  const normalizedQuote = normalizeText(quote);
  return (
    normalizedQuote !== '' &&
    texts.some((text) => ` ${normalizeText(text ?? '')} `.includes(` ${normalizedQuote} `))
  );
}

/** Returns the cited quantity, or null when the source does not support it. */
export function verifyCitation(
  { sourceId, quote, value, unit }: Citation,
  { sourcesById, imageSourceIds }: Evidence,
): VerifiedQuantity | null {
  const source = sourcesById.get(sourceId);
  if (source?.type === 'measurement') {
    return { qty: source.measurement.value, unit: source.measurement.unit, isEstimated: false };
  }
  if (!source || value === null || value < 0 || unit === null) return null;

  const estimatedQuantity = { qty: value, unit, isEstimated: true };
  if (!quote) return imageSourceIds.has(sourceId) ? estimatedQuantity : null;
  if (!containsQuote(source, quote)) return null;
  // Taking "square feet" for roofing squares would multiply the job by 100.
  if (unit === 'square' && SQUARE_FEET.test(quote)) return null;

  const isStated = listStatedNumbers(quote).some(
    (number) => Math.abs(number - value) < VALUE_TOLERANCE,
  );
  // Words can imply a count, as in "the oven and the fridge", but never a size.
  if (!isStated) return unit === 'count' ? estimatedQuantity : null;
  // A finding that no member confirmed may itself have been judged from a photo.
  return {
    qty: value,
    unit,
    isEstimated: source.type === 'finding' && !isMemberAuthored(source.finding),
  };
}
