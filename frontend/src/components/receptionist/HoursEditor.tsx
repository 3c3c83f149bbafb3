import {
  formatOpenRange,
  formatTimeZoneName,
  WEEKDAYS,
  type BusinessHours,
  type OpenRange,
  type Weekday,
} from '@gablebid/domain';
import { capitalize, mapValues } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  FieldMessage,
  Icon,
  PressableScale,
  RowGroup,
  SectionLabel,
} from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';
import { spacing } from '@/theme';

import { DayHoursSheet } from './DayHoursSheet';

interface HoursEditorProps {
  hours: BusinessHours;
  onChange: (hours: BusinessHours) => void;
}

export function HoursEditor({ hours, onChange }: HoursEditorProps): ReactNode {
  const { timeZone } = useOrganization();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  function saveRange(weekdays: readonly Weekday[], newRange: OpenRange | null): void {
    onChange(mapValues(hours, (range, weekday) => (weekdays.includes(weekday) ? newRange : range)));
    setEditedWeekday(null);
  }

  return (
    <>
      <SectionLabel title="Business hours" />
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <PressableScale
            key={weekday}
            onPress={() => setEditedWeekday(weekday)}
            style={styles.row}
          >
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{capitalize(weekday)}</AppText>
              <AppText
                variant="small"
                color={hours[weekday] ? 'textSecondary' : 'textMuted'}
                isTabular
              >
                {formatOpenRange(hours[weekday])}
              </AppText>
            </View>
            <Icon name="chevron-right" color="textMuted" />
          </PressableScale>
        ))}
      </RowGroup>
      <FieldMessage
        hint={`Time zone: ${formatTimeZoneName(timeZone)}. Outside these hours it takes a message, and a lead is urgent only if the caller says “emergency”.`}
      />
      {editedWeekday ? (
        <DayHoursSheet
          weekday={editedWeekday}
          initialRange={hours[editedWeekday]}
          onSave={saveRange}
          onClose={() => setEditedWeekday(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
