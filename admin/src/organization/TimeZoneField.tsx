import { TIME_ZONE_LABELS } from '@gablebid/domain';
import { difference, union } from 'es-toolkit';
import type { ReactElement } from 'react';

import { SelectField } from '../ui/fields';

export function TimeZoneField({ savedTimeZone }: { savedTimeZone: string }): ReactElement {
  // A phone can report a valid name that this browser does not list, such as Asia/Kolkata or UTC.
  const timeZones = union(Intl.supportedValuesOf('timeZone'), [savedTimeZone]).sort();
  return (
    <SelectField name="timeZone" label="Time zone">
      <optgroup label="Common">
        {Object.entries(TIME_ZONE_LABELS).map(([timeZone, label]) => (
          <option key={timeZone} value={timeZone}>
            {label}
          </option>
        ))}
      </optgroup>
      <optgroup label="All others">
        {difference(timeZones, Object.keys(TIME_ZONE_LABELS)).map((timeZone) => (
          <option key={timeZone} value={timeZone}>
            {timeZone.replaceAll('_', ' ').replaceAll('/', ' / ')}
          </option>
        ))}
      </optgroup>
    </SelectField>
  );
}
