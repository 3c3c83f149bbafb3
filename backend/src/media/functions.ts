import { authenticateMember } from '../callables/authenticate';
import { defineCallable } from '../callables/defineCallable';
import type { BackendContext, FunctionGroup } from '../context';
import { createDownloadUrls } from './createDownloadUrls';
import { createUploadUrl, removeUpload } from './uploads';

export function createMediaFunctions(context: BackendContext): FunctionGroup {
  const authenticate = authenticateMember;
  return {
    createUploadUrl: defineCallable(context, 'createUploadUrl', {
      authenticate,
      handle: createUploadUrl,
    }),
    createDownloadUrls: defineCallable(context, 'createDownloadUrls', {
      authenticate,
      handle: createDownloadUrls,
    }),
    removeUpload: defineCallable(context, 'removeUpload', { authenticate, handle: removeUpload }),
  };
}
