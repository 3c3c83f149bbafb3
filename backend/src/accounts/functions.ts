import { authenticateUser } from '../callables/authenticate';
import { defineCallable } from '../callables/defineCallable';
import type { BackendContext, FunctionGroup } from '../context';
import { refreshClaims } from './claims';
import { createOrganization } from './createOrganization';

export function createAccountFunctions(context: BackendContext): FunctionGroup {
  return {
    createOrganization: defineCallable(context, 'createOrganization', {
      authenticate: authenticateUser,
      handle: createOrganization,
    }),
    refreshClaims: defineCallable(context, 'refreshClaims', {
      authenticate: authenticateUser,
      handle: refreshClaims,
    }),
  };
}
