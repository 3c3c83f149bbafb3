import { CAPTURE_KIND_LABELS } from '@gablebid/domain';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { toast } from 'sonner-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import {
  prepareImportedVoiceNote,
  prepareScan,
  type CaptureDraft,
} from '@/services/capture/captureDrafts';

import { useSaveCapture } from '../useSaveCapture';
import { useMediaPicker } from './useMediaPicker';

export interface CaptureImport {
  importFromLibrary: () => void;
  importScan: () => void;
  importVoiceNote: () => void;
  /** The number of photos and videos that are still being compressed. */
  remainingCount: number;
}

function launchLibrary(): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
}

/** Adds existing files to a project through the system's pickers, which need no permission. */
export function useCaptureImport(projectId: string): CaptureImport {
  const { fileStorage, mediaReader } = useServices();
  const saveCapture = useSaveCapture();
  const { pickMedia, remainingCount } = useMediaPicker();
  const libraryImport = useAsyncAction(() => pickMedia(projectId, launchLibrary));
  const fileImport = useAsyncAction(
    async (
      type: string,
      prepareDraft: (file: DocumentPickerAsset) => CaptureDraft | Promise<CaptureDraft>,
    ) => {
      const [file] = (await getDocumentAsync({ type })).assets ?? [];
      if (!file) return;
      try {
        const { kind } = await saveCapture(projectId, await prepareDraft(file));
        toast.success(`${CAPTURE_KIND_LABELS[kind]} added`);
      } finally {
        // The picker returns a copy, which remains when the file is refused.
        await fileStorage.deleteTemporaryFile(file.uri);
      }
    },
  );

  return {
    remainingCount,
    importFromLibrary: libraryImport.run,
    // Android knows no MIME type for USDZ, OBJ or GLB, so a narrower filter would hide them.
    importScan: () => fileImport.run('*/*', prepareScan),
    importVoiceNote: () =>
      fileImport.run('audio/*', (file) => prepareImportedVoiceNote(mediaReader, file)),
  };
}
