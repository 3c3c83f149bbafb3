import { formatCount, type EpochMs, type PriceImportPlan } from '@gablebid/domain';

import { useMember } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import { createId } from '@/services/createId';
import { buildCreate, buildUpdate } from '@/store/writes';

export interface StartedImport {
  counts: PriceImportPlan['counts'];
  startedAt: EpochMs;
}

/** The returned function queues the writes of `plan`. */
export function useImportPrices(): (plan: PriceImportPlan) => StartedImport {
  const { orgId } = useMember();
  const write = useWrite();

  return function importPrices({ plannedItems, counts }) {
    const startedAt = Date.now();
    const writes = plannedItems
      .filter(({ action }) => action !== 'keep')
      .map((item) =>
        item.action === 'create'
          ? buildCreate('priceItems', { ...item.fields, orgId, id: createId() })
          : buildUpdate('priceItems', item.existing, item.fields),
      );
    write(`Import ${formatCount(writes.length, 'price')}`, writes);
    return { counts, startedAt };
  };
}
