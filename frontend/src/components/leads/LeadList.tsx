import {
  filterLeads,
  LEAD_STATUS_LABELS,
  LEAD_STATUSES,
  type Lead,
  type LeadStatus,
} from '@gablebid/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnsweringNotice } from '@/components/receptionist/AnsweringNotice';
import {
  buildOptions,
  EmptyView,
  FilterChips,
  SearchField,
  useContentPadding,
} from '@/components/ui';
import { spacing } from '@/theme';

import { LeadCard } from './LeadCard';
import { useCallerHistoryLookup } from './useCallerHistoryLookup';

const STATUS_OPTIONS = buildOptions(['all', ...LEAD_STATUSES], {
  all: 'All',
  ...LEAD_STATUS_LABELS,
});

export function LeadList({ leads }: { leads: readonly Lead[] }): ReactNode {
  const getCallerHistory = useCallerHistoryLookup();
  const contentPadding = useContentPadding(true);
  const [status, setStatus] = useState<LeadStatus | 'all'>('all');
  const [searchText, setSearchText] = useState('');
  const visibleLeads = useMemo(
    () => filterLeads(leads, status, searchText),
    [leads, status, searchText],
  );
  return (
    <>
      <View style={styles.filters}>
        <AnsweringNotice />
        <SearchField label="Search leads" value={searchText} onChangeText={setSearchText} />
        <FilterChips options={STATUS_OPTIONS} value={status} onSelect={setStatus} />
      </View>
      <FlashList
        data={visibleLeads}
        keyExtractor={(lead) => lead.id}
        contentContainerStyle={contentPadding}
        showsVerticalScrollIndicator={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <LeadCard lead={item} history={getCallerHistory(item)} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyView
            icon="search"
            title="No matching leads"
            message="Try another name, number or status."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.compact,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.compact,
  },
  row: { paddingBottom: spacing.sm + 2 },
});
