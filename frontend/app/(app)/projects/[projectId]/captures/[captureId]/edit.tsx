import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaptureNotFound } from '@/components/captures/viewer/CaptureNotFound';
import { PhotoEditorLoader } from '@/components/photoEditor/PhotoEditorLoader';
import { Screen } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useProject } from '@/hooks/useProject';

export default function PhotoEditorRoute(): ReactNode {
  const { captureId } = useLocalSearchParams<{ captureId: string }>();
  const capture = useDocument('captures', captureId, useProject().id);
  return (
    <Screen>
      {capture?.kind === 'photo' ? <PhotoEditorLoader capture={capture} /> : <CaptureNotFound />}
    </Screen>
  );
}
