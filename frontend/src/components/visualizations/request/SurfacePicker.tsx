import {
  createSwatchSelection,
  SURFACES_BY_SCOPE,
  VISUALIZATION_SCOPES,
  type Surface,
  type SwatchSelection,
  type VisualizationScope,
} from '@gablebid/domain';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { FilterChips, SegmentedTabs } from '@/components/ui';

interface SurfacePickerProps {
  selection: SwatchSelection;
  onChange: (selection: SwatchSelection) => void;
}

export function SurfacePicker({ selection, onChange }: SurfacePickerProps): ReactNode {
  /** Each surface has its own presets, so choosing another one starts a new selection. */
  function selectSurface(surface: Surface, scope: VisualizationScope): void {
    onChange(
      surface === selection.surface
        ? { ...selection, scope }
        : createSwatchSelection(surface, scope),
    );
  }

  function selectScope(scope: VisualizationScope): void {
    const surfaces = SURFACES_BY_SCOPE[scope];
    selectSurface(surfaces.includes(selection.surface) ? selection.surface : surfaces[0], scope);
  }

  return (
    <>
      <SegmentedTabs
        options={VISUALIZATION_SCOPES.map((value) => ({ value, label: capitalize(value) }))}
        value={selection.scope}
        onSelect={selectScope}
      />
      <FilterChips
        options={SURFACES_BY_SCOPE[selection.scope].map((value) => ({
          value,
          label: capitalize(value),
        }))}
        value={selection.surface}
        onSelect={(surface) => selectSurface(surface, selection.scope)}
      />
    </>
  );
}
