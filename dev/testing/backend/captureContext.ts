import type { Capture } from '@gablebid/domain';

import { createProjectContext } from './backendContext';
import { saveDocuments } from '../../seed/seedContext';
import { buildCaptureWithKeys } from '../builders/captureBuilders';
import { buildChildOf } from '../builders/coreBuilders';

/** The admin of a new organization whose project has one capture. */
export async function createCaptureContext(
  fields: Partial<Capture> = {},
  options?: Parameters<typeof createProjectContext>[0],
): Promise<Awaited<ReturnType<typeof createProjectContext>> & { capture: Capture }> {
  const context = await createProjectContext(options);
  const capture = buildCaptureWithKeys({ ...buildChildOf(context.project), ...fields });
  await saveDocuments(context.db, 'captures', [capture]);
  return { ...context, capture };
}
