import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncItemCard } from '@/components/sync/SyncItemCard';
import { useRetrySyncItems } from '@/components/sync/useSyncItemActions';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import {
  ActionButton,
  BottomBar,
  EmptyView,
  OfflineNotice,
  Screen,
  TopBar,
  useContentPadding,
} from '@/components/ui';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { selectSyncItems } from '@/store/syncItemSelectors';
import { spacing } from '@/theme';

export default function SyncRoute(): ReactNode {
  const items = useAppSelector(selectSyncItems);
  const summary = useSyncSummary();
  const isOnline = useIsOnline();
  const retryItems = useRetrySyncItems();
  const contentPadding = useContentPadding();
  const failedItems = items.filter((item) => item.hasFailed);

  return (
    <Screen testID="sync-screen">
      <TopBar title="Sync" subtitle={summary.label} />
      {isOnline ? null : (
        <View style={styles.notice}>
          <OfflineNotice detail="Keep working. Everything is saved on this phone and sends when you have signal." />
        </View>
      )}
      {items.length === 0 ? (
        <EmptyView
          icon="check"
          iconColor="ai"
          title="Everything is synced"
          message="Your team has all of your captures and edits. Anything you do without signal waits here."
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <SyncItemCard item={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      )}
      {failedItems.length > 0 ? (
        <BottomBar>
          <ActionButton
            label="Retry all"
            icon="refresh-cw"
            onPress={() => retryItems(failedItems)}
          />
        </BottomBar>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingBottom: spacing.compact },
});
