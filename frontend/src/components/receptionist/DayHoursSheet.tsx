import {
  ALL_DAY_RANGE,
  DEFAULT_OPEN_RANGE,
  formatOpenRange,
  WEEKDAYS,
  type OpenRange,
  type Weekday,
} from '@gablebid/domain';
import { capitalize, isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import {
  ActionButton,
  buildOptions,
  RowGroup,
  SegmentedTabs,
  Sheet,
  SwitchRow,
} from '@/components/ui';

import { TimeStepper } from './TimeStepper';

const RANGE_BY_MODE = { open: DEFAULT_OPEN_RANGE, allDay: ALL_DAY_RANGE, closed: null };

type Mode = keyof typeof RANGE_BY_MODE;

const MODE_OPTIONS = buildOptions<Mode>(['open', 'allDay', 'closed'], {
  open: 'Open',
  allDay: '24 hours',
  closed: 'Closed',
});

const WORKWEEK = { label: 'Monday to Friday', weekdays: WEEKDAYS.slice(0, 5) };
const WEEKEND = { label: 'Saturday and Sunday', weekdays: WEEKDAYS.slice(5) };

function getMode(range: OpenRange | null): Mode {
  if (!range) return 'closed';
  return isEqual(range, ALL_DAY_RANGE) ? 'allDay' : 'open';
}

interface DayHoursSheetProps {
  weekday: Weekday;
  initialRange: OpenRange | null;
  onSave: (weekdays: readonly Weekday[], range: OpenRange | null) => void;
  onClose: () => void;
}

export function DayHoursSheet({
  weekday,
  initialRange,
  onSave,
  onClose,
}: DayHoursSheetProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  // Not derived from `range`, so that stepping through midnight does not hide the steppers.
  const [mode, setMode] = useState(getMode(initialRange));
  const [isAppliedToGroup, setIsAppliedToGroup] = useState(false);
  const group = WORKWEEK.weekdays.includes(weekday) ? WORKWEEK : WEEKEND;

  function selectMode(nextMode: Mode): void {
    if (nextMode !== mode) setRange(RANGE_BY_MODE[nextMode]);
    setMode(nextMode);
  }

  return (
    <Sheet
      title={capitalize(weekday)}
      subtitle={formatOpenRange(range)}
      isDirty={!isEqual(range, initialRange)}
      onClose={onClose}
    >
      <SegmentedTabs options={MODE_OPTIONS} value={mode} onSelect={selectMode} />
      {range && mode === 'open' ? (
        <RowGroup>
          <TimeStepper
            label="Opens"
            minuteOfDay={range.openMinute}
            onChange={(openMinute) => setRange({ ...range, openMinute })}
          />
          <TimeStepper
            label="Closes"
            minuteOfDay={range.closeMinute}
            onChange={(closeMinute) => setRange({ ...range, closeMinute })}
          />
        </RowGroup>
      ) : null}
      <RowGroup>
        <SwitchRow
          title={`Use for ${group.label}`}
          value={isAppliedToGroup}
          onChange={setIsAppliedToGroup}
        />
      </RowGroup>
      <ActionButton
        label="Done"
        onPress={() => onSave(isAppliedToGroup ? group.weekdays : [weekday], range)}
      />
    </Sheet>
  );
}
