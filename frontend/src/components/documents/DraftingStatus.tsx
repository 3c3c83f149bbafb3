import { DRAFTING_STAGE_LABELS } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { AiAvailabilityNotice } from '@/components/ai/AiAvailabilityNotice';
import { AiRequestProgress } from '@/components/ai/AiRequestProgress';
import type { AiRequestStatus } from '@/hooks/useAiRequest';

export function DraftingStatus({ request }: { request: AiRequestStatus }): ReactNode {
  return (
    <>
      <AiAvailabilityNotice />
      <AiRequestProgress
        request={request}
        title="Drafting your document"
        stageLabels={DRAFTING_STAGE_LABELS}
      />
    </>
  );
}
