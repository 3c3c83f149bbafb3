import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton, EmptyView, LoadingView, ScrollContent } from '@/components/ui';
import { useIsLoading } from '@/hooks/useDocuments';

export function EmptyPriceBook(): ReactNode {
  if (useIsLoading('priceItems')) return <LoadingView label="Loading your prices" />;
  return (
    <ScrollContent>
      <EmptyView
        icon="book-open"
        title="No prices yet"
        message="Estimates use your own prices and nothing else. Fill in a short list for your trades, or bring in the spreadsheet you already have."
      >
        <ActionButton label="Set up your prices" onPress={() => router.push('/price-book/setup')} />
        <ActionButton
          label="Import a spreadsheet"
          icon="download"
          variant="secondary"
          onPress={() => router.push('/price-book/import')}
        />
      </EmptyView>
    </ScrollContent>
  );
}
