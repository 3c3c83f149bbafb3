import type { Estimate } from '@gablebid/domain';
import { useState } from 'react';

/** The member's choice among `estimates` (newest first). It lasts until a newer version appears. */
export function useSelectedEstimate(
  estimates: readonly Estimate[],
): [selectedEstimate: Estimate | null, selectEstimate: (estimateId: string) => void] {
  const [newestEstimate = null] = estimates;
  const [choice, setChoice] = useState<{ estimateId: string; versionCount: number } | null>(null);
  const chosenEstimate = estimates.find(
    ({ id }) => id === choice?.estimateId && estimates.length === choice.versionCount,
  );
  return [
    chosenEstimate ?? newestEstimate,
    (estimateId) => setChoice({ estimateId, versionCount: estimates.length }),
  ];
}
