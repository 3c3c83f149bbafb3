import { formatFileSize, type Capture } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { ActionButton, BottomBar, EmptyView, ScrollContent, SurfaceCard } from '@/components/ui';

import { CaptureDetails } from './CaptureDetails';
import { MediaUnavailableNotice } from './MediaUnavailableNotice';
import { useShareCapture } from './useShareCapture';

export function ScanViewer({ capture }: { capture: Capture }): ReactNode {
  const sharing = useShareCapture(capture);
  return (
    <>
      <ScrollContent>
        <SurfaceCard>
          <EmptyView
            icon="box"
            title={capture.fileName ?? '3D scan'}
            message={`${formatFileSize(capture.sizeBytes ?? 0)} · Opens in a 3D app on your phone`}
          />
        </SurfaceCard>
        <MediaUnavailableNotice capture={capture} />
        <CaptureDetails capture={capture} />
      </ScrollContent>
      <BottomBar>
        <ActionButton
          label="Open scan"
          icon="external-link"
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      </BottomBar>
    </>
  );
}
