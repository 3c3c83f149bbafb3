import { useState } from 'react';

import { useCallable } from '@/hooks/useCallable';

interface CodeRequest<Fields> {
  /** The fields of the form for which a code was sent; null before that. */
  sentFields: Fields | null;
  sendCode: (fields: Fields) => Promise<void>;
  cancelRequest: () => void;
}

/** The state of a two-step flow: a form with an address, then the code sent to that address. */
export function useCodeRequest<Fields extends { email: string }>(): CodeRequest<Fields> {
  const requestSignInCode = useCallable('requestSignInCode');
  const [sentFields, setSentFields] = useState<Fields | null>(null);
  return {
    sentFields,
    async sendCode(fields) {
      await requestSignInCode({ email: fields.email });
      setSentFields(fields);
    },
    cancelRequest: () => setSentFields(null),
  };
}
