import {
  isSameSwatch,
  LIMITS,
  setComparedAttribute,
  SURFACE_PRESETS,
  toggleSwatch,
  VARIANT_ATTRIBUTES,
  type NamedColor,
  type Swatch,
  type SwatchSelection,
  type VariantAttribute,
} from '@gablebid/domain';
import { capitalize, union, unionWith } from 'es-toolkit';
import { Fragment, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { AppText, buildOptions, SectionLabel, SegmentedTabs } from '@/components/ui';

import { CustomColorSheet } from './CustomColorSheet';
import { SwatchPicker } from './SwatchPicker';

const PLURAL_LABELS: Record<VariantAttribute, string> = {
  color: 'Colors',
  material: 'Materials',
  finish: 'Finishes',
  style: 'Styles',
};

interface SwatchSectionsProps {
  selection: SwatchSelection;
  onChange: (selection: SwatchSelection) => void;
}

export function SwatchSections({ selection, onChange }: SwatchSectionsProps): ReactNode {
  const [customColors, setCustomColors] = useState<NamedColor[]>([]);
  const [isAddingColor, setIsAddingColor] = useState(false);
  const { surface, comparedAttribute, swatches } = selection;
  const presets = SURFACE_PRESETS[surface];
  const options = {
    ...presets,
    color: unionWith(presets.color, [...customColors, ...swatches.color], isSameSwatch),
  };
  const attributes = VARIANT_ATTRIBUTES.filter((attribute) => options[attribute].length > 0);

  function handleToggle(attribute: VariantAttribute, swatch: Swatch): void {
    const nextSelection = toggleSwatch(selection, attribute, swatch);
    if (nextSelection) onChange(nextSelection);
    else toast.error(`Up to ${LIMITS.maxVariantCount} previews at a time. Remove one first.`);
  }

  function addCustomColor(color: NamedColor): void {
    setCustomColors([...customColors, color]);
    setIsAddingColor(false);
    if (!swatches.color.some((swatch) => isSameSwatch(swatch, color))) handleToggle('color', color);
  }

  return (
    <>
      <SectionLabel title="Compare" />
      <SegmentedTabs
        options={buildOptions(attributes, PLURAL_LABELS)}
        value={comparedAttribute}
        onSelect={(attribute) => onChange(setComparedAttribute(selection, attribute))}
      />
      {union([comparedAttribute], attributes).map((attribute) => (
        <Fragment key={attribute}>
          <SectionLabel
            title={
              attribute === comparedAttribute ? PLURAL_LABELS[attribute] : capitalize(attribute)
            }
            trailing={
              <AppText variant="caption" color="textMuted">
                {attribute === comparedAttribute
                  ? `${swatches[attribute].length} of ${LIMITS.maxVariantCount} · one preview each`
                  : 'Optional · same in every preview'}
              </AppText>
            }
          />
          <SwatchPicker
            swatches={options[attribute]}
            selectedSwatches={swatches[attribute]}
            onToggle={(swatch) => handleToggle(attribute, swatch)}
            onAddCustom={attribute === 'color' ? () => setIsAddingColor(true) : undefined}
          />
        </Fragment>
      ))}
      {isAddingColor ? (
        <CustomColorSheet onAdd={addCustomColor} onClose={() => setIsAddingColor(false)} />
      ) : null}
    </>
  );
}
