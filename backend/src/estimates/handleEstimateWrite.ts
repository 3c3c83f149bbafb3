import type { Estimate } from '@gablebid/domain';

import type { BackendContext } from '../context';
import { assignVersions } from './assignVersions';
import { mergeConcurrentEdits } from './mergeConcurrentEdits';
import { updateProjectTotal } from './updateProjectTotal';

/** Every batch of line changes also writes its estimate, so line items need no trigger of their own. */
export async function handleEstimateWrite(
  context: BackendContext,
  estimate: Estimate,
): Promise<void> {
  const { orgId, projectId, version } = estimate;
  if (version === null) await assignVersions(context.db, { id: projectId, orgId });
  await mergeConcurrentEdits(context.db, estimate);
  await updateProjectTotal(context, projectId);
}
