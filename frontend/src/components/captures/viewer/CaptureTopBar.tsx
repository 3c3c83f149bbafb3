import {
  canDeleteCapture,
  CAPTURE_KIND_LABELS,
  formatRelativeTime,
  type Capture,
} from '@gablebid/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { RoundButton, TopBar } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useMember } from '@/hooks/useSession';

export function CaptureTopBar({
  capture,
  onDelete,
}: {
  capture: Capture;
  onDelete: () => void;
}): ReactNode {
  const member = useMember();
  const creator = useDocument('members', capture.createdBy);
  return (
    <TopBar
      title={capture.parentCaptureId ? 'Edited photo' : CAPTURE_KIND_LABELS[capture.kind]}
      subtitle={compact([creator?.displayName, formatRelativeTime(capture.createdAt)]).join(' · ')}
      actions={
        canDeleteCapture(member, capture) ? (
          <RoundButton icon="trash-2" label="Delete capture" onPress={onDelete} />
        ) : null
      }
    />
  );
}
