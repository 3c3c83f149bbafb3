import type { ReactElement } from 'react';

export function LoadingState(): ReactElement {
  return (
    <div role="status" className="narrow message-state secondary">
      <span className="state-icon">
        <span className="spinner" />
      </span>
      Loading…
    </div>
  );
}
