import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_SWATCH_NAME_LENGTH } from './colors';
import { VARIANT_ATTRIBUTES, type VariantAttribute } from './presets';

const swatchNameSchema = z.string().trim().max(MAX_SWATCH_NAME_LENGTH);

export const variantSchema = z
  .object({
    color: swatchNameSchema.min(1).nullable(),
    colorHex: z
      .string()
      .toUpperCase()
      .regex(/^#[\dA-F]{6}$/)
      .nullable(),
    material: swatchNameSchema.min(1).nullable(),
    finish: swatchNameSchema.min(1).nullable(),
    /** Empty to keep the current style. */
    style: swatchNameSchema,
  })
  .refine(
    ({ color, colorHex }) => (color === null) === (colorHex === null),
    'color and colorHex must be given together.',
  );

/** The choices that one preview shows. */
export type Variant = z.infer<typeof variantSchema>;

/** Colors compare by hex value, because two names can denote one color. */
function getComparisonValue(variant: Variant, attribute: VariantAttribute): string | null {
  return attribute === 'color' ? variant.colorHex : variant[attribute];
}

export function areVariantsDistinct(variants: readonly Variant[]): boolean {
  const distinctVariants = uniqBy(variants, (variant) =>
    JSON.stringify(VARIANT_ATTRIBUTES.map((attribute) => getComparisonValue(variant, attribute))),
  );
  return distinctVariants.length === variants.length;
}

export function listVaryingAttributes(variants: readonly Variant[]): VariantAttribute[] {
  return VARIANT_ATTRIBUTES.filter(
    (attribute) => uniqBy(variants, (variant) => getComparisonValue(variant, attribute)).length > 1,
  );
}

export function listChoiceNames(
  variant: Variant,
  attributes: readonly VariantAttribute[] = VARIANT_ATTRIBUTES,
): string[] {
  return compact(attributes.map((attribute) => variant[attribute]));
}

/** Names what distinguishes `variant` from the other `variants` of its request. */
export function buildVariantLabel(variant: Variant, variants: readonly Variant[]): string {
  const distinguishingNames = listChoiceNames(variant, listVaryingAttributes(variants));
  return distinguishingNames.join(', ') || (listChoiceNames(variant)[0] ?? 'Custom design');
}
