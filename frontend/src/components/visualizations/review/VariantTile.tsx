import type { Visualization } from '@gablebid/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { AppText, Icon, PressableScale, StatusBadge } from '@/components/ui';
import { createStyles, radius, spacing, useColors } from '@/theme';

import { MediaLabel } from './MediaLabel';
import { RetryVariantButton } from './RetryVariantButton';
import { useVariantStatus } from './useVariantStatus';

const IMAGE_HEIGHT = 88;

interface VariantTileProps {
  variant: Visualization;
  isSelected: boolean;
  onSelect: () => void;
}

function getFlagLabel({ isChosen, isSaved }: Visualization): string | null {
  if (isChosen) return 'Customer’s choice';
  return isSaved ? 'Saved' : null;
}

export function VariantTile({ variant, isSelected, onSelect }: VariantTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { state } = useVariantStatus(variant);
  const flagLabel = getFlagLabel(variant);
  return (
    <View style={[styles.tile, isSelected && styles.selectedTile]}>
      <PressableScale
        role="radio"
        aria-label={compact([variant.label, state === 'done' ? flagLabel : state]).join(', ')}
        aria-checked={isSelected}
        onPress={onSelect}
      >
        <View style={styles.image}>
          {state === 'done' ? (
            <MediaImage storageKey={variant.thumbnailKey} style={StyleSheet.absoluteFill} />
          ) : (
            <StatusBadge label={state} tone={state === 'failed' ? 'danger' : 'ai'} />
          )}
          {state === 'pending' ? (
            <ActivityIndicator color={colors.ai} aria-hidden style={StyleSheet.absoluteFill} />
          ) : null}
          {flagLabel ? <MediaLabel label={flagLabel} isEmphasized={variant.isChosen} /> : null}
        </View>
        <View style={styles.caption}>
          {variant.colorHex ? (
            <View style={[styles.dot, { backgroundColor: variant.colorHex }]} />
          ) : null}
          <AppText variant="small" numberOfLines={2} style={styles.label}>
            {variant.label}
          </AppText>
          {isSelected ? <Icon name="check" size={16} color="primary" /> : null}
        </View>
      </PressableScale>
      {state === 'failed' ? (
        <View style={styles.retry}>
          <RetryVariantButton variant={variant} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary },
  image: {
    height: IMAGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: 6,
    backgroundColor: colors.raised,
  },
  retry: { position: 'absolute', top: 38, alignSelf: 'center' },
  caption: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.xs,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { flex: 1 },
}));
