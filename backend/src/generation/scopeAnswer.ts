import { LINE_KINDS, TRADES } from '@gablebid/domain';
import { z } from 'zod';

import { termsSchema } from './quantityTerms';

export const scopeAnswerSchema = z.object({
  scopeItems: z.array(
    z.object({
      assemblyId: z.string(),
      section: z.string().nullable(),
      previousId: z.string().nullable(),
      product: z.string().nullable(),
      isOptional: z.boolean(),
      quantities: z.array(z.object({ name: z.string(), terms: termsSchema })),
      options: z.array(z.object({ name: z.string(), value: z.string() })),
    }),
  ),
  customLines: z.array(
    z.object({
      description: z.string(),
      section: z.string().nullable(),
      trade: z.enum(TRADES),
      kind: z.enum(LINE_KINDS),
      isOptional: z.boolean(),
      sourceIds: z.array(z.string()),
      unit: z.string(),
      terms: termsSchema,
    }),
  ),
});

/** The model's description of the work. It has no field for a price. */
export type ScopeAnswer = z.infer<typeof scopeAnswerSchema>;

export type ScopeItemAnswer = ScopeAnswer['scopeItems'][number];

export type CustomLineAnswer = ScopeAnswer['customLines'][number];
