import {
  formatPercent,
  formatPlainAmount,
  LINE_KIND_LABELS,
  LINE_KINDS,
  priceItemFormSchema,
  type PriceItem,
  type PriceItemFields,
  type PriceItemFormValues,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  ActionButton,
  BottomBar,
  buildOptions,
  ControlledChips,
  ControlledField,
  FieldRow,
  FilterChips,
  RoundButton,
  ScrollContent,
  SectionLabel,
  TopBar,
} from '@/components/ui';

import { AliasList } from './AliasList';
import { LiveSellingPrice } from './LiveSellingPrice';
import { UnitField } from './UnitField';
import { useDeletePriceItem } from './useDeletePriceItem';
import { useSavePriceItem } from './useSavePriceItem';
import { useTradeOptions } from './useTradeOptions';
import { useWriteAndLeave } from './useWriteAndLeave';

const KIND_OPTIONS = buildOptions(['either', ...LINE_KINDS], {
  either: 'Either',
  ...LINE_KIND_LABELS,
});

/** `priceItem` is the item as it was when editing began; it is omitted for a new one. */
export function PriceItemForm({ priceItem }: { priceItem?: PriceItem }): ReactNode {
  const savePriceItem = useSavePriceItem();
  const deletePriceItem = useDeletePriceItem();
  const { initialTrade, tradeOptions } = useTradeOptions(priceItem?.trade);
  const { control, handleSubmit, formState } = useForm<
    PriceItemFormValues,
    unknown,
    PriceItemFields
  >({
    resolver: zodResolver(priceItemFormSchema),
    defaultValues: {
      name: priceItem?.name ?? '',
      unit: priceItem?.unit ?? '',
      unitCostCents: formatPlainAmount(priceItem?.unitCostCents ?? null),
      markupPct: priceItem ? formatPercent(priceItem.markupPct) : '',
      trade: initialTrade,
      kind: priceItem?.kind ?? 'either',
      sku: priceItem?.sku ?? '',
      aliases: priceItem?.aliases ?? [],
    },
  });
  const writeAndLeave = useWriteAndLeave(formState.isDirty);

  return (
    <>
      <TopBar
        title={priceItem ? 'Edit price' : 'New price'}
        actions={
          priceItem ? (
            <RoundButton
              icon="trash-2"
              iconColor="danger"
              label="Delete price"
              onPress={() =>
                writeAndLeave(() => {
                  deletePriceItem(priceItem.id);
                  return true;
                })
              }
            />
          ) : null
        }
      />
      <ScrollContent>
        <ControlledField control={control} name="name" label="Name" placeholder="Shingle bundle" />
        <FieldRow>
          <ControlledField
            control={control}
            name="unitCostCents"
            label="Unit cost"
            keyboardType="decimal-pad"
            selectTextOnFocus
          />
          <ControlledField
            control={control}
            name="markupPct"
            label="Default markup"
            placeholder="0%"
            keyboardType="decimal-pad"
            selectTextOnFocus
          />
        </FieldRow>
        <Controller
          control={control}
          name="unit"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <UnitField
              ref={ref}
              value={value}
              onChangeText={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SectionLabel title="Trade" />
        <Controller
          control={control}
          name="trade"
          render={({ field: { value, onChange } }) => (
            <FilterChips options={tradeOptions} value={value} onSelect={onChange} />
          )}
        />
        <SectionLabel title="Optional" />
        <ControlledChips control={control} name="kind" label="Use for" options={KIND_OPTIONS} />
        <ControlledField
          control={control}
          name="sku"
          label="SKU"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="aliases"
          render={({ field: { value, onChange } }) => (
            <AliasList aliases={value} onChange={onChange} />
          )}
        />
      </ScrollContent>
      <BottomBar>
        <FieldRow>
          <LiveSellingPrice control={control} />
          <ActionButton
            label="Save"
            onPress={handleSubmit((fields) =>
              writeAndLeave(() => savePriceItem(fields, priceItem) !== null),
            )}
          />
        </FieldRow>
      </BottomBar>
    </>
  );
}
