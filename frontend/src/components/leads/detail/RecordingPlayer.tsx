import { getErrorMessage, type Lead } from '@gablebid/domain';
import { useEffect, useState, type ReactNode } from 'react';

import { AudioPlayerCard } from '@/components/captures/viewer/AudioPlayerCard';
import { useAudioPlayback } from '@/components/captures/viewer/useAudioPlayback';
import { ListRow, Notice, OfflineNotice, RowGroup } from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useStore';

type UrlResult = { url: string | null; errorMessage?: string };

function SignedRecordingPlayer({ lead }: { lead: Lead }): ReactNode {
  const createRecordingUrl = useCallable('createRecordingUrl');
  const [result, setResult] = useState<UrlResult | null>(null);
  const playback = useAudioPlayback(result?.url ?? null, lead.durationSeconds ?? 0);

  useEffect(() => {
    if (result) return;
    createRecordingUrl({ leadId: lead.id }).then(setResult, (error) =>
      setResult({ url: null, errorMessage: getErrorMessage(error) }),
    );
  }, [createRecordingUrl, lead.id, result]);

  if (!result || result.url) return <AudioPlayerCard playback={playback} />;
  return (
    <Notice
      icon="mic-off"
      message="Recording not available"
      detail={result.errorMessage ?? 'It can take a minute to arrive after a call.'}
      action={{ label: 'Retry', onPress: () => setResult(null) }}
    />
  );
}

export function RecordingPlayer({ lead }: { lead: Lead }): ReactNode {
  const isOnline = useIsOnline();
  if (!lead.recordingKey) {
    return (
      <RowGroup>
        <ListRow icon="mic-off" title="No recording" subtitle="This call was not recorded." />
      </RowGroup>
    );
  }
  if (!isOnline) return <OfflineNotice detail="The recording plays when you have signal." />;
  return <SignedRecordingPlayer key={lead.id} lead={lead} />;
}
