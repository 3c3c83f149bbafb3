import type { VariantGroup } from '@gablebid/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText } from '@/components/ui';
import { useIsAiAvailable } from '@/hooks/usePlanStatus';
import { useProject } from '@/hooks/useProject';
import { spacing } from '@/theme';

import { VariantTile } from './VariantTile';

const CELL_PADDING = 5;

interface VariantGridProps {
  group: VariantGroup;
  selectedId: string;
  onSelect: (id: string) => void;
}

export function VariantGrid({ group, selectedId, onSelect }: VariantGridProps): ReactNode {
  const project = useProject();
  const isAiAvailable = useIsAiAvailable();
  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="overline"
          color="textMuted"
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {group.title}
        </AppText>
        <ActionButton
          label="Edit"
          accessibilityLabel="Edit and try again with changes"
          variant="text"
          isCompact
          disabled={!isAiAvailable}
          onPress={() =>
            router.push(`/projects/${project.id}/visualize/new?requestId=${group.requestId}`)
          }
        />
      </View>
      {group.prompt ? (
        <AppText variant="small" color="textSecondary" numberOfLines={2} style={styles.prompt}>
          “{group.prompt}”
        </AppText>
      ) : null}
      <View role="radiogroup" style={styles.grid}>
        {group.variants.map((variant) => (
          <View key={variant.id} style={styles.cell}>
            <VariantTile
              variant={variant}
              isSelected={variant.id === selectedId}
              onSelect={() => onSelect(variant.id)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: 2, marginRight: -spacing.sm },
  title: { flex: 1 },
  prompt: { marginBottom: spacing.compact },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: CELL_PADDING * 2,
    marginHorizontal: -CELL_PADDING,
  },
  cell: { width: '50%', paddingHorizontal: CELL_PADDING },
});
