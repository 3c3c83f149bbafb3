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

function SwatchHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <SectionLabel
      title={title}
      trailing={
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      }
    />
  );
}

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
      <SwatchHeading
        title="Compare"
        hint={`${swatches[comparedAttribute].length} of ${LIMITS.maxVariantCount} · one preview each`}
      />
      <SegmentedTabs
        options={buildOptions(attributes, PLURAL_LABELS)}
        value={comparedAttribute}
        onSelect={(attribute) => onChange(setComparedAttribute(selection, attribute))}
      />
      {union([comparedAttribute], attributes).map((attribute) => (
        <Fragment key={attribute}>
          {attribute === comparedAttribute ? null : (
            <SwatchHeading title={capitalize(attribute)} hint="Optional · same in all" />
          )}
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
