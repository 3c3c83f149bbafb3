import { memoize } from 'es-toolkit';
import { z } from 'zod';

import type { EpochMs } from '../core';

export const MINUTES_PER_DAY = 24 * 60;

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

const minuteOfDaySchema = z.number().int().min(0).lt(MINUTES_PER_DAY);

const openRangeSchema = z.object({ openMinute: minuteOfDaySchema, closeMinute: minuteOfDaySchema });

/** Wall-clock minutes since midnight. When `closeMinute <= openMinute`, the range ends on the next day. */
export type OpenRange = z.infer<typeof openRangeSchema>;

export const businessHoursSchema = z.record(z.enum(WEEKDAYS), openRangeSchema.nullable());

/** By the weekday on which the range starts; null is a closed day. */
export type BusinessHours = z.infer<typeof businessHoursSchema>;

export const DEFAULT_OPEN_RANGE: OpenRange = { openMinute: 8 * 60, closeMinute: 17 * 60 };

export const ALL_DAY_RANGE: OpenRange = { openMinute: 0, closeMinute: 0 };

const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'long',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    }),
);

/** Wall-clock minutes since Monday 00:00 in `timeZone`. */
function getMinuteOfWeek(time: EpochMs, timeZone: string): number {
  const parts = getWallClockFormat(timeZone).formatToParts(time);
  const { weekday, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value.toLowerCase()]),
  );
  const dayIndex = WEEKDAYS.findIndex((name) => name === weekday);
  return dayIndex * MINUTES_PER_DAY + Number(hour) * 60 + Number(minute);
}

function getDurationMinutes({ openMinute, closeMinute }: OpenRange): number {
  return closeMinute - openMinute + (closeMinute > openMinute ? 0 : MINUTES_PER_DAY);
}

/** The opening minute is inside the hours and the closing minute is outside. */
export function isWithinBusinessHours(
  hours: BusinessHours,
  time: EpochMs,
  timeZone: string,
): boolean {
  const minutesPerWeek = WEEKDAYS.length * MINUTES_PER_DAY;
  const minuteOfWeek = getMinuteOfWeek(time, timeZone);
  return WEEKDAYS.some((weekday, dayIndex) => {
    const range = hours[weekday];
    if (!range) return false;
    const openingMinuteOfWeek = dayIndex * MINUTES_PER_DAY + range.openMinute;
    const minutesSinceOpening =
      (minuteOfWeek - openingMinuteOfWeek + minutesPerWeek) % minutesPerWeek;
    return minutesSinceOpening < getDurationMinutes(range);
  });
}

/** Formats 1050 as "5:30 PM". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatOpenRange(range: OpenRange | null): string {
  if (!range) return 'Closed';
  const { openMinute, closeMinute } = range;
  if (openMinute === 0 && closeMinute === 0) return 'Open 24 hours';
  const isOvernight = openMinute + getDurationMinutes(range) > MINUTES_PER_DAY;
  return `${formatMinuteOfDay(openMinute)} – ${formatMinuteOfDay(closeMinute)}${isOvernight ? ' next day' : ''}`;
}
