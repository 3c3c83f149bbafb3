import {
  calculateSellingPrice,
  unitPricingFormSchema,
  type PriceItemFields,
  type PriceItemFormValues,
} from '@gablebid/domain';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';

interface LiveSellingPriceProps {
  control: Control<PriceItemFormValues, unknown, PriceItemFields>;
}

export function LiveSellingPrice({ control }: LiveSellingPriceProps): ReactNode {
  const formatCents = useMoneyFormat();
  const pricing = unitPricingFormSchema.safeParse(useWatch({ control })).data;
  const priceCents = pricing ? calculateSellingPrice(pricing) : null;
  return (
    <View aria-live="polite">
      <AppText variant="small" color="textMuted">
        Selling price
      </AppText>
      <AppText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {priceCents === null ? '—' : formatCents(priceCents)}
      </AppText>
    </View>
  );
}
