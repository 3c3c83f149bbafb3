import { authenticateMember } from '../callables/authenticate';
import { defineCallable } from '../callables/defineCallable';
import type { BackendContext, FunctionGroup } from '../context';
import { createDownloadUrls } from './createDownloadUrls';
import { createUploadUrl, removeUpload } from './uploads';

export function createMediaFunctions(context: BackendContext): FunctionGroup {
  const authenticate = authenticateMember;
  return {
    ...defineCallable(context, 'createUploadUrl', {
      authenticate,
      handle: createUploadUrl,
    }),
    ...defineCallable(context, 'createDownloadUrls', {
      authenticate,
      handle: createDownloadUrls,
    }),
    ...defineCallable(context, 'removeUpload', { authenticate, handle: removeUpload }),
  };
}
