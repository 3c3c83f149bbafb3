import { z } from 'zod';

import { emptyObjectSchema, idSchema } from '../core';

const leadReferenceSchema = z.object({ leadId: idSchema });

export const receptionistContracts = {
  convertLead: { input: leadReferenceSchema, output: z.object({ projectId: idSchema }) },
  // `url` is null while the call server has not uploaded the recording.
  createRecordingUrl: {
    input: leadReferenceSchema,
    output: z.object({ url: z.string().nullable() }),
  },
  acknowledgeLeadAlert: { input: leadReferenceSchema, output: emptyObjectSchema },
};
