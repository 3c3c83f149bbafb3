import type { ReactElement } from 'react';

export function Brand(): ReactElement {
  return (
    <span className="brand">
      <svg aria-hidden viewBox="0 0 100 100">
        <path d="M12 50 50 16l38 34" stroke="var(--primary-fill)" />
        <path d="M32 54h36M32 69h36" stroke="var(--text)" />
        <path d="M50 84h18" stroke="var(--ai)" />
      </svg>
      Gablebid
    </span>
  );
}
