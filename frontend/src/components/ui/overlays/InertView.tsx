import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Fills its parent. While `isInert`, a screen reader skips its content. */
export function InertView({ isInert, ...viewProps }: ViewProps & { isInert: boolean }): ReactNode {
  const isHidden = useIsScreenReaderEnabled() && isInert;
  return (
    <View
      {...viewProps}
      // A flattened view would reparent its native children whenever `isHidden` changes.
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={[styles.view, viewProps.style]}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
