import {
  buildSetupItems,
  formatCount,
  LINE_KINDS,
  listUnpricedLines,
  priceSetupFormSchema,
  TRADE_LABELS,
  type PriceSetup,
  type PriceSetupFormValues,
} from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { sortBy, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control, type FieldErrors } from 'react-hook-form';

import {
  ActionButton,
  AppText,
  BottomBar,
  buildOptions,
  ControlledField,
  EmptyView,
  FieldRow,
  FilterChips,
  ListRow,
  RowGroup,
  ScrollContent,
  SectionLabel,
} from '@/components/ui';
import { useDocuments } from '@/hooks/useDocuments';
import { useOrganization } from '@/hooks/useSession';

import { useCreatePriceItems } from '../useCreatePriceItems';
import { useWriteAndLeave } from '../useWriteAndLeave';
import { SetupRow } from './SetupRow';

const SECTION_TITLES = { task: 'Tasks', material: 'Materials' };

interface SaveButtonProps {
  control: Control<PriceSetupFormValues, unknown, PriceSetup>;
  onPress: () => void;
}

/** Watches the costs by itself, so that a keystroke does not render every row. */
function SaveButton({ control, onPress }: SaveButtonProps): ReactNode {
  const filledCount = useWatch({ control, name: 'costs' }).filter((text) => text.trim()).length;
  const label = filledCount > 0 ? `Save ${formatCount(filledCount, 'price')}` : 'Save prices';
  return <ActionButton label={label} disabled={filledCount === 0} onPress={onPress} />;
}

export function PriceSetupForm(): ReactNode {
  const { trades } = useOrganization();
  const priceItems = useDocuments('priceItems');
  const createPriceItems = useCreatePriceItems();
  // Fixed for the life of the form, because the typed costs refer to lines by index.
  const [lines] = useState(() =>
    sortBy(listUnpricedLines(trades, priceItems), [
      (line) => trades.indexOf(line.trade),
      (line) => LINE_KINDS.indexOf(line.kind),
    ]),
  );
  const [trade, setTrade] = useState(lines[0]?.trade);
  const { control, handleSubmit, setFocus, formState } = useForm<
    PriceSetupFormValues,
    unknown,
    PriceSetup
  >({
    resolver: zodResolver(priceSetupFormSchema),
    mode: 'onTouched',
    defaultValues: { markups: { task: '', material: '' }, costs: lines.map(() => '') },
  });
  const writeAndLeave = useWriteAndLeave(formState.isDirty);

  function savePrices(setup: PriceSetup): void {
    writeAndLeave(() => createPriceItems('Set up prices', buildSetupItems(lines, setup)) !== null);
  }

  function showInvalidTrade(errors: FieldErrors<PriceSetupFormValues>): void {
    setTrade(lines.find((_line, index) => errors.costs?.[index])?.trade ?? trade);
  }

  if (!trade) {
    return (
      <EmptyView
        icon="check"
        title="You’re all set"
        message="Every template line of your trades is in your price book."
      />
    );
  }
  return (
    <>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="download"
            title="Have a spreadsheet?"
            subtitle="Import it instead"
            onPress={() => router.replace('/price-book/import')}
          />
        </RowGroup>
        <AppText variant="small" color="textSecondary">
          Enter your markup percentages and what each item costs you. Blank rows are skipped.
        </AppText>
        <FieldRow>
          <ControlledField
            control={control}
            name="markups.task"
            label="Task markup"
            placeholder="0%"
            keyboardType="decimal-pad"
          />
          <ControlledField
            control={control}
            name="markups.material"
            label="Material markup"
            placeholder="0%"
            keyboardType="decimal-pad"
          />
        </FieldRow>
        {trades.length > 1 ? (
          <FilterChips
            options={buildOptions(uniq(lines.map((line) => line.trade)), TRADE_LABELS)}
            value={trade}
            onSelect={setTrade}
          />
        ) : null}
        {LINE_KINDS.map((kind) => {
          const entries = [...lines.entries()].filter(
            ([, line]) => line.trade === trade && line.kind === kind,
          );
          return entries.length === 0 ? null : (
            <Fragment key={kind}>
              <SectionLabel title={SECTION_TITLES[kind]} />
              <RowGroup>
                {entries.map(([index, line]) => (
                  <SetupRow
                    key={index}
                    control={control}
                    line={line}
                    lineIndex={index}
                    onNext={
                      lines[index + 1]?.trade === trade
                        ? () => setFocus(`costs.${index + 1}`)
                        : undefined
                    }
                  />
                ))}
              </RowGroup>
            </Fragment>
          );
        })}
      </ScrollContent>
      <BottomBar>
        <SaveButton control={control} onPress={handleSubmit(savePrices, showInvalidTrade)} />
      </BottomBar>
    </>
  );
}
