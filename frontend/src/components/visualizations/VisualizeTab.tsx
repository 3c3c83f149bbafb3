import { groupVisualizations } from '@gablebid/domain';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { AiAvailabilityNotice } from '@/components/ai/AiAvailabilityNotice';
import { ActionButton, EmptyView, LoadingView, ScrollContent } from '@/components/ui';
import { useIsLoading, useProjectChildren } from '@/hooks/useDocuments';
import { useIsAiAvailable } from '@/hooks/usePlanStatus';
import { useProject } from '@/hooks/useProject';
import { useMember } from '@/hooks/useSession';

import { VariantReview } from './review/VariantReview';

export function VisualizeTab(): ReactNode {
  const project = useProject();
  const { userId } = useMember();
  const visualizations = useProjectChildren('visualizations', project.id);
  const isLoading = useIsLoading('visualizations', project.id);
  const isAiAvailable = useIsAiAvailable();
  const groups = useMemo(() => groupVisualizations(visualizations), [visualizations]);

  if (isLoading) return <LoadingView />;
  if (groups.length > 0) {
    const latestOwnGroup = groups.find(({ variants }) => variants[0]?.createdBy === userId);
    // The key moves the selection to each new request of this member.
    return <VariantReview key={latestOwnGroup?.requestId} groups={groups} />;
  }
  return (
    <ScrollContent>
      <AiAvailabilityNotice />
      <EmptyView
        icon="image"
        title="No previews yet"
        message="Show the customer their own home in up to four colors, materials or styles."
      >
        <ActionButton
          label="New preview"
          icon="plus"
          disabled={!isAiAvailable}
          onPress={() => router.push(`/projects/${project.id}/visualize/new`)}
        />
      </EmptyView>
    </ScrollContent>
  );
}
