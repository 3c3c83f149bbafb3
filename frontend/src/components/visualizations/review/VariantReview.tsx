import type { VariantGroup, Visualization } from '@gablebid/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { uniqBy } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiAvailabilityNotice } from '@/components/ai/AiAvailabilityNotice';
import { useProjectChildren } from '@/hooks/useDocuments';
import { useProject } from '@/hooks/useProject';
import { spacing } from '@/theme';

import { PhotoStrip } from '../PhotoStrip';
import { VariantActionBar } from './VariantActionBar';
import { VariantComparison } from './VariantComparison';
import { VariantGrid } from './VariantGrid';

interface VariantSelection {
  baseCaptureId?: string;
  variantId?: string;
}

/** Falls back to the newest request of the selected photo, or of the project once that has none. */
function findSelectedVariant(
  groups: readonly VariantGroup[],
  { baseCaptureId, variantId }: VariantSelection,
): Visualization | undefined {
  const newestGroup = groups.find((group) => group.baseCaptureId === baseCaptureId) ?? groups[0];
  return (
    groups.flatMap(({ variants }) => variants).find(({ id }) => id === variantId) ??
    newestGroup?.variants.find(({ isChosen }) => isChosen) ??
    newestGroup?.variants[0]
  );
}

/** The previews of one photo at a time. `groups` is ordered newest first. */
export function VariantReview({ groups }: { groups: readonly VariantGroup[] }): ReactNode {
  const project = useProject();
  const captures = useProjectChildren('captures', project.id);
  const listRef = useRef<FlashListRef<VariantGroup>>(null);
  const [selection, setSelection] = useState<VariantSelection>({});
  const variant = findSelectedVariant(groups, selection);
  if (!variant) return null;

  const { baseCaptureId } = variant;
  // Pinning a fallback keeps the selection still when the choice changes or a teammate adds previews.
  if (selection.variantId !== variant.id) setSelection({ baseCaptureId, variantId: variant.id });

  const photos = uniqBy(groups, (group) => group.baseCaptureId).map(
    ({ baseCaptureId: id, variants }) =>
      captures.find((capture) => capture.id === id) ?? {
        id,
        caption: '',
        thumbnailKey: variants[0]?.thumbnailKey ?? null,
      },
  );

  function selectVariant(variantId: string): void {
    setSelection({ baseCaptureId, variantId });
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={groups.filter((group) => group.baseCaptureId === baseCaptureId)}
        keyExtractor={({ requestId }) => requestId}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <AiAvailabilityNotice />
            {photos.length > 1 ? (
              <PhotoStrip
                photos={photos}
                selectedId={baseCaptureId}
                onSelect={(id) => setSelection({ baseCaptureId: id })}
              />
            ) : null}
            <VariantComparison variant={variant} />
          </View>
        }
        renderItem={({ item }) => (
          <VariantGrid group={item} selectedId={variant.id} onSelect={selectVariant} />
        )}
      />
      <VariantActionBar key={variant.id} variant={variant} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  header: { gap: spacing.compact },
});
