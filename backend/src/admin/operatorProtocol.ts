import { idSchema, PLAN_STATUSES } from '@gablebid/domain';
import { z } from 'zod';

export const OPERATOR_SIGNATURE_HEADER = 'Gablebid-Signature';

/** Strict, so that a misspelled field is refused instead of ignored. An omitted field is unchanged. */
export const operatorUpdateSchema = z
  .strictObject({
    orgId: idSchema,
    planStatus: z.enum(PLAN_STATUSES).optional(),
    receptionistNumber: z.e164().nullable().optional(),
  })
  .refine(
    ({ planStatus, receptionistNumber }) =>
      planStatus !== undefined || receptionistNumber !== undefined,
    'Expected planStatus, receptionistNumber or both.',
  );

export type OperatorUpdate = z.output<typeof operatorUpdateSchema>;
