import { z } from 'zod';

import { emptyObjectSchema, idSchema } from '../core';

export const projectContracts = {
  deleteProject: { input: z.object({ projectId: idSchema }), output: emptyObjectSchema },
};

export const projectErrorMessages = {
  project_delete_forbidden: 'Only an admin or the person who created this project can delete it.',
};
