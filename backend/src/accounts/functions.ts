import { onDocumentDeleted } from 'firebase-functions/firestore';

import { allowAnyone, authenticateUser } from '../callables/authenticate';
import { DEFAULT_RUNTIME_OPTIONS, defineCallable } from '../callables/defineCallable';
import type { BackendContext, FunctionGroup } from '../context';
import { refreshClaims } from './claims';
import { createOrganization } from './createOrganization';
import { deleteAccount, deleteOrganizationData } from './deleteAccount';
import { acceptInvite, listOwnInvites } from './invites';
import { reportDiagnostics } from './reportDiagnostics';
import { requestSignInCode } from './signIn/requestSignInCode';
import { resetPassword, verifySignInCode } from './signIn/verifySignInCode';

export function createAccountFunctions(context: BackendContext): FunctionGroup {
  return {
    requestSignInCode: defineCallable(context, 'requestSignInCode', {
      authenticate: allowAnyone,
      handle: requestSignInCode,
    }),
    verifySignInCode: defineCallable(context, 'verifySignInCode', {
      authenticate: (_context, token) =>
        token ? authenticateUser(context, token) : allowAnyone(context),
      handle: verifySignInCode,
    }),
    resetPassword: defineCallable(context, 'resetPassword', {
      authenticate: allowAnyone,
      handle: resetPassword,
    }),
    createOrganization: defineCallable(context, 'createOrganization', {
      authenticate: authenticateUser,
      handle: createOrganization,
    }),
    listOwnInvites: defineCallable(context, 'listOwnInvites', {
      authenticate: authenticateUser,
      handle: listOwnInvites,
    }),
    acceptInvite: defineCallable(context, 'acceptInvite', {
      authenticate: authenticateUser,
      handle: acceptInvite,
    }),
    refreshClaims: defineCallable(context, 'refreshClaims', {
      authenticate: authenticateUser,
      handle: refreshClaims,
    }),
    reportDiagnostics: defineCallable(context, 'reportDiagnostics', {
      authenticate: authenticateUser,
      handle: reportDiagnostics,
    }),
    deleteAccount: defineCallable(context, 'deleteAccount', {
      authenticate: authenticateUser,
      handle: deleteAccount,
    }),
    // The account is gone by now, so only `retry` can complete an interrupted cleanup.
    onOrganizationDeleted: onDocumentDeleted(
      {
        ...DEFAULT_RUNTIME_OPTIONS,
        document: 'organizations/{orgId}',
        timeoutSeconds: 540,
        retry: true,
      },
      (event) => deleteOrganizationData(context, event.params.orgId),
    ),
  };
}
