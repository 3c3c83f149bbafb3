import { AppError, getAuthErrorCode } from '@gablebid/domain';

export function rethrowAuthError(cause: unknown): never {
  throw new AppError(getAuthErrorCode(cause) ?? 'internal', String(cause), { cause });
}
