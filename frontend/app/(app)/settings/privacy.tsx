import type { ReactNode } from 'react';

import { CollectedDataList } from '@/components/settings/CollectedDataList';
import { RowGroup, Screen, ScrollContent, SectionLabel, SwitchRow, TopBar } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { updatePreferences } from '@/store/preferencesSlice';

export default function PrivacyRoute(): ReactNode {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => state.preferences.isDiagnosticsEnabled);
  return (
    <Screen>
      <TopBar title="Privacy" />
      <ScrollContent>
        <RowGroup>
          <SwitchRow
            title="Share usage and diagnostics"
            subtitle="Never includes customers, prices or captures."
            value={isEnabled}
            onChange={(isDiagnosticsEnabled) =>
              dispatch(updatePreferences({ isDiagnosticsEnabled }))
            }
          />
        </RowGroup>
        <SectionLabel title="What we collect and why" />
        <CollectedDataList />
      </ScrollContent>
    </Screen>
  );
}
