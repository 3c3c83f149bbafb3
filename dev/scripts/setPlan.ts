import { PLAN_STATUSES } from '@gablebid/domain';

import { sendOperatorUpdate } from '../admin/sendOperatorUpdate';
import { DEMO_ORG_ID } from '../seed/seedDemoCompany';
import { runScript } from '../stack/runScript';
import { SetupError } from '../stack/SetupError';

runScript(async () => {
  const [statusArgument, orgId = DEMO_ORG_ID] = process.argv.slice(2);
  const planStatus = PLAN_STATUSES.find((status) => status === statusArgument);
  if (!planStatus) {
    throw new SetupError(`Usage: npm run dev:plan -- <${PLAN_STATUSES.join('|')}> [orgId]`);
  }

  await sendOperatorUpdate({ orgId, planStatus }).catch((error: unknown) => {
    throw new SetupError(
      `The webhook call failed; it needs a running \`npm run dev\`. ${String(error)}`,
    );
  });
  console.log(`planStatus of ${orgId} is now ${planStatus}.`);
  return 0;
});
