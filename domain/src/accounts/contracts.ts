import { z } from 'zod';

import {
  buildRequiredTextSchema,
  emptyObjectSchema,
  idSchema,
  LIMITS,
  tradeSchema,
  TRADES,
} from '../core';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const displayNameSchema = buildRequiredTextSchema('Enter your name.', LIMITS.maxNameLength);

export const newOrganizationSchema = z.object({
  name: buildRequiredTextSchema('Enter your business name.', LIMITS.maxNameLength),
  displayName: displayNameSchema,
  trades: z.array(tradeSchema).min(1, 'Choose at least one trade.').max(TRADES.length),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a code like USD.'),
  timeZone: z.string().trim().refine(isTimeZone, 'Enter a time zone like America/Chicago.'),
});

export const accountContracts = {
  createOrganization: { input: newOrganizationSchema, output: z.object({ orgId: idSchema }) },
  refreshClaims: { input: emptyObjectSchema, output: emptyObjectSchema },
};

export const accountErrorMessages = {
  mailer_not_configured: 'Email sending has not been set up for this service yet.',
};
