import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ActionButton, EmptyView, goBack, Screen } from '@/components/ui';

import { useRecordCrash } from './useRecordCrash';

interface CrashViewProps extends ErrorBoundaryProps {
  exitAction: { label: string; onPress: () => void };
}

function CrashView({ error, retry, exitAction }: CrashViewProps): ReactNode {
  const recordCrash = useEffectEvent(useRecordCrash());
  useEffect(() => void recordCrash(error), [error]);
  return (
    <Screen>
      <EmptyView
        icon="alert-triangle"
        iconColor="warning"
        title="Something went wrong"
        message="This screen could not be shown. The work you saved is safe."
      >
        <ActionButton label="Try again" icon="refresh-cw" onPress={retry} />
        <ActionButton {...exitAction} variant="secondary" />
      </EmptyView>
    </Screen>
  );
}

/** Replaces one screen that failed to render. Navigation and synchronization keep running. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return <CrashView {...props} exitAction={{ label: 'Go back', onPress: goBack }} />;
}

/** Replaces the whole app when a layout or a provider fails, which leaves no navigator to go back in. */
export function AppErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <>
      <CrashView {...props} exitAction={{ label: 'Restart Gablebid', onPress: reloadAppAsync }} />
      {/* Outside the theme provider, the palette is always the dark one. */}
      <StatusBar style="light" />
    </>
  );
}
