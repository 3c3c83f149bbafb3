import { TRADE_LABELS, TRADES, type Trade } from '@gablebid/domain';
import { uniq } from 'es-toolkit';

import { buildOptions, type Option } from '@/components/ui';
import { useOrganization } from '@/hooks/useSession';

/** Every trade for a scrolling row: `preferredTrade` first, so that it is visible, then the organization's. */
export function useTradeOptions(preferredTrade?: Trade | null): {
  initialTrade: Trade;
  tradeOptions: Option<Trade>[];
} {
  const { trades } = useOrganization();
  const initialTrade = preferredTrade ?? trades[0] ?? TRADES[0];
  const tradeOptions = buildOptions(uniq([initialTrade, ...trades, ...TRADES]), TRADE_LABELS);
  return { initialTrade, tradeOptions };
}
