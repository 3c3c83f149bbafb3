import {
  CURRENCY_LABELS,
  currencySchema,
  formatCurrencyName,
  formatTimeZoneName,
  TIME_ZONE_LABELS,
  timeZoneSchema,
} from '@gablebid/domain';
import { union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Icon, ListRow, Notice, RowGroup, SearchField, Sheet } from '@/components/ui';

const SETTINGS = {
  currency: {
    title: 'Currency',
    icon: 'dollar-sign',
    suggestions: Object.keys(CURRENCY_LABELS),
    schema: currencySchema,
    formatValue: formatCurrencyName,
    searchHint: 'Type its three-letter code, like CHF.',
  },
  timeZone: {
    title: 'Time zone',
    icon: 'clock',
    suggestions: Object.keys(TIME_ZONE_LABELS),
    schema: timeZoneSchema,
    formatValue: formatTimeZoneName,
    searchHint: 'Type its full name, like Australia/Perth.',
  },
} as const;

interface RegionRowProps {
  setting: keyof typeof SETTINGS;
  value: string;
  onChange: (value: string) => void;
}

function RegionSheet({
  setting,
  value,
  onChange,
  onClose,
}: RegionRowProps & { onClose: () => void }): ReactNode {
  const { title, suggestions, schema, formatValue, searchHint } = SETTINGS[setting];
  const [searchText, setSearchText] = useState('');
  const matches = union([value], suggestions).filter((option) =>
    `${option} ${formatValue(option)}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const typedValue = schema.safeParse(searchText).data;
  const options = matches.length === 0 && typedValue ? [typedValue] : matches;
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      {options.length === 0 ? (
        <Notice tone="neutral" icon="info" message="Not in the list" detail={searchHint} />
      ) : (
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option}
              title={formatValue(option)}
              trailing={option === value ? <Icon name="check" color="primary" /> : null}
              onPress={() => {
                onChange(option);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

/** Shows the currency or the time zone, and opens a sheet to change it. */
export function RegionRow(props: RegionRowProps): ReactNode {
  const { title, icon, formatValue } = SETTINGS[props.setting];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={formatValue(props.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <RegionSheet {...props} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
