import type { Lead } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, SectionLabel } from '@/components/ui';
import { spacing } from '@/theme';

export function LeadAnswers({ answers }: Pick<Lead, 'answers'>): ReactNode {
  if (answers.length === 0) return null;
  return (
    <>
      <SectionLabel title="Answers" />
      <RowGroup>
        {answers.map(({ question, answer }, index) => (
          <View key={index} accessible style={styles.row}>
            <AppText variant="small" color="textMuted">
              {question}
            </AppText>
            <AppText variant="bodyStrong">{answer}</AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.compact },
});
