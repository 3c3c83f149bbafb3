import { useState } from 'react';

import { useCallable } from '@/hooks/useCallable';

interface CodeRequest<Fields> {
  /** The latest submitted fields, which fill the form again after `cancelRequest`. */
  fields: Fields;
  isCodeSent: boolean;
  sendCode: (fields: Fields) => Promise<void>;
  cancelRequest: () => void;
}

/** The state of a two-step flow: a form with an address, then the code sent to that address. */
export function useCodeRequest<Fields extends { email: string }>(
  initialFields: Fields,
): CodeRequest<Fields> {
  const requestSignInCode = useCallable('requestSignInCode');
  const [request, setRequest] = useState({ fields: initialFields, isCodeSent: false });
  return {
    ...request,
    async sendCode(fields) {
      await requestSignInCode({ email: fields.email });
      setRequest({ fields, isCodeSent: true });
    },
    cancelRequest: () => setRequest({ ...request, isCodeSent: false }),
  };
}
