import type { PropsWithChildren, ReactElement } from 'react';
import type { Icon } from 'react-feather';

export interface MessageContent {
  icon: Icon;
  title: string;
  detail: string;
}

export function MessageState({
  icon: StateIcon,
  title,
  detail,
  children,
}: PropsWithChildren<MessageContent>): ReactElement {
  return (
    <div className="narrow message-state">
      <span className="state-icon">
        <StateIcon aria-hidden size={26} />
      </span>
      <h1>{title}</h1>
      <p className="secondary">{detail}</p>
      {children}
    </div>
  );
}
