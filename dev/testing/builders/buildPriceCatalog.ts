import type { PriceItem } from '@gablebid/domain';
import { range } from 'es-toolkit';

import { buildDemoPriceItems } from '../../seed/seedPriceBook';

const PRODUCT_LINES = ['Summit', 'Alpine', 'Coastal', 'Heritage', 'ProGrade', 'Value', 'Estate'];
const COLORS = ['white', 'charcoal', 'bronze', 'slate gray', 'natural'];

/** The demo price book repeated in product lines and colors, like a supplier's catalog. */
export function buildPriceCatalog(itemCount: number, orgId = 'org-1'): PriceItem[] {
  const baseItems = buildDemoPriceItems(orgId);
  return range(Math.ceil(itemCount / baseItems.length))
    .flatMap((series) =>
      baseItems.map((item, index) => ({
        ...item,
        id: `${item.id}-${series}`,
        name: `${PRODUCT_LINES[series % PRODUCT_LINES.length]} ${item.name}, ${COLORS[series % COLORS.length]}, series ${series}`,
        sku: `S${series}-${1000 + index}`,
        unitCostCents: item.unitCostCents + series * 7,
      })),
    )
    .slice(0, itemCount);
}
