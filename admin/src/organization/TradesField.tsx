import { TRADE_LABELS, TRADES, type Organization } from '@gablebid/domain';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Check } from 'react-feather';
import { useController } from 'react-hook-form';

export function TradesField(): ReactElement {
  const {
    field: { value: selectedTrades, onChange },
    fieldState: { error },
  } = useController<Pick<Organization, 'trades'>, 'trades'>({ name: 'trades' });
  return (
    <fieldset className="stack">
      <legend className="overline">Trades</legend>
      <div className="chips">
        {TRADES.map((trade) => (
          <label key={trade} className="chip">
            <input
              type="checkbox"
              checked={selectedTrades.includes(trade)}
              onChange={() => onChange(xor(selectedTrades, [trade]))}
            />
            {selectedTrades.includes(trade) && <Check aria-hidden size={16} />}
            {TRADE_LABELS[trade]}
          </label>
        ))}
      </div>
      {error && (
        <p role="alert" className="field-error">
          {error.message}
        </p>
      )}
    </fieldset>
  );
}
