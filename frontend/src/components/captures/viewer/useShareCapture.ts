import {
  AppError,
  CAPTURE_FILE_TYPES,
  CAPTURE_KIND_LABELS,
  findCaptureFileExtension,
  type Capture,
} from '@gablebid/domain';

import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useGetMediaFile } from '@/hooks/useMediaUrl';
import { useServices } from '@/hooks/useServices';

/** Hands the capture's file to the system, which offers the apps that can open or send it. */
export function useShareCapture({ id, kind, storageKey, fileName }: Capture): AsyncAction<[]> {
  const { fileSharer } = useServices();
  const getMediaFile = useGetMediaFile();
  return useAsyncAction(async () => {
    const extension = storageKey && findCaptureFileExtension(kind, storageKey);
    if (!extension) throw new AppError('not_found', `captureId ${id} has no file.`);
    await fileSharer.shareFile({
      uri: await getMediaFile(storageKey),
      fileName: fileName ?? `${CAPTURE_KIND_LABELS[kind]}.${extension}`,
      contentType: CAPTURE_FILE_TYPES[extension].contentType,
    });
  });
}
