import { customColorSchema, type NamedColor } from '@gablebid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ActionButton, ControlledField, Sheet } from '@/components/ui';
import { createStyles, MIN_TOUCH_SIZE, radius } from '@/theme';

interface CustomColorSheetProps {
  onAdd: (color: NamedColor) => void;
  onClose: () => void;
}

export function CustomColorSheet({ onAdd, onClose }: CustomColorSheetProps): ReactNode {
  const styles = useStyles();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(customColorSchema),
    defaultValues: { name: '', hex: '' },
  });
  const hex = customColorSchema.shape.hex.safeParse(useWatch({ control, name: 'hex' })).data;
  return (
    <Sheet
      title="Custom color"
      titleAccessory={hex ? <View style={[styles.preview, { backgroundColor: hex }]} /> : null}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <ControlledField
        control={control}
        name="name"
        label="Paint name or code"
        placeholder="Harbor Fog 2062"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledField
        control={control}
        name="hex"
        label="Hex value"
        placeholder="#5B7186"
        hint="Paint makers list it on each color’s web page."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ActionButton label="Add color" onPress={handleSubmit(onAdd)} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
