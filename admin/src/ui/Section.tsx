import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  id: string;
  title: string;
  detail: string;
  children: ReactNode;
}

export function Section({ id, title, detail, children }: SectionProps): ReactElement {
  return (
    <section id={id} aria-label={title} className="section">
      <div>
        <h2>{title}</h2>
        <p className="hint">{detail}</p>
      </div>
      <div className="stack">{children}</div>
    </section>
  );
}
