import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { UnitChips } from '@/components/priceBook/UnitField';
import { ControlledField, FieldRow } from '@/components/ui';

import { DECIMAL_FIELD_PROPS } from '../decimalFieldProps';
import type { LineFormControl } from './useLineForm';

export function PriceFields({ control }: { control: LineFormControl }): ReactNode {
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const priceText = useWatch({ control, name: 'unitPriceCents' });
  const [areUnitsShown, setAreUnitsShown] = useState(false);

  return (
    <>
      <FieldRow>
        <ControlledField
          control={control}
          name="qty"
          label="Quantity"
          // The decimal pad has no slash or space for "1 1/2".
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
        />
        <ControlledField
          control={control}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onFocus={() => setAreUnitsShown(true)}
        />
      </FieldRow>
      {areUnitsShown ? <UnitChips value={unit} onChangeText={setUnit} /> : null}
      <FieldRow>
        <ControlledField
          control={control}
          name="unitPriceCents"
          label="Unit price"
          hint={priceText ? undefined : 'Your cost, or 0 if free'}
          {...DECIMAL_FIELD_PROPS}
        />
        <ControlledField
          control={control}
          name="markupPct"
          label="Markup"
          {...DECIMAL_FIELD_PROPS}
        />
      </FieldRow>
    </>
  );
}
