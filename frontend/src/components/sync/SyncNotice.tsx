import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, OfflineNotice } from '@/components/ui';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { spacing } from '@/theme';

/** Says whether unsynced work is safe on the device, while storage is full or there is no connection. */
export function SyncNotice(): ReactNode {
  const isOnline = useIsOnline();
  const isStorageFull = useAppSelector((state) => state.connection.isStorageFull);
  if (isOnline && !isStorageFull) return null;
  return (
    <View style={styles.notice}>
      {isStorageFull ? (
        <Notice
          tone="danger"
          icon="hard-drive"
          message="This phone is out of storage"
          detail="Free up space, and keep Gablebid open until your work has synced."
        />
      ) : (
        <OfflineNotice detail="Keep working. Everything is saved on this phone and sends when you have signal." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingBottom: spacing.compact },
});
