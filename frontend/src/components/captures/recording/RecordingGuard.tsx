import { useKeepAwake } from 'expo-keep-awake';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState } from 'react-native';

/**
 * Mounted while a recording runs. A media file is unplayable until it is finalized, so leaving the
 * screen or the app first ends the recording through `onFinish`.
 */
export function RecordingGuard({ onFinish }: { onFinish: () => Promise<void> }): ReactNode {
  const navigation = useNavigation();
  const finishRecording = useEffectEvent(onFinish);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  usePreventRemove(true, async ({ data }) => {
    await onFinish();
    navigation.dispatch(data.action);
  });
  useEffect(() => navigation.addListener('blur', () => finishRecording()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports only 'inactive' in the app switcher, from which the user can force quit.
      if (appState !== 'active') void finishRecording();
    });
    return () => subscription.remove();
  }, []);
  return null;
}
