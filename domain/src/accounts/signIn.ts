import { z } from 'zod';

import { emailSchema } from '../core';

export const SIGN_IN_LIMITS = {
  codeLength: 6,
  codeLifetimeMinutes: 10,
  maxFailureCount: 5,
  lockMinutes: 15,
  minPasswordLength: 8,
  maxPasswordLength: 128,
} as const;

const { codeLength, minPasswordLength, maxPasswordLength } = SIGN_IN_LIMITS;

/** Finds the code in typed or pasted text, such as "123 456" or a whole sentence of the email. */
export function extractSignInCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const codeText = /\b\d{3}[\s-]?\d{3}\b/.exec(normalizedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .transform(extractSignInCode)
  .pipe(z.string().length(codeLength, `Enter the ${codeLength} digits from the email.`));

export const codeRequestSchema = z.object({ email: emailSchema });

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const newCredentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(minPasswordLength, `Use at least ${minPasswordLength} characters.`)
    .max(maxPasswordLength, `Use ${maxPasswordLength} characters or fewer.`),
});

export type Credentials = z.output<typeof credentialsSchema>;
