import { Mutex } from 'es-toolkit';
import type { CameraView } from 'expo-camera';
import { useState, type ReactNode } from 'react';

import { showError, useAsyncAction } from '@/hooks/useAsyncAction';
import { preparePhoto } from '@/services/capture/captureDrafts';

import { ImportNotice } from '../importing/ImportNotice';
import { useCaptureImport } from '../importing/useCaptureImport';
import { useSaveCapture } from '../useSaveCapture';
import { CaptureLayout, type CaptureModeProps } from './CaptureLayout';
import { GalleryButton } from './GalleryButton';
import { ShutterRow, SideButton } from './ShutterRow';
import { Viewfinder } from './Viewfinder';

// One photo is decoded at a time, so that a burst does not exhaust the phone's memory.
const compressionMutex = new Mutex();

export function PhotoMode({ project, mode }: CaptureModeProps): ReactNode {
  const saveCapture = useSaveCapture();
  const { importFromLibrary, remainingCount } = useCaptureImport(project.id);
  const [camera, setCamera] = useState<CameraView | null>(null);

  async function savePhoto(uri: string): Promise<void> {
    await compressionMutex.acquire();
    await saveCapture(
      project.id,
      await preparePhoto(uri).finally(() => compressionMutex.release()),
    );
  }

  const shutter = useAsyncAction(async () => {
    const picture = await camera?.takePictureAsync();
    // Not awaited, so that the shutter is free for the next photo while this one is compressed.
    if (picture) savePhoto(picture.uri).catch(showError);
  });

  return (
    <CaptureLayout project={project} mode={mode}>
      <Viewfinder mode="picture" onCameraChange={setCamera}>
        <ImportNotice remainingCount={remainingCount} />
      </Viewfinder>
      <ShutterRow
        label="Take photo"
        variant="photo"
        disabled={!camera}
        onPress={shutter.run}
        leading={<SideButton label="Library" icon="image" onPress={importFromLibrary} />}
        trailing={<GalleryButton projectId={project.id} />}
      />
    </CaptureLayout>
  );
}
