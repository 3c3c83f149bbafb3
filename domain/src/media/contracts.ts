import { z } from 'zod';

import { emptyObjectSchema, idSchema } from '../core';
import { mediaReferenceSchema } from './mediaKey';

export const MAX_DOWNLOAD_URL_COUNT = 100;

export const SIGNED_URL_LIFETIME_SECONDS = 3600;

export const mediaContracts = {
  createUploadUrl: {
    input: mediaReferenceSchema.extend({
      contentType: z.string().max(100),
      sizeBytes: z.number().int().positive(),
    }),
    output: z.object({ url: z.string() }),
  },
  createDownloadUrls: {
    input: z.object({ files: z.array(mediaReferenceSchema).max(MAX_DOWNLOAD_URL_COUNT) }),
    // In the order of `files`; null where the document is not in the caller's organization.
    output: z.object({ urls: z.array(z.string().nullable()) }),
  },
  removeUpload: {
    input: mediaReferenceSchema.extend({ projectId: idSchema }),
    output: emptyObjectSchema,
  },
};

export const mediaErrorMessages = {
  upload_refused: 'This file cannot be uploaded.',
  object_store_not_configured: 'File storage has not been set up for this service yet.',
};
