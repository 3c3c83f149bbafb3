import {
  applyLineEdit,
  formatLineCategory,
  formatLineTotal,
  type Estimate,
  type LineItemFields,
  type PriceItem,
} from '@gablebid/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PriceItemPicker } from '@/components/priceBook/PriceItemPicker';
import { useUnitCorrection } from '@/components/priceBook/useUnitCorrection';
import { ControlledField, PillChip, Sheet } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrganization } from '@/hooks/useSession';
import { spacing } from '@/theme';

import { OriginBadge } from '../LineBadges';
import { CalculationCard } from './CalculationCard';
import { DetailFields } from './DetailFields';
import { PriceBookRow } from './PriceBookRow';
import { PriceFields } from './PriceFields';
import { PriceSuggestions } from './PriceSuggestions';
import { useLineForm } from './useLineForm';
import { usePriceBookUpdate } from './usePriceBookUpdate';
import { TotalWithAction } from '../totals/TotalWithAction';

interface LineFormSheetProps {
  estimate: Estimate;
  initialLine: LineItemFields;
  isNew?: boolean;
  /** Replaces the line's category under the title. */
  subtitle?: string;
  /** Buttons that leave the form. They are hidden while it holds unsaved input. */
  actions?: ReactNode;
  /** Takes the place of Save until something is entered. */
  onSkip?: () => void;
  /** Returns false when the line was refused. */
  onSubmit: (line: LineItemFields) => boolean | Promise<boolean>;
  onSaved: () => void;
  onClose: () => void;
}

export function LineFormSheet({
  estimate,
  initialLine,
  isNew = false,
  subtitle,
  actions,
  onSkip,
  onSubmit,
  onSaved,
  onClose,
}: LineFormSheetProps): ReactNode {
  const { currency } = useOrganization();
  const { saveLinePrice } = usePriceBookUpdate();
  const offerUnitCorrection = useUnitCorrection();
  const lineForm = useLineForm(initialLine);
  const { baseLine, typedLine, fillFromPriceItem } = lineForm;
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = lineForm.form;
  const [areDetailsShown, setAreDetailsShown] = useState(isNew);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [shouldSaveToBook, setShouldSaveToBook] = useState(false);

  async function saveLine(line: LineItemFields): Promise<void> {
    if (await onSubmit(shouldSaveToBook && line.unitPriceCents > 0 ? saveLinePrice(line) : line)) {
      onSaved();
    }
  }

  const acceptSuggestion = useAsyncAction(async (priceItem: PriceItem) => {
    const completeLine = fillFromPriceItem(await offerUnitCorrection(typedLine, priceItem));
    if (completeLine) await saveLine(completeLine);
  });
  const acceptPickedItem = useAsyncAction(async ([priceItem]: PriceItem[]) => {
    if (priceItem) fillFromPriceItem(await offerUnitCorrection(typedLine, priceItem));
  });
  const submitForm = useAsyncAction(
    handleSubmit((values) => saveLine(applyLineEdit(baseLine, values))),
  );
  const descriptionField = (
    <ControlledField control={control} name="description" label="Description" />
  );

  return (
    <>
      <Sheet
        title={isNew ? 'New item' : initialLine.description}
        subtitle={subtitle ?? formatLineCategory(typedLine)}
        titleAccessory={<OriginBadge line={initialLine} />}
        isDirty={isDirty}
        onClose={onClose}
        footer={
          <TotalWithAction
            label="Line total"
            amount={formatLineTotal(typedLine, currency)}
            action={
              onSkip && !isDirty
                ? { label: 'Skip', variant: 'secondary', onPress: onSkip }
                : { label: 'Save', onPress: submitForm.run }
            }
          />
        }
      >
        {isNew ? descriptionField : null}
        {baseLine.needsPrice && !isNew ? (
          <PriceSuggestions line={baseLine} onSelect={acceptSuggestion.run} />
        ) : null}
        <PriceFields control={control} />
        <CalculationCard line={typedLine} projectId={estimate.projectId} />
        <PriceBookRow
          line={typedLine}
          onChoose={isNew ? undefined : () => setIsPickerOpen(true)}
          shouldSaveToBook={shouldSaveToBook}
          onToggleSaveToBook={setShouldSaveToBook}
        />
        {areDetailsShown && !isNew ? descriptionField : null}
        {areDetailsShown ? <DetailFields estimate={estimate} lineForm={lineForm} /> : null}
        {areDetailsShown ? null : (
          <View style={styles.row}>
            <PillChip icon="edit-3" label="Edit details" onPress={() => setAreDetailsShown(true)} />
            <View style={styles.fill} />
            {isDirty ? null : actions}
          </View>
        )}
      </Sheet>
      {isPickerOpen ? (
        <PriceItemPicker
          initialTrade={typedLine.trade}
          onSelect={acceptPickedItem.run}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
