import {
  formatPackageSize,
  formatPriceUnit,
  type AssemblyLine,
  type PriceSetup,
  type PriceSetupFormValues,
} from '@gablebid/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { AppText, FieldMessage, PlainTextInput } from '@/components/ui';
import { createStyles, fonts, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

interface SetupRowProps {
  control: Control<PriceSetupFormValues, unknown, PriceSetup>;
  line: AssemblyLine;
  lineIndex: number;
  /** Focuses the next row. Omitted on the last one. */
  onNext?: () => void;
}

export function SetupRow({ control, line, lineIndex, onNext }: SetupRowProps): ReactNode {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `costs.${lineIndex}` });
  const unitLabel = formatPriceUnit(line.unit);
  const packageSize = formatPackageSize(line);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{line.description}</AppText>
          <AppText variant="small" color="textMuted">
            {packageSize ? `${unitLabel} (${packageSize})` : unitLabel}
          </AppText>
        </View>
        <PlainTextInput
          ref={ref}
          aria-label={`${line.description}, cost ${unitLabel}`}
          placeholder="Cost"
          keyboardType="decimal-pad"
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[styles.input, error && styles.invalidInput]}
        />
      </View>
      <FieldMessage error={error?.message} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  labels: { flex: 1 },
  input: {
    width: '38%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.compact,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    fontFamily: fonts.medium,
    fontSize: 16,
    textAlign: 'right',
  },
  invalidInput: { borderColor: colors.danger },
}));
