import { Camera } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { ActionButton, EmptyView, LoadingView, ScrollContent } from '@/components/ui';
import { showError } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import { CaptureLayout, type CaptureModeProps } from './CaptureLayout';
import { ImportNotice } from '../importing/ImportNotice';
import { useCaptureImport } from '../importing/useCaptureImport';

const PERMISSIONS = {
  camera: {
    getStatus: Camera.getCameraPermissionsAsync,
    requestAccess: Camera.requestCameraPermissionsAsync,
    explanation: {
      icon: 'camera-off',
      title: 'Camera access is off',
      message:
        'Gablebid needs the camera for jobsite photos and video. Allow it in settings, or add what is already on your phone.',
    },
  },
  microphone: {
    getStatus: Camera.getMicrophonePermissionsAsync,
    requestAccess: Camera.requestMicrophonePermissionsAsync,
    explanation: {
      icon: 'mic-off',
      title: 'Microphone access is off',
      message:
        'Gablebid needs the microphone to record what you say about the job. Allow it in settings, or add a recording from your phone.',
    },
  },
} as const;

type Permission = keyof typeof PERMISSIONS;

/** Asks for the permission, and checks it again when the user returns from the settings. Null while asking. */
function useIsGranted(permission: Permission): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    const { getStatus, requestAccess } = PERMISSIONS[permission];
    requestAccess().then(({ granted }) => setIsGranted(granted), showError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active')
        getStatus().then(({ granted }) => granted && setIsGranted(true), showError);
    });
    return () => subscription.remove();
  }, [permission]);
  return isGranted;
}

interface PermissionGateProps extends CaptureModeProps {
  permission: Permission;
  children: ReactNode;
}

export function PermissionGate({
  permission,
  project,
  mode,
  children,
}: PermissionGateProps): ReactNode {
  const { openSystemSettings } = useServices();
  const { importFromLibrary, importVoiceNote, remainingCount } = useCaptureImport(project.id);
  const isGranted = useIsGranted(permission);
  if (isGranted) return children;
  return (
    <CaptureLayout project={project} mode={mode}>
      <ScrollContent>
        <ImportNotice remainingCount={remainingCount} />
        {isGranted === null ? (
          <LoadingView label={`Starting the ${permission}`} />
        ) : (
          <EmptyView {...PERMISSIONS[permission].explanation}>
            <ActionButton label="Open settings" onPress={openSystemSettings} />
            <ActionButton
              label={mode === 'voice' ? 'Choose a recording' : 'Choose from library'}
              variant="secondary"
              onPress={mode === 'voice' ? importVoiceNote : importFromLibrary}
            />
          </EmptyView>
        )}
      </ScrollContent>
    </CaptureLayout>
  );
}
