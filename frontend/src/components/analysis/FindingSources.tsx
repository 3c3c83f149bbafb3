import type { Finding } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceChip } from '@/components/estimates/line/SourceChip';
import { AppText } from '@/components/ui';
import { useProjectChildren } from '@/hooks/useDocuments';
import { spacing } from '@/theme';

/** Links to the captures behind a finding. Renders nothing when none of them exists. */
export function FindingSources({ finding }: { finding: Finding }): ReactNode {
  const captures = useProjectChildren('captures', finding.projectId);
  const sources = captures.filter(({ id }) => finding.sourceCaptureIds.includes(id));
  if (sources.length === 0) return null;
  return (
    <View style={styles.sources}>
      <AppText variant="small" color="textMuted" style={styles.label}>
        Found in
      </AppText>
      {sources.map((capture) => (
        <SourceChip key={capture.id} capture={capture} description={finding.text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  label: { width: '100%' },
});
