import { newOrganizationSchema, TRADE_LABELS, TRADES } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  ActionButton,
  BottomBar,
  buildOptions,
  ChoiceChips,
  ControlledField,
  PageTitle,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCallable } from '@/hooks/useCallable';

const TRADE_OPTIONS = buildOptions(TRADES, TRADE_LABELS);

export default function WelcomeRoute(): ReactNode {
  const creation = useAsyncAction(useCallable('createOrganization'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newOrganizationSchema),
    defaultValues: {
      name: '',
      displayName: '',
      trades: [],
      currency: getLocales()[0].currencyCode ?? 'USD',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    },
  });
  return (
    <Screen>
      <ScrollContent>
        <PageTitle overline="Welcome" title="Set up your business." />
        <ControlledField
          control={control}
          name="displayName"
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <ControlledField
          control={control}
          name="name"
          label="Business name"
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="trades"
          render={({ field, fieldState }) => (
            <ChoiceChips
              label="Trades"
              options={TRADE_OPTIONS}
              value={field.value}
              error={fieldState.error?.message}
              onSelect={(trade) => field.onChange(xor(field.value, [trade]))}
            />
          )}
        />
      </ScrollContent>
      <BottomBar>
        <ActionButton
          label="Create organization"
          isLoading={creation.isRunning}
          onPress={handleSubmit((fields) => creation.run(fields))}
        />
      </BottomBar>
    </Screen>
  );
}
