import {
  AppError,
  buildMediaKey,
  CAPTURE_DEFAULTS,
  CAPTURE_FILE_TYPES,
  CAPTURE_KIND_LABELS,
  type Capture,
  type CaptureFileExtension,
} from '@gablebid/domain';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { useCreateProjectChild, useWrite } from '@/hooks/useWrite';
import type { CaptureDraft } from '@/services/capture/captureDrafts';
import { enqueueUpload, getLocalMediaPath, type UploadFile } from '@/store/uploadsSlice';
import { buildCreate } from '@/store/writes';

function checkSize({ fields, extension }: CaptureDraft, sizeBytes: number): void {
  const { maxBytes } = CAPTURE_FILE_TYPES[extension];
  if (sizeBytes === 0) throw new AppError('capture_file_empty', 'sizeBytes is 0.');
  if (sizeBytes > maxBytes) {
    const errorCode = fields.kind === 'scan3d' ? 'scan_too_large' : 'capture_file_too_large';
    throw new AppError(errorCode, `sizeBytes ${sizeBytes} exceeds ${maxBytes}.`);
  }
}

/** Returns a function that stores a draft's files on the device, then creates and queues the capture. */
export function useSaveCapture(): (projectId: string, draft: CaptureDraft) => Promise<Capture> {
  const { fileStorage } = useServices();
  const { flush, isClosed } = useSession();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const createProjectChild = useCreateProjectChild();

  return async function saveCapture(projectId, draft) {
    const child = createProjectChild(projectId);
    const files: UploadFile[] = [];
    const sizeBytes = await fileStorage.getSizeBytes(draft.uri);
    checkSize(draft, sizeBytes);
    // A closed store persists nothing, so the file must stay where the journal lists it.
    if (isClosed()) throw new AppError('unauthenticated', 'The session closed before the save.');

    // The camera, the pickers and the recorder write to a cache that the system can purge.
    async function storeFile(
      uri: string,
      name: string,
      extension: CaptureFileExtension,
    ): Promise<string> {
      const key = buildMediaKey('captures', child, `${name}.${extension}`);
      const { contentType } = CAPTURE_FILE_TYPES[extension];
      files.push({ key, contentType, sizeBytes: await fileStorage.getSizeBytes(uri) });
      await fileStorage.moveFile(uri, getLocalMediaPath(key));
      return key;
    }

    const capture: Capture = {
      ...child,
      ...CAPTURE_DEFAULTS,
      ...draft.fields,
      uploadState: 'queued',
      sizeBytes,
      thumbnailKey: draft.thumbnailUri
        ? await storeFile(draft.thumbnailUri, 'thumbnail', 'jpg')
        : null,
      frames: await Promise.all(
        (draft.frames ?? []).map(async ({ atSeconds, uri }, index) => ({
          atSeconds,
          storageKey: await storeFile(uri, `frame-${index}`, 'jpg'),
        })),
      ),
      storageKey: await storeFile(draft.uri, 'original', draft.extension),
    };
    write(CAPTURE_KIND_LABELS[capture.kind], [buildCreate('captures', capture)]);
    dispatch(enqueueUpload({ capture, files }));
    // Callers delete the source file next, so the queue entry must be on disk.
    await flush();
    return capture;
  };
}
