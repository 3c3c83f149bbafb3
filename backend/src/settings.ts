import { AppError, type ErrorCode } from '@gablebid/domain';

/** Environment variables and secrets by name; backend/.env.example lists them. */
export type Settings = Readonly<Record<string, string | undefined>>;

/** Call at the time of use, so that a missing setting fails only the action that needs it. */
export function requireSetting(settings: Settings, name: string, errorCode: ErrorCode): string {
  const value = settings[name]?.trim();
  if (!value) throw new AppError(errorCode, `Setting ${name} is empty.`);
  return value;
}
