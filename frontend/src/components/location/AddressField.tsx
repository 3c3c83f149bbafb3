import type { ProjectFields, projectFormSchema } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { ActionButton, ControlledField, Notice } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

import { useCurrentAddress } from './useCurrentAddress';

type AddressFieldProps = Pick<
  UseFormReturn<z.input<typeof projectFormSchema>, unknown, ProjectFields>,
  'control' | 'setValue'
>;

/** The project form's address, which can be typed or filled in from the phone's location. */
export function AddressField({ control, setValue }: AddressFieldProps): ReactNode {
  const { openSystemSettings } = useServices();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  function setCoordinates(latitude: number | null, longitude: number | null): void {
    setValue('lat', latitude, { shouldDirty: true });
    setValue('lng', longitude, { shouldDirty: true });
  }

  const { locateDevice, isLocating, problem } = useCurrentAddress({
    onCoordinates: setCoordinates,
    onAddress: (address) =>
      setValue('address', address, { shouldDirty: true, shouldValidate: true }),
  });

  return (
    <>
      <ControlledField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {lat === null || lng === null || isLocating ? (
        <ActionButton
          label="Use my location"
          icon="navigation"
          variant="secondary"
          isCompact
          isLoading={isLocating}
          onPress={locateDevice}
        />
      ) : (
        <Notice
          tone="info"
          icon="map-pin"
          message={`Pinned at ${lat.toFixed(4)}, ${lng.toFixed(4)}`}
          detail={
            problem === 'noAddress'
              ? 'The street address could not be looked up. You can type it above.'
              : undefined
          }
          action={{ label: 'Remove', onPress: () => setCoordinates(null, null) }}
        />
      )}
      {problem === 'denied' ? (
        <Notice
          message="Location access is off"
          detail="It is only used to fill in the jobsite address. Type the address instead."
          action={{ label: 'Open settings', onPress: openSystemSettings }}
        />
      ) : null}
      {problem === 'noPosition' ? (
        <Notice
          message="Your location was not found"
          detail="Check that location is turned on, or type the address."
        />
      ) : null}
    </>
  );
}
