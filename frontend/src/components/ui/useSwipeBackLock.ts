import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect } from 'react';

type Navigation = NavigationProp<ParamListBase>;

/** Includes every ancestor, because a swipe on the first screen of a nested stack pops its parent. */
function setGestureEnabled(navigation: Navigation | undefined, gestureEnabled: boolean): void {
  if (!navigation) return;
  navigation.setOptions({ gestureEnabled });
  setGestureEnabled(navigation.getParent(), gestureEnabled);
}

/** Disables the iOS swipe-back gesture of the current screen while `isLocked`. */
export function useSwipeBackLock(isLocked: boolean): void {
  const navigation = useNavigation<Navigation>();
  useEffect(() => {
    if (!isLocked) return undefined;
    setGestureEnabled(navigation, false);
    return () => setGestureEnabled(navigation, true);
  }, [isLocked, navigation]);
}
