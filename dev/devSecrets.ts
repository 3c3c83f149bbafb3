/** Separate from devAdapters.ts, whose imports do not load under the native Jest presets. */
export const DEV_SECRETS = {
  SIGN_IN_CODE_SECRET: 'dev-sign-in-code-secret',
  OPERATOR_WEBHOOK_SECRET: 'dev-operator-webhook-secret',
  CALL_WEBHOOK_SECRET: 'dev-call-webhook-secret',
};
