import { randomUUID } from 'node:crypto';

import type { ProjectChild } from '@gablebid/domain';

import type { AiContext } from './runAiRequest';

/** Creates the id and ownership fields of a document that an AI request adds to its project. */
export function createProjectChild({ project, member, getNow }: AiContext): ProjectChild {
  return {
    id: randomUUID(),
    orgId: project.orgId,
    projectId: project.id,
    createdBy: member.userId,
    createdAt: getNow(),
  };
}
