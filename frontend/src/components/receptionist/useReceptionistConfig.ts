import { buildDefaultReceptionistConfig, type ReceptionistConfig } from '@gablebid/domain';

import { useDocument } from '@/hooks/useDocuments';
import { useOrganization } from '@/hooks/useSession';

/** `config` holds the defaults while `isSaved` is false. */
export function useReceptionistConfig(): { config: ReceptionistConfig; isSaved: boolean } {
  const organization = useOrganization();
  const savedConfig = useDocument('receptionistConfigs', organization.id);
  return {
    config: savedConfig ?? buildDefaultReceptionistConfig(organization),
    isSaved: savedConfig !== undefined,
  };
}
