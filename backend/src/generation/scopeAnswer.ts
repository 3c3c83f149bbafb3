import { LINE_KINDS, TRADES } from '@gablebid/domain';
import { camelCase, snakeCase } from 'es-toolkit';
import { z } from 'zod';

import { termsSchema } from './quantityTerms';
import { sourceIdSchema } from '../analysis/modelSources';

const inputNameSchema = z.string().overwrite(camelCase);

/** Models sometimes write an absent value as a word. */
const optionalNameSchema = z
  .string()
  .overwrite((name) => name.replace(/^(?:null|none|n\/a|unknown)$/i, ''))
  .nullable();

export const scopeAnswerSchema = z.object({
  scopeItems: z.array(
    z.object({
      assemblyId: z.string().overwrite(snakeCase),
      section: optionalNameSchema,
      previousId: z.string().nullable(),
      product: optionalNameSchema,
      isOptional: z.boolean(),
      quantities: z.array(z.object({ name: inputNameSchema, terms: termsSchema })),
      options: z.array(z.object({ name: inputNameSchema, value: z.string() })),
    }),
  ),
  customLines: z.array(
    z.object({
      description: z.string(),
      section: optionalNameSchema,
      trade: z.enum(TRADES),
      kind: z.enum(LINE_KINDS),
      isOptional: z.boolean(),
      sourceIds: z.array(sourceIdSchema),
      unit: z.string(),
      terms: termsSchema,
    }),
  ),
});

/** The model's description of the work. It has no field for a price. */
export type ScopeAnswer = z.infer<typeof scopeAnswerSchema>;

export type ScopeItemAnswer = ScopeAnswer['scopeItems'][number];

export type CustomLineAnswer = ScopeAnswer['customLines'][number];
