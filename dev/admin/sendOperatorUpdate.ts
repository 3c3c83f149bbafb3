import {
  OPERATOR_SIGNATURE_HEADER,
  type OperatorUpdate,
} from '@gablebid/backend/src/admin/operatorProtocol';

import { DEV_SECRETS } from '../devSecrets';
import { sendSignedRequest } from '../sendSignedRequest';
import { FUNCTIONS_URL } from '../stackConfig';

/** Calls the operator webhook of the running emulators, as a billing system would. */
export function sendOperatorUpdate(update: OperatorUpdate): Promise<unknown> {
  return sendSignedRequest({
    url: `${FUNCTIONS_URL}/operatorWebhook`,
    headerName: OPERATOR_SIGNATURE_HEADER,
    secret: DEV_SECRETS.OPERATOR_WEBHOOK_SECRET,
    body: update,
  });
}
